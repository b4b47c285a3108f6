import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {readPrefixedEntries} from './read_prefixed_entries';

const KEY_PREFIX = 'sync/';
const DRIVE_ID_KEY = `${KEY_PREFIX}driveId`;
const DELETION_PREFIX = `${KEY_PREFIX}deletion/`;
const FILES_PREFIX = `${KEY_PREFIX}files/`;

/** What sync keeps between launches. `load` must finish before any other call. */
export default class SyncRecords {
  #keyValueStore;
  #values = null;
  #unsavedKeys = new Set();

  constructor({keyValueStore}) {
    this.#keyValueStore = keyValueStore;
  }

  async load() {
    if (this.#values) {
      return;
    }
    const entries = await readPrefixedEntries(this.#keyValueStore, KEY_PREFIX);
    this.#values ??= new Map(
      entries.map(([key, json]) => [key, JSON.parse(json)]),
    );
  }

  /** The drive that sync last used, or null if it never ran. */
  getDriveId() {
    return this.#values.get(DRIVE_ID_KEY) ?? null;
  }

  setDriveId(driveId) {
    return this.#writeValue(DRIVE_ID_KEY, driveId);
  }

  /**
   * The local tombstone. `driveId` is the only drive that the delete may reach,
   * and null after a delete with sync off.
   *
   * @returns {{vector: object, driveId: ?string} | undefined}
   */
  getDeletion(documentId) {
    return this.#values.get(DELETION_PREFIX + documentId);
  }

  setDeletion(documentId, deletion) {
    return this.#writeValue(DELETION_PREFIX + documentId, deletion);
  }

  listDeletedIds() {
    return [...this.#values.keys()]
      .filter(key => key.startsWith(DELETION_PREFIX))
      .map(key => key.slice(DELETION_PREFIX.length));
  }

  /** @returns {{changeHint: string, vector?: object, invalidSinceMs?: number}[]} */
  getKnownFiles(documentId) {
    return this.#values.get(FILES_PREFIX + documentId) ?? [];
  }

  /** Stores what the RemoteFiles hold, so that they are not downloaded again. */
  setKnownFiles(documentId, files) {
    const knownFiles = files
      .filter(file => !file.isHintStale)
      .map(file => pick(file, ['changeHint', 'vector', 'invalidSinceMs']));
    return this.#writeValue(FILES_PREFIX + documentId, knownFiles);
  }

  /** Repeats the writes that failed, as on full storage. It never rejects. */
  async saveUnsavedValues() {
    await Promise.allSettled(
      [...this.#unsavedKeys].map(key => this.#saveValue(key)),
    );
  }

  async #writeValue(key, value) {
    if (!isEqual(this.#values.get(key), value)) {
      this.#values.set(key, value);
      await this.#saveValue(key);
    }
  }

  async #saveValue(key) {
    this.#unsavedKeys.delete(key);
    try {
      await this.#keyValueStore.setItem(
        key,
        JSON.stringify(this.#values.get(key)),
      );
    } catch (error) {
      this.#unsavedKeys.add(key);
      throw error;
    }
  }
}
