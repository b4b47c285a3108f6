/** The values of `Document.syncState`. */
export const SyncState = Object.freeze({
  LOCAL_ONLY: 'localOnly',
  PENDING: 'pending',
  SYNCED: 'synced',
  CONFLICT: 'conflict',
  ERROR: 'error',
});

/** The state of sync as a whole, for the status line in Settings. */
export const SyncStatus = Object.freeze({
  OFF: 'off',
  UNAVAILABLE: 'unavailable',
  OFFLINE: 'offline',
  SYNCING: 'syncing',
  ERROR: 'error',
  CONFLICT: 'conflict',
  SYNCED: 'synced',
});
