/**
 * @typedef {{x: number, y: number, w: number, h: number}} Rect Normalized to a
 *   page: 0 to 1 from its top left corner. A Frame is in points or pixels.
 */

/** Converts a point that is normalized to the page to the units of `size`. */
export function scalePoint({x, y}, size) {
  return {x: x * size.width, y: y * size.height};
}

/** Normalizes viewport coordinates to a page. Off the page they leave 0..1. */
export function normalizeToPage({x, y}, pageFrame) {
  return {
    x: (x - pageFrame.x) / pageFrame.width,
    y: (y - pageFrame.y) / pageFrame.height,
  };
}

/** Converts a normalized Rect to a frame in the units of `pageSize`. */
export function getRectFrame({x, y, w, h}, {width, height}) {
  return {x: x * width, y: y * height, width: w * width, height: h * height};
}

export function getBoundingRect(rects) {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const {x, y, w, h} of rects) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x + w);
    bottom = Math.max(bottom, y + h);
  }
  return {x: left, y: top, w: right - left, h: bottom - top};
}
