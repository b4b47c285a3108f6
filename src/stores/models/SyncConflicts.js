import {observable} from 'mobx';
import {flow, getRoot, types} from 'mobx-state-tree';
import {getErrorCode} from '../../utils/errors';
import {resolveConflict} from '../sync/resolve_conflict';

/** The unresolved conflicts, and the prompt that shows one of them. */
export default types
  .model('SyncConflicts', {})
  .volatile(() => ({
    // The conflicting RemoteFile of each document.
    remoteFiles: observable.map([], {deep: false}),
    postponedIds: observable.set(),
    // {documentId, localVersion, remoteVersion}. It does not follow the drive,
    // so a choice applies only to the versions that the user has seen.
    prompt: null,
    isResolving: false,
    errorCode: null,
  }))
  .views(self => ({
    getRemoteFile(documentId) {
      return self.remoteFiles.get(documentId);
    },

    get documentIds() {
      const {library} = getRoot(self);
      return [...self.remoteFiles.keys()].filter(id => library.getDocument(id));
    },

    /** The document to ask about. The prompt interrupts no Reader or import. */
    get nextDocumentId() {
      const {reader, importer} = getRoot(self);
      return reader || importer.isBusy
        ? undefined
        : self.documentIds.find(id => !self.postponedIds.has(id));
    },
  }))
  .actions(self => ({
    /** A null `remoteFile` ends the document's conflict. */
    setRemoteFile(documentId, remoteFile) {
      if (remoteFile) {
        self.remoteFiles.set(documentId, remoteFile);
      } else {
        self.remoteFiles.delete(documentId);
        self.postponedIds.delete(documentId);
      }
    },

    clearConflicts() {
      self.remoteFiles.clear();
      self.postponedIds.clear();
    },

    /** Shows the conflict of `nextDocumentId`, or closes the prompt. */
    refreshPrompt: flow(function* () {
      const documentId = self.nextDocumentId;
      self.prompt = null;
      self.errorCode = null;
      if (!documentId) {
        return;
      }
      try {
        const localVersion =
          yield getRoot(self).annotations.readVersion(documentId);
        if (documentId === self.nextDocumentId) {
          const remoteVersion = self.getRemoteFile(documentId).contents.version;
          self.prompt = {documentId, localVersion, remoteVersion};
        }
      } catch {
        // The document's next run fails in the same way and reports the error.
        self.postponedIds.add(documentId);
      }
    }),

    postponePrompt() {
      self.postponedIds.add(self.prompt.documentId);
    },

    resumePrompt(documentId) {
      self.postponedIds.delete(documentId);
    },

    /** @param {string} choice A ConflictChoice. */
    resolvePrompt: flow(function* (choice) {
      const root = getRoot(self);
      self.isResolving = true;
      try {
        yield resolveConflict(root, self.prompt, choice);
      } catch (error) {
        self.errorCode = getErrorCode(error);
        return;
      } finally {
        self.isResolving = false;
      }
      yield root.sync.runSync();
    }),
  }));
