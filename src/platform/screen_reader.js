import {AccessibilityInfo} from 'react-native';

export const screenReader = {
  /** Calls `listener(isEnabled)` with the current value and with each change. */
  subscribe(listener) {
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      listener,
    );
    AccessibilityInfo.isScreenReaderEnabled().then(listener);
    return () => subscription.remove();
  },
};
