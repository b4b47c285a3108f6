import uniqBy from 'lodash/uniqBy';
import {findMatches, getMatchRange, MAX_MATCH_COUNT} from './matcher';
import {createPattern} from './pattern';
import {createSnippet} from './snippet';

// The Reader's search panel lists the rest.
const MAX_HIT_COUNT = 3;

/**
 * Summarizes one document's matches for the Library, or returns null. The hits
 * are on different pages and hold no reference to the page text.
 *
 * @returns {?{matchCount, isTruncated, hits: {pageIndex, matchOffset, snippet}[]}}
 */
export function createTextResult(pages, query) {
  const matches = findMatches(pages, createPattern(query), MAX_MATCH_COUNT + 1);
  if (matches.length === 0) {
    return null;
  }
  return {
    matchCount: Math.min(matches.length, MAX_MATCH_COUNT),
    isTruncated: matches.length > MAX_MATCH_COUNT,
    hits: uniqBy(matches, 'page')
      .slice(0, MAX_HIT_COUNT)
      .map(match => ({
        pageIndex: match.page.pageIndex,
        matchOffset: getMatchRange(match).start,
        snippet: createSnippet(match),
      })),
  };
}
