import noop from 'lodash/noop';
import {DARK_PAGE_COLOR_MATRIX} from '../theme/page_colors';
import {rejectOnAbort, throwIfAborted} from '../utils/errors';
import {
  chooseContents,
  isCompleteOutline,
} from '../utils/outline/choose_contents';
import {detectHeadings} from '../utils/outline/detect_headings';
import {
  getDataName,
  getImageName,
  PAGE_SIZES_KEY,
  PAGE_TEXTS_KEY,
} from './cache_names';
import DocumentConnection from './DocumentConnection';
import {
  readFontSubstitutions,
  readStyledLines,
  readTextBatch,
} from './page_extraction';
import {RenderPriority} from './RenderQueue';

/** A page of HWP takes about 10 ms, and a tile may have to wait for one batch. */
const TEXT_BATCH_PAGE_COUNT = 8;

/** Each batch costs a render of the search results, and no tile waits for these. */
const PDF_TEXT_BATCH_PAGE_COUNT = 32;

/**
 * Everything that is derived from one document. Each request is answered from
 * the cache when possible; only a miss opens the document and joins the queue.
 * With a password, images go to a private cache and no data reaches the disk.
 */
export default class DocumentSession {
  results = new Map();
  closing = null;

  /** @param {{path, contentHash, password?, isBackground?}} options */
  constructor({pageRenderer, tileCache}, options) {
    this.tileCache = tileCache;
    this.contentHash = options.contentHash;
    this.isPrivate = Boolean(options.password);
    this.imageCache = this.isPrivate
      ? tileCache.createPrivateCache()
      : tileCache.images;
    this.connection = new DocumentConnection(pageRenderer, options);
  }

  async getPageSizes() {
    const pageSizes = await this.getDocumentValue(
      PAGE_SIZES_KEY,
      async () => (await this.connection.open()).pageSizes,
    );
    this.connection.pageSizes = pageSizes;
    return pageSizes;
  }

  /**
   * Starts the parse, so that a page that is not cached appears sooner. Typed
   * headings need every page, so they follow the text, behind all rendering.
   */
  preload() {
    const load = async () => {
      const {hasStyledLines} = await this.connection.open();
      if (hasStyledLines) {
        await this.readPageTexts();
        await this.getContents();
      }
    };
    // The request that needs a result tries again and reports the failure.
    return this.memoizeResult('preload', () => load().catch(noop));
  }

  /** Resolves to the URI of a page, or of `region` in pixels of the scaled page. */
  async requestImage({pageIndex, scale, region, isDark, priority, signal}) {
    const name = getImageName(this.contentHash, {
      pageIndex,
      scale,
      region,
      isDark,
    });
    const cachedUri = await this.imageCache.getImageUri(name);
    throwIfAborted(signal);
    if (cachedUri) {
      return cachedUri;
    }
    const colorMatrix = isDark ? DARK_PAGE_COLOR_MATRIX : null;
    const run = openDocument =>
      this.imageCache.writeImage(name, outputPath =>
        openDocument.renderPage(pageIndex, scale, {
          region,
          colorMatrix,
          outputPath,
        }),
      );
    return this.connection.runTask({key: name, priority, signal, run});
  }

  getTextLayer(pageIndex) {
    return this.getPageValue(`text-layer-${pageIndex}`, openDocument =>
      openDocument.getTextLayer(pageIndex),
    );
  }

  getLinks(pageIndex) {
    return this.getPageValue(`links-${pageIndex}`, openDocument =>
      openDocument.getLinks(pageIndex),
    );
  }

  /**
   * Resolves to the text of every page, and reports it in page order to
   * `onPageTexts(firstPageIndex, texts)`. A call after an aborted one reuses the
   * batches that were already extracted.
   */
  async readPageTexts({signal, onPageTexts = noop} = {}) {
    const cachedTexts = await rejectOnAbort(
      this.memoizeResult('read-text', () => this.readData(PAGE_TEXTS_KEY)),
      signal,
    );
    if (cachedTexts) {
      onPageTexts(0, cachedTexts);
      return cachedTexts;
    }
    const {pageCount, isDrawnByEngine} = await rejectOnAbort(
      this.connection.open(),
      signal,
    );
    const batchPageCount = isDrawnByEngine
      ? TEXT_BATCH_PAGE_COUNT
      : PDF_TEXT_BATCH_PAGE_COUNT;
    const texts = [];
    for (let index = 0; index < pageCount; index += batchPageCount) {
      throwIfAborted(signal);
      const extraction = this.extractTexts(index, batchPageCount);
      if (index + batchPageCount < pageCount) {
        // Queued now, so that the engine works while the UI shows this batch.
        this.extractTexts(index + batchPageCount, batchPageCount);
      }
      const batch = await rejectOnAbort(extraction, signal);
      texts.push(...batch);
      onPageTexts(index, batch);
    }
    await this.memoizeResult('write-text', () =>
      this.writeData(PAGE_TEXTS_KEY, texts),
    );
    return texts;
  }

  /** Resolves to the outline, or else to the headings that the author typed. */
  getContents() {
    return this.getDocumentValue('contents', async () => {
      const {pageCount, hasStyledLines} = await this.connection.open();
      const outline = await this.runTextTask('outline', openDocument =>
        openDocument.getOutline(),
      );
      if (!hasStyledLines || isCompleteOutline(outline, pageCount)) {
        return outline;
      }
      const pages = await this.extractStyledLines(pageCount);
      return chooseContents(outline, detectHeadings(pages));
    });
  }

  getFontSubstitutions() {
    return this.getDocumentValue('fonts', () =>
      this.runTextTask('fonts', readFontSubstitutions),
    );
  }

  /** Rejects the pending requests with CANCELLED and releases the document. */
  close() {
    this.closing ??= this.connection.close().then(() => this.releaseCache());
    return this.closing;
  }

  async releaseCache() {
    this.results.clear();
    if (this.isPrivate) {
      await this.tileCache.removePrivateCache(this.imageCache);
    } else if (!this.connection.isBackground) {
      await this.tileCache.evictFiles();
    }
  }

  extractTexts(firstPageIndex, count) {
    const key = `text-${firstPageIndex}`;
    return this.memoizeResult(key, () =>
      this.runTextTask(key, openDocument =>
        readTextBatch(openDocument, firstPageIndex, count),
      ),
    );
  }

  async extractStyledLines(pageCount) {
    const pages = [];
    for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
      pages.push(
        await this.runTextTask(`lines-${pageIndex}`, openDocument =>
          readStyledLines(openDocument, pageIndex),
        ),
      );
    }
    return pages;
  }

  runTextTask(key, run) {
    return this.connection.runTask({key, priority: RenderPriority.TEXT, run});
  }

  /** A touch or a search highlight waits for these, so they have tile priority. */
  getPageValue(key, run) {
    const priority = RenderPriority.VISIBLE_TILE;
    return this.getCachedValue(key, () =>
      this.connection.runTask({key, priority, run}),
    );
  }

  getDocumentValue(key, compute) {
    return this.memoizeResult(key, () => this.getCachedValue(key, compute));
  }

  async getCachedValue(key, compute) {
    const cachedValue = await this.readData(key);
    if (cachedValue) {
      return cachedValue;
    }
    const value = await compute();
    await this.writeData(key, value);
    return value;
  }

  /** Keeps the result for the life of the session. A failure is not kept. */
  memoizeResult(key, compute) {
    if (!this.results.has(key)) {
      const result = compute();
      this.results.set(key, result);
      result.catch(() => this.results.delete(key));
    }
    return this.results.get(key);
  }

  async readData(key) {
    return this.isPrivate
      ? null
      : this.tileCache.data.readJson(getDataName(this.contentHash, key));
  }

  async writeData(key, value) {
    if (!this.isPrivate) {
      const name = getDataName(this.contentHash, key);
      await this.tileCache.data.writeJson(name, value);
    }
  }
}
