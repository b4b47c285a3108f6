import chunk from 'lodash/chunk';
import range from 'lodash/range';
import sortedIndex from 'lodash/sortedIndex';
import sortedLastIndex from 'lodash/sortedLastIndex';

// Every length in a layout is a fraction of the content width, gaps included.
// Zooming and resizing are then one multiplication, which a transform can show.

/** 16 pt on an 11-inch tablet in landscape. */
export const PAGE_GAP = 0.0134;

/** A page with a more extreme aspect ratio is narrowed instead of fitted. */
const MAX_PAGE_HEIGHT = 20;

/**
 * Arranges pages in rows of `columnCount`, each fitted to its column's width.
 *
 * @returns {{frames: Frame[], rowTops: number[], columnCount: number, height: number}}
 */
export function createPageLayout(pageSizes, columnCount) {
  const columnWidth = (1 - PAGE_GAP * (columnCount + 1)) / columnCount;
  const frames = [];
  const rowTops = [];
  let y = PAGE_GAP;

  for (const rowSizes of chunk(pageSizes, columnCount)) {
    const rowFrames = rowSizes.map((size, columnIndex) => {
      const aspectRatio = size.width / size.height;
      const width = Math.min(columnWidth, MAX_PAGE_HEIGHT * aspectRatio);
      const columnX = PAGE_GAP + columnIndex * (columnWidth + PAGE_GAP);
      const x = columnX + (columnWidth - width) / 2;
      return {x, y, width, height: width / aspectRatio};
    });
    frames.push(...rowFrames);
    rowTops.push(y);
    y += Math.max(...rowFrames.map(frame => frame.height)) + PAGE_GAP;
  }
  return {frames, rowTops, columnCount, height: y};
}

/** A page's frame in whole points, so that its tiles align with pixels. */
export function getContentFrame(layout, pageIndex, contentWidth) {
  const {x, y, width, height} = layout.frames[pageIndex];
  return {
    x: Math.round(x * contentWidth),
    y: Math.round(y * contentWidth),
    width: Math.max(1, Math.round(width * contentWidth)),
    height: Math.max(1, Math.round(height * contentWidth)),
  };
}

/**
 * The pages of the rows that reach between `top` and `bottom`, and of
 * `rowsBefore` and `rowsAfter` more rows.
 */
export function findPageIndexes(
  layout,
  {top, bottom, rowsBefore = 0, rowsAfter = 0},
) {
  const {frames, rowTops, columnCount} = layout;
  const startRow = sortedLastIndex(rowTops, top) - 1 - rowsBefore;
  const endRow = sortedIndex(rowTops, bottom) + rowsAfter;
  return range(
    Math.max(0, startRow * columnCount),
    Math.min(frames.length, endRow * columnCount),
    1,
  );
}
