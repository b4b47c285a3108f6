import {getFullPageRegion} from '../utils/engine/page_geometry';
import {createCancellation} from '../utils/errors';
import {MAX_IMAGE_PIXEL_COUNT, assertWithinLimit} from '../utils/limits';

/**
 * A document of any format, as `PageRenderer.open` returns it. docs/engine.md
 * describes the shapes of its results.
 */
export default class OpenDocument {
  isClosed = false;

  /** `rasterizer` is {pageSizes, renderPage(request), close()}. */
  constructor({engineDocument, rasterizer, isDrawnByEngine, hasStyledLines}) {
    this.engineDocument = engineDocument;
    this.rasterizer = rasterizer;
    this.isDrawnByEngine = isDrawnByEngine;
    this.hasStyledLines = hasStyledLines;
    this.pageSizes = rasterizer.pageSizes;
    this.pageCount = rasterizer.pageSizes.length;
  }

  /**
   * Writes a .jpg or .png file. `scale` is in pixels per point, and `region` is
   * in pixels of the scaled page; its default is the whole page.
   */
  async renderPage(pageIndex, scale, {region, colorMatrix, outputPath}) {
    this.assertPageIndex(pageIndex);
    if (this.isClosed) {
      throw createCancellation();
    }
    const request = {
      pageIndex,
      scale,
      region: region ?? getFullPageRegion(this.pageSizes[pageIndex], scale),
      colorMatrix: colorMatrix ?? null,
      outputPath,
    };
    const pixelCount = request.region.width * request.region.height;
    assertWithinLimit('pixelCount', pixelCount, MAX_IMAGE_PIXEL_COUNT);
    await this.rasterizer.renderPage(request);
  }

  getTextLayer(pageIndex) {
    return this.sendPageRequest('getTextLayer', pageIndex);
  }

  /** `count` is clamped to the end of the document. */
  async getPageTexts(firstPageIndex, count) {
    this.assertPageIndex(firstPageIndex);
    return this.sendRequest('getPageTexts', {
      firstPageIndex,
      count: Math.min(count, this.pageCount - firstPageIndex),
    });
  }

  getOutline() {
    return this.sendRequest('getOutline');
  }

  async getStyledLines(pageIndex) {
    return this.hasStyledLines
      ? this.sendPageRequest('getStyledLines', pageIndex)
      : [];
  }

  getLinks(pageIndex) {
    return this.sendPageRequest('getLinks', pageIndex);
  }

  getFontSubstitutions() {
    return this.sendRequest('getFontSubstitutions');
  }

  /**
   * Calls any method of the engine's table for this document, which is parsed
   * again if the engine has restarted.
   * @param {{signal?: AbortSignal, timeoutMs?: number}} [options]
   */
  sendRequest(method, params, options) {
    return this.engineDocument.sendRequest(method, params, options);
  }

  async close() {
    if (!this.isClosed) {
      this.isClosed = true;
      this.engineDocument.close();
      await this.rasterizer.close();
    }
  }

  async sendPageRequest(method, pageIndex) {
    this.assertPageIndex(pageIndex);
    return this.sendRequest(method, {pageIndex});
  }

  assertPageIndex(pageIndex) {
    if (this.pageSizes[pageIndex] === undefined) {
      throw new RangeError(
        `pageIndex ${pageIndex} is out of range: pageCount is ${this.pageCount}`,
      );
    }
  }
}
