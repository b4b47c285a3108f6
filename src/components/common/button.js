import {getControlColor} from '../../theme/themes';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../context/theme';
import Icon from './icon';
import Text from './text';
import Touchable from './touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onAccent',
  plain: 'secondaryText',
  link: 'accent',
};

export default function Button({
  title,
  icon,
  variant = 'primary',
  style,
  ...props
}) {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable style={[styles.button, styles[variant], style]} {...props}>
      {icon && <Icon name={icon} size={20} color={color} />}
      <Text variant="label" color={color} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: 18,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  title: {flexShrink: 1, textAlign: 'center'},
  primary: {backgroundColor: theme.colors.accent},
  secondary: {backgroundColor: getControlColor(theme)},
  danger: {backgroundColor: theme.colors.danger},
  link: {paddingHorizontal: 8},
}));
