import clamp from 'lodash/clamp';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import SyncRecords from '../api/SyncRecords';
import i18n from '../locales';
import {ErrorCode} from '../utils/errors';
import {
  LIBRARY_CHANGE_DELAY_MS,
  MIN_RETRY_DELAY_MS,
  POLL_INTERVAL_MS,
  WRITING_PAUSE_MS,
  getRetryDelayMs,
} from '../utils/sync/timing';
import {SyncState, SyncStatus} from './enums/sync';
import DriveConnection from './models/DriveConnection';
import SyncConflicts from './models/SyncConflicts';
import SyncQueues from './models/SyncQueues';
import SyncScheduler from './sync/SyncScheduler';
import {writeLocalTombstone} from './sync/local_copy';
import {subscribeSyncTriggers} from './sync/sync_triggers';

/** Decides when to sync and reports the status. docs/sync.md has the design. */
export default types
  .model('Sync', {
    connection: types.optional(DriveConnection, {}),
    queues: types.optional(SyncQueues, {}),
    conflicts: types.optional(SyncConflicts, {}),
  })
  .volatile(self => ({
    records: new SyncRecords(getEnv(self)),
    activeSyncCount: 0,
    lastSyncedAtMs: null,
  }))
  .views(self => ({
    /** @returns {{documentId: string, progress: number}[]} */
    get downloads() {
      return self.queues.downloads;
    },

    get errorCode() {
      return self.connection.errorCode ?? self.queues.failures[0]?.errorCode;
    },

    get status() {
      const {isSignedIn, isEnabled, isOnline} = self.connection;
      if (!isSignedIn || self.errorCode === ErrorCode.DRIVE_UNAVAILABLE) {
        return SyncStatus.UNAVAILABLE;
      }
      if (!isEnabled) {
        return SyncStatus.OFF;
      }
      if (!isOnline) {
        return SyncStatus.OFFLINE;
      }
      if (self.errorCode) {
        return SyncStatus.ERROR;
      }
      if (self.activeSyncCount > 0) {
        return SyncStatus.SYNCING;
      }
      return self.conflicts.documentIds.length > 0
        ? SyncStatus.CONFLICT
        : SyncStatus.SYNCED;
    },

    getPollDelayMs() {
      const {failureCount} = self.connection;
      if (failureCount > 0) {
        return getRetryDelayMs(failureCount);
      }
      const retryAtMs = Math.min(
        ...self.queues.failures.map(failure => failure.retryAtMs),
      );
      return clamp(
        retryAtMs - Date.now(),
        MIN_RETRY_DELAY_MS,
        POLL_INTERVAL_MS,
      );
    },
  }))
  .actions(self => {
    const {cloudDrive, toast} = getEnv(self);
    const scheduler = new SyncScheduler(() => self.runSync());
    let unsubscribeTriggers = null;

    function schedulePoll() {
      if (self.connection.isEnabled && getRoot(self).isAppActive) {
        scheduler.schedulePoll(self.getPollDelayMs());
      }
    }

    function scheduleAfterChange() {
      const isReaderOpen = getRoot(self).reader !== null;
      scheduler.scheduleAfterChange(
        isReaderOpen ? WRITING_PAUSE_MS : LIBRARY_CHANGE_DELAY_MS,
      );
    }

    async function syncDocuments(session) {
      await self.records.load();
      await self.records.saveUnsavedValues();
      await self.records.setDriveId(session.driveId);
      await self.queues.requestRuns(session, [
        ...getRoot(self).library.documents.keys(),
        ...session.listDocumentIds(),
        ...self.records.listDeletedIds(),
      ]);
    }

    return {
      start() {
        unsubscribeTriggers = subscribeSyncTriggers(getRoot(self));
      },

      stop() {
        unsubscribeTriggers?.();
        scheduler.clearTimers();
        self.connection.setEnabled(false);
      },

      /** Lists the drive and syncs the documents that changed. It never rejects. */
      runSync: flow(function* () {
        scheduler.clearTimers();
        self.activeSyncCount += 1;
        try {
          const session = yield self.connection.listDrive();
          if (session) {
            // Polling goes on during a long transfer.
            schedulePoll();
            yield syncDocuments(session);
            self.lastSyncedAtMs = Date.now();
          }
        } catch (error) {
          self.connection.recordFailure(error);
        }
        self.activeSyncCount -= 1;
        schedulePoll();
      }),

      /** Syncs without waiting for any retry delay. */
      syncNow() {
        self.queues.clearFailures();
        return self.runSync();
      },

      /** Starts over after a change of the account, directory or network. */
      reconnectDrive() {
        self.connection.closeSession();
        return self.syncNow();
      },

      handleNetworkChange(isOnline) {
        if (isOnline !== self.connection.isOnline) {
          self.connection.setOnline(isOnline);
          self.reconnectDrive();
        }
      },

      handleSettingChange(isEnabled) {
        self.connection.setEnabled(isEnabled);
        self.conflicts.clearConflicts();
        self.handleLibraryChange();
        self.syncNow();
      },

      /** A document is `localOnly` exactly while sync is off. */
      handleLibraryChange() {
        const {documents} = getRoot(self).library;
        for (const libraryDocument of documents.values()) {
          if (!self.connection.isEnabled) {
            libraryDocument.update({syncState: SyncState.LOCAL_ONLY});
          } else if (libraryDocument.syncState === SyncState.LOCAL_ONLY) {
            libraryDocument.update({syncState: SyncState.PENDING});
          }
        }
        if (self.connection.isEnabled) {
          scheduleAfterChange();
        }
      },

      handleDocumentChange(documentId) {
        if (self.connection.isEnabled) {
          self.queues.getQueue(documentId).markChanged();
          scheduleAfterChange();
        }
      },

      /** Call it before the document is removed. */
      recordDeletion: flow(function* (documentId) {
        yield writeLocalTombstone(getRoot(self), documentId);
        self.handleDocumentChange(documentId);
      }),

      /** After a restart, the other version has to be downloaded again first. */
      showConflict: flow(function* (documentId) {
        self.conflicts.resumePrompt(documentId);
        if (self.conflicts.getRemoteFile(documentId)) {
          return;
        }
        yield self.syncNow();
        const {syncState} = getRoot(self).library.getDocument(documentId) ?? {};
        if (
          syncState === SyncState.CONFLICT &&
          !self.conflicts.getRemoteFile(documentId)
        ) {
          toast.showMessage(i18n.t('sync.conflict.needsConnection'));
        }
      }),

      pickDirectory: flow(function* () {
        try {
          if (yield cloudDrive.pickDirectory()) {
            yield self.reconnectDrive();
          }
        } catch {
          toast.showMessage(i18n.t('sync.directory.failed'));
        }
      }),
    };
  });
