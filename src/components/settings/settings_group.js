import {Children} from 'react';
import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import Text from '../common/text';
import {createThemedStyles} from '../context/theme';

/** A titled card whose children are separated by lines. */
export default function SettingsGroup({title, footer, children}) {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      <Text role="heading" variant="captionLabel" color="secondaryText">
        {title}
      </Text>
      <View style={styles.card}>
        {Children.toArray(children).map((row, rowIndex) => (
          <View key={row.key} style={rowIndex > 0 && styles.separator}>
            {row}
          </View>
        ))}
      </View>
      {Boolean(footer) && (
        <Text variant="caption" color="secondaryText" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  group: {gap: 8},
  card: {
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.elevatedSurface,
    overflow: 'hidden',
  },
  separator: {borderTopWidth: 1, borderColor: colors.border},
  footer: {paddingHorizontal: 16},
}));
