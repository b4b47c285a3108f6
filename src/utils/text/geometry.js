import {getBoundingRect} from '../geometry/page_coordinates';
import {memoizeWeakly} from '../memoize_weakly';
import {Direction, getUprightEdges, isVertical} from './direction';

// TextLayer.boxes holds x, y, w, h for each UTF-16 unit, in these units.
export const BOX_UNITS_PER_PAGE = 10000;

// Two glyphs share a line when this much of the shorter one lies beside the
// other. Superscripts pass; the next line does not.
const MIN_OVERLAP_RATIO = 0.5;

// A gap of more line heights than this separates table cells or columns.
const MAX_GAP_RATIO = 2;

/** Returns null for whitespace and for a character without a box. */
function getGlyphRect({text, boxes}, offset) {
  const boxIndex = offset * 4;
  const w = boxes[boxIndex + 2];
  const h = boxes[boxIndex + 3];
  if (!(w > 0 && h > 0) || text[offset].trim() === '') {
    return null;
  }
  return {
    x: boxes[boxIndex] / BOX_UNITS_PER_PAGE,
    y: boxes[boxIndex + 1] / BOX_UNITS_PER_PAGE,
    w: w / BOX_UNITS_PER_PAGE,
    h: h / BOX_UNITS_PER_PAGE,
  };
}

/** Returns the visible characters in [start, end) as {offset, rect}. */
export function getGlyphs(textLayer, start, end) {
  const glyphs = [];
  for (let offset = start; offset < end; offset++) {
    const rect = getGlyphRect(textLayer, offset);
    if (rect) {
      glyphs.push({offset, rect});
    }
  }
  return glyphs;
}

function continuesLine(previousRect, rect, direction) {
  const previous = getUprightEdges(previousRect, direction);
  const next = getUprightEdges(rect, direction);
  const previousHeight = previous.bottom - previous.top;
  const nextHeight = next.bottom - next.top;
  const overlap =
    Math.min(previous.bottom, next.bottom) - Math.max(previous.top, next.top);
  const gap = next.left - previous.right;
  return (
    next.right > previous.left &&
    overlap > MIN_OVERLAP_RATIO * Math.min(previousHeight, nextHeight) &&
    gap <= MAX_GAP_RATIO * Math.max(previousHeight, nextHeight)
  );
}

/** Returns null for two units of one glyph, such as a ligature. */
function getStepDirection(from, to) {
  const stepX = (to.x + to.w / 2 - from.x - from.w / 2) / (from.w + to.w);
  const stepY = (to.y + to.h / 2 - from.y - from.h / 2) / (from.h + to.h);
  if (stepX === 0 && stepY === 0) {
    return null;
  }
  if (Math.abs(stepY) > Math.abs(stepX)) {
    return stepY > 0 ? Direction.DOWN : Direction.UP;
  }
  return stepX > 0 ? Direction.RIGHT : Direction.LEFT;
}

/**
 * A line is upright unless its first two steps agree on another direction. One
 * step is not enough: a lone bullet also has the next line below it.
 */
function detectDirection(glyphs, firstIndex) {
  const steps = [];
  for (let i = firstIndex + 1; i < glyphs.length && steps.length < 2; i++) {
    const step = getStepDirection(glyphs[i - 1].rect, glyphs[i].rect);
    if (step) {
      steps.push(step);
    }
  }
  const [firstStep = Direction.RIGHT, secondStep = firstStep] = steps;
  return firstStep === secondStep ? firstStep : Direction.RIGHT;
}

function splitIntoLines(glyphs) {
  const lines = [];
  let firstIndex = 0;
  while (firstIndex < glyphs.length) {
    const direction = detectDirection(glyphs, firstIndex);
    let endIndex = firstIndex + 1;
    while (
      endIndex < glyphs.length &&
      continuesLine(glyphs[endIndex - 1].rect, glyphs[endIndex].rect, direction)
    ) {
      endIndex++;
    }
    const rects = glyphs.slice(firstIndex, endIndex).map(({rect}) => rect);
    lines.push({
      start: glyphs[firstIndex].offset,
      end: glyphs[endIndex - 1].offset + 1,
      rect: getBoundingRect(rects),
      direction,
      isVertical: isVertical(direction),
    });
    firstIndex = endIndex;
  }
  return lines;
}

/**
 * Returns the visual lines in reading order, without surrounding whitespace.
 * A line never spans two table cells or two columns.
 *
 * @returns {{start, end, rect, direction, isVertical}[]} `end` is exclusive.
 */
export const getTextLines = memoizeWeakly(textLayer =>
  [...textLayer.text.matchAll(/[^\n]+/g)].flatMap(({0: paragraph, index}) =>
    splitIntoLines(getGlyphs(textLayer, index, index + paragraph.length)),
  ),
);

/** Returns the parts of the lines that show the text in [start, end). */
export function getRangeLines(textLayer, start, end) {
  return getTextLines(textLayer)
    .filter(line => line.start < end && line.end > start)
    .flatMap(line => {
      const range = {
        start: Math.max(start, line.start),
        end: Math.min(end, line.end),
      };
      const glyphs = getGlyphs(textLayer, range.start, range.end);
      const rect = getBoundingRect(glyphs.map(glyph => glyph.rect));
      return glyphs.length > 0 ? [{...line, ...range, rect}] : [];
    });
}

/** Returns one Rect for each line of the text in [start, end). */
export function getRangeRects(textLayer, start, end) {
  return getRangeLines(textLayer, start, end).map(({rect}) => rect);
}
