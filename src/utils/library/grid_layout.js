import clamp from 'lodash/clamp';
import {BREAKPOINT} from '../../theme/tokens';

// A card and its gap. At this width a cover's heading is still legible.
const PREFERRED_COLUMN_WIDTH = 220;

function getDefaultLayout(windowWidth) {
  if (windowWidth < BREAKPOINT.medium) {
    return {columnCount: 2, margin: 16, gap: 16};
  }
  if (windowWidth < BREAKPOINT.wide) {
    return {columnCount: 3, margin: 24, gap: 20};
  }
  const fittingCount = Math.floor(windowWidth / PREFERRED_COLUMN_WIDTH);
  return {columnCount: clamp(fittingCount, 4, 6), margin: 32, gap: 24};
}

/**
 * Returns the Library's column count, side margin and gap, in points. A larger
 * `fontScale` gives fewer columns, so that a card still shows its details.
 */
export function getGridLayout(windowWidth, fontScale = 1) {
  const layout = getDefaultLayout(windowWidth);
  return {...layout, columnCount: Math.ceil(layout.columnCount / fontScale)};
}
