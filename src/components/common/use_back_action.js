import {useEffect, useRef} from 'react';
import {BackHandler, Platform} from 'react-native';

/**
 * Makes Android's Back button call `onBack` while `isEnabled`. The action that
 * was enabled last runs first, so Back closes the topmost panel.
 */
export function useBackAction(isEnabled, onBack) {
  // A new subscription for each `onBack` would change the order of the actions.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onBackRef.current();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
