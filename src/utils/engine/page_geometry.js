import {createFormatError} from '../errors';
import {
  MAX_PAGE_COUNT,
  MAX_PAGE_DIMENSION_POINTS,
  MIN_PAGE_DIMENSION_POINTS,
  assertWithinLimit,
} from '../limits';

export function validatePageSizes(pageSizes) {
  if (pageSizes.length === 0) {
    throw createFormatError('pageCount is 0');
  }
  assertWithinLimit('pageCount', pageSizes.length, MAX_PAGE_COUNT);
  pageSizes.forEach(({width, height}, pageIndex) => {
    // The negated comparison also rejects NaN.
    if (!(Math.min(width, height) >= MIN_PAGE_DIMENSION_POINTS)) {
      throw createFormatError(
        `pageIndex ${pageIndex} has the invalid size ${width} x ${height}`,
      );
    }
    assertWithinLimit(
      'page dimension',
      Math.max(width, height),
      MAX_PAGE_DIMENSION_POINTS,
    );
  });
}

/** The whole page in pixels, at `scale` pixels per point. */
export function getFullPageRegion({width, height}, scale) {
  return {
    x: 0,
    y: 0,
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
