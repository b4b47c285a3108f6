import {useTranslation} from 'react-i18next';
import {useWindowDimensions, View} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';
import {TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Sheet from '../common/sheet';
import Text from '../common/text';
import {createThemedStyles} from '../context/theme';

const MAX_WINDOW_HEIGHT_RATIO = 0.6;

function SubstitutionRow({requestedFont, usedFont}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      role="listitem"
      aria-label={t('navigation.fonts.substitution', {requestedFont, usedFont})}
      style={[styles.row, styles.substitution]}>
      <Text style={styles.column}>{requestedFont}</Text>
      <Text color="secondaryText" style={styles.column}>
        {usedFont}
      </Text>
    </View>
  );
}

export default function FontListSheet({payload: {substitutions}}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_RATIO;
  return (
    <Sheet title={t('navigation.fonts.title')}>
      <ScrollView style={{maxHeight}} contentContainerStyle={styles.content}>
        <Text color="secondaryText">{t('navigation.fonts.explanation')}</Text>
        <View aria-hidden style={[styles.row, styles.header]}>
          {['requestedFont', 'usedFont'].map(columnName => (
            <Text
              key={columnName}
              variant="captionLabel"
              color="secondaryText"
              style={styles.column}>
              {t(`navigation.fonts.${columnName}`)}
            </Text>
          ))}
        </View>
        <View role="list">
          {substitutions.map(substitution => (
            <SubstitutionRow
              key={substitution.requestedFont}
              {...substitution}
            />
          ))}
        </View>
      </ScrollView>
    </Sheet>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  content: {paddingHorizontal: 24, paddingBottom: 20},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingVertical: 8,
  },
  header: {marginTop: 16},
  substitution: {
    minHeight: TOUCH_TARGET_SIZE,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  column: {flex: 1},
}));
