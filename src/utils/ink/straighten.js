import {scalePoint} from '../geometry/page_coordinates';
import {getDistance, getDistanceToSegment} from '../geometry/segments';

/** In on-screen points. A pause after a shorter stroke is part of handwriting. */
const MIN_LINE_LENGTH = 40;

/** The maximum distance of a point from the chord, per unit of chord length. */
const MAX_DEVIATION_RATIO = 0.08;

/** The maximum ratio of path length to chord length. It excludes waves. */
const MAX_LENGTH_RATIO = 1.1;

/** A line within 3° of an axis is meant to be parallel to it. */
const MAX_AXIS_SLOPE = Math.tan((3 * Math.PI) / 180);

/** `pageFrame` has the page's on-screen size. */
export function isRoughlyStraight(points, pageFrame) {
  const start = scalePoint(points[0], pageFrame);
  const end = scalePoint(points[points.length - 1], pageFrame);
  const chordLength = getDistance(start, end);
  if (chordLength < MIN_LINE_LENGTH) {
    return false;
  }
  let pathLength = 0;
  let previous = start;
  return points.every(point => {
    const current = scalePoint(point, pageFrame);
    pathLength += getDistance(previous, current);
    previous = current;
    const deviation = getDistanceToSegment(current, start, end);
    return (
      deviation <= chordLength * MAX_DEVIATION_RATIO &&
      pathLength <= chordLength * MAX_LENGTH_RATIO
    );
  });
}

/** Returns `end`, moved onto the axis through `start` if it is close to one. */
export function alignToAxis(start, end, pageFrame) {
  const width = Math.abs(end.x - start.x) * pageFrame.width;
  const height = Math.abs(end.y - start.y) * pageFrame.height;
  if (height <= width * MAX_AXIS_SLOPE) {
    return {...end, y: start.y};
  }
  return width <= height * MAX_AXIS_SLOPE ? {...end, x: start.x} : end;
}
