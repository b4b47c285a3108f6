import memoize from 'lodash/memoize';
import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {THEMES} from '../../theme/themes';

export const ThemeContext = createContext(THEMES.light);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Returns a hook for a style sheet that is built once for each theme. */
export function createThemedStyles(defineStyles) {
  const getStyles = memoize(theme => StyleSheet.create(defineStyles(theme)));
  return function useStyles() {
    return getStyles(useTheme());
  };
}
