import clamp from 'lodash/clamp';
import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';
import round from 'lodash/round';
import {getBoundingRect} from '../geometry/page_coordinates';
import {getGlyphs, getTextLines} from '../text/geometry';
import {getStrokeRect} from './stroke_bounds';
import {MIN_BAND_ASPECT_RATIO} from './stroke_outline';
import {createStrokePoint} from './stroke_point';

/** A stroke along a line is at least this many times as long as it is thick. */
const MIN_STROKE_ASPECT_RATIO = 2;

/** The maximum extent of a stroke across its line, in line heights. */
const MAX_DRIFT_RATIO = 1.1;

/** How far a stroke's middle may be from its line's middle, in line heights. */
const MAX_OFFSET_RATIO = 0.65;

/** The share of a stroke's length that must lie over text. */
const MIN_COVERAGE_RATIO = 0.5;

/** The share of a character's width that a stroke must cover to include it. */
const MIN_GLYPH_COVERAGE_RATIO = 0.3;

/** Keeps a band above MIN_BAND_ASPECT_RATIO after its points are quantized. */
const ROUNDING_MARGIN = 1.05;

/** In page points. A package rejects a width of 0, or one as large as a page. */
const MIN_BAND_WIDTH = 0.1;
const MAX_BAND_WIDTH = 400;

function transposeRect({x, y, w, h}) {
  return {x: y, y: x, w: h, h: w};
}

function getMiddleY({y, h}) {
  return y + h / 2;
}

function getOverlapX(first, second) {
  const right = Math.min(first.x + first.w, second.x + second.w);
  return right - Math.max(first.x, second.x);
}

/**
 * Returns the lines on the row that a horizontal stroke follows. A row has
 * several lines where it crosses table cells.
 */
function findRowLines(lines, strokeRect, strokeY) {
  const crossedLines = lines.filter(
    ({rect}) => getOverlapX(rect, strokeRect) > 0,
  );
  const getOffset = ({rect}) => Math.abs(getMiddleY(rect) - strokeY);
  const nearest = minBy(crossedLines, getOffset);
  if (
    !nearest ||
    getOffset(nearest) > nearest.rect.h * MAX_OFFSET_RATIO ||
    strokeRect.h > nearest.rect.h * MAX_DRIFT_RATIO
  ) {
    return [];
  }
  const rowY = getMiddleY(nearest.rect);
  return crossedLines.filter(
    ({rect}) => Math.abs(getMiddleY(rect) - rowY) < nearest.rect.h / 4,
  );
}

/**
 * Returns the characters that a stroke along a line of text covers, as a Rect
 * with `isVertical`, or null when the stroke follows no line. A vertical stroke
 * is handled as a horizontal one on the transposed page.
 */
export function findSnapRect(stroke, textLayer, pageSize) {
  const pageRect = getStrokeRect(stroke);
  const extents = [pageRect.w * pageSize.width, pageRect.h * pageSize.height];
  if (Math.max(...extents) <= Math.min(...extents) * MIN_STROKE_ASPECT_RATIO) {
    return null;
  }
  const isVertical = extents[1] > extents[0];
  const orientRect = rect => (isVertical ? transposeRect(rect) : rect);
  const strokeRect = orientRect(pageRect);
  const lines = getTextLines(textLayer)
    .filter(line => line.isVertical === isVertical)
    .map(line => ({...line, rect: orientRect(line.rect)}));
  const strokeY = meanBy(stroke.points, isVertical ? 'x' : 'y');
  const glyphRects = findRowLines(lines, strokeRect, strokeY)
    .flatMap(({start, end}) => getGlyphs(textLayer, start, end))
    .map(({rect}) => orientRect(rect))
    .filter(
      rect =>
        getOverlapX(rect, strokeRect) >= rect.w * MIN_GLYPH_COVERAGE_RATIO,
    );
  if (glyphRects.length === 0) {
    return null;
  }
  const textRect = getBoundingRect(glyphRects);
  return textRect.w >= strokeRect.w * MIN_COVERAGE_RATIO
    ? {...orientRect(textRect), isVertical}
    : null;
}

/**
 * Returns `{width, points}` of the straight highlighter stroke that covers
 * `rect`. The stroke runs downward if `rect.isVertical`.
 */
export function createBand(rect, pageSize) {
  const [width, height] = [rect.w * pageSize.width, rect.h * pageSize.height];
  const [length, thickness] = rect.isVertical
    ? [height, width]
    : [width, height];
  const minLength = thickness * MIN_BAND_ASPECT_RATIO * ROUNDING_MARGIN;
  const halfLength = Math.max(length, minLength) / 2;
  const points = [-halfLength, halfLength].map(offset =>
    createStrokePoint({
      x: rect.x + rect.w / 2 + (rect.isVertical ? 0 : offset / pageSize.width),
      y: getMiddleY(rect) + (rect.isVertical ? offset / pageSize.height : 0),
    }),
  );
  return {
    width: round(clamp(thickness, MIN_BAND_WIDTH, MAX_BAND_WIDTH), 2),
    points,
  };
}
