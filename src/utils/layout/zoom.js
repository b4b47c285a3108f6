const FIT_ZOOM = 1;
const DOUBLE_TAP_ZOOM = 2;

/** A pinch zoom within this distance of FIT_ZOOM snaps to it. */
const SNAP_DISTANCE = 0.04;

/** Two fingers that only scroll still drift apart by up to this fraction. */
const PINCH_DEAD_ZONE = 0.06;

export function isZoomIntended(pinchScale) {
  'worklet';
  return Math.abs(pinchScale - 1) > PINCH_DEAD_ZONE;
}

export function snapZoom(zoom) {
  'worklet';
  return Math.abs(zoom - FIT_ZOOM) < SNAP_DISTANCE ? FIT_ZOOM : zoom;
}

/** A double tap zooms in from fit to width, and returns to it from any zoom. */
export function getDoubleTapZoom(zoom) {
  'worklet';
  return snapZoom(zoom) === FIT_ZOOM ? DOUBLE_TAP_ZOOM : FIT_ZOOM;
}
