import {flow, getEnv, types} from 'mobx-state-tree';
import {prepareStorage} from '../api/prepare_storage';
import {getErrorCode} from '../utils/errors';
import Annotations from './Annotations';
import Exporter from './Exporter';
import Importer from './Importer';
import Library from './Library';
import LibrarySearch from './LibrarySearch';
import PdfExport from './PdfExport';
import Reader from './Reader';
import Settings from './Settings';
import Sync from './Sync';

export default types
  .model('Root', {
    settings: types.optional(Settings, {}),
    library: types.optional(Library, {}),
    importer: types.optional(Importer, {}),
    exporter: types.optional(Exporter, {}),
    pdfExport: types.optional(PdfExport, {}),
    annotations: types.optional(Annotations, {}),
    librarySearch: types.optional(LibrarySearch, {}),
    sync: types.optional(Sync, {}),
  })
  .volatile(() => ({
    // A tree of its own, so that a flow that outlives it touches no dead node.
    reader: null,
    isAppActive: true,
    isReady: false,
    launchErrorCode: null,
  }))
  .actions(self => ({
    initialize: flow(function* () {
      const environment = getEnv(self);
      try {
        yield Promise.all([self.settings.load(), prepareStorage(environment)]);
        yield Promise.all([
          self.library.load(),
          environment.tileCache.initialize(),
        ]);
      } catch (error) {
        self.launchErrorCode = getErrorCode(error);
        return;
      }
      self.launchErrorCode = null;
      self.isReady = true;
      self.importer.start();
      self.librarySearch.start();
      self.sync.start();
    }),

    /** Ends every timer and subscription. */
    stop() {
      self.closeReader();
      self.importer.stop();
      self.librarySearch.stop();
      self.sync.stop();
      self.annotations.stop();
    },

    /** @param {{pageIndex?: number, query?: string, matchOffset?: number}} target */
    openReader(documentId, target = {}) {
      if (!self.library.canOpenDocument(documentId)) {
        return Promise.resolve();
      }
      self.closeReader();
      self.reader = Reader.create({documentId}, {...getEnv(self), root: self});
      return self.reader.start(target);
    },

    closeReader() {
      const {reader} = self;
      self.reader = null;
      return reader?.stop();
    },

    setAppActive(isAppActive) {
      self.isAppActive = isAppActive;
      if (!isAppActive) {
        self.annotations.saveAll();
      }
    },
  }));
