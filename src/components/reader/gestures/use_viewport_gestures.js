import {useMemo} from 'react';
import {Gesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {createFingerDrawing} from './finger_drawing';
import {createHorizontalPan, createTwoFingerPan} from './pan';
import {createDoubleTap, createPinch} from './zoom';

const TAP_MAX_DISTANCE = 12;

function createTap(reader) {
  return Gesture.Tap()
    .maxDistance(TAP_MAX_DISTANCE)
    .runOnJS(true)
    .onStart(({x, y}) => reader.handleTap(x, y));
}

function createLongPress(reader) {
  return Gesture.LongPress()
    .runOnJS(true)
    .onStart(({x, y}) => reader.handleLongPress(x, y));
}

/**
 * Returns the gestures for four nested views, from the outside in: `viewport`,
 * `scrollView`, `content` and `drawing`. While `isLocked`, all are off.
 */
export function useViewportGestures({
  reader,
  camera,
  isLocked,
  isFingerDrawing,
}) {
  const pinchState = useSharedValue({});
  const isStrokeActive = useSharedValue(false);

  return useMemo(() => {
    const {setCamera} = reader.viewport;
    const canNavigate = !isLocked && !isFingerDrawing;
    const canDraw = !isLocked && isFingerDrawing;

    // By default Android cancels a swipe that ends over the top bar.
    const scrollView = Gesture.Native().shouldCancelWhenOutside(false);
    const drawing = createFingerDrawing(
      camera,
      reader.ink.handleInput,
      isStrokeActive,
    )
      .enabled(canDraw)
      .blocksExternalGesture(scrollView);
    const content = createHorizontalPan(camera)
      .enabled(canNavigate)
      .simultaneousWithExternalGesture(scrollView);
    const viewport = Gesture.Race(
      Gesture.Simultaneous(
        createPinch(camera, setCamera, pinchState)
          .enabled(!isLocked)
          .simultaneousWithExternalGesture(scrollView, content, drawing),
        createTwoFingerPan(camera)
          .enabled(canDraw)
          .simultaneousWithExternalGesture(drawing),
      ),
      createLongPress(reader).enabled(canNavigate),
      Gesture.Exclusive(
        createDoubleTap(camera, setCamera).enabled(canNavigate),
        createTap(reader).enabled(canNavigate),
      ),
    );
    return {viewport, scrollView, content, drawing};
  }, [camera, isFingerDrawing, isLocked, isStrokeActive, reader, pinchState]);
}
