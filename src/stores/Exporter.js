import noop from 'lodash/noop';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {assertOriginalUnchanged} from '../api/assert_original_unchanged';
import {removeExpiredExports} from '../api/remove_expired_exports';
import i18n from '../locales';
import {getErrorCode, isCancellation, throwIfAborted} from '../utils/errors';
import {createExportFileName} from '../utils/files/file_names';
import {MIME_TYPES, PACKAGE_EXTENSION} from '../utils/files/formats';
import {ExportDestination} from './enums/export';

/** Writes a staged copy, and hands it to the share sheet or to Files. */
export default types
  .model('Exporter', {})
  .volatile(() => ({
    /** {document, fileName, extension, pageChoice} until `answerPrompt`. */
    prompt: null,
    /** {fileName, progress, abortController} while a file is written. */
    task: null,
    /** {fileName, errorCode} until `dismissFailure`. */
    failure: null,
  }))
  .views(self => ({
    get isBusy() {
      return self.task !== null;
    },
  }))
  .actions(self => {
    const environment = getEnv(self);
    let resolvePrompt = null;

    function requestChoice(prompt) {
      self.prompt = prompt;
      return new Promise(resolve => {
        resolvePrompt = resolve;
      });
    }

    const stageFile = flow(function* ({document, directory, file, writeFile}) {
      const abortController = new AbortController();
      const {signal} = abortController;
      const onProgress = progress => {
        if (!signal.aborted) {
          self.setProgress(progress);
        }
      };
      self.task = {fileName: file.fileName, progress: null, abortController};
      try {
        yield assertOriginalUnchanged(environment, document);
        yield removeExpiredExports(environment);
        yield environment.fileSystem.createDirectory(directory);
        throwIfAborted(signal);
        yield writeFile({outputPath: file.path, signal, onProgress});
        throwIfAborted(signal);
      } finally {
        // After a cancellation, `task` can belong to the next export.
        if (!signal.aborted) {
          self.task = null;
        }
      }
    });

    async function deliverFile(file, destination) {
      const {documentPicker, shareSheet, toast} = environment;
      const isDelivered = await (destination === ExportDestination.FILES
        ? documentPicker.saveFile(file)
        : shareSheet.shareFile(file));
      if (isDelivered) {
        toast.showMessage(i18n.t(`library.export.done.${destination}`));
      }
      return isDelivered;
    }

    const exportFile = flow(function* (options) {
      const {document, fileName, mimeType, destination, writeFile} = options;
      const {device, fileSystem, paths} = environment;
      const directory = `${paths.exportDirectory}/${device.createUuid()}`;
      const file = {path: `${directory}/${fileName}`, fileName, mimeType};
      let isShared = false;
      try {
        yield stageFile({document, directory, file, writeFile});
        const isDelivered = yield deliverFile(file, destination);
        isShared = destination === ExportDestination.SHARE_SHEET;
        return isDelivered;
      } catch (error) {
        if (!isCancellation(error)) {
          self.showFailure(fileName, error);
        }
        return false;
      } finally {
        // A shared copy stays for the receiving app: see removeExpiredExports.
        if (!isShared) {
          yield fileSystem.remove(directory).catch(noop);
        }
      }
    });

    return {
      /**
       * Asks for the destination, checks the original's hash and exports the
       * file that `writeFile` writes. It resolves to whether that file was
       * delivered, and shows any failure itself.
       *
       * @param {object} options
       * @param {{annotatedPageCount: number}} [options.pageChoice] Offers to
       *   export the annotated pages only.
       * @param {({outputPath, signal, onProgress, isAnnotatedOnly}) => Promise}
       *   options.writeFile `onProgress` takes a number from 0 to 1.
       */
      runExport: flow(function* (options) {
        const {documentId, extension, pageChoice, writeFile} = options;
        if (self.prompt || self.task) {
          return false;
        }
        const document = getRoot(self).library.getDocument(documentId);
        const fileName = createExportFileName(document.title, extension);
        const prompt = {document, fileName, extension, pageChoice};
        const choice = yield requestChoice(prompt);
        if (!choice) {
          return false;
        }
        const {destination, isAnnotatedOnly = false} = choice;
        return yield exportFile({
          document,
          fileName,
          mimeType: MIME_TYPES[extension],
          destination,
          writeFile: request => writeFile({...request, isAnnotatedOnly}),
        });
      }),

      /** @param {{destination, isAnnotatedOnly?}} [choice] Absent for Close. */
      answerPrompt(choice) {
        self.prompt = null;
        resolvePrompt(choice);
      },

      setProgress(progress) {
        self.task &&= {...self.task, progress};
      },

      cancelExport() {
        self.task?.abortController.abort();
        self.task = null;
      },

      showFailure(fileName, error) {
        self.failure = {fileName, errorCode: getErrorCode(error)};
      },

      dismissFailure() {
        self.failure = null;
      },
    };
  })
  .actions(self => ({
    exportOriginal(documentId) {
      const {format, originalPath} =
        getRoot(self).library.getDocument(documentId);
      return self.runExport({
        documentId,
        extension: format,
        writeFile: ({outputPath}) =>
          getEnv(self).fileSystem.copyFile(originalPath, outputPath),
      });
    },

    exportPackage(documentId) {
      const {annotations, library} = getRoot(self);
      const document = library.getDocument(documentId);
      async function writeFile({outputPath}) {
        await getEnv(self).packageArchive.createPackage({
          document,
          originalPath: document.originalPath,
          version: await annotations.readVersion(documentId, {
            allowUnsaved: true,
          }),
          outputPath,
        });
      }
      return self.runExport({
        documentId,
        extension: PACKAGE_EXTENSION,
        writeFile,
      });
    },
  }));
