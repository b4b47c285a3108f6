import {useEffect} from 'react';
import Animated, {useSharedValue, withTiming} from 'react-native-reanimated';
import {EASE_OUT_TIMING} from './animations';

/**
 * Fades in when it mounts. An `entering` animation may hide the first frame,
 * and an `autoFocus` input inside a hidden view does not get the focus.
 */
export default function FadeInView({style, ...props}) {
  const opacity = useSharedValue(0);
  useEffect(() => {
    opacity.set(withTiming(1, EASE_OUT_TIMING));
  }, [opacity]);
  return <Animated.View style={[style, {opacity}]} {...props} />;
}
