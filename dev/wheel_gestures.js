/** The wheel distance that doubles or halves the zoom. */
const ZOOM_DOUBLING_DISTANCE = 400;

/**
 * Stands in for two touch gestures in the Reader: Ctrl and the wheel are a
 * pinch, and Shift and the wheel are a horizontal swipe.
 */
export function forwardWheelGestures(root) {
  function handleWheel(event) {
    const viewport = root.reader?.viewport;
    if (!viewport?.hasLayout || !(event.ctrlKey || event.shiftKey)) {
      return;
    }
    event.preventDefault();
    event.stopPropagation();
    if (event.ctrlKey) {
      const factor = 2 ** (-event.deltaY / ZOOM_DOUBLING_DISTANCE);
      viewport.setZoom(viewport.zoom * factor);
    } else {
      // With Shift, some systems report the distance in deltaX.
      const x = viewport.offsetX + event.deltaX + event.deltaY;
      viewport.setCamera({...viewport.camera, x});
    }
  }

  window.addEventListener('wheel', handleWheel, {
    capture: true,
    passive: false,
  });
}
