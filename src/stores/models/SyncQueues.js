import {Semaphore} from 'async-mutex';
import {observable} from 'mobx';
import {getRoot, types} from 'mobx-state-tree';
import DocumentQueue from '../sync/DocumentQueue';

// A run holds up to two temporary copies of an original.
const PARALLEL_RUN_COUNT = 2;

/** The DocumentQueue of every document that is in the Library or on the drive. */
export default types
  .model('SyncQueues', {})
  .volatile(() => ({
    queuesById: observable.map([], {deep: false}),
    // Separate limits, so that downloading a whole library delays no edit.
    librarySemaphore: new Semaphore(PARALLEL_RUN_COUNT),
    downloadSemaphore: new Semaphore(PARALLEL_RUN_COUNT),
  }))
  .views(self => ({
    get downloads() {
      return [...self.queuesById.values()]
        .filter(
          queue => queue.downloadProgress !== null && !queue.libraryDocument,
        )
        .map(queue => ({
          documentId: queue.documentId,
          progress: queue.downloadProgress,
        }));
    },

    get failures() {
      return [...self.queuesById.values()]
        .map(queue => queue.failure)
        .filter(Boolean);
    },
  }))
  .actions(self => ({
    getQueue(documentId) {
      if (!self.queuesById.has(documentId)) {
        self.queuesById.set(
          documentId,
          new DocumentQueue(getRoot(self), documentId),
        );
      }
      return self.queuesById.get(documentId);
    },

    /** Resolves when the queues of `documentIds` and all earlier ones are idle. */
    requestRuns(session, documentIds) {
      documentIds
        .filter(documentId => !self.queuesById.has(documentId))
        .forEach(documentId => self.getQueue(documentId));
      return Promise.all(
        [...self.queuesById.values()].map(queue =>
          queue.requestRun(
            session,
            queue.libraryDocument
              ? self.librarySemaphore
              : self.downloadSemaphore,
          ),
        ),
      );
    },

    clearFailures() {
      self.queuesById.forEach(queue => queue.setFailure(null));
    },
  }));
