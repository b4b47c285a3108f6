import {observer} from 'mobx-react';
import {View} from 'react-native';
import {ERASER_RADIUS} from '../../utils/ink/tools';
import {createThemedStyles} from '../context/theme';

export default observer(function EraserOutline({eraser}) {
  const styles = useStyles();
  const {position} = eraser;
  if (!position) {
    return null;
  }
  const transform = [{translateX: position.x}, {translateY: position.y}];
  return <View testID="eraser-outline" style={[styles.outline, {transform}]} />;
});

const useStyles = createThemedStyles(({colors}) => ({
  outline: {
    position: 'absolute',
    left: -ERASER_RADIUS,
    top: -ERASER_RADIUS,
    width: 2 * ERASER_RADIUS,
    height: 2 * ERASER_RADIUS,
    borderRadius: ERASER_RADIUS,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
    backgroundColor: `${colors.pageBackground}99`,
    pointerEvents: 'none',
  },
}));
