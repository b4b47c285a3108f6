import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import {createThemedStyles} from '../context/theme';

export const COVER_FRAME_ASPECT_RATIO = 0.93;

/** The tile behind a cover. `isSmall` is for a list row. */
export default function CoverFrame({isSmall, children}) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, isSmall && styles.small]}>{children}</View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  frame: {
    aspectRatio: COVER_FRAME_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  small: {width: 56, borderRadius: 8},
}));
