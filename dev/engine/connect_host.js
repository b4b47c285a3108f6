/**
 * Does the job of EngineView without React. `startHost({onMessage, onTerminate})`
 * returns {postMessage, stop}.
 */
export function connectHost(engineClient, startHost) {
  let host = null;

  function replaceHost() {
    const connection = engineClient.getConnection();
    host?.stop();
    host = startHost({
      onMessage: connection.handleMessage,
      onTerminate: connection.handleTermination,
    });
    connection.setHost(host);
  }

  engineClient.subscribe(replaceHost);
  replaceHost();
}
