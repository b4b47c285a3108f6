import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {getControlColor} from '../../theme/themes';
import {RADIUS} from '../../theme/tokens';
import {getToolOptions, Tool} from '../../utils/ink/tools';
import Text from '../common/text';
import Touchable from '../common/touchable';
import {createThemedStyles} from '../context/theme';

/** Scales a width so that the tool's widest line fills its option. */
function getLineStyle(tool, width) {
  return tool === Tool.HIGHLIGHTER
    ? {height: width * 0.75, borderRadius: 2}
    : {height: width * 2, borderRadius: width};
}

function WidthOption({tool, width, isSelected, onPress}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-label={t('ink.widthValue', {width})}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selectedOption]}>
      <View style={styles.lineFrame}>
        <View
          style={[
            styles.line,
            isSelected && styles.selectedLine,
            getLineStyle(tool, width),
          ]}
        />
      </View>
      <Text variant="captionLabel" color={isSelected ? 'accent' : 'text'}>
        {width}
      </Text>
    </Touchable>
  );
}

export default function WidthPicker({tool, selectedWidth, onSelect}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('ink.width')} style={styles.row}>
      {getToolOptions(tool).widths.map(width => (
        <WidthOption
          key={width}
          tool={tool}
          width={width}
          isSelected={width === selectedWidth}
          onPress={() => onSelect(width)}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: {flexDirection: 'row', gap: 8},
  option: {
    flex: 1,
    minHeight: 64,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
    borderRadius: RADIUS.control,
    backgroundColor: getControlColor(theme),
  },
  selectedOption: {backgroundColor: theme.colors.accentSurface},
  lineFrame: {width: '60%', maxWidth: 40, height: 18, justifyContent: 'center'},
  line: {backgroundColor: theme.colors.text},
  selectedLine: {backgroundColor: theme.colors.accent},
}));
