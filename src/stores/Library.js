import noop from 'lodash/noop';
import {observable} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import {AppError, ErrorCode} from '../utils/errors';
import {normalizeTitle} from '../utils/files/file_names';
import {filterDocuments, sortDocuments} from '../utils/library/document_list';
import {createDocumentRecord} from '../utils/library/document_record';
import Document from './models/Document';

export default types
  .model('Library', {})
  .volatile(() => ({
    documents: observable.map({}, {deep: false}),
    removingIds: new Set(),
  }))
  .views(self => ({
    getDocument(id) {
      return self.documents.get(id);
    },

    /** A card or a search result can be tapped while sync removes its document. */
    canOpenDocument(id) {
      return self.documents.has(id) && !self.removingIds.has(id);
    },

    /** Returns the documents that have the same original. */
    getDocumentsByHash(contentHash) {
      return [...self.documents.values()].filter(
        document => document.contentHash === contentHash,
      );
    },

    countDocuments(filterName) {
      return filterDocuments([...self.documents.values()], filterName).length;
    },

    get sortedDocuments() {
      const {librarySort} = getRoot(self).settings;
      return sortDocuments(self.documents.values(), librarySort);
    },

    get visibleDocuments() {
      const {libraryFilter} = getRoot(self).settings;
      return filterDocuments(self.sortedDocuments, libraryFilter);
    },
  }))
  .actions(self => {
    const environment = getEnv(self);

    function insertDocument(record) {
      const document = new Document(record, environment);
      self.documents.set(document.id, document);
      environment.tileCache.allowDocument(document.contentHash);
      return document;
    }

    /** A restored record has the title as imported. A rename is in the annotations. */
    async function restoreTitle(document) {
      const {title} = await getRoot(self).annotations.readSummary(document.id);
      await document.update({title});
    }

    return {
      load: flow(function* () {
        const {records, restoredRecords} =
          yield environment.documentStorage.loadRecords();
        records.forEach(insertDocument);
        const restoredDocuments = restoredRecords.map(insertDocument);
        yield Promise.allSettled(restoredDocuments.map(restoreTitle));
      }),

      /**
       * Moves the staged `originalPath` into the library. `version` gives the
       * title and annotations, and `fields` go to `createDocumentRecord`.
       */
      addDocument: flow(function* ({originalPath, version, ...fields}) {
        if (self.documents.has(fields.id)) {
          throw new AppError(
            ErrorCode.FILE_EXISTS,
            `Document id ${fields.id} is already in the library`,
          );
        }
        const record = createDocumentRecord({
          ...fields,
          title: version.title,
          // A package can hold a name of any length, and a record must stay small.
          originalFileName: normalizeTitle(fields.originalFileName),
        });
        const {documentStorage} = environment;
        yield documentStorage.addDocument({record, originalPath, version});
        return insertDocument(record);
      }),

      /** Removes the document from this tablet only. */
      removeDocument: flow(function* (id) {
        const root = getRoot(self);
        const document = self.getDocument(id);
        if (!document) {
          return;
        }
        self.removingIds.add(id);
        try {
          if (root.reader?.documentId === id) {
            yield root.closeReader();
          }
          yield root.annotations.discard(id);
          yield document.removeFromStorage();
        } finally {
          self.removingIds.delete(id);
        }
        self.documents.delete(id);
        yield self.removeUnusedCache(document.contentHash);
      }),

      /** The user's delete, which sync carries to the other tablets. */
      deleteDocument: flow(function* (id) {
        const {sync} = getRoot(self);
        yield sync.recordDeletion(id);
        yield self.removeDocument(id);
        // On full storage, the tombstone fits only now.
        yield sync.records.saveUnsavedValues();
      }),

      renameDocument(id, title) {
        return getRoot(self).annotations.setTitle(id, normalizeTitle(title));
      },

      /** Copies of one original share their cached pages, text and cover. */
      removeUnusedCache: flow(function* (contentHash) {
        if (self.getDocumentsByHash(contentHash).length === 0) {
          // What cannot be removed now is evicted later.
          yield environment.tileCache.removeDocument(contentHash).catch(noop);
        }
      }),
    };
  });
