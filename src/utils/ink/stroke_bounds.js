import {memoizeWeakly} from '../memoize_weakly';
import {getStrokeRadius} from './tools';

/** Returns `{left, top, right, bottom}` in the units of `points`. */
export const getPointBounds = memoizeWeakly(points => {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (let index = 0; index < points.length; index++) {
    const {x, y} = points[index];
    left = x < left ? x : left;
    top = y < top ? y : top;
    right = x > right ? x : right;
    bottom = y > bottom ? y : bottom;
  }
  return {left, top, right, bottom};
});

/**
 * Returns the frame that contains a stroke's ink, on a page of `pageSize` that
 * is shown at `scale` on-screen points for each of its own.
 */
export function getStrokeFrame(stroke, pageSize, scale) {
  const {left, top, right, bottom} = getPointBounds(stroke.points);
  const radius = getStrokeRadius(stroke, 1);
  return {
    x: (left * pageSize.width - radius) * scale,
    y: (top * pageSize.height - radius) * scale,
    width: ((right - left) * pageSize.width + 2 * radius) * scale,
    height: ((bottom - top) * pageSize.height + 2 * radius) * scale,
  };
}

/** Returns the Rect around a stroke's points, normalized to the page. */
export function getStrokeRect(stroke) {
  const {left, top, right, bottom} = getPointBounds(stroke.points);
  return {x: left, y: top, w: right - left, h: bottom - top};
}
