import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/**
 * Makes Android's Back button call `onBack` while `isEnabled`. The action that
 * was enabled last runs first, so Back closes the topmost panel.
 */
export function useBackAction(isEnabled, onBack) {
  const handleBack = useEffectEvent(() => onBack());

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
