import {View} from 'react-native';
import {THEMES} from '../../theme/themes';
import Icon from '../common/icon';
import Text from '../common/text';
import {createThemedStyles, ThemeContext} from '../context/theme';

const PILL_COLOR = '#33363B';

/** A label over the pages. It is dark in every theme, to stand out from them. */
export default function Pill({icon, children}) {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <ThemeContext value={THEMES.dark}>
        {icon && <Icon name={icon} size={16} />}
        <Text variant="captionLabel" numberOfLines={1} style={styles.text}>
          {children}
        </Text>
      </ThemeContext>
    </View>
  );
}

const useStyles = createThemedStyles(({colors, isDark}) => ({
  pill: {
    minHeight: 34,
    paddingHorizontal: 14,
    borderRadius: 99,
    borderWidth: 1,
    borderColor: isDark ? colors.border : PILL_COLOR,
    backgroundColor: isDark ? colors.readerBackground : PILL_COLOR,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
  },
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
}));
