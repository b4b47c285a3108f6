import {View} from 'react-native';
import {getControlColor} from '../../theme/themes';
import {createThemedStyles} from '../context/theme';
import Icon from './icon';
import Text from './text';

/**
 * A centred message for an empty or failed area. `children` are its buttons.
 * `isCompact` suits panels and sheets.
 */
export default function EmptyState({
  icon,
  title,
  message,
  isCompact,
  children,
}) {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.icon}>
        <Icon name={icon} size={26} color="secondaryText" />
      </View>
      <Text
        role="heading"
        variant={isCompact ? 'label' : 'title'}
        style={styles.text}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text
          variant={isCompact ? 'caption' : 'body'}
          color="secondaryText"
          style={styles.text}>
          {message}
        </Text>
      )}
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 20,
    paddingVertical: 32,
    gap: 8,
  },
  icon: {
    width: 56,
    height: 56,
    borderRadius: 28,
    marginBottom: 8,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: getControlColor(theme),
  },
  text: {textAlign: 'center', maxWidth: 380},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: 12,
    marginTop: 16,
  },
}));
