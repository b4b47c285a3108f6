import noop from 'lodash/noop';
import partition from 'lodash/partition';
import {reaction} from 'mobx';
import {flow, getRoot, types} from 'mobx-state-tree';
import {sortDocuments} from '../utils/library/document_list';
import {
  COMPOSITION_DELAY_MS,
  mayBeComposing,
} from '../utils/search/composition';
import {normalizeQuery} from '../utils/search/pattern';
import {
  createTitleMatcher,
  isInitialConsonantQuery,
} from '../utils/search/title_match';
import SearchIndex from './models/SearchIndex';

// Without a limit, a common word would read the text of the whole library.
const MAX_TEXT_RESULT_COUNT = 100;

/** Search over the titles and the text of every document. */
export default types
  .model('LibrarySearch', {index: types.optional(SearchIndex, {})})
  .volatile(() => ({
    query: '',
    /**
     * Title matches come first. The previous query's results stay until this
     * one has its first, so that the list does not flash on a keystroke.
     * @type {{documentId, contentHash, query, titleSnippet, textResult}[]}
     */
    results: [],
    isSearching: false,
    isTruncated: false,
  }))
  .views(self => ({
    get isActive() {
      return normalizeQuery(self.query) !== '';
    },
    /** Every document in result order, with its title's match if it has one. */
    get candidates() {
      const {query} = self;
      const matchTitle = createTitleMatcher(query);
      const candidates = sortDocuments(self.index.documents, 'recent').map(
        ({id, contentHash, title}) => ({
          documentId: id,
          contentHash,
          query,
          titleSnippet: matchTitle(title),
        }),
      );
      return partition(candidates, 'titleSnippet').flat();
    },
  }))
  .actions(self => {
    // By content hash, for the current query. null stands for no match.
    let textResults = new Map();
    let latestRunId = 0;
    let compositionTimer = null;
    let disposeReaction = noop;

    function collectResults() {
      return self.candidates
        .filter(
          ({contentHash, titleSnippet}) =>
            titleSnippet || textResults.get(contentHash),
        )
        .map(candidate => ({
          ...candidate,
          textResult: textResults.get(candidate.contentHash),
        }));
    }

    function showPartialResults() {
      const results = collectResults();
      if (results.length > 0) {
        self.results = results;
      }
    }

    function cancelRun() {
      clearTimeout(compositionTimer);
      latestRunId++;
    }

    /** Resolves to true when it stopped at MAX_TEXT_RESULT_COUNT. */
    const searchTexts = flow(function* (runId) {
      const {query, index} = self;
      const indexedCandidates = self.candidates.filter(({contentHash}) =>
        index.indexedHashes.has(contentHash),
      );
      let resultCount = 0;
      for (const {contentHash} of indexedCandidates) {
        if (resultCount === MAX_TEXT_RESULT_COUNT) {
          return true;
        }
        if (textResults.get(contentHash) === undefined) {
          const textResult = yield index.searchDocument(contentHash, query);
          if (runId !== latestRunId) {
            break;
          }
          textResults.set(contentHash, textResult);
          if (textResult) {
            showPartialResults();
          }
        }
        resultCount += textResults.get(contentHash) ? 1 : 0;
      }
      return false;
    });

    return {
      start() {
        self.index.start();
        disposeReaction = reaction(
          () =>
            self.isActive && [self.candidates, self.index.indexedHashes.size],
          () => (self.isActive ? self.runSearch() : self.clearResults()),
        );
      },

      stop() {
        self.index.stop();
        disposeReaction();
        cancelRun();
      },

      setQuery(query) {
        if (query !== self.query) {
          self.query = query;
          textResults = new Map();
        }
      },

      /** Searches the documents that the current query has not seen yet. */
      runSearch: flow(function* () {
        cancelRun();
        const runId = latestRunId;
        self.isSearching = true;
        showPartialResults();
        yield self.index.prepareForSearch();
        const isTruncated =
          runId === latestRunId &&
          !isInitialConsonantQuery(self.query) &&
          (yield searchTexts(runId));
        if (runId !== latestRunId) {
          return;
        }
        self.isTruncated = isTruncated;
        if (mayBeComposing(self.query) && collectResults().length === 0) {
          compositionTimer = setTimeout(self.endSearch, COMPOSITION_DELAY_MS);
        } else {
          self.endSearch();
        }
      }),

      endSearch() {
        self.results = collectResults();
        self.isSearching = false;
      },

      clearResults() {
        cancelRun();
        self.results = [];
        self.isSearching = false;
        self.index.storage.releaseTexts();
      },

      /** Opens the Reader at `hit`, or at the last page read without one. */
      openResult({documentId, query}, hit) {
        const target = hit && {
          query,
          pageIndex: hit.pageIndex,
          matchOffset: hit.matchOffset,
        };
        return getRoot(self).openReader(documentId, target);
      },
    };
  });
