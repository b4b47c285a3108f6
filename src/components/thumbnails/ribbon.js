import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useTheme} from '../context/theme';

/** The bookmark indicator, positioned at the top edge of its parent. */
export default function Ribbon({width, right, ...props}) {
  const {colors} = useTheme();
  return (
    <View style={[styles.ribbon, {right}]} {...props}>
      <Svg aria-hidden width={width} height={width * 1.6} viewBox="0 0 20 32">
        <Path d="M0 0H20V32L10 24.5L0 32Z" fill={colors.accent} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  ribbon: {position: 'absolute', top: 0, pointerEvents: 'none'},
});
