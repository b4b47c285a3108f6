import {View} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Text from '../common/text';
import Touchable from '../common/touchable';
import {createThemedStyles} from '../context/theme';

export default function FilterChip({title, count, isSelected, onPress}) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={`${title} ${count}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text
          variant="label"
          color={isSelected ? 'background' : 'text'}
          style={styles.text}>
          {title}
        </Text>
        <Text
          variant="row"
          color={isSelected ? 'border' : 'secondaryText'}
          style={styles.text}>
          {count}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  target: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: TOUCH_TARGET_SIZE,
    backgroundColor: colors.surface,
  },
  selected: {backgroundColor: colors.text},
  text: {fontSize: 14, lineHeight: 20},
}));
