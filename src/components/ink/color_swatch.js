import findKey from 'lodash/findKey';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {TOUCH_TARGET_SIZE} from '../../theme/tokens';
import {getToolOptions} from '../../utils/ink/tools';
import Touchable from '../common/touchable';
import {createThemedStyles} from '../context/theme';

/** One of `tool`'s colours, as a disc of `size` in a full touch target. */
export default function ColorSwatch({tool, color, size, isSelected, ...props}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const name = findKey(getToolOptions(tool).colors, value => value === color);
  const discStyle = {width: size, height: size, backgroundColor: color};
  return (
    <Touchable
      role="radio"
      aria-label={t(`ink.colors.${name}`)}
      aria-checked={isSelected}
      style={styles.target}
      {...props}>
      <View style={[styles.ring, isSelected && styles.selectedRing]}>
        <View style={[styles.disc, discStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors, isDark}) => ({
  target: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    padding: 2,
    borderWidth: 2,
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: colors.accent},
  disc: {
    borderRadius: TOUCH_TARGET_SIZE / 2,
    borderWidth: 1,
    // Sets white off from a light surface, and black from a dark one.
    borderColor: `${colors.text}${isDark ? '4D' : '24'}`,
  },
}));
