<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, user-scalable=no" />
    <link rel="icon" href="data:," />
    <title>Galpi</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      #root {
        display: flex;
      }
      /* Stands in for the launch screen while Metro builds the bundle. */
      #root:empty::before {
        content: 'Starting Galpi…';
        margin: auto;
        color: #5b6371;
        font: 15px system-ui;
      }
      :focus-visible {
        outline: 2px solid #e6630f;
        outline-offset: 1px;
      }
      /* Browser defaults that a tablet does not have. */
      body {
        overflow: hidden;
        user-select: none;
        word-break: keep-all;
        -webkit-font-smoothing: antialiased;
      }
      input:focus-visible,
      [tabindex='-1'] {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
