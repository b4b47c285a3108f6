import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS} from '../../theme/tokens';
import Text from '../common/text';
import Touchable from '../common/touchable';
import {createThemedStyles} from '../context/theme';

function PageOption({title, pageCount, isSelected, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const pageCountLabel = t('library.pageCount', {count: pageCount});
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${pageCountLabel}`}
      aria-checked={isSelected}
      disabled={pageCount === 0}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <View style={[styles.radio, isSelected && styles.selectedRadio]} />
      <View style={styles.labels}>
        <Text variant="label">{title}</Text>
        <Text color="secondaryText">{pageCountLabel}</Text>
      </View>
    </Touchable>
  );
}

export default function PageChoice({
  pageCount,
  annotatedPageCount,
  isAnnotatedOnly,
  onChange,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="radiogroup"
      aria-label={t('library.export.pages')}
      style={styles.options}>
      <PageOption
        title={t('library.export.allPages')}
        pageCount={pageCount}
        isSelected={!isAnnotatedOnly}
        onPress={() => onChange(false)}
      />
      <PageOption
        title={t('library.export.annotatedPages')}
        pageCount={annotatedPageCount}
        isSelected={isAnnotatedOnly}
        onPress={() => onChange(true)}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  options: {gap: 8},
  option: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedOption: {
    borderColor: colors.accent,
    backgroundColor: colors.accentSurface,
  },
  radio: {
    width: 20,
    height: 20,
    borderRadius: 10,
    borderWidth: 1.5,
    borderColor: colors.secondaryText,
  },
  selectedRadio: {borderWidth: 6, borderColor: colors.accent},
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
}));
