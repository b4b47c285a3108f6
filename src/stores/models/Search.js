import groupBy from 'lodash/groupBy';
import {when} from 'mobx';
import {flow, getRoot, types} from 'mobx-state-tree';
import {
  COMPOSITION_DELAY_MS,
  mayBeComposing,
} from '../../utils/search/composition';
import {isExtractionDeferred} from '../../utils/search/extraction';
import {
  findMatches,
  getMatchRange,
  MAX_MATCH_COUNT,
} from '../../utils/search/matcher';
import {createPattern} from '../../utils/search/pattern';
import {getRangeRects} from '../../utils/text/geometry';
import {SearchStatus} from '../enums/search';
import SearchText from './SearchText';

// By then the first pages are in the render queue, ahead of text extraction.
const PREFETCH_DELAY_MS = 1000;

const DOCUMENT_START = {pageIndex: 0, matchOffset: 0};
const NO_MATCHES = [];

function isAtOrAfter(match, {pageIndex, matchOffset}) {
  return match.page.pageIndex === pageIndex
    ? getMatchRange(match).end > matchOffset
    : match.page.pageIndex > pageIndex;
}

/** A match without geometry is represented by the top of its page. */
async function findMatchRect(session, match) {
  const {start, end} = getMatchRange(match);
  const rects = await session.getTextLayer(match.page.pageIndex).then(
    textLayer => getRangeRects(textLayer, start, end),
    () => [],
  );
  return rects[0] ?? {x: 0, y: 0, w: 1, h: 0};
}

/** Search in the open document. */
export default types
  .model('Search', {text: types.optional(SearchText, {})})
  .volatile(() => ({
    isOpen: false,
    // An overlaid panel shrinks after a jump, so that the match is visible.
    isCollapsed: false,
    // Changes when `open` replaces the text of the uncontrolled field.
    fieldRevision: 0,
    isFocusRequested: false,
    query: '',
    // The query that `matches` belong to. It lags while Hangul is composed.
    pattern: null,
    matches: NO_MATCHES,
    isTruncated: false,
    currentIndex: -1,
    // The first match at or after this position becomes the current one.
    startPosition: DOCUMENT_START,
    compositionTimer: null,
    prefetchTimer: null,
  }))
  .views(self => ({
    get status() {
      if (!self.pattern) {
        return SearchStatus.IDLE;
      }
      if (self.isTruncated || self.text.isComplete) {
        return SearchStatus.COMPLETE;
      }
      return self.text.hasFailed ? SearchStatus.FAILED : SearchStatus.SEARCHING;
    },
    get currentMatch() {
      return self.matches[self.currentIndex];
    },
    get matchesByPage() {
      return groupBy(self.matches, match => match.page.pageIndex);
    },
    getPageMatches(pageIndex) {
      return (self.isOpen && self.matchesByPage[pageIndex]) || NO_MATCHES;
    },
  }))
  .actions(self => {
    // The last jump that typing caused.
    let typedJump = null;

    const revealMatch = flow(function* (index, {isTyped} = {}) {
      self.currentIndex = index;
      const match = self.currentMatch;
      const reader = getRoot(self);
      const rect = yield findMatchRect(reader.session, match);
      yield when(() => reader.viewport.hasLayout);
      if (!self.isOpen || match !== self.currentMatch) {
        return;
      }
      const {lastJump} = reader;
      reader.revealRect(match.page.pageIndex, rect);
      // Consecutive jumps caused by typing keep the origin of the first one.
      if (isTyped && lastJump && lastJump === typedJump) {
        reader.recordJump(lastJump.origin);
      }
      typedJump = isTyped ? reader.lastJump : null;
    });

    function selectInitialMatch() {
      const index = self.matches.findIndex(match =>
        isAtOrAfter(match, self.startPosition),
      );
      if (index >= 0 || self.status === SearchStatus.COMPLETE) {
        revealMatch(Math.max(index, 0), {isTyped: true});
      }
    }

    function searchPages(pages) {
      if (self.isTruncated) {
        return;
      }
      const capacity = MAX_MATCH_COUNT - self.matches.length;
      const newMatches = findMatches(pages, self.pattern, capacity + 1);
      if (newMatches.length > 0) {
        self.isTruncated = newMatches.length > capacity;
        self.matches = self.matches.concat(newMatches.slice(0, capacity));
      }
      if (self.matches.length > 0 && !self.currentMatch) {
        selectInitialMatch();
      }
    }

    function clearCompositionTimer() {
      clearTimeout(self.compositionTimer);
      self.compositionTimer = null;
    }

    function isKnownToHaveNoMatch(query) {
      const {isComplete, pages} = self.text;
      return (
        isComplete && findMatches(pages, createPattern(query), 1).length === 0
      );
    }

    return {
      searchPages,

      start() {
        if (!isExtractionDeferred(getRoot(self).document)) {
          self.prefetchTimer = setTimeout(self.loadText, PREFETCH_DELAY_MS);
        }
      },

      stop() {
        clearTimeout(self.prefetchTimer);
        clearCompositionTimer();
        self.text.stop();
      },

      loadText() {
        return self.text.load(self.searchPages);
      },

      /** With a `query`, jumps to its match at an offset in a page's text. */
      open({query, pageIndex = 0, matchOffset = 0} = {}) {
        self.isOpen = true;
        self.isCollapsed = Boolean(query);
        self.isFocusRequested = !query;
        if (query) {
          self.query = query;
          self.fieldRevision++;
          self.applyQuery({pageIndex, matchOffset});
        }
        return self.loadText();
      },

      close() {
        self.isOpen = false;
      },

      expand() {
        self.isCollapsed = false;
        self.isFocusRequested = false;
      },

      setQuery(query) {
        self.query = query;
        if (mayBeComposing(query) && isKnownToHaveNoMatch(query)) {
          clearCompositionTimer();
          self.compositionTimer = setTimeout(
            () => self.applyQuery(),
            COMPOSITION_DELAY_MS,
          );
        } else {
          self.applyQuery();
        }
      },

      applyQuery(startPosition = DOCUMENT_START) {
        clearCompositionTimer();
        self.pattern = createPattern(self.query);
        self.startPosition = startPosition;
        self.matches = NO_MATCHES;
        self.isTruncated = false;
        self.currentIndex = -1;
        searchPages(self.text.pages);
      },

      /** `index` wraps around at both ends. */
      selectMatch: flow(function* (index) {
        if (self.compositionTimer) {
          self.applyQuery();
        }
        const matchCount = self.matches.length;
        if (matchCount > 0) {
          self.isCollapsed = true;
          yield revealMatch((index + matchCount) % matchCount);
        }
      }),

      selectNextMatch() {
        return self.selectMatch(self.currentIndex + 1);
      },

      selectPreviousMatch() {
        return self.selectMatch(Math.max(self.currentIndex, 0) - 1);
      },
    };
  });
