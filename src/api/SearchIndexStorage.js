import {fromByteArray, toByteArray} from 'base64-js';
import sumBy from 'lodash/sumBy';
import {AppError, ErrorCode} from '../utils/errors';
import {createSearchPages} from '../utils/search/matcher';
import {normalizeQuery} from '../utils/search/pattern';
import {createTextFilter, passesTextFilter} from '../utils/search/text_filter';
import {createTextResult} from '../utils/search/text_result';
import {getDataName, PAGE_TEXTS_KEY} from './cache_names';

const FILTER_KEY = 'text-filter';

// About 16 MB of text stays in memory, so that the next query reads no file.
const MAX_RECENT_CHARACTER_COUNT = 4000000;

/**
 * The index of library search: for each content hash, the page texts that
 * DocumentSession caches, and their text filter beside them.
 */
export default class SearchIndexStorage {
  filters = new Map();
  recentTexts = new Map();

  constructor({tileCache, fileSystem}) {
    this.cache = tileCache.data;
    this.fileSystem = fileSystem;
  }

  /** Resolves to those of `contentHashes` that are indexed. */
  async filterIndexedHashes(contentHashes) {
    const names = new Set((await this.cache.listFiles()).map(({name}) => name));
    return contentHashes.filter(contentHash =>
      [PAGE_TEXTS_KEY, FILTER_KEY].every(key =>
        names.has(getDataName(contentHash, key)),
      ),
    );
  }

  /** `texts` comes from DocumentSession.readPageTexts, which has cached it. */
  async addDocument(contentHash, texts) {
    const filter = createTextFilter(createSearchPages(texts));
    await this.cache.writeJson(
      getDataName(contentHash, FILTER_KEY),
      fromByteArray(filter),
    );
    // A cache write does not report a full disk, but a missing file does.
    for (const key of [PAGE_TEXTS_KEY, FILTER_KEY]) {
      const path = this.cache.getPath(getDataName(contentHash, key));
      await this.fileSystem.getFileInfo(path);
    }
  }

  /**
   * Resolves to the result of createTextResult. Rejects with FILE_NOT_FOUND
   * when the cache has lost the document.
   */
  async searchDocument(contentHash, query) {
    const filter = await this.readFilter(contentHash);
    return passesTextFilter(filter, normalizeQuery(query))
      ? createTextResult(await this.readPages(contentHash), query)
      : null;
  }

  releaseTexts() {
    this.recentTexts.clear();
  }

  async readFilter(contentHash) {
    if (!this.filters.has(contentHash)) {
      const encodedFilter = await this.readValue(contentHash, FILTER_KEY);
      this.filters.set(contentHash, toByteArray(encodedFilter));
    }
    return this.filters.get(contentHash);
  }

  async readPages(contentHash) {
    const text =
      this.recentTexts.get(contentHash) ?? (await this.readText(contentHash));
    // A Map iterates in insertion order, so its first key is the least recent.
    this.recentTexts.delete(contentHash);
    this.recentTexts.set(contentHash, text);
    this.evictTexts();
    return text.pages;
  }

  async readText(contentHash) {
    const texts = await this.readValue(contentHash, PAGE_TEXTS_KEY);
    return {
      pages: createSearchPages(texts),
      characterCount: sumBy(texts, 'length'),
    };
  }

  evictTexts() {
    let totalCount = sumBy([...this.recentTexts.values()], 'characterCount');
    for (const [contentHash, {characterCount}] of this.recentTexts) {
      if (totalCount <= MAX_RECENT_CHARACTER_COUNT) {
        return;
      }
      totalCount -= characterCount;
      this.recentTexts.delete(contentHash);
    }
  }

  async readValue(contentHash, key) {
    const name = getDataName(contentHash, key);
    const value = await this.cache.readJson(name);
    if (value === null) {
      // A damaged file would keep the cache from storing its replacement.
      await this.fileSystem.remove(this.cache.getPath(name));
      throw new AppError(ErrorCode.FILE_NOT_FOUND, `${name} is not cached`);
    }
    return value;
  }
}
