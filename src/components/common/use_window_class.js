import {useWindowDimensions} from 'react-native';
import {BREAKPOINT} from '../../theme/tokens';
import {useFontScale} from './use_font_scale';

/** Classifies the window, which in split screen is narrower than the device. */
export function useWindowClass() {
  const {width} = useWindowDimensions();
  const fontScale = useFontScale();
  return {
    isCompact: width < BREAKPOINT.medium,
    /** A bar has no room for labels beside its icons at the system's text size. */
    isCompactForText: width / fontScale < BREAKPOINT.medium,
    isWide: width >= BREAKPOINT.wide,
  };
}
