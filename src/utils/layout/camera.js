/**
 * A camera says which part of the pages a viewport shows. The store and the
 * gestures on the UI thread share these functions, so they are worklets.
 *
 * @typedef {object} Camera
 * @property {number} contentWidth The layout's width in points: the viewport's
 *   width times the zoom.
 * @property {number} x The viewport's left edge in the content. It is negative
 *   when the content is narrower than the viewport.
 * @property {number} y The viewport's top edge in the content.
 *
 * @typedef {{width: number, height: number, layoutHeight: number}} Bounds The
 *   viewport's size in points, and the layout's height in content widths.
 */

const MIN_ZOOM = 0.5;
const MAX_ZOOM = 4;

/** The height at the top and at the bottom that floating controls can cover. */
export const CONTROL_INSET = 88;

function clampNumber(value, minimum, maximum) {
  'worklet';
  return Math.max(minimum, Math.min(maximum, value));
}

export function getMaxOffsetY(contentWidth, bounds) {
  'worklet';
  const contentHeight = contentWidth * bounds.layoutHeight + CONTROL_INSET;
  return Math.max(0, Math.round(contentHeight - bounds.height));
}

/** Keeps the viewport inside the content, and centres narrow content. */
export function clampCamera({contentWidth, x, y}, bounds) {
  'worklet';
  const maxOffsetX = contentWidth - bounds.width;
  return {
    contentWidth,
    x: maxOffsetX < 0 ? maxOffsetX / 2 : clampNumber(x, 0, maxOffsetX),
    y: clampNumber(y, 0, getMaxOffsetY(contentWidth, bounds)),
  };
}

/** Converts a viewport point to the layout's units, which no zoom changes. */
export function getLayoutPoint(camera, viewportPoint) {
  'worklet';
  return {
    x: (camera.x + viewportPoint.x) / camera.contentWidth,
    y: (camera.y + viewportPoint.y) / camera.contentWidth,
  };
}

/** The camera at `zoom` that shows `layoutPoint` nearest to `viewportPoint`. */
export function createAnchoredCamera(
  {zoom, layoutPoint, viewportPoint},
  bounds,
) {
  'worklet';
  const contentWidth = bounds.width * clampNumber(zoom, MIN_ZOOM, MAX_ZOOM);
  const x = layoutPoint.x * contentWidth - viewportPoint.x;
  const y = layoutPoint.y * contentWidth - viewportPoint.y;
  return clampCamera({contentWidth, x, y}, bounds);
}
