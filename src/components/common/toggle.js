import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS, SHADOW} from '../../theme/tokens';
import {useTheme} from '../context/theme';

const THUMB_ON_OFFSET = 20;

/** A passive switch. Its parent row handles the press and has the role. */
export default function Toggle({isOn}) {
  const {colors} = useTheme();
  const thumbStyle = useAnimatedStyle(() => {
    const translateX = withTiming(isOn ? THUMB_ON_OFFSET : 0, {
      duration: ANIMATION_DURATION_MS,
    });
    return {transform: [{translateX}]};
  });
  const backgroundColor = isOn ? colors.accent : `${colors.secondaryText}40`;
  return (
    <View style={[styles.track, {backgroundColor}]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {width: 51, height: 31, padding: 2, borderRadius: 16},
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    backgroundColor: '#FFFFFF',
    boxShadow: SHADOW.page,
  },
});
