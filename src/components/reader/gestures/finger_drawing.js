import {Gesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

/** A finger has no pressure. This value gives the pencil its nominal width. */
const FINGER_PRESSURE = 0.5;

/**
 * Reports one finger to `onInput` in the form of StylusInput's events. A second
 * finger cancels the stroke. It belongs on the ScrollView's content, and
 * `isStroking` is a shared value for its state, initially false.
 */
export function createFingerDrawing(camera, onInput, isStroking) {
  function sendInput(phase, [touch]) {
    'worklet';
    if (phase !== 'begin' && !isStroking.get()) {
      return;
    }
    isStroking.set(phase === 'begin' || phase === 'move');
    const sample = touch && {
      x: touch.x,
      y: touch.y - camera.scrollY.get(),
      pressure: FINGER_PRESSURE,
      t: Date.now(),
    };
    const samples = sample ? [sample] : [];
    scheduleOnRN(onInput, {phase, toolType: 'finger', buttons: 0, samples});
  }

  return Gesture.Pan()
    .minDistance(0)
    .onTouchesDown(({numberOfTouches, changedTouches}) =>
      sendInput(numberOfTouches === 1 ? 'begin' : 'cancel', changedTouches),
    )
    .onTouchesMove(({changedTouches}) => sendInput('move', changedTouches))
    .onTouchesUp(({changedTouches}) => sendInput('end', changedTouches))
    .onTouchesCancelled(() => sendInput('cancel', []));
}
