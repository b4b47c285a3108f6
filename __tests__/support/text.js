import {
  createSearchPages,
  findMatches,
  getMatchRange,
} from '../../src/utils/search/matcher';
import {createPattern} from '../../src/utils/search/pattern';

const PAGE_UNITS = 10000;
const CHARACTER_SIZE = 200;

/** Returns the matches of `query` in one page of `text`. */
export function searchText(text, query) {
  return findMatches(createSearchPages([text]), createPattern(query));
}

/** Returns the original text of each match. */
export function findMatchedTexts(text, query) {
  return searchText(text, query)
    .map(getMatchRange)
    .map(({start, end}) => text.slice(start, end));
}

/**
 * Builds a TextLayer from runs of [text, x, y], in 1/10000 of the page. Each
 * character is 200 by 200, and '\n' has no box.
 */
export function createTextLayer(...runs) {
  return {
    text: runs.map(([text]) => text).join(''),
    boxes: runs.flatMap(([text, x, y]) =>
      text
        .split('')
        .flatMap((character, index) =>
          character === '\n'
            ? [0, 0, 0, 0]
            : [x + index * CHARACTER_SIZE, y, CHARACTER_SIZE, CHARACTER_SIZE],
        ),
    ),
  };
}

/** Returns the layer of the page after `turnCount` clockwise quarter turns. */
export function rotateTextLayer({text, boxes}, turnCount) {
  if (turnCount === 0) {
    return {text, boxes};
  }
  const rotatedBoxes = text.split('').flatMap((_, offset) => {
    const [x, y, w, h] = boxes.slice(offset * 4);
    return [PAGE_UNITS - y - h, x, h, w];
  });
  return rotateTextLayer({text, boxes: rotatedBoxes}, turnCount - 1);
}

/** Converts a Rect to [x, y, w, h] in 1/10000 of the page. */
export function convertRectToBox({x, y, w, h}) {
  return [x, y, w, h].map(value => Math.round(value * PAGE_UNITS));
}
