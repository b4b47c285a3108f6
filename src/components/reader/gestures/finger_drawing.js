import {Gesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';
import {InputPhase, InputToolType} from '../../../stores/enums/input';
import {DEFAULT_PRESSURE} from '../../../utils/ink/tools';

/**
 * Reports one finger to `onInput` in the form of StylusInput's events. A second
 * finger cancels the stroke. It belongs on the ScrollView's content, and
 * `isStrokeActive` is a shared value for its state, initially false.
 */
export function createFingerDrawing(camera, onInput, isStrokeActive) {
  function sendInput(phase, [touch]) {
    'worklet';
    if (phase !== InputPhase.BEGIN && !isStrokeActive.get()) {
      return;
    }
    isStrokeActive.set(phase === InputPhase.BEGIN || phase === InputPhase.MOVE);
    const sample = touch && {
      x: touch.x,
      y: touch.y - camera.scrollY.get(),
      pressure: DEFAULT_PRESSURE,
      t: Date.now(),
    };
    const samples = sample ? [sample] : [];
    scheduleOnRN(onInput, {
      phase,
      toolType: InputToolType.FINGER,
      buttons: 0,
      samples,
    });
  }

  return Gesture.Pan()
    .minDistance(0)
    .onTouchesDown(({numberOfTouches, changedTouches}) =>
      sendInput(
        numberOfTouches === 1 ? InputPhase.BEGIN : InputPhase.CANCEL,
        changedTouches,
      ),
    )
    .onTouchesMove(({changedTouches}) =>
      sendInput(InputPhase.MOVE, changedTouches),
    )
    .onTouchesUp(({changedTouches}) =>
      sendInput(InputPhase.END, changedTouches),
    )
    .onTouchesCancelled(() => sendInput(InputPhase.CANCEL, []));
}
