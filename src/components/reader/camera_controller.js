import {cancelAnimation, scrollTo} from 'react-native-reanimated';

/** What sets the camera's vertical offset. */
export const OffsetSource = Object.freeze({
  SCROLL_VIEW: 'scrollView',
  PAN: 'pan',
  ZOOM: 'zoom',
  /** The camera stands still until the ScrollView has reached its offset. */
  NONE: 'none',
});

// scrollTo is clamped to the content that is mounted, and React's commit can
// reach the UI thread some frames after the command. So it is repeated.
const MAX_SCROLL_ATTEMPT_COUNT = 60;

/** Native offsets are whole pixels, and 32-bit floats on Android. */
const SCROLL_TOLERANCE = 1.5;

/**
 * The UI thread's copy of the viewport's camera: `sharedValues`, and the
 * worklets that change them. The pages are drawn where it says, whatever the
 * ScrollView's offset is, because a transform covers the difference. A new
 * layout and a new scroll offset therefore need not land in the same frame.
 */
export function createCameraController(sharedValues, scrollViewRef) {
  const {
    request,
    bounds,
    contentWidth,
    offsetX,
    offsetY,
    scrollY,
    offsetSource,
  } = sharedValues;

  function getValues() {
    'worklet';
    return {
      contentWidth: contentWidth.get(),
      x: offsetX.get(),
      y: offsetY.get(),
    };
  }

  function setValues(values) {
    'worklet';
    contentWidth.set(values.contentWidth);
    offsetX.set(values.x);
    offsetY.set(values.y);
  }

  function isScrollViewAligned() {
    'worklet';
    return Math.abs(scrollY.get() - offsetY.get()) <= SCROLL_TOLERANCE;
  }

  function followScrollView() {
    'worklet';
    offsetSource.set(OffsetSource.SCROLL_VIEW);
    offsetY.set(scrollY.get());
  }

  function alignScrollView(y, attemptCount) {
    'worklet';
    if (offsetSource.get() !== OffsetSource.NONE || offsetY.get() !== y) {
      return;
    }
    if (isScrollViewAligned() || attemptCount === MAX_SCROLL_ATTEMPT_COUNT) {
      followScrollView();
      return;
    }
    scrollTo(scrollViewRef, 0, y, false);
    requestAnimationFrame(() => alignScrollView(y, attemptCount + 1));
  }

  /** Scrolls to the camera's offset, then follows the ScrollView again. */
  function releaseToScrollView() {
    'worklet';
    offsetSource.set(OffsetSource.NONE);
    alignScrollView(offsetY.get(), 0);
  }

  function trackScroll(y) {
    'worklet';
    scrollY.set(y);
    const isAlignmentComplete =
      offsetSource.get() === OffsetSource.NONE && isScrollViewAligned();
    if (
      offsetSource.get() === OffsetSource.SCROLL_VIEW ||
      isAlignmentComplete
    ) {
      followScrollView();
    }
  }

  function applyRequest(newRequest, newBounds) {
    'worklet';
    request.set(newRequest);
    bounds.set(newBounds);
    // A zoom in progress wins, and sends its own result to the store.
    if (offsetSource.get() !== OffsetSource.ZOOM) {
      offsetSource.set(OffsetSource.NONE);
      setValues(newRequest.camera);
      releaseToScrollView();
    }
  }

  function stopPanMomentum() {
    'worklet';
    if (offsetSource.get() !== OffsetSource.ZOOM) {
      cancelAnimation(offsetX);
      cancelAnimation(offsetY);
    }
  }

  function stopMomentum() {
    'worklet';
    stopPanMomentum();
    if (offsetSource.get() === OffsetSource.SCROLL_VIEW) {
      scrollTo(scrollViewRef, 0, scrollY.get(), false);
    }
  }

  return {
    ...sharedValues,
    getValues,
    setValues,
    applyRequest,
    releaseToScrollView,
    stopMomentum,
    stopPanMomentum,
    trackScroll,
  };
}
