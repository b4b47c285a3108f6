import ENGINE_BUILD from '../generated/engine_build.json';
import {validatePageSizes} from '../utils/engine/page_geometry';
import {throwIfAborted} from '../utils/errors';
import EngineDocument from './EngineDocument';
import OpenDocument from './OpenDocument';
import {assertPdfIsComplete} from './pdf_trailer';
import {openEngineRasterizer, openPlatformRasterizer} from './rasterizers';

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
   * With the `pageSizes` of an earlier open, the platform does not read them again.
   */
  async open(path, password, {contentHash, pageSizes, signal} = {}) {
    throwIfAborted(signal);
    const {fileSystem, pdfRasterizer} = this.environment;
    const isPdf = path.endsWith('.pdf');
    const source = {path, password, contentHash};
    const engineDocument = new EngineDocument(this.environment, source);
    let rasterizer = null;
    let isDrawnByEngine;
    try {
      if (isPdf) {
        await assertPdfIsComplete(fileSystem, path);
        rasterizer = await openPlatformRasterizer(
          pdfRasterizer,
          engineDocument,
          pageSizes,
        );
      }
      isDrawnByEngine = rasterizer === null;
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
      isDrawnByEngine,
      hasStyledLines: !isPdf,
    });
  }
}
