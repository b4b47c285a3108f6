import {StyleSheet, View} from 'react-native';
import {useTheme} from '../context/theme';
import Text from './text';

export default function FormatBadge({format, ...textProps}) {
  const {fill, text} = useTheme().badges[format];
  return (
    <View style={[styles.badge, {backgroundColor: fill}]}>
      <Text variant="badge" style={{color: text}} {...textProps}>
        {format.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 6, paddingVertical: 2, borderRadius: 5},
});
