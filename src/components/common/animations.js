import {Easing} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS} from '../../theme/tokens';

/** The `withTiming` configuration of a movement that decelerates to its target. */
export const EASE_OUT_TIMING = {
  duration: ANIMATION_DURATION_MS,
  easing: Easing.out(Easing.cubic),
};
