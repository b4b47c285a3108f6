import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ScrollView} from 'react-native-actions-sheet';
import {RADIUS} from '../../theme/tokens';
import {Tool} from '../../utils/ink/tools';
import Sheet from '../common/sheet';
import Text from '../common/text';
import {useStores} from '../context/stores';
import ColorPicker from '../ink/color_picker';
import ToolSample from '../ink/tool_sample';
import WidthPicker from '../ink/width_picker';
import SwitchRow from '../settings/switch_row';

function SectionTitle({children}) {
  return (
    <Text variant="captionLabel" color="secondaryText" style={styles.title}>
      {children}
    </Text>
  );
}

/** The colour and width of the drawing tool. Its payload is `{tools}`. */
export default observer(function ToolSheet({payload}) {
  const {t} = useTranslation();
  const {settings} = useStores();
  const {drawingTool: tool, preset, selectColor, selectWidth} = payload.tools;
  return (
    <Sheet title={t(`ink.tools.${tool}`)} isBackdropVisible={false}>
      <ScrollView contentContainerStyle={styles.content}>
        <ToolSample tool={tool} preset={preset} />
        <SectionTitle>{t('ink.color')}</SectionTitle>
        <ColorPicker
          tool={tool}
          selectedColor={preset.color}
          onSelect={selectColor}
        />
        <SectionTitle>{t('ink.width')}</SectionTitle>
        <WidthPicker
          tool={tool}
          selectedWidth={preset.width}
          onSelect={selectWidth}
        />
        {tool === Tool.HIGHLIGHTER && (
          <View style={styles.snapRow}>
            <SwitchRow
              title={t('ink.snap.title')}
              subtitle={t('ink.snap.hint')}
              isOn={settings.isHighlighterSnapEnabled}
              onChange={isOn =>
                settings.update({isHighlighterSnapEnabled: isOn})
              }
            />
          </View>
        )}
      </ScrollView>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  content: {paddingHorizontal: 24, paddingBottom: 28},
  title: {marginTop: 18, marginBottom: 8},
  // The row's own padding then lines its text up with the titles.
  snapRow: {
    marginTop: 12,
    marginBottom: -12,
    marginHorizontal: -16,
    borderRadius: RADIUS.control,
    overflow: 'hidden',
  },
});
