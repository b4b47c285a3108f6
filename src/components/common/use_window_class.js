import {useWindowDimensions} from 'react-native';
import {BREAKPOINT} from '../../theme/tokens';

/** Classifies the window, which in split screen is narrower than the device. */
export function useWindowClass() {
  const {width} = useWindowDimensions();
  return {
    isCompact: width < BREAKPOINT.medium,
    isWide: width >= BREAKPOINT.wide,
  };
}
