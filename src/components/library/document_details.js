import {StyleSheet, View} from 'react-native';
import FormatBadge from '../common/format_badge';
import Text from '../common/text';

/** The format badge and `labels`, which move to a second line when too long. */
export default function DocumentDetails({format, labels, style}) {
  return (
    <View style={[styles.details, style]}>
      <FormatBadge format={format} />
      <Text
        variant="caption"
        color="secondaryText"
        numberOfLines={1}
        style={styles.labels}>
        {labels.join(' · ')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 7,
    rowGap: 4,
  },
  labels: {flexShrink: 1},
});
