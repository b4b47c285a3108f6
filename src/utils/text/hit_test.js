import minBy from 'lodash/minBy';
import {getUprightEdges} from './direction';
import {getGlyphs, getTextLines} from './geometry';

// A unit that belongs to the character before it: a low surrogate, a combining
// mark, or the vowel or final consonant of decomposed Hangul.
const CONTINUATION_UNIT = /[\uDC00-\uDFFF\u0300-\u036F\u1160-\u11FF]/;

// Distance across rows weighs this much more than distance along a row, so a
// short line in the row of the point wins over a longer line in the next row.
const ROW_DISTANCE_WEIGHT = 100;

/**
 * The distance from `point` to `rect` along each axis, 0 inside it. Both are
 * normalized, and the result is in the units of `pageSize`.
 */
function getDistances({x, y, w, h}, point, {width, height}) {
  return [
    Math.max(x - point.x, 0, point.x - x - w) * width,
    Math.max(y - point.y, 0, point.y - y - h) * height,
  ];
}

/** A row reaches half a line's thickness beyond the line on both sides. */
function getCaretDistance({rect, isVertical}, point, pageSize) {
  const [distanceX, distanceY] = getDistances(rect, point, pageSize);
  const rowDistance = isVertical
    ? distanceX - (rect.w * pageSize.width) / 2
    : distanceY - (rect.h * pageSize.height) / 2;
  return distanceX + distanceY + ROW_DISTANCE_WEIGHT * Math.max(0, rowDistance);
}

/** Returns the item whose `rect` is nearest to `point`, within `maxDistance`. */
export function findNearestItem(
  items,
  point,
  pageSize,
  maxDistance = Infinity,
) {
  const getDistance = ({rect}) =>
    Math.hypot(...getDistances(rect, point, pageSize));
  const item = minBy(items, getDistance);
  return item && getDistance(item) <= maxDistance ? item : null;
}

function findGlyphInLine(textLayer, {start, end}, point, pageSize) {
  return findNearestItem(getGlyphs(textLayer, start, end), point, pageSize);
}

/** Returns the nearest character as {offset, rect}, or null. */
export function findGlyph(textLayer, point, pageSize, maxDistance) {
  const lines = getTextLines(textLayer);
  const line = findNearestItem(lines, point, pageSize, maxDistance);
  return line && findGlyphInLine(textLayer, line, point, pageSize);
}

/** Moves an offset inside a character to that character's end. */
function alignToCharacter(text, offset) {
  let alignedOffset = offset;
  while (CONTINUATION_UNIT.test(text.charAt(alignedOffset))) {
    alignedOffset++;
  }
  return alignedOffset;
}

/** Returns the character boundary nearest to `point` on a page with text. */
export function findCaretOffset(textLayer, point, pageSize) {
  const line = minBy(getTextLines(textLayer), candidate =>
    getCaretDistance(candidate, point, pageSize),
  );
  const {direction} = line;
  const {offset, rect} = findGlyphInLine(textLayer, line, point, pageSize);
  const {left, right} = getUprightEdges(rect, direction);
  const position = getUprightEdges({...point, w: 0, h: 0}, direction).left;
  const isAfterGlyph = position > (left + right) / 2;
  return alignToCharacter(textLayer.text, isAfterGlyph ? offset + 1 : offset);
}
