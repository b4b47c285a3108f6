import minBy from 'lodash/minBy';
import {getUprightEdges} from './direction';
import {getGlyphs, getTextLines} from './geometry';

// A unit that belongs to the character before it: a low surrogate, a combining
// mark, or the vowel or final consonant of decomposed Hangul.
const CONTINUATION_UNIT = /[\uDC00-\uDFFF\u0300-\u036F\u1160-\u11FF]/;

/**
 * The distance from `point` to `rect`, 0 inside it. Both are normalized, and
 * the result is in the units of `pageSize`.
 */
function getDistance({x, y, w, h}, point, pageSize) {
  const distanceX = Math.max(x - point.x, 0, point.x - x - w);
  const distanceY = Math.max(y - point.y, 0, point.y - y - h);
  return Math.hypot(distanceX * pageSize.width, distanceY * pageSize.height);
}

/** Returns the item whose `rect` is nearest to `point`, within `maxDistance`. */
export function findNearest(items, point, pageSize, maxDistance = Infinity) {
  const getItemDistance = ({rect}) => getDistance(rect, point, pageSize);
  const item = minBy(items, getItemDistance);
  return item && getItemDistance(item) <= maxDistance ? item : null;
}

/** Returns the nearest character as {offset, rect, direction}, or null. */
export function findGlyph(textLayer, point, pageSize, maxDistance) {
  const lines = getTextLines(textLayer);
  const line = findNearest(lines, point, pageSize, maxDistance);
  if (!line) {
    return null;
  }
  const glyphs = getGlyphs(textLayer, line.start, line.end);
  return {...findNearest(glyphs, point, pageSize), direction: line.direction};
}

/** Moves an offset inside a character to that character's end. */
export function alignToCharacter(text, offset) {
  let alignedOffset = offset;
  while (CONTINUATION_UNIT.test(text.charAt(alignedOffset))) {
    alignedOffset++;
  }
  return alignedOffset;
}

/** Returns the character boundary nearest to `point` on a page with text. */
export function findCaretOffset(textLayer, point, pageSize) {
  const {offset, rect, direction} = findGlyph(textLayer, point, pageSize);
  const {left, right} = getUprightEdges(rect, direction);
  const position = getUprightEdges({...point, w: 0, h: 0}, direction).left;
  const isAfterGlyph = position > (left + right) / 2;
  return alignToCharacter(textLayer.text, isAfterGlyph ? offset + 1 : offset);
}
