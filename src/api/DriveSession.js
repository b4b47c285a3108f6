import {Mutex} from 'async-mutex';
import {throwIfAborted} from '../utils/errors';
import {
  DriveFileKind,
  getDriveFileName,
  groupDriveEntries,
} from '../utils/sync/drive_entries';
import {serializeTombstone} from '../utils/sync/tombstone';
import {withStagingDirectory} from './staging_directory';

/**
 * Transfers packages and tombstones for one driveId. After `close`, every
 * method rejects with CANCELLED, so work that was planned for one account never
 * reaches another.
 */
export default class DriveSession {
  #environment;
  #abortController = new AbortController();
  #listingMutex = new Mutex();
  #entriesByDocumentId = {};

  constructor(environment, driveId) {
    this.#environment = environment;
    this.driveId = driveId;
  }

  close() {
    this.#abortController.abort();
  }

  get isClosed() {
    return this.#abortController.signal.aborted;
  }

  assertOpen() {
    throwIfAborted(this.#abortController.signal);
  }

  refreshListing() {
    return this.#listingMutex.runExclusive(async () => {
      const listing = await this.#getDrive().list('');
      this.assertOpen();
      this.#entriesByDocumentId = groupDriveEntries(this.driveId, listing);
    });
  }

  listDocumentIds() {
    return Object.keys(this.#entriesByDocumentId);
  }

  /** Returns the document's DriveEntries in the latest listing. */
  getEntries(documentId) {
    return this.#entriesByDocumentId[documentId] ?? [];
  }

  /** Returns the path of a copy, which the caller removes. */
  downloadFile(entry, onProgress) {
    return this.#getDrive().download(entry.name, onProgress);
  }

  /** @param {{document: object, originalPath: string, version: object}} source */
  uploadPackage(source) {
    const {packageArchive} = this.#environment;
    const name = getDriveFileName(source.document.id, DriveFileKind.PACKAGE);
    return this.#uploadFile(name, outputPath =>
      packageArchive.createPackage({...source, outputPath}),
    );
  }

  uploadTombstone(documentId, vector) {
    const {fileSystem} = this.#environment;
    const name = getDriveFileName(documentId, DriveFileKind.TOMBSTONE);
    return this.#uploadFile(name, path =>
      fileSystem.writeText(path, serializeTombstone(documentId, vector)),
    );
  }

  async removeFiles(entries) {
    for (const {name} of entries) {
      await this.#getDrive().remove(name);
    }
  }

  #uploadFile(name, writeFile) {
    return withStagingDirectory(this.#environment, async directory => {
      const path = `${directory}/upload`;
      await writeFile(path);
      await this.#getDrive().upload(name, path);
    });
  }

  #getDrive() {
    this.assertOpen();
    return this.#environment.cloudDrive;
  }
}
