import {expect, test} from './support/fixtures';
import {
  drawStroke,
  expectColorBounds,
  expectPageStrokes,
  findColorBounds,
  getStrokePaths,
  HIGHLIGHT_RGB,
  openPdfForAnnotation,
  PEN_RGB,
  selectTool,
  startAnnotating,
  waitForAutosave,
} from './support/ink';
import {getThumbnail, openSidebar} from './support/navigation';
import {goToPage, setZoom, waitForSharpPages} from './support/reader';
import {getSampleTitle} from './support/samples';

// The page's one line of text, "Quarterly budget", is at y = 0.17 to 0.2.
const UNDERLINE = [
  [0.42, 0.205],
  [0.54, 0.21],
];
const STROKE_ALONG_TEXT = [
  [0.25, 0.18],
  [0.35, 0.19],
  [0.45, 0.178],
  [0.54, 0.186],
];

async function drawUnderline(app) {
  await openPdfForAnnotation(app);
  await app.page.evaluate(() =>
    window.galpi.root.reader.ink.tools.selectWidth(2.5),
  );
  await drawStroke(app, 0, UNDERLINE);
}

async function expectUnderlineInPosition(app) {
  await app.page.evaluate(() =>
    window.galpi.root.reader.revealRect(0, {x: 0.4, y: 0.17, w: 0.16, h: 0.05}),
  );
  await expectColorBounds(app, 0, PEN_RGB, {
    left: 0.42,
    top: 0.205,
    right: 0.54,
    bottom: 0.21,
  });
}

test('acceptance 6: pen and highlighter strokes survive a restart', async ({
  app,
}) => {
  await app.openSample('report');
  await goToPage(app, 3);
  await startAnnotating(app);
  await drawStroke(app, 2, [
    [0.6, 0.07],
    [0.7, 0.08],
    [0.8, 0.09],
  ]);
  await selectTool(app, 'highlighter');
  await drawStroke(app, 2, [
    [0.6, 0.12],
    [0.85, 0.12],
  ]);
  await waitForAutosave(app);

  await app.launch();
  await app.openDocument(getSampleTitle('report'));
  await app.waitForSharpPage(2);

  await expectColorBounds(app, 2, PEN_RGB, {
    left: 0.6,
    top: 0.07,
    right: 0.8,
    bottom: 0.09,
  });
  await expectColorBounds(app, 2, HIGHLIGHT_RGB, {
    left: 0.6,
    top: 0.112,
    right: 0.85,
    bottom: 0.128,
  });
  await openSidebar(app);
  await expect(
    getThumbnail(app, 2).getByTestId('annotation-dot'),
  ).toBeVisible();
  await expect(app.page.getByTestId('annotation-dot')).toHaveCount(1);
});

for (const zoom of [0.5, 1, 4]) {
  test(`a stroke stays under its word at ${zoom * 100}% zoom`, async ({
    app,
  }) => {
    await drawUnderline(app);

    await setZoom(app, zoom);

    await expectUnderlineInPosition(app);
  });
}

for (const [change, size] of [
  ['after rotation', {width: 834, height: 1194}],
  ['in a split-screen window', {width: 375, height: 834}],
]) {
  test(`a stroke stays under its word ${change}`, async ({app, page}) => {
    await drawUnderline(app);

    await page.setViewportSize(size);
    await page.waitForFunction(
      width => window.galpi.root.reader.viewport.width === width,
      size.width,
    );

    await expectUnderlineInPosition(app);
  });
}

test('every stroke of a densely written page is shown', async ({app, page}) => {
  await openPdfForAnnotation(app);

  await page.evaluate(() => {
    const {ink} = window.galpi.root.reader;
    ink.addStrokes(
      Array.from({length: 2000}, (_, index) => ({
        ...ink.createStrokeFields('pen', 0),
        // Dots within one tile, so that each is one path.
        points: [{x: 0.25 + index / 20000, y: 0.25, pressure: 0.5, t: 0}],
      })),
    );
  });

  await expect(getStrokePaths(app, 0, 'pen')).toHaveCount(2000);
});

test('text stays black under the highlighter', async ({app}) => {
  await openPdfForAnnotation(app);
  const textBounds = await findColorBounds(app, 0, [0, 0, 0]);
  await selectTool(app, 'highlighter');

  await drawStroke(app, 0, STROKE_ALONG_TEXT);

  await expectColorBounds(app, 0, HIGHLIGHT_RGB, {left: 0.242});
  await expectColorBounds(app, 0, [0, 0, 0], textBounds);
});

test('a highlighter stroke is no darker where it crosses itself', async ({
  app,
}) => {
  const twiceHighlightedRgb = [255, 230, 108];
  await openPdfForAnnotation(app);
  await selectTool(app, 'highlighter');

  await drawStroke(app, 0, [
    [0.3, 0.3],
    [0.5, 0.4],
    [0.5, 0.3],
    [0.3, 0.4],
  ]);

  await expectColorBounds(app, 0, HIGHLIGHT_RGB, {left: 0.288});
  expect(await findColorBounds(app, 0, twiceHighlightedRgb)).toBeNull();
});

test('a later highlighter stroke lies below pen ink', async ({app}) => {
  await openPdfForAnnotation(app);
  await drawStroke(app, 0, [
    [0.3, 0.3],
    [0.5, 0.3],
  ]);
  await selectTool(app, 'highlighter');

  await drawStroke(app, 0, [
    [0.2, 0.3],
    [0.6, 0.3],
  ]);

  await expect(getStrokePaths(app, 0, 'highlighter').first()).toBeAttached();
  await expectColorBounds(app, 0, PEN_RGB, {left: 0.3, right: 0.5});
});

for (const theme of ['sepia', 'dark']) {
  test(`ink keeps its colour on a ${theme} page`, async ({app}) => {
    await drawUnderline(app);

    await app.updateSettings({theme});
    await waitForSharpPages(app);

    await expectUnderlineInPosition(app);
  });
}

test('the highlighter lightens a dark page', async ({app}) => {
  await app.updateSettings({theme: 'dark'});
  await openPdfForAnnotation(app);
  await selectTool(app, 'highlighter');

  await drawStroke(app, 0, [
    [0.2, 0.3],
    [0.6, 0.3],
  ]);

  await expectColorBounds(app, 0, [110, 99, 40], {left: 0.2, right: 0.6});
});

test('highlighter snap: a stroke along text becomes a band of the line’s height', async ({
  app,
}) => {
  await openPdfForAnnotation(app);
  await selectTool(app, 'highlighter');

  await drawStroke(app, 0, STROKE_ALONG_TEXT);

  await expectColorBounds(app, 0, HIGHLIGHT_RGB, {
    left: 0.242,
    top: 0.165,
    right: 0.542,
    bottom: 0.198,
  });
});

test('highlighter snap: the switch in the sheet turns it off', async ({
  app,
  page,
}) => {
  await openPdfForAnnotation(app);
  await selectTool(app, 'highlighter');
  await app.getButton('ink.options').click();
  const snapSwitch = page.getByRole('switch', {name: app.t('ink.snap.title')});
  await snapSwitch.click();
  await app.getButton('common.close').click();
  await expect(snapSwitch).toBeHidden();

  await drawStroke(app, 0, STROKE_ALONG_TEXT);
  await waitForAutosave(app);

  await expectPageStrokes(app, 0).toMatchObject([{width: 14}]);
});
