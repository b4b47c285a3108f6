import {getDistanceBetweenSegments, scalePoint} from './segments';
import {getPointBounds} from './stroke_bounds';
import {getStrokeRadius} from './tools';

function isNearPath(start, end, path, maxDistance) {
  return path.some((pathEnd, index) => {
    const pathStart = path[Math.max(0, index - 1)];
    return (
      getDistanceBetweenSegments(start, end, pathStart, pathEnd) <= maxDistance
    );
  });
}

/** Bounding boxes rule out nearly every stroke and segment before any distance. */
function isStrokeTouched(stroke, {path, bounds, radius, pageSize}) {
  const reach = radius + getStrokeRadius(stroke, 1);
  const left = bounds.left - reach / pageSize.width;
  const right = bounds.right + reach / pageSize.width;
  const top = bounds.top - reach / pageSize.height;
  const bottom = bounds.bottom + reach / pageSize.height;
  const {points} = stroke;
  const strokeBounds = getPointBounds(points);
  if (
    strokeBounds.right < left ||
    strokeBounds.left > right ||
    strokeBounds.bottom < top ||
    strokeBounds.top > bottom
  ) {
    return false;
  }
  return points.some((end, index) => {
    const start = index > 0 ? points[index - 1] : end;
    if (
      (start.x < left && end.x < left) ||
      (start.x > right && end.x > right) ||
      (start.y < top && end.y < top) ||
      (start.y > bottom && end.y > bottom)
    ) {
      return false;
    }
    return isNearPath(
      scalePoint(start, pageSize),
      scalePoint(end, pageSize),
      path,
      radius + getStrokeRadius(stroke, Math.max(start.pressure, end.pressure)),
    );
  });
}

/**
 * Returns the strokes whose ink a disc of `radius` page points touches while it
 * moves along `path`, whose points are normalized to the page.
 */
export function findTouchedStrokes(strokes, {path, radius, pageSize}) {
  const sweep = {
    path: path.map(point => scalePoint(point, pageSize)),
    bounds: getPointBounds(path),
    radius,
    pageSize,
  };
  return strokes.filter(stroke => isStrokeTouched(stroke, sweep));
}
