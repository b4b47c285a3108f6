import memoize from 'lodash/memoize';
import {getContrastRatio} from '../color';
import {Tool} from './tools';

/** In page points, on each side of the ink. */
export const CONTOUR_WIDTH = 0.35;

/**
 * Ink below `minContrast` against the page gets a contour. On light pages that
 * is white ink only: yellow is faint by WCAG's measure, but stands out by hue.
 */
const DARK_PAGE_CONTOUR = {minContrast: 2.5, color: '#D5D9E0'};
const LIGHT_PAGE_CONTOUR = {minContrast: 1.3, color: '#8A919E'};

const getContourFinder = memoize(({isDark, colors}) => {
  const {minContrast, color} = isDark ? DARK_PAGE_CONTOUR : LIGHT_PAGE_CONTOUR;
  return memoize(inkColor =>
    getContrastRatio(inkColor, colors.pageBackground) < minContrast
      ? color
      : null,
  );
});

/** Returns the colour of the contour that keeps a stroke visible, or null. */
export function getContourColor({tool, color}, theme) {
  return tool === Tool.HIGHLIGHTER ? null : getContourFinder(theme)(color);
}

/** Multiplying has no effect on black, so dark pages use its inverse. */
export function getHighlighterBlendMode(theme) {
  return theme.isDark ? 'screen' : 'multiply';
}
