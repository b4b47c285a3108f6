import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {THEMES} from '../../theme/themes';
import {RADIUS} from '../../theme/tokens';
import Text from '../common/text';
import Touchable from '../common/touchable';
import {createThemedStyles, ThemeContext} from '../context/theme';

function SamplePage() {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.reader}>
      <View style={styles.page}>
        <Text variant="label" allowFontScaling={false} numberOfLines={1}>
          {t('settings.themeSample')}
        </Text>
        <View style={styles.line} />
        <View style={[styles.line, styles.accentLine]} />
        <View style={styles.line} />
        <View style={[styles.line, styles.lastLine]} />
      </View>
    </View>
  );
}

export default function ThemeOption({themeName, isSelected, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}>
      <View style={[styles.frame, isSelected && styles.selectedFrame]}>
        <ThemeContext value={THEMES[themeName]}>
          <SamplePage />
        </ThemeContext>
      </View>
      <Text
        variant="label"
        color={isSelected ? 'accent' : 'text'}
        style={styles.name}>
        {t(`settings.themes.${themeName}`)}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  option: {flex: 1, gap: 8},
  name: {textAlign: 'center'},
  frame: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: RADIUS.control + 4,
  },
  selectedFrame: {borderColor: colors.accent},
  reader: {
    height: 112,
    paddingTop: 14,
    alignItems: 'center',
    borderRadius: RADIUS.control,
    overflow: 'hidden',
    backgroundColor: colors.readerBackground,
  },
  page: {
    flex: 1,
    width: '66%',
    minWidth: 62,
    padding: 11,
    gap: 8,
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.pageBackground,
  },
  line: {height: 4, borderRadius: 2, backgroundColor: `${colors.text}38`},
  accentLine: {width: '88%', backgroundColor: colors.accent},
  lastLine: {width: '60%'},
}));
