import {PNG} from 'pngjs';

/** Ends the engine's process, as the system does when memory is low. */
export function killEngine(app) {
  return app.page.locator('iframe[title="engine"]').dispatchEvent('terminate');
}

/**
 * Ends the engine's process right after it is sent the next request for
 * `method`. The result waits until that has happened.
 */
export async function killEngineDuring(app, method) {
  const connectionHandle = await app.page.evaluateHandle(methodName => {
    const connection = window.galpi.environment.engineClient.getConnection();
    const {postMessage} = connection.host;
    connection.host.postMessage = message => {
      postMessage(message);
      if (JSON.parse(message).method === methodName) {
        const frame = document.querySelector('iframe[title="engine"]');
        frame.dispatchEvent(new Event('terminate'));
      }
    };
    return connection;
  }, method);
  return () =>
    app.page.waitForFunction(({hasCrashed}) => hasCrashed, connectionHandle);
}

/** The engine must have answered a request, so that its page has loaded. */
export function getEngineFrame(app) {
  return app.page.frame({url: /\/\/engine-/});
}

/** Opens `file` with PageRenderer, and returns a handle to the OpenDocument. */
export function openInRenderer(app, {name, buffer}, password) {
  return app.page.evaluateHandle(
    async file => {
      const {fileSystem, pageRenderer, paths} = window.galpi.environment;
      const path = `${paths.stagingDirectory}/${file.name}`;
      await fileSystem.writeBase64(path, file.base64);
      return pageRenderer.open(path, file.password).catch(error => {
        throw new Error(error.code);
      });
    },
    {name, password, base64: buffer.toString('base64')},
  );
}

/** Returns the image of a page, at one pixel per point. */
export async function renderPixels(documentHandle, pageIndex, options) {
  const bytes = await documentHandle.evaluate(
    async (openDocument, request) => {
      const {fileSystem, paths} = window.galpi.environment;
      const outputPath = `${paths.stagingDirectory}/page.png`;
      await openDocument.renderPage(request.pageIndex, 1, {
        ...request,
        outputPath,
      });
      return fileSystem.readAllBytes(outputPath);
    },
    {pageIndex, ...options},
  );
  return PNG.sync.read(Buffer.from(bytes));
}
