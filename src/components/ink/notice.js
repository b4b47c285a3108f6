import {View} from 'react-native';
import {getFloatingStyle} from '../../theme/themes';
import {RADIUS} from '../../theme/tokens';
import Icon from '../common/icon';
import Text from '../common/text';
import {createThemedStyles} from '../context/theme';

/** A card that floats over the page. `children` are its buttons. */
export default function Notice({
  icon,
  iconColor,
  title,
  message,
  children,
  ...props
}) {
  const styles = useStyles();
  return (
    <View style={styles.card} {...props}>
      <View style={styles.content}>
        <Icon name={icon} color={iconColor} />
        <View style={styles.texts}>
          <Text variant="label">{title}</Text>
          <Text variant="caption" color="secondaryText">
            {message}
          </Text>
        </View>
      </View>
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  card: {
    width: '100%',
    maxWidth: 488,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 18,
    paddingRight: 8,
    paddingVertical: 4,
    columnGap: 4,
    borderRadius: RADIUS.toolbar,
    ...getFloatingStyle(colors),
  },
  // Where the text would get less than its basis, the buttons wrap below it.
  content: {
    flexGrow: 1,
    flexBasis: 240,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 8,
    gap: 12,
  },
  texts: {flex: 1, gap: 2},
  buttons: {flexDirection: 'row', alignItems: 'center'},
}));
