import {getEnv} from 'mobx-state-tree';
import {assertOriginalUnchanged} from '../../api/assert_original_unchanged';
import {createCancellation} from '../../utils/errors';
import {mergeHistories} from '../../utils/sync/conflict_resolution';
import {SyncAction} from '../../utils/sync/plan_sync_action';
import {listObsoleteFiles} from '../../utils/sync/remote_state';
import {mergeVectors} from '../../utils/sync/version_vector';
import {addLocalCopy, getOriginalFields} from './local_copy';

async function uploadPackage({root, session, documentId}) {
  const libraryDocument = root.library.getDocument(documentId);
  // A damaged original must not replace the valid one on the drive.
  await assertOriginalUnchanged(getEnv(root), libraryDocument);
  await session.uploadPackage({
    document: libraryDocument,
    originalPath: libraryDocument.originalPath,
    version: await root.annotations.readVersion(documentId),
  });
}

function addRemoteDocument({root, documentId}, _local, remote) {
  const {manifest, originalPath, fileSizeBytes, version} = remote.file.contents;
  return addLocalCopy(root, {
    ...getOriginalFields(manifest),
    id: documentId,
    originalPath,
    fileSizeBytes,
    version,
  });
}

/** An edit or a delete during the run cancels it, and starts another one. */
function replaceLocalVersion(
  {root, documentId, hasLocalChange},
  local,
  version,
) {
  if (hasLocalChange()) {
    throw createCancellation();
  }
  return root.annotations.replaceVersion(documentId, version, local.vector);
}

function applyRemoteVersion(job, local, remote) {
  return replaceLocalVersion(job, local, remote.version);
}

function mergeRemoteVector(job, local, remote) {
  const version = mergeHistories(local.version, remote.version);
  return replaceLocalVersion(job, local, version);
}

/** A document that is open or was just edited stays, and is compared again. */
async function removeLocalCopy(job, local) {
  const {root, session, documentId, hasLocalChange} = job;
  const isInUse = () =>
    root.reader?.documentId === documentId || hasLocalChange();
  if (isInUse()) {
    return;
  }
  await root.sync.records.setDeletion(documentId, {
    vector: local.vector,
    driveId: session.driveId,
  });
  if (!isInUse()) {
    await root.library.removeDocument(documentId);
  }
}

/** The new tombstone replaces the drive's, so it covers that delete as well. */
async function uploadTombstone({session, documentId}, local, remote) {
  const vector = mergeVectors(
    local.deletedVector,
    remote.tombstoneVector ?? {},
  );
  await session.uploadTombstone(documentId, vector);
  await session.removeFiles(listObsoleteFiles(remote.files, vector));
}

const ACTION_HANDLERS = {
  [SyncAction.UPLOAD]: uploadPackage,
  [SyncAction.DOWNLOAD]: addRemoteDocument,
  [SyncAction.APPLY_REMOTE]: applyRemoteVersion,
  [SyncAction.MERGE_VECTORS]: mergeRemoteVector,
  [SyncAction.REMOVE_LOCAL]: removeLocalCopy,
  [SyncAction.UPLOAD_TOMBSTONE]: uploadTombstone,
};

/** Carries out the result of `planSyncAction(local, remote)`. */
export async function performSyncAction(job, {action, local, remote}) {
  job.session.assertOpen();
  await ACTION_HANDLERS[action]?.(job, local, remote);
}
