import noop from 'lodash/noop';
import {getOriginalPath} from '../utils/files/formats';
import {parseDocumentRecord} from '../utils/library/document_record';
import {readPrefixedEntries} from './read_prefixed_entries';
import {withStagingDirectory} from './staging_directory';

const KEY_PREFIX = 'document/';

// The record as imported, from which a lost or damaged record is restored.
const RECORD_FILE_NAME = 'record.json';

// Replaces a record while its directory moves. If the app is killed meanwhile,
// the next launch keeps the document exactly when its directory exists.
const PENDING_MARKER = 'pending';

/**
 * A document is a directory with its original and annotations, and a record in
 * the key-value store, which lists it in the Library.
 */
export default class DocumentStorage {
  constructor(environment) {
    this.environment = environment;
  }

  /** @returns {Promise<{records: object[], restoredRecords: object[]}>} */
  async loadRecords() {
    const {keyValueStore} = this.environment;
    const entries = await readPrefixedEntries(keyValueStore, KEY_PREFIX);
    const records = [];
    // Without any record, the whole key-value store may have been lost.
    const unlistedIds =
      entries.length === 0 ? await this.#listDirectoryIds() : [];
    for (const [key, json] of entries) {
      const record = parseDocumentRecord(json);
      if (record) {
        records.push(record);
      } else {
        unlistedIds.push(key.slice(KEY_PREFIX.length));
      }
    }
    // A record that cannot be restored now is tried again at the next launch.
    const results = await Promise.allSettled(
      unlistedIds.map(id => this.#restoreRecord(id)),
    );
    const restoredRecords = results.map(({value}) => value).filter(Boolean);
    return {records, restoredRecords};
  }

  writeRecord(record) {
    return this.#writeValue(record.id, JSON.stringify(record));
  }

  /** Moves the staged `originalPath`. A failure leaves no file of the document. */
  async addDocument({record, originalPath, version}) {
    const {annotationStorage, fileSystem} = this.environment;
    await withStagingDirectory(this.environment, async stagedDirectory => {
      await fileSystem.moveFile(
        originalPath,
        getOriginalPath(stagedDirectory, record.format),
      );
      await fileSystem.writeText(
        `${stagedDirectory}/${RECORD_FILE_NAME}`,
        JSON.stringify(record),
      );
      await annotationStorage.writeVersion(stagedDirectory, version);
      await this.#commitDirectory(stagedDirectory, record);
    });
  }

  /** Replaces a missing or damaged original with a staged file of its hash. */
  async repairOriginal({originalPath, contentHash}, stagedPath) {
    const {fileSystem} = this.environment;
    const isIntact =
      (await fileSystem.exists(originalPath)) &&
      (await fileSystem.hashFile(originalPath)) === contentHash;
    if (!isIntact) {
      await fileSystem.remove(originalPath);
      await fileSystem.moveFile(stagedPath, originalPath);
    }
  }

  /** Works on full storage, where any step but a removal can fail. */
  async removeDocument(id) {
    const {fileSystem, keyValueStore, paths} = this.environment;
    const directory = paths.getDocumentDirectory(id);
    const stagedDirectory = `${paths.stagingDirectory}/${id}`;
    await this.#writeValue(id, PENDING_MARKER).catch(noop);
    // A move is preferred, because an interruption cannot leave half of it.
    await fileSystem
      .moveFile(directory, stagedDirectory)
      .catch(() => fileSystem.remove(directory));
    // The document is deleted. The next launch repeats these steps.
    await fileSystem.remove(stagedDirectory).catch(noop);
    await keyValueStore.removeItem(KEY_PREFIX + id).catch(noop);
  }

  async #commitDirectory(stagedDirectory, record) {
    const {fileSystem, paths} = this.environment;
    const directory = paths.getDocumentDirectory(record.id);
    await this.#writeValue(record.id, PENDING_MARKER);
    await fileSystem.moveFile(stagedDirectory, directory);
    // The move has added the document. The next launch restores its record.
    await this.writeRecord(record).catch(noop);
  }

  /** Never removes a directory: it may hold the only copy of annotations. */
  async #restoreRecord(id) {
    const {fileSystem, keyValueStore, paths} = this.environment;
    const directory = paths.getDocumentDirectory(id);
    if (!(await fileSystem.exists(directory))) {
      await keyValueStore.removeItem(KEY_PREFIX + id);
      return null;
    }
    const json = await fileSystem.readText(`${directory}/${RECORD_FILE_NAME}`);
    await this.#writeValue(id, json).catch(noop);
    return parseDocumentRecord(json);
  }

  async #listDirectoryIds() {
    const {fileSystem, paths} = this.environment;
    const entries = await fileSystem.listDirectory(paths.documentsDirectory);
    return entries.map(entry => entry.name);
  }

  #writeValue(id, value) {
    return this.environment.keyValueStore.setItem(KEY_PREFIX + id, value);
  }
}
