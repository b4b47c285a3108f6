import {observer} from 'mobx-react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useBackAction} from '../common/use_back_action';
import {useStores} from '../context/stores';
import FingerHint from './finger_hint';
import SaveFailure from './save_failure';
import ToolbarDock, {TOOLBAR_HEIGHT} from './toolbar_dock';

const TOP_MARGIN = 14;

/** Leaves the bottom row to the page indicator and the font note. */
const BOTTOM_MARGIN = 72;

const NOTICE_GAP = 8;

/** What floats over the page area: the toolbar, and notices at the top. */
export default observer(function InkOverlay({reader}) {
  const {settings} = useStores();
  const insets = useSafeAreaInsets();
  const {ink, annotationSet, viewport} = reader;
  useBackAction(ink.isAnnotating, ink.toggleAnnotating);

  const isToolbarAtTop = ink.isAnnotating && settings.toolbarEdge === 'top';
  const height = viewport.height - TOP_MARGIN - BOTTOM_MARGIN - insets.bottom;
  return (
    <View style={styles.overlay}>
      {ink.isAnnotating && (
        <ToolbarDock
          ink={ink}
          availableWidth={viewport.width}
          availableHeight={height}
        />
      )}
      <View style={[styles.notices, isToolbarAtTop && styles.belowToolbar]}>
        <SaveFailure annotationSet={annotationSet} />
        <FingerHint ink={ink} />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: TOP_MARGIN,
    left: 0,
    right: 0,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  notices: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingHorizontal: 12,
    gap: NOTICE_GAP,
    pointerEvents: 'box-none',
  },
  belowToolbar: {marginTop: TOOLBAR_HEIGHT + NOTICE_GAP},
});
