import clamp from 'lodash/clamp';
import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from '../../theme/typography';

/** The factor by which the system's text size enlarges a layout around text. */
export function useFontScale() {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}
