import range from 'lodash/range';

/** Larger images stall the engine bridge, and Android downsamples them. */
const MAX_TILE_SIZE_PX = 1024;

/** The longer side of a base image: headings are legible and it renders fast. */
const BASE_IMAGE_SIZE_PX = 800;

/**
 * @typedef {object} TileGrid A page at one resolution, cut into equal tiles.
 * @property {number} scale Pixels for each point of the page.
 * @property {number} width The page's width in pixels. Likewise `height`.
 * @property {number} tileWidth In pixels. Likewise `tileHeight`.
 */

/** Equal tiles avoid a thin last tile, which costs a render like any other. */
function getTileLength(pageLengthPx) {
  return Math.ceil(pageLengthPx / Math.ceil(pageLengthPx / MAX_TILE_SIZE_PX));
}

/** @returns {TileGrid} */
export function createTileGrid(pageSize, widthPx) {
  const width = Math.max(1, Math.round(widthPx));
  const scale = width / pageSize.width;
  const height = Math.max(1, Math.round(pageSize.height * scale));
  return {
    scale,
    width,
    height,
    tileWidth: getTileLength(width),
    tileHeight: getTileLength(height),
  };
}

/** A grid of one tile. It depends on no window size, so it stays cached. */
export function createBaseGrid(pageSize) {
  const longerSide = Math.max(pageSize.width, pageSize.height);
  const scale = BASE_IMAGE_SIZE_PX / longerSide;
  const width = Math.max(1, Math.round(pageSize.width * scale));
  const height = Math.max(1, Math.round(pageSize.height * scale));
  return {scale, width, height, tileWidth: width, tileHeight: height};
}

/**
 * The columns and rows of `grid` that cover `frame`, with exclusive ends.
 * `frame` is a part of the page in on-screen points, or null for no part.
 */
export function getTileRange(grid, frame, pageWidth) {
  if (!frame) {
    return {startColumn: 0, endColumn: 0, startRow: 0, endRow: 0};
  }
  const pixelRatio = grid.width / pageWidth;
  const right = Math.min(grid.width, (frame.x + frame.width) * pixelRatio);
  const bottom = Math.min(grid.height, (frame.y + frame.height) * pixelRatio);
  const top = Math.min(grid.height - 1, frame.y * pixelRatio);
  return {
    startColumn: Math.floor((frame.x * pixelRatio) / grid.tileWidth),
    endColumn: Math.ceil(right / grid.tileWidth),
    startRow: Math.floor(top / grid.tileHeight),
    endRow: Math.ceil(bottom / grid.tileHeight),
  };
}

/** The pixel regions of the tiles in `tileRange`, in reading order. */
export function listTileRegions(grid, tileRange) {
  const {startColumn, endColumn, startRow, endRow} = tileRange;
  return range(startRow, endRow).flatMap(row =>
    range(startColumn, endColumn).map(column => {
      const x = column * grid.tileWidth;
      const y = row * grid.tileHeight;
      return {
        x,
        y,
        width: Math.min(grid.tileWidth, grid.width - x),
        height: Math.min(grid.tileHeight, grid.height - y),
      };
    }),
  );
}
