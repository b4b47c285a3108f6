import {CONTOUR_WIDTH} from './contour';
import {getPointBounds} from './stroke_bounds';
import {getStrokeRadius} from './tools';

/**
 * In on-screen points. Android redraws a whole Svg on any change, so a tile's
 * size bounds the cost of adding or erasing one stroke.
 */
export const INK_TILE_SIZE = 256;

/**
 * Returns the tiles in `region` that have ink, as `{x, y, strokes}`. A stroke is
 * in every tile that its bounds touch. `region`, `x` and `y` are in on-screen
 * points, of which `scale` make one page point.
 */
export function assignStrokesToTiles(strokes, {pageSize, scale, region}) {
  const firstColumn = Math.floor(region.x / INK_TILE_SIZE);
  const firstRow = Math.floor(region.y / INK_TILE_SIZE);
  const endColumn = Math.ceil((region.x + region.width) / INK_TILE_SIZE);
  const endRow = Math.ceil((region.y + region.height) / INK_TILE_SIZE);
  const tilesPerPoint = scale / INK_TILE_SIZE;
  const columnsPerPage = pageSize.width * tilesPerPoint;
  const rowsPerPage = pageSize.height * tilesPerPoint;
  const tiles = new Map();

  function addToTile(stroke, column, row) {
    const key = row * endColumn + column;
    const tile = tiles.get(key);
    if (tile) {
      tile.strokes.push(stroke);
    } else {
      const [x, y] = [column * INK_TILE_SIZE, row * INK_TILE_SIZE];
      tiles.set(key, {x, y, strokes: [stroke]});
    }
  }

  strokes.forEach(stroke => {
    const bounds = getPointBounds(stroke.points);
    const margin = (getStrokeRadius(stroke, 1) + CONTOUR_WIDTH) * tilesPerPoint;
    const left = Math.max(firstColumn, bounds.left * columnsPerPage - margin);
    const right = Math.min(endColumn, bounds.right * columnsPerPage + margin);
    const top = Math.max(firstRow, bounds.top * rowsPerPage - margin);
    const bottom = Math.min(endRow, bounds.bottom * rowsPerPage + margin);
    for (let row = Math.floor(top); row < bottom; row++) {
      for (let column = Math.floor(left); column < right; column++) {
        addToTile(stroke, column, row);
      }
    }
  });
  // A stable order spares React from moving views.
  return [...tiles.values()].sort(
    (first, second) => first.y - second.y || first.x - second.x,
  );
}
