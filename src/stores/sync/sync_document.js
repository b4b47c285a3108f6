import {createFormatError} from '../../utils/errors';
import {isMainPackage} from '../../utils/sync/drive_entries';
import {SyncAction, planSyncAction} from '../../utils/sync/plan_sync_action';
import {
  listObsoleteFiles,
  selectRemoteState,
} from '../../utils/sync/remote_state';
import {INVALID_PACKAGE_TIMEOUT_MS} from '../../utils/sync/timing';
import {readLocalSummary, readLocalVersion} from './local_copy';
import {loadRemoteFiles} from './remote_files';
import {performSyncAction} from './sync_actions';

/**
 * One run for one document.
 *
 * @typedef {object} SyncJob
 * @property {object} root
 * @property {object} session A DriveSession.
 * @property {string} documentId
 * @property {object[]} entries The document's DriveEntries.
 * @property {string} stagingDirectory
 * @property {() => boolean} hasLocalChange Whether it was edited during the run.
 * @property {(progress: number) => void} onProgress
 */

// After these the local copy has a new vector, which is compared again.
const REPLACING_ACTIONS = [SyncAction.APPLY_REMOTE, SyncAction.MERGE_VECTORS];

function getSeenVector(local) {
  return local.vector ?? local.deletedVector;
}

/**
 * An invalid main package stops the run. Once it has stayed invalid, a tablet
 * that knows the document treats it as absent.
 */
async function assertMainPackage({root, documentId}, files, seenVector) {
  const invalidFile = files.find(file => isMainPackage(file) && !file.vector);
  if (!invalidFile) {
    return;
  }
  const durationMs = Date.now() - invalidFile.invalidSinceMs;
  if (durationMs < INVALID_PACKAGE_TIMEOUT_MS || !seenVector) {
    await root.sync.records.setKnownFiles(documentId, [invalidFile]);
    throw createFormatError(`The package ${invalidFile.name} is invalid`);
  }
}

/** Plans and performs actions until no file has anything left to apply. */
async function reconcileFiles(job, files, local) {
  const remote = selectRemoteState(files, getSeenVector(local));
  const step = {action: planSyncAction(local, remote), local, remote};
  await performSyncAction(job, step);
  return REPLACING_ACTIONS.includes(step.action)
    ? reconcileFiles(job, files, await readLocalVersion(job))
    : step;
}

/**
 * Reconciles the local copy of one document with its files on the drive.
 *
 * @param {SyncJob} job
 * @returns {Promise<{action: string, conflictFile: ?object, isSettled: boolean}>}
 *   The last SyncAction. `isSettled` means that another run would do nothing
 *   until the document or its entries change.
 */
export async function syncDocument(job) {
  const summary = await readLocalSummary(job);
  const files = await loadRemoteFiles(job, getSeenVector(summary));
  await assertMainPackage(job, files, getSeenVector(summary));
  const needsVersion = summary.vector && files.some(file => file.contents);
  const local = needsVersion ? await readLocalVersion(job) : summary;
  const {action, remote} = await reconcileFiles(job, files, local);

  const conflictFile = action === SyncAction.CONFLICT ? remote.file : null;
  await job.root.sync.records.setKnownFiles(
    job.documentId,
    files.filter(file => file !== conflictFile),
  );
  const isIdle = action === SyncAction.NONE || action === SyncAction.CONFLICT;
  // After an upload, duplicates stay until a later run has read the package back.
  if (isIdle) {
    await job.session.removeFiles(
      listObsoleteFiles(files, remote.tombstoneVector),
    );
  }
  const currentFiles = files.filter(file => !file.isHintStale);
  const isSettled = isIdle && currentFiles.length === job.entries.length;
  return {action, conflictFile, isSettled};
}
