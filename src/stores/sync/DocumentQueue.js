import {Mutex} from 'async-mutex';
import noop from 'lodash/noop';
import {action, makeObservable, observableRef} from 'mobx';
import {getEnv} from 'mobx-state-tree';
import {withStagingDirectory} from '../../api/staging_directory';
import {ErrorCode, getErrorCode, isCancellation} from '../../utils/errors';
import {isPackage} from '../../utils/sync/drive_entries';
import {SyncAction} from '../../utils/sync/plan_sync_action';
import {getRetryDelayMs} from '../../utils/sync/timing';
import {SyncState} from '../enums/sync';
import {syncDocument} from './sync_document';

// These errors are not specific to a document, so its syncState stays PENDING.
const CONNECTION_ERROR_CODES = [
  ErrorCode.DRIVE_UNREACHABLE,
  ErrorCode.DRIVE_UNAVAILABLE,
];

/**
 * Runs the sync work of one document, one task at a time, and keeps its
 * `syncState`. Like Document it is not a tree node, because there are many.
 */
export default class DocumentQueue {
  #root;
  #mutex = new Mutex();
  #lastRun = Promise.resolve();
  // The DriveSession of the queued run that has not started yet.
  #waitingSession = null;
  // Whether the document was edited since the latest run started.
  #hasLocalChange = false;
  #settledSignature = null;

  constructor(root, documentId) {
    this.#root = root;
    this.documentId = documentId;
    // {signature, errorCode, count, retryAtMs} of consecutive failed runs.
    this.failure = null;
    // From 0 to 1 while a document that is not in the Library downloads.
    this.downloadProgress = null;
    makeObservable(this, {
      failure: observableRef,
      downloadProgress: observableRef,
      setFailure: action,
      setDownloadProgress: action,
    });
  }

  get libraryDocument() {
    return this.#root.library.getDocument(this.documentId);
  }

  setFailure(failure) {
    this.failure = failure;
  }

  setDownloadProgress(progress) {
    this.downloadProgress = progress;
  }

  /** Changes SYNCED to PENDING. CONFLICT and ERROR are kept. */
  markChanged() {
    this.#hasLocalChange = true;
    if (this.libraryDocument?.syncState === SyncState.SYNCED) {
      this.libraryDocument.update({syncState: SyncState.PENDING});
    }
  }

  runExclusive(task) {
    return this.#mutex.runExclusive(task);
  }

  /**
   * Queues a run if one is due, and resolves after the last run. Requests
   * share the run that has not started yet. It never rejects.
   */
  requestRun(session, semaphore) {
    if (this.#waitingSession !== session && this.#isRunDue(session)) {
      // The task in progress can write to the drive after the listing was made.
      const needsListing = this.#mutex.isLocked();
      if (this.#isNewDocument(session)) {
        this.setDownloadProgress(this.downloadProgress ?? 0);
      }
      this.#waitingSession = session;
      this.#lastRun = this.runExclusive(() =>
        semaphore.runExclusive(() => this.#runQueuedJob(session, needsListing)),
      );
    }
    return this.#lastRun;
  }

  /** Changes with the document's drive files and its presence in the Library. */
  #getSignature(session) {
    const entries = session.getEntries(this.documentId);
    const changeHints = entries.map(entry => entry.changeHint).sort();
    const hasLocalCopy = Boolean(this.libraryDocument);
    return [session.driveId, hasLocalCopy, ...changeHints].join('\n');
  }

  #isRunDue(session) {
    const signature = this.#getSignature(session);
    if (this.failure?.signature === signature) {
      return Date.now() >= this.failure.retryAtMs;
    }
    return (
      this.#hasLocalChange ||
      this.libraryDocument?.syncState === SyncState.PENDING ||
      signature !== this.#settledSignature
    );
  }

  #isNewDocument(session) {
    const entries = session.getEntries(this.documentId);
    const deletion = this.#root.sync.records.getDeletion(this.documentId);
    const hasOnlyPackages = entries.length > 0 && entries.every(isPackage);
    return hasOnlyPackages && !this.libraryDocument && !deletion;
  }

  async #runQueuedJob(session, needsListing) {
    const hadLocalCopy = Boolean(this.libraryDocument);
    this.#waitingSession = null;
    try {
      if (needsListing) {
        await session.refreshListing();
      }
      if (!session.isClosed && this.#isRunDue(session)) {
        await this.#runJob(session);
      }
    } catch (error) {
      const wasDeletedMeanwhile = hadLocalCopy && !this.libraryDocument;
      if (!isCancellation(error) && !session.isClosed && !wasDeletedMeanwhile) {
        this.#recordFailure(this.#getSignature(session), getErrorCode(error));
      }
    } finally {
      this.setDownloadProgress(null);
    }
  }

  async #runJob(session) {
    const signature = this.#getSignature(session);
    const job = {
      root: this.#root,
      session,
      documentId: this.documentId,
      entries: session.getEntries(this.documentId),
      hasLocalChange: () => this.#hasLocalChange,
      onProgress: this.#isNewDocument(session)
        ? progress => this.setDownloadProgress(progress)
        : noop,
    };
    this.#hasLocalChange = false;
    this.#settledSignature = null;
    const result = await withStagingDirectory(
      getEnv(this.#root),
      stagingDirectory => syncDocument({...job, stagingDirectory}),
    );
    session.assertOpen();
    this.#settledSignature = result.isSettled ? signature : null;
    this.#recordResult(result);
  }

  #recordResult({action: lastAction, conflictFile}) {
    const isPending =
      this.#hasLocalChange || lastAction === SyncAction.REMOVE_LOCAL;
    const syncState = isPending ? SyncState.PENDING : SyncState.SYNCED;
    this.setFailure(null);
    this.#root.sync.conflicts.setRemoteFile(this.documentId, conflictFile);
    this.libraryDocument?.update({
      storage: 'cloud',
      syncState: conflictFile ? SyncState.CONFLICT : syncState,
    });
  }

  #recordFailure(signature, errorCode) {
    const count = (this.failure?.count ?? 0) + 1;
    const retryAtMs = Date.now() + getRetryDelayMs(count);
    this.#settledSignature = null;
    this.setFailure({signature, errorCode, count, retryAtMs});
    if (CONNECTION_ERROR_CODES.includes(errorCode)) {
      this.markChanged();
    } else {
      this.libraryDocument?.update({syncState: SyncState.ERROR});
    }
  }
}
