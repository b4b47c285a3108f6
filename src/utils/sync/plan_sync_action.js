import {hasSameContent} from './content';
import {isDeletedBy} from './tombstone';
import {VectorOrder, compareVectors} from './version_vector';

export const SyncAction = Object.freeze({
  NONE: 'none',
  UPLOAD: 'upload',
  DOWNLOAD: 'download',
  APPLY_REMOTE: 'applyRemote',
  MERGE_VECTORS: 'mergeVectors',
  CONFLICT: 'conflict',
  REMOVE_LOCAL: 'removeLocal',
  UPLOAD_TOMBSTONE: 'uploadTombstone',
});

function planWithoutLocalCopy({deletedVector, isDeleteQueued}, remote) {
  if (remote.vector && !isDeletedBy(remote.vector, deletedVector)) {
    return SyncAction.DOWNLOAD;
  }
  if (isDeleteQueued && !isDeletedBy(deletedVector, remote.tombstoneVector)) {
    return SyncAction.UPLOAD_TOMBSTONE;
  }
  return SyncAction.NONE;
}

function planWithBothCopies(local, remote) {
  const order = compareVectors(local.vector, remote.vector);
  if (order === VectorOrder.AHEAD) {
    return SyncAction.UPLOAD;
  }
  if (order === VectorOrder.BEHIND) {
    return SyncAction.APPLY_REMOTE;
  }
  if (remote.version && !hasSameContent(local.version, remote.version)) {
    return SyncAction.CONFLICT;
  }
  return order === VectorOrder.EQUAL
    ? SyncAction.NONE
    : SyncAction.MERGE_VECTORS;
}

/**
 * Decides the next step for one document. docs/sync.md has the reasons.
 *
 * @param {object} local
 * @param {object} [local.vector] Absent without a local copy.
 * @param {object} [local.version] Required when `remote.version` is given.
 * @param {object} [local.deletedVector] The version that this tablet removed.
 * @param {boolean} [local.isDeleteQueued] That removal applies to this drive.
 * @param {object} remote
 * @param {object} [remote.vector] Absent without a package that outlives the tombstone.
 * @param {object} [remote.version] Absent when an earlier run compared the content.
 * @param {object} [remote.tombstoneVector]
 * @returns {string} A SyncAction.
 */
export function planSyncAction(local, remote) {
  if (!local.vector) {
    return planWithoutLocalCopy(local, remote);
  }
  if (remote.vector) {
    return planWithBothCopies(local, remote);
  }
  return isDeletedBy(local.vector, remote.tombstoneVector)
    ? SyncAction.REMOVE_LOCAL
    : SyncAction.UPLOAD;
}
