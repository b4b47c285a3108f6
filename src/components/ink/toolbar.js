import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {SheetId} from '../../stores/enums/sheets';
import {getFloatingStyle} from '../../theme/themes';
import {RADIUS} from '../../theme/tokens';
import {Tool} from '../../utils/ink/tools';
import IconButton from '../common/icon_button';
import {useWindowClass} from '../common/use_window_class';
import {createThemedStyles} from '../context/theme';
import ColorSwatch from './color_swatch';

// The page area's width from which the toolbar shows three colours, and from
// which it shows its dividers and options button. Seven targets fit 320 points.
const MIN_RECENT_COLORS_WIDTH = 560;
const MIN_OPTIONS_BUTTON_WIDTH = 420;

function showToolSheet(tools) {
  SheetManager.show(SheetId.TOOL, {payload: {tools}});
}

/** A second press on the selected tool opens its options. */
const ToolButtons = observer(function ToolButtons({tools, disabled}) {
  const {t} = useTranslation();
  return Object.values(Tool).map(tool => {
    const isSelected = tool === tools.selectedTool;
    const opensSheet = isSelected && tool !== Tool.ERASER;
    return (
      <IconButton
        key={tool}
        icon={tool}
        label={t(`ink.tools.${tool}`)}
        isActive={isSelected}
        disabled={disabled}
        onPress={() =>
          opensSheet ? showToolSheet(tools) : tools.selectTool(tool)
        }
      />
    );
  });
});

/** A second press on the selected colour opens the tool's options. */
const ColorButtons = observer(function ColorButtons({
  tools,
  hasRecentColors,
  disabled,
}) {
  const colors = hasRecentColors ? tools.recentColors : [tools.preset.color];
  return colors.map(color => {
    const isSelected = color === tools.preset.color && !tools.isEraserSelected;
    return (
      <ColorSwatch
        key={color}
        tool={tools.drawingTool}
        color={color}
        size={24}
        isSelected={isSelected}
        disabled={disabled}
        onPress={() =>
          isSelected ? showToolSheet(tools) : tools.selectColor(color)
        }
      />
    );
  });
});

const HistoryButtons = observer(function HistoryButtons({history, disabled}) {
  const {t} = useTranslation();
  return (
    <>
      <IconButton
        icon="undo"
        label={t('ink.undo')}
        disabled={disabled || !history.canUndo}
        onPress={history.undo}
      />
      <IconButton
        icon="redo"
        label={t('ink.redo')}
        disabled={disabled || !history.canRedo}
        onPress={history.redo}
      />
    </>
  );
});

/** `disabled` keeps the end of a drag from pressing the button under it. */
export default observer(function Toolbar({ink, availableWidth, disabled}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isCompact} = useWindowClass();
  const {tools, history} = ink;
  const isNarrow = availableWidth < MIN_OPTIONS_BUTTON_WIDTH;
  const divider = !isNarrow && <View style={styles.divider} />;
  return (
    <View
      role="toolbar"
      aria-label={t('ink.toolbar')}
      style={[styles.toolbar, isNarrow && styles.narrowToolbar]}>
      <ToolButtons tools={tools} disabled={disabled} />
      {divider}
      <ColorButtons
        tools={tools}
        disabled={disabled}
        hasRecentColors={
          !isCompact && availableWidth >= MIN_RECENT_COLORS_WIDTH
        }
      />
      {!isNarrow && (
        <IconButton
          icon="sliders"
          label={t('ink.options')}
          onPress={() => showToolSheet(tools)}
        />
      )}
      {divider}
      <HistoryButtons history={history} disabled={disabled} />
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 8,
    paddingVertical: 5,
    borderRadius: RADIUS.toolbar,
    ...getFloatingStyle(colors),
  },
  narrowToolbar: {paddingHorizontal: 3, paddingVertical: 3, borderRadius: 16},
  divider: {
    width: 1,
    height: 24,
    marginHorizontal: 7,
    backgroundColor: colors.border,
  },
}));
