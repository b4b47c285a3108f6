import {requireNativeView} from 'expo';
import {GestureHandlerRootView} from 'react-native-gesture-handler';

const NativeStylusInput = requireNativeView('StylusInput');

/**
 * On Android a Gesture Handler root receives touches before its descendants,
 * and withholds them once a gesture is active. The inner root moves that step
 * below the native view, which can then keep the stylus and a palm from it.
 */
export default function StylusInput({
  isEnabled,
  onInput,
  onDoubleTap,
  children,
  ...viewProps
}) {
  return (
    <NativeStylusInput
      {...viewProps}
      isInputEnabled={isEnabled}
      onStylusInput={event => onInput(event.nativeEvent)}
      onStylusDoubleTap={() => onDoubleTap()}>
      <GestureHandlerRootView unstable_forceActive>
        {children}
      </GestureHandlerRootView>
    </NativeStylusInput>
  );
}
