import chunk from 'lodash/chunk';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {getToolOptions} from '../../utils/ink/tools';
import {useWindowClass} from '../common/use_window_class';
import ColorSwatch from './color_swatch';

export default function ColorPicker({tool, selectedColor, onSelect}) {
  const {t} = useTranslation();
  const {isCompact} = useWindowClass();
  const colors = Object.values(getToolOptions(tool).colors);
  const rows = chunk(colors, isCompact ? colors.length / 2 : colors.length);
  return (
    <View role="radiogroup" aria-label={t('ink.color')} style={styles.rows}>
      {rows.map(rowColors => (
        <View key={rowColors[0]} style={styles.row}>
          {rowColors.map(color => (
            <ColorSwatch
              key={color}
              tool={tool}
              color={color}
              size={36}
              isSelected={color === selectedColor}
              onPress={() => onSelect(color)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {gap: 8, marginHorizontal: -4},
  row: {flexDirection: 'row', justifyContent: 'space-around'},
});
