import {Mutex} from 'async-mutex';
import isEqual from 'lodash/isEqual';
import memoize from 'lodash/memoize';
import {observable, runInAction, when} from 'mobx';
import {getEnv, getRoot, types} from 'mobx-state-tree';
import i18n from '../locales';
import {joinVersion, splitVersion} from '../utils/ink/document_version';
import AnnotationSet from './models/AnnotationSet';

/**
 * The only reader and writer of the annotations of Library documents. It runs
 * one operation per document at a time. A document has a live AnnotationSet
 * while a Reader shows it, and for as long as it has unsaved changes.
 */
export default types
  .model('Annotations', {})
  .volatile(() => ({liveSets: observable.map([], {deep: false})}))
  .views(self => ({
    hasUnsavedChanges(documentId) {
      return self.liveSets.get(documentId)?.hasUnsavedChanges ?? false;
    },
  }))
  .actions(self => {
    const {annotationStorage, paths, toast} = getEnv(self);
    const getMutex = memoize(() => new Mutex());
    const openCounts = new Map();
    const listeners = new Set();

    function notifyListeners(documentId) {
      listeners.forEach(listener => listener(documentId));
    }

    function changeOpenCount(documentId, difference) {
      const openCount = (openCounts.get(documentId) ?? 0) + difference;
      if (openCount > 0) {
        openCounts.set(documentId, openCount);
      } else {
        openCounts.delete(documentId);
      }
    }

    function openDirectory(documentId) {
      return annotationStorage.openDirectory(
        paths.getDocumentDirectory(documentId),
      );
    }

    async function loadSet(documentId) {
      if (self.liveSets.has(documentId)) {
        return self.liveSets.get(documentId);
      }
      const directory = openDirectory(documentId);
      const content = await directory.readContent();
      const annotationSet = AnnotationSet.create(
        {},
        {
          directory,
          mutex: getMutex(documentId),
          deviceId: getRoot(self).settings.deviceId,
          onEdit: () => notifyListeners(documentId),
          onSave: () => unloadUnusedSet(documentId),
        },
      );
      annotationSet.applyContent(content);
      runInAction(() => self.liveSets.set(documentId, annotationSet));
      return annotationSet;
    }

    function unloadUnusedSet(documentId) {
      if (!openCounts.has(documentId) && !self.hasUnsavedChanges(documentId)) {
        self.liveSets.get(documentId)?.stopTimers();
        runInAction(() => self.liveSets.delete(documentId));
      }
    }

    /** Calls `operation` with the document's live set, if it has one. */
    function runExclusive(documentId, operation) {
      return getMutex(documentId).runExclusive(async () => {
        try {
          return await operation(self.liveSets.get(documentId));
        } finally {
          unloadUnusedSet(documentId);
        }
      });
    }

    /** Waits outside the mutex, so that a long stroke delays no autosave. */
    async function runAfterStroke(documentId, operation) {
      const isStrokeInProgress = () =>
        self.liveSets.get(documentId)?.isStrokeInProgress;
      if (isStrokeInProgress()) {
        await when(() => !isStrokeInProgress());
      }
      return runExclusive(documentId, operation);
    }

    async function commitAndReadSummary(documentId, liveSet) {
      await liveSet?.commit();
      return annotationStorage.readSummary(
        paths.getDocumentDirectory(documentId),
      );
    }

    /** The Library record holds a copy of the committed title. */
    async function updateDocumentTitle(documentId, title) {
      const libraryDocument = getRoot(self).library.getDocument(documentId);
      if (libraryDocument && libraryDocument.title !== title) {
        await libraryDocument.update({title});
      }
    }

    return {
      /** Resolves to the live AnnotationSet. Each call needs one `close`. */
      open(documentId) {
        return runExclusive(documentId, async () => {
          const annotationSet = await loadSet(documentId);
          changeOpenCount(documentId, 1);
          // A crash may have come between a title's commit and its record.
          await updateDocumentTitle(documentId, annotationSet.header.title);
          return annotationSet;
        });
      },

      /** Resolves to whether the changes are stored. It never rejects. */
      close(documentId) {
        return runExclusive(documentId, async liveSet => {
          changeOpenCount(documentId, -1);
          await liveSet?.commit();
          return true;
        }).catch(() => {
          // The Reader, which shows failed saves, is gone.
          toast.showMessage(i18n.t('ink.saveFailed.toast'));
          return false;
        });
      },

      /** Resolves to whether all changes are stored. It never rejects. */
      async saveAll() {
        const results = await Promise.all(
          [...self.liveSets.values()].map(liveSet => liveSet.save()),
        );
        return results.every(Boolean);
      },

      /** Rejects, and keeps the previous title, when it cannot be stored. */
      setTitle(documentId, title) {
        const result = runExclusive(documentId, async () => {
          const annotationSet = await loadSet(documentId);
          await annotationSet.commit(title);
          await updateDocumentTitle(documentId, title);
        });
        notifyListeners(documentId);
        return result;
      },

      /** Drops unsaved changes. No write is running once it resolves. */
      discard(documentId) {
        return runExclusive(documentId, liveSet => {
          openCounts.delete(documentId);
          liveSet?.discardChanges();
        });
      },

      readSummary(documentId) {
        return runAfterStroke(documentId, liveSet =>
          commitAndReadSummary(documentId, liveSet),
        );
      },

      /**
       * Resolves to the stored version, so its content is exactly what its
       * vector describes. With `allowUnsaved` it is memory's state instead,
       * also when that cannot be stored.
       */
      readVersion(documentId, {allowUnsaved = false} = {}) {
        return runAfterStroke(documentId, async () => {
          const annotationSet = await loadSet(documentId);
          if (allowUnsaved) {
            await Promise.allSettled([annotationSet.commit()]);
            return joinVersion(annotationSet);
          }
          await annotationSet.commit();
          return annotationSet.hasUnsavedChanges
            ? annotationStorage.readVersion(
                paths.getDocumentDirectory(documentId),
              )
            : joinVersion(annotationSet);
        });
      },

      /** Resolves to false when the stored vector is not `expectedVector`. */
      replaceVersion(documentId, version, expectedVector) {
        return runAfterStroke(documentId, async liveSet => {
          const summary = await commitAndReadSummary(documentId, liveSet);
          if (!isEqual(summary.versionVector, expectedVector)) {
            return false;
          }
          if (liveSet) {
            await liveSet.replaceVersion(version);
          } else {
            await openDirectory(documentId).commit(splitVersion(version));
          }
          await updateDocumentTitle(documentId, version.title);
          return true;
        });
      },

      /** Calls `listener(documentId)` on each local edit, before its save. */
      subscribe(listener) {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },

      stop() {
        self.liveSets.forEach(liveSet => liveSet.stopTimers());
      },
    };
  });
