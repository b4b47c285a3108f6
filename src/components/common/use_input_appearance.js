import {MAX_FONT_SCALE} from '../../theme/typography';
import {useTheme} from '../context/theme';

/** The colours, keyboard and text size limit of every TextInput. */
export function useInputAppearance() {
  const {colors, isDark} = useTheme();
  return {
    placeholderTextColor: colors.secondaryText,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
    cursorColor: colors.accent,
    keyboardAppearance: isDark ? 'dark' : 'light',
  };
}
