import range from 'lodash/range';
import {CONTOUR_WIDTH} from './contour';
import {getPointBounds} from './stroke_bounds';
import {getStrokeRadius} from './tools';

/**
 * In on-screen points. Android redraws a whole Svg on any change, so a tile's
 * size bounds the cost of adding or erasing one stroke.
 */
export const INK_TILE_SIZE = 256;

/** The tiles that each stroke spans, at the scale at which it was last shown. */
const spanCache = new WeakMap();

function computeTileSpan(stroke, pageSize, scale) {
  const {left, top, right, bottom} = getPointBounds(stroke.points);
  const margin = getStrokeRadius(stroke, 1) + CONTOUR_WIDTH;
  const tilesPerPoint = scale / INK_TILE_SIZE;
  const span = {
    scale,
    left: Math.floor((left * pageSize.width - margin) * tilesPerPoint),
    top: Math.floor((top * pageSize.height - margin) * tilesPerPoint),
    right: Math.floor((right * pageSize.width + margin) * tilesPerPoint),
    bottom: Math.floor((bottom * pageSize.height + margin) * tilesPerPoint),
  };
  spanCache.set(stroke, span);
  return span;
}

/**
 * Returns the tiles in `region` that have ink, as `{x, y, strokes}`. A stroke is
 * in every tile that its bounds touch. `region`, `x` and `y` are in on-screen
 * points, of which `scale` make one page point.
 *
 * The loop runs over all of a page's strokes in each frame of an eraser swipe,
 * so it avoids function calls, which dominate without a JIT.
 */
export function assignStrokesToTiles(strokes, {pageSize, scale, region}) {
  const firstColumn = Math.floor(region.x / INK_TILE_SIZE);
  const firstRow = Math.floor(region.y / INK_TILE_SIZE);
  const lastColumn = Math.ceil((region.x + region.width) / INK_TILE_SIZE) - 1;
  const lastRow = Math.ceil((region.y + region.height) / INK_TILE_SIZE) - 1;
  const rows = range(firstRow, lastRow + 1).map(row =>
    range(firstColumn, lastColumn + 1).map(column => ({
      x: column * INK_TILE_SIZE,
      y: row * INK_TILE_SIZE,
      strokes: [],
    })),
  );
  for (let index = 0; index < strokes.length; index++) {
    const stroke = strokes[index];
    let span = spanCache.get(stroke);
    if (span?.scale !== scale) {
      span = computeTileSpan(stroke, pageSize, scale);
    }
    const left = span.left > firstColumn ? span.left : firstColumn;
    const right = span.right < lastColumn ? span.right : lastColumn;
    const top = span.top > firstRow ? span.top : firstRow;
    const bottom = span.bottom < lastRow ? span.bottom : lastRow;
    for (let row = top; row <= bottom; row++) {
      for (let column = left; column <= right; column++) {
        rows[row - firstRow][column - firstColumn].strokes.push(stroke);
      }
    }
  }
  return rows.flat().filter(tile => tile.strokes.length > 0);
}
