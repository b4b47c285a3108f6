import {getStrokeOutline} from './stroke_outline';

/** Path data has integer coordinates, which are the fastest to print and parse. */
export const PATH_UNITS_PER_POINT = 100;

/** A stroke is immutable and its page has one size, so its path never changes. */
const pathCache = new WeakMap();

function formatPolygon(polygon) {
  const numbers = [];
  for (let index = 0; index < polygon.length; index++) {
    numbers.push(
      Math.round(polygon[index][0] * PATH_UNITS_PER_POINT),
      Math.round(polygon[index][1] * PATH_UNITS_PER_POINT),
    );
  }
  return `M${numbers.join(' ')}Z`;
}

/** Returns the SVG path data of a stroke's outline. It suits every zoom level. */
export function getStrokePath(stroke, pageSize) {
  if (!pathCache.has(stroke)) {
    pathCache.set(stroke, formatPolygon(getStrokeOutline(stroke, pageSize)));
  }
  return pathCache.get(stroke);
}

export function isPathCached(stroke) {
  return pathCache.has(stroke);
}

/**
 * Gives a finished stroke the paths of the parts that showed it while it was
 * drawn, so that lifting the pen computes no outline and moves no pixel.
 */
export function reusePartPaths(stroke, parts, pageSize) {
  const paths = parts.map(part => getStrokePath(part, pageSize));
  pathCache.set(stroke, paths.join(''));
}
