import {Mutex} from 'async-mutex';
import noop from 'lodash/noop';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import {AppError, ErrorCode, getErrorCode} from '../utils/errors';

/** File systems record no reliable access time, so this file does. */
const ACCESS_TIMES_NAME = 'access-times.json';

/** Eviction lists the directory, so it runs once per this share of the limit. */
const EVICTION_INTERVAL_RATIO = 0.1;

/**
 * A flat directory of files that can be produced again, under a size limit. The
 * system may empty it at any time, so nothing here assumes that a file exists.
 */
export default class CacheDirectory {
  accessTimes = new Map();
  bytesSinceEviction = 0;
  evictionMutex = new Mutex();
  removedPrefixes = new Set();

  constructor({fileSystem, device}, {directory, temporaryDirectory, maxBytes}) {
    this.fileSystem = fileSystem;
    this.device = device;
    this.directory = directory;
    this.temporaryDirectory = temporaryDirectory;
    this.maxBytes = maxBytes;
  }

  /** Resolves to null when the image is not cached. */
  async getImageUri(name) {
    this.accessTimes.set(name, Date.now());
    return this.fileSystem.getImageUri(this.getPath(name));
  }

  /** Stores the file that `render(outputPath)` writes, and resolves to its URI. */
  async writeImage(name, render) {
    try {
      await this.writeFile(name, render);
    } catch (error) {
      if (await this.fileSystem.exists(this.directory)) {
        throw error;
      }
      // The system emptied the cache during the write.
      await this.writeFile(name, render);
    }
    return this.getImageUri(name);
  }

  /** Resolves to null when the value is missing or unreadable. */
  async readJson(name) {
    this.accessTimes.set(name, Date.now());
    try {
      return JSON.parse(await this.fileSystem.readText(this.getPath(name)));
    } catch {
      return null;
    }
  }

  /** Never rejects: the caller has the value, and can compute it again. */
  async writeJson(name, value) {
    await this.writeFile(name, async temporaryPath => {
      await this.fileSystem.writeText(temporaryPath, JSON.stringify(value));
      // An unreadable file may still have the name.
      await this.fileSystem.remove(this.getPath(name));
    }).catch(noop);
  }

  /** No file with `namePrefix` is stored again until `allowFiles`. */
  async removeFiles(namePrefix) {
    this.removedPrefixes.add(namePrefix);
    const files = await this.listFiles();
    await Promise.all(
      files
        .filter(({name}) => name.startsWith(namePrefix))
        .map(({path}) => this.fileSystem.remove(path)),
    );
  }

  allowFiles(namePrefix) {
    this.removedPrefixes.delete(namePrefix);
  }

  /** Enforces the size limit. Never rejects: the next call tries again. */
  async evictFiles() {
    this.bytesSinceEviction = 0;
    await this.evictionMutex
      .runExclusive(() => this.removeLeastRecentlyUsed())
      .catch(noop);
  }

  getPath(name) {
    return `${this.directory}/${name}`;
  }

  /** A file gets its name by a rename, so a partial file is never served. */
  async writeFile(name, write) {
    const {fileSystem, temporaryDirectory} = this;
    const temporaryPath = `${temporaryDirectory}/${this.device.createUuid()}-${name}`;
    await fileSystem.createDirectory(temporaryDirectory);
    await fileSystem.createDirectory(this.directory);
    try {
      await write(temporaryPath);
      const {sizeBytes} = await fileSystem.getFileInfo(temporaryPath);
      await fileSystem.moveFile(temporaryPath, this.getPath(name));
      await this.discardIfRemoved(name);
      this.countWrittenBytes(sizeBytes);
    } catch (error) {
      await fileSystem.remove(temporaryPath);
      // The name determines the content, so an existing file is equivalent.
      if (getErrorCode(error) !== ErrorCode.FILE_EXISTS) {
        throw error;
      }
    }
  }

  /** `removeFiles` may have listed the directory before this file was in it. */
  async discardIfRemoved(name) {
    if ([...this.removedPrefixes].some(prefix => name.startsWith(prefix))) {
      await this.fileSystem.remove(this.getPath(name));
      throw new AppError(
        ErrorCode.FILE_NOT_FOUND,
        `name ${name} belongs to a removed document`,
      );
    }
  }

  countWrittenBytes(sizeBytes) {
    this.bytesSinceEviction += sizeBytes;
    if (this.bytesSinceEviction > this.maxBytes * EVICTION_INTERVAL_RATIO) {
      this.evictFiles();
    }
  }

  async listFiles() {
    if (!(await this.fileSystem.exists(this.directory))) {
      return [];
    }
    const files = await this.fileSystem.listDirectory(this.directory);
    return files.filter(({name}) => name !== ACCESS_TIMES_NAME);
  }

  async removeLeastRecentlyUsed() {
    const files = await this.listFiles();
    const storedTimes = (await this.readJson(ACCESS_TIMES_NAME)) ?? {};
    const getAccessTime = ({name, modifiedAtMs}) =>
      Math.max(
        modifiedAtMs,
        this.accessTimes.get(name) ?? storedTimes[name] ?? 0,
      );
    const keptTimes = {};
    let excessBytes = sumBy(files, 'sizeBytes') - this.maxBytes;
    for (const file of sortBy(files, getAccessTime)) {
      if (excessBytes > 0) {
        excessBytes -= file.sizeBytes;
        await this.fileSystem.remove(file.path);
      } else {
        keptTimes[file.name] = getAccessTime(file);
      }
    }
    this.accessTimes.clear();
    if (files.length > 0) {
      await this.fileSystem.writeText(
        this.getPath(ACCESS_TIMES_NAME),
        JSON.stringify(keptTimes),
      );
    }
  }
}
