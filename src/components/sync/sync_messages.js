import {SyncStatus} from '../../stores/enums/sync';
import {roundElapsedTime} from '../../utils/sync/elapsed_time';

export function formatSyncError(t, errorCode) {
  return t([`sync.errors.${errorCode}`, 'sync.errors.other']);
}

/** Returns the status line. Call it from an observer. */
export function formatSyncStatus(t, sync, nowMs) {
  if (sync.status === SyncStatus.ERROR) {
    return formatSyncError(t, sync.errorCode);
  }
  if (sync.status === SyncStatus.SYNCED) {
    const {unit, count} = roundElapsedTime(nowMs - sync.lastSyncedAtMs);
    return t(`sync.synced.${unit}`, {count});
  }
  return t(`sync.status.${sync.status}`, {
    count: sync.conflicts.documentIds.length,
  });
}
