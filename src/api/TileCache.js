import noop from 'lodash/noop';
import {MEGABYTE} from '../utils/units';
import {getNamePrefix} from './cache_names';
import CacheDirectory from './CacheDirectory';

/**
 * Images hold about 600 pages at a tablet's resolution. Data holds the covers
 * and text of several thousand documents, and has its own limit so that reading
 * a long document never evicts what the Library shows and searches.
 */
const DEFAULT_LIMITS = {
  maxImageBytes: 300 * MEGABYTE,
  maxDataBytes: 300 * MEGABYTE,
};

/** Increment when the heading rules, the dark matrix or a cached shape change. */
const FORMAT_VERSION = 1;

/**
 * The disk cache of everything derived from documents. Each file name starts
 * with the content hash of its document.
 *
 *   <version>/images/   page images, tiles and thumbnails
 *   <version>/data/     covers, page sizes, text, contents and fonts
 *   temporary/          files being written, and password-protected pages
 */
export default class TileCache {
  constructor(environment, limits = DEFAULT_LIMITS) {
    const {fileSystem, paths, pageRenderer} = environment;
    this.environment = environment;
    this.fileSystem = fileSystem;
    this.rootDirectory = paths.pageCacheDirectory;
    this.temporaryDirectory = `${this.rootDirectory}/temporary`;
    this.versionName = `${pageRenderer.cacheVersion}-${FORMAT_VERSION}`;
    this.images = this.createSharedCache('images', limits.maxImageBytes);
    this.data = this.createSharedCache('data', limits.maxDataBytes);
  }

  /** Removes what a killed app left behind. It does not list the cache. */
  async initialize() {
    await this.fileSystem.remove(this.temporaryDirectory);
  }

  /** An image cache for one session. The next launch removes it at the latest. */
  createPrivateCache() {
    const directory = `${this.temporaryDirectory}/${this.environment.device.createUuid()}`;
    return new CacheDirectory(this.environment, {
      directory,
      temporaryDirectory: directory,
      maxBytes: this.images.maxBytes,
    });
  }

  async removePrivateCache(cache) {
    await this.fileSystem.remove(cache.directory);
  }

  /** Also refuses the files of work in progress, until `allowDocument`. */
  async removeDocument(contentHash) {
    await Promise.all([
      this.images.removeFiles(getNamePrefix(contentHash)),
      this.data.removeFiles(getNamePrefix(contentHash)),
    ]);
  }

  allowDocument(contentHash) {
    this.images.allowFiles(getNamePrefix(contentHash));
    this.data.allowFiles(getNamePrefix(contentHash));
  }

  /** Removes other versions and enforces the limits. Never rejects. */
  async evictFiles() {
    await Promise.all([
      this.removeOtherVersions().catch(noop),
      this.images.evictFiles(),
      this.data.evictFiles(),
    ]);
  }

  createSharedCache(name, maxBytes) {
    return new CacheDirectory(this.environment, {
      directory: `${this.rootDirectory}/${this.versionName}/${name}`,
      temporaryDirectory: this.temporaryDirectory,
      maxBytes,
    });
  }

  async removeOtherVersions() {
    const entries = await this.fileSystem.listDirectory(this.rootDirectory);
    await Promise.all(
      entries
        .filter(({name}) => name !== this.versionName && name !== 'temporary')
        .map(({path}) => this.fileSystem.remove(path)),
    );
  }
}
