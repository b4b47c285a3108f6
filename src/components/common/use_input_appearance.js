import {useTheme} from '../context/theme';

/** The colours and keyboard of a TextInput in the current theme. */
export function useInputAppearance() {
  const {colors, isDark} = useTheme();
  return {
    placeholderTextColor: colors.secondaryText,
    cursorColor: colors.accent,
    keyboardAppearance: isDark ? 'dark' : 'light',
  };
}
