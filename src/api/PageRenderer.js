import ENGINE_BUILD from '../generated/engine_build.json';
import {validatePageSizes} from '../utils/engine/page_geometry';
import {ErrorCode, getErrorCode, throwIfAborted} from '../utils/errors';
import EngineDocument from './EngineDocument';
import OpenDocument from './OpenDocument';
import {assertPdfIsComplete} from './pdf_trailer';

async function openEngineRasterizer(engineDocument, signal) {
  return {
    pageSizes: await engineDocument.sendRequest('getPageSizes', {}, {signal}),
    renderPage: request => engineDocument.renderPage(request),
    close: () => {},
  };
}

/**
 * Opens HWP, HWPX and PDF files behind one interface. The platform draws PDF
 * pages, and the engine does everything else.
 */
export default class PageRenderer {
  /** Decides the layout of HWP pages, so it is stored with their annotations. */
  engineVersion = ENGINE_BUILD.engineVersion;
  /** Changes with any part of the engine, its fonts included. */
  cacheVersion = ENGINE_BUILD.buildHash;

  constructor(environment) {
    this.environment = environment;
  }

  /**
   * `path` is under the library directory, and its extension names its format.
   * With a `contentHash`, the engine reuses its last parse of the same content.
   */
  async open(path, password, {contentHash, signal} = {}) {
    throwIfAborted(signal);
    const isPdf = path.endsWith('.pdf');
    const source = {path, password, contentHash};
    const engineDocument = new EngineDocument(this.environment, source);
    let rasterizer = null;
    try {
      if (isPdf) {
        rasterizer = await this.openPlatformRasterizer(path, password);
      }
      rasterizer ??= await openEngineRasterizer(engineDocument, signal);
      throwIfAborted(signal);
      validatePageSizes(rasterizer.pageSizes);
    } catch (error) {
      engineDocument.close();
      await rasterizer?.close();
      throw error;
    }
    return new OpenDocument({
      engineDocument,
      rasterizer,
      hasStyledLines: !isPdf,
    });
  }

  /** Returns null where the platform cannot take a password. */
  async openPlatformRasterizer(path, password) {
    const {fileSystem, pdfRasterizer} = this.environment;
    await assertPdfIsComplete(fileSystem, path);
    try {
      const {handle, pageSizes} = await pdfRasterizer.open(
        path,
        password ?? null,
      );
      return {
        pageSizes,
        renderPage: request => pdfRasterizer.renderPage(handle, request),
        close: () => pdfRasterizer.close(handle),
      };
    } catch (error) {
      if (getErrorCode(error) === ErrorCode.RASTERIZER_UNSUPPORTED) {
        return null;
      }
      throw error;
    }
  }
}
