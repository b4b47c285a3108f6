import {Mutex} from 'async-mutex';
import {isCancellation, rejectOnAbort, throwIfAborted} from '../utils/errors';
import {getCoverName, getDataName, PAGE_SIZES_KEY} from './cache_names';
import DocumentConnection from './DocumentConnection';
import {RenderPriority} from './RenderQueue';

/** Pixels. Sharp on the widest Library card at two pixels per point. */
const MAX_COVER_SIZE = {width: 440, height: 880};

/** The first-page images of the Library. They are never themed. */
export default class CoverStorage {
  // One document at a time is parsed for a missing cover.
  renderMutex = new Mutex();

  constructor({pageRenderer, tileCache}) {
    this.pageRenderer = pageRenderer;
    this.cache = tileCache.data;
  }

  /**
   * Stores the cover and the page sizes, and resolves to the cover's URI. It
   * must not be called for a document that needed a password.
   */
  async saveCover(openDocument, contentHash) {
    const {pageSizes} = openDocument;
    const scale = Math.min(
      MAX_COVER_SIZE.width / pageSizes[0].width,
      MAX_COVER_SIZE.height / pageSizes[0].height,
    );
    const [uri] = await Promise.all([
      this.cache.writeImage(getCoverName(contentHash), outputPath =>
        openDocument.renderPage(0, scale, {outputPath}),
      ),
      this.cache.writeJson(getDataName(contentHash, PAGE_SIZES_KEY), pageSizes),
    ]);
    return uri;
  }

  /** Resolves to the cover's URI. A missing one is rendered in the background. */
  async getCoverUri(source, {signal} = {}) {
    const cachedUri = await this.findCoverUri(source);
    if (cachedUri) {
      return cachedUri;
    }
    const rendering = this.renderMutex.runExclusive(() =>
      this.restoreCover(source, signal),
    );
    return rejectOnAbort(rendering, signal);
  }

  findCoverUri({contentHash}) {
    return this.cache.getImageUri(getCoverName(contentHash));
  }

  async restoreCover(source, signal) {
    throwIfAborted(signal);
    try {
      // An earlier request may have rendered it during the wait for the mutex.
      return (
        (await this.findCoverUri(source)) ?? (await this.renderCover(source))
      );
    } catch (error) {
      if (!isCancellation(error)) {
        throw error;
      }
      // A Reader opened. The next attempt waits until it closes.
      return this.restoreCover(source, signal);
    }
  }

  async renderCover({path, contentHash}) {
    const connection = new DocumentConnection(this.pageRenderer, {
      path,
      contentHash,
      isBackground: true,
    });
    try {
      return await connection.runTask({
        key: 'cover',
        priority: RenderPriority.THUMBNAIL,
        run: openDocument => this.saveCover(openDocument, contentHash),
      });
    } finally {
      await connection.close();
    }
  }
}
