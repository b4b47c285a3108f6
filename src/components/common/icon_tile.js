import {View} from 'react-native';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import {createThemedStyles} from '../context/theme';
import Icon from './icon';

/** The passive square that IconButton and MenuButton share. */
export default function IconTile({icon, color, isActive}) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, isActive && styles.active]}>
      <Icon name={icon} color={isActive ? 'accent' : color} />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  tile: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    borderRadius: RADIUS.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  active: {backgroundColor: colors.accentSurface},
}));
