import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/theme';

/**
 * Tints the sibling images below it in the sepia theme. Its parent needs
 * `isolation: 'isolate'` and an opaque image or background under the tint.
 */
export default function PageTint() {
  const {name, colors} = useTheme();
  if (name !== 'sepia') {
    return null;
  }
  return (
    <View style={[styles.tint, {backgroundColor: colors.pageBackground}]} />
  );
}

const styles = StyleSheet.create({
  tint: {
    position: 'absolute',
    inset: 0,
    mixBlendMode: 'multiply',
    pointerEvents: 'none',
  },
});
