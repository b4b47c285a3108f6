import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useTheme} from '../context/theme';

/** Fills the window, and keeps its content clear of side notches. */
export default function Screen({children}) {
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const screenStyle = {
    backgroundColor: colors.background,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return <View style={[styles.screen, screenStyle]}>{children}</View>;
}

const styles = StyleSheet.create({screen: {flex: 1}});
