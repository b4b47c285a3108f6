import {scalePoint} from '../geometry/page_coordinates';
import {getDistanceBetweenSegments} from '../geometry/segments';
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

function isStrokeTouched(stroke, {path, bounds, radius, pageSize}) {
  const {left, top, right, bottom} = bounds;
  return stroke.points.some((end, index, points) => {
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

/** Returns the bounds of `path`, grown by `margin` page points. */
function getSweptBounds(path, margin, {width, height}) {
  const {left, top, right, bottom} = getPointBounds(path);
  return {
    left: left - margin / width,
    top: top - margin / height,
    right: right + margin / width,
    bottom: bottom + margin / height,
  };
}

/**
 * Returns the strokes whose ink a disc of `radius` page points touches while it
 * moves along `path`, whose points are normalized to the page. Bounding boxes
 * rule out nearly every stroke and segment before any distance is computed.
 */
export function findTouchedStrokes(strokes, {path, radius, pageSize}) {
  // No tool's ink is further from its points than the stroke's width.
  const maxWidth = strokes.reduce(
    (widest, {width}) => (width > widest ? width : widest),
    0,
  );
  const bounds = getSweptBounds(path, radius + maxWidth, pageSize);
  const sweep = {
    path: path.map(point => scalePoint(point, pageSize)),
    bounds,
    radius,
    pageSize,
  };
  return strokes.filter(stroke => {
    const strokeBounds = getPointBounds(stroke.points);
    return (
      strokeBounds.bottom >= bounds.top &&
      strokeBounds.top <= bounds.bottom &&
      strokeBounds.right >= bounds.left &&
      strokeBounds.left <= bounds.right &&
      isStrokeTouched(stroke, sweep)
    );
  });
}
