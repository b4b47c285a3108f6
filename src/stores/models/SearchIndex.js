import maxBy from 'lodash/maxBy';
import noop from 'lodash/noop';
import {observable, reaction, when} from 'mobx';
import {flow, getEnv, getRoot, types} from 'mobx-state-tree';
import IndexAttemptLog from '../../api/IndexAttemptLog';
import SearchIndexStorage from '../../api/SearchIndexStorage';
import {isCancellation} from '../../utils/errors';
import {isExtractionDeferred} from '../../utils/search/extraction';

// A user often opens a document right after launch, an import or another one.
const IDLE_DELAY_MS = 2000;

/** Extracts the text of the library, one document at a time, while it is idle. */
export default types
  .model('SearchIndex', {})
  .volatile(self => ({
    storage: new SearchIndexStorage(getEnv(self)),
    isLoaded: false,
    hasBeenSearched: false,
    indexedHashes: observable.set(),
    failedHashes: observable.set(),
  }))
  .views(self => ({
    get documents() {
      return [...getRoot(self).library.documents.values()];
    },
    get indexableDocuments() {
      return self.documents.filter(
        ({contentHash, isPasswordProtected}) =>
          !isPasswordProtected && !self.failedHashes.has(contentHash),
      );
    },
    get pendingDocuments() {
      return self.indexableDocuments.filter(
        ({contentHash}) => !self.indexedHashes.has(contentHash),
      );
    },
    get isIndexing() {
      return self.isLoaded && self.pendingDocuments.length > 0;
    },
    get skippedCount() {
      return self.documents.length - self.indexableDocuments.length;
    },
    /** The newest import comes first, because the engine may still hold it. */
    get nextDocument() {
      const candidates = self.pendingDocuments.filter(
        document => self.hasBeenSearched || !isExtractionDeferred(document),
      );
      return maxBy(candidates, 'importedAt');
    },
    get isAppIdle() {
      const {isAppActive, reader, importer, exporter} = getRoot(self);
      return isAppActive && !reader && !importer.isBusy && !exporter.isBusy;
    },
  }))
  .actions(self => {
    const attemptLog = new IndexAttemptLog(getEnv(self));
    let loading = null;
    let idleTimer = null;
    let abortController = null;
    let disposeReaction = noop;

    /** If a list is unreadable, its documents are indexed again. */
    const loadState = flow(function* () {
      const contentHashes = self.documents.map(({contentHash}) => contentHash);
      const [indexed, failed] = yield Promise.allSettled([
        self.storage.filterIndexedHashes(contentHashes),
        attemptLog.loadFailedHashes(),
      ]);
      self.indexedHashes.replace(indexed.value ?? []);
      self.failedHashes.replace(failed.value ?? []);
      self.isLoaded = true;
    });

    async function extractTexts(document, signal) {
      const {contentHash} = document;
      const session = document.createSession({isBackground: true});
      try {
        await attemptLog.addAttempt(contentHash);
        const texts = await session.readPageTexts({signal});
        await attemptLog.clearAttempts(contentHash);
        return texts;
      } finally {
        await session.close();
      }
    }

    const indexDocument = flow(function* (document, signal) {
      const {contentHash} = document;
      try {
        const texts = yield extractTexts(document, signal);
        yield self.storage.addDocument(contentHash, texts);
        // The text of a document that was deleted meanwhile must not remain.
        yield getRoot(self).library.removeUnusedCache(contentHash);
        self.indexedHashes.add(contentHash);
      } catch (error) {
        if (isCancellation(error)) {
          yield attemptLog.clearAttempts(contentHash).catch(noop);
        } else {
          self.failedHashes.add(contentHash);
        }
      }
    });

    function setRunning(shouldRun) {
      clearTimeout(idleTimer);
      abortController?.abort();
      if (shouldRun) {
        abortController = new AbortController();
        const {signal} = abortController;
        idleTimer = setTimeout(
          () => self.indexPendingDocuments(signal),
          IDLE_DELAY_MS,
        );
      }
    }

    return {
      start() {
        disposeReaction = reaction(
          () => self.isAppIdle && Boolean(self.nextDocument),
          setRunning,
          {fireImmediately: true},
        );
      },

      stop() {
        disposeReaction();
        setRunning(false);
      },

      load() {
        loading ??= loadState();
        return loading;
      },

      prepareForSearch() {
        self.hasBeenSearched = true;
        return self.load();
      },

      indexPendingDocuments: flow(function* (signal) {
        yield self.load();
        while (!signal.aborted && self.nextDocument) {
          yield indexDocument(self.nextDocument, signal);
        }
      }),

      /** Resolves to undefined when the document has to be indexed again. */
      searchDocument: flow(function* (contentHash, query) {
        // A result can be opened while later documents are still being read.
        yield when(() => !getRoot(self).reader);
        try {
          return yield self.storage.searchDocument(contentHash, query);
        } catch {
          self.indexedHashes.delete(contentHash);
          return undefined;
        }
      }),
    };
  });
