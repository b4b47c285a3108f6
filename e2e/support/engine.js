import fs from 'node:fs';
import {PNG} from 'pngjs';
import {createFile} from './samples';

/** Ends the engine's process, as the system does when memory is low. */
export function killEngine(app) {
  return app.page.locator('iframe[title="engine"]').dispatchEvent('terminate');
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

/** Renders a page at one pixel per point, and returns its {width, height, data}. */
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

export function getColor({data, width}, x, y) {
  const offset = (y * width + x) * 4;
  return [...data.subarray(offset, offset + 3)];
}

export function cropPixels(image, {x, y, width, height}) {
  const target = new PNG({width, height});
  PNG.bitblt(image, target, x, y, width, height);
  return target;
}

export function countDarkPixels({data}) {
  return data.filter((value, index) => index % 4 === 0 && value < 128).length;
}

/** An HWP page with a red SVG picture from 100 to 200 pt on both axes. */
export async function createPictureHwp(pictureProperties = {}) {
  const {HwpDocument, initSync} = await import('@rhwp/core');
  initSync({
    module: fs.readFileSync(require.resolve('@rhwp/core/rhwp_bg.wasm')),
  });
  const svg = Buffer.from(
    '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"><rect width="8" height="8" fill="red"/></svg>',
  );
  const hwp = HwpDocument.createEmpty();
  hwp.createBlankDocument();
  const length = 10000;
  const {paraIdx, controlIdx} = JSON.parse(
    hwp.insertPicture(
      0,
      0,
      0,
      '',
      svg,
      length,
      length,
      8,
      8,
      'svg',
      '',
      length,
      length,
    ),
  );
  hwp.setPictureProperties(
    0,
    paraIdx,
    controlIdx,
    JSON.stringify(pictureProperties),
  );
  return createFile('Picture.hwp', hwp.exportHwp());
}
