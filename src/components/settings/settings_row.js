import {Pressable, View} from 'react-native';
import {getControlColor} from '../../theme/themes';
import Icon from '../common/icon';
import Text from '../common/text';
import {createThemedStyles} from '../context/theme';

/**
 * A row of a SettingsGroup. `children` is its trailing control. A disabled row
 * dims only that control, because its subtitle gives the reason.
 */
export default function SettingsRow({
  icon,
  title,
  subtitle,
  subtitleColor = 'secondaryText',
  hasChevron,
  disabled,
  onPress,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => onPress()}
      style={({pressed}) => [styles.row, pressed && styles.pressed]}
      {...props}>
      {icon && <Icon name={icon} color="secondaryText" />}
      <View style={styles.texts}>
        <Text variant="row" color={disabled ? 'secondaryText' : 'text'}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      <View style={disabled && styles.disabled}>
        {children}
        {hasChevron && (
          <Icon name="chevronRight" size={18} color="secondaryText" />
        )}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 16,
    paddingVertical: 10,
    gap: 14,
  },
  pressed: {backgroundColor: getControlColor(theme)},
  texts: {flex: 1},
  disabled: {opacity: 0.4},
}));
