import {memoizeWeakly} from '../memoize_weakly';
import {
  findLengthChanges,
  getSourceRange,
  normalizeText,
} from './normalization';

/** The most matches that are listed for one document. */
export const MAX_MATCH_COUNT = 1000;

/**
 * Prepares page texts for any number of queries.
 *
 * @returns {{pageIndex, text, normalizedText}[]}
 */
export function createSearchPages(texts, firstPageIndex = 0) {
  return texts.map((text, index) => ({
    pageIndex: firstPageIndex + index,
    text,
    normalizedText: normalizeText(text),
  }));
}

/**
 * Returns the first `limit` matches of a pattern from createPattern. `offset`
 * and `length` refer to the normalized text: only the matches that are shown
 * pay for getMatchRange.
 *
 * @returns {{page, offset, length}[]}
 */
export function findMatches(pages, pattern, limit = Infinity) {
  if (!pattern) {
    return [];
  }
  const matches = [];
  for (const page of pages) {
    pattern.lastIndex = 0;
    while (matches.length < limit) {
      const result = pattern.exec(page.normalizedText);
      if (!result) {
        break;
      }
      matches.push({page, offset: result.index, length: result[0].length});
    }
  }
  return matches;
}

const getLengthChanges = memoizeWeakly(page => findLengthChanges(page.text));

/** Returns the offsets of a match in its page's original text. */
export function getMatchRange({page, offset, length}) {
  const lengthChanges = getLengthChanges(page);
  return {
    start: getSourceRange(lengthChanges, offset).start,
    end: getSourceRange(lengthChanges, offset + length - 1).end,
  };
}
