import {Mutex} from 'async-mutex';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import i18n from '../locales';
import {createCancellation, ErrorCode, getErrorCode} from '../utils/errors';
import {matchesFilter} from '../utils/library/document_list';
import FileImport from './models/FileImport';

function isFailure({errorCode}) {
  return errorCode !== undefined && errorCode !== ErrorCode.CANCELLED;
}

/** Queues batches of files, and holds what the import dialogs show. */
export default types
  .model('Importer', {})
  .volatile(() => ({
    /** {fileName, fileIndex, fileCount} while a batch runs. */
    progress: null,
    /** {type, title, ...} while an import waits for `answerPrompt`. */
    prompt: null,
    /** [{fileName, errorCode}] until `dismissFailures`. */
    failures: [],
    lastImportedId: null,
  }))
  .views(self => ({
    get isBusy() {
      return self.progress !== null;
    },
  }))
  .actions(self => {
    const batchMutex = new Mutex();
    let abortController = null;
    let pendingAnswer = null;
    let unsubscribe = null;

    function showDocument({document, isExisting, password}, shouldOpen) {
      const root = getRoot(self);
      if (!matchesFilter(document, root.settings.libraryFilter)) {
        root.settings.update({libraryFilter: 'all'});
      }
      self.lastImportedId = document.id;
      if (shouldOpen || isExisting) {
        self.progress = null;
        root.openReader(document.id, {password});
      }
    }

    const importFile = flow(function* (sourceFile, {signal, shouldOpen}) {
      const fileName = sourceFile.name.normalize('NFC');
      const fileImport = new FileImport(getRoot(self), {
        sourceFile,
        signal,
        shouldAwaitCover: !shouldOpen,
        requestAnswer: self.requestAnswer,
      });
      try {
        const outcome = yield fileImport.importFile();
        showDocument(outcome, shouldOpen);
        return {fileName, documentId: outcome.document.id};
      } catch (error) {
        return {fileName, errorCode: getErrorCode(error)};
      } finally {
        yield fileImport.releaseResources();
      }
    });

    function reportResults(results) {
      self.failures = [...self.failures, ...results.filter(isFailure)];
      // A Reader or search results hide the new cards.
      const {reader, librarySearch} = getRoot(self);
      const count = results.filter(
        ({documentId}) => documentId && documentId !== reader?.documentId,
      ).length;
      if ((reader || librarySearch.isActive) && count > 0) {
        getEnv(self).toast.showMessage(i18n.t('library.imported', {count}));
      }
    }

    return {
      start() {
        unsubscribe = getEnv(self).incomingFiles.subscribe(self.receiveFiles);
      },

      stop() {
        unsubscribe?.();
        self.cancelImport();
      },

      pickAndImport: flow(function* () {
        try {
          const sourceFiles = yield getEnv(self).documentPicker.pickFiles();
          yield self.importFiles(sourceFiles);
        } catch (error) {
          reportResults([{fileName: '', errorCode: getErrorCode(error)}]);
        }
      }),

      /** Imports files from another app. A single one opens in the Reader. */
      receiveFiles(sourceFiles) {
        const shouldOpen = sourceFiles.length === 1;
        return self.importFiles(sourceFiles, {shouldOpen});
      },

      /**
       * Resolves to {fileName, documentId} or {fileName, errorCode} for each
       * file, after the batches that are ahead in the queue.
       */
      importFiles: flow(function* (sourceFiles, {shouldOpen = false} = {}) {
        const releaseMutex = yield batchMutex.acquire();
        abortController = new AbortController();
        const {signal} = abortController;
        const fileCount = sourceFiles.length;
        const results = [];
        try {
          for (const [fileIndex, sourceFile] of sourceFiles.entries()) {
            const fileName = sourceFile.name.normalize('NFC');
            self.progress = signal.aborted
              ? null
              : {fileName, fileIndex, fileCount};
            results.push(yield importFile(sourceFile, {signal, shouldOpen}));
          }
        } finally {
          self.progress = null;
          releaseMutex();
        }
        reportResults(results);
        return results;
      }),

      /** Cancels the rest of the running batch. Finished files stay. */
      cancelImport() {
        abortController?.abort();
        self.progress = null;
        self.dismissPrompt();
      },

      requestAnswer(prompt) {
        self.prompt = prompt;
        return new Promise((resolve, reject) => {
          pendingAnswer = {resolve, reject};
        });
      },

      /** `answer` is a password or a DuplicateChoice. */
      answerPrompt(answer) {
        self.prompt = null;
        pendingAnswer.resolve(answer);
      },

      /** Skips the file that the prompt is about. */
      dismissPrompt() {
        self.prompt = null;
        pendingAnswer?.reject(createCancellation());
      },

      dismissFailures() {
        self.failures = [];
      },
    };
  });
