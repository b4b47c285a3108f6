import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Touchable from '../common/touchable';
import {useStores} from '../context/stores';
import GoToPageDialog from './go_to_page_dialog';
import Pill from './pill';

/** The width that the font note and both controls need to share a row. */
const MIN_SHARED_ROW_WIDTH = 680;
const ROW_HEIGHT = 56;

/** The lowest row that neither the font note nor the ink toolbar occupies. */
function getRowIndex({fontNote, ink, viewport}, settings) {
  if (!fontNote.isVisible || viewport.width >= MIN_SHARED_ROW_WIDTH) {
    return 0;
  }
  return ink.isAnnotating && settings.toolbarEdge === 'bottom' ? 2 : 1;
}

const ReturnButton = observer(function ReturnButton({reader}) {
  const {t} = useTranslation();
  if (!reader.lastJump) {
    return null;
  }
  const number = reader.lastJump.origin.pageIndex + 1;
  return (
    <Touchable
      style={[styles.target, styles.shrinkable]}
      onPress={reader.returnFromJump}>
      <Pill icon="return">{t('reader.returnToPage', {number})}</Pill>
    </Touchable>
  );
});

const PageIndicator = observer(function PageIndicator({reader}) {
  const {t} = useTranslation();
  const [isDialogOpen, setDialogOpen] = useState(false);
  const {pageCount} = reader;
  const number = reader.currentPageIndex + 1;
  return (
    <>
      <Touchable
        testID="page-indicator"
        aria-label={t('reader.pageIndicator', {number, pageCount})}
        style={styles.target}
        onPress={() => setDialogOpen(true)}>
        <Pill>{`${number} / ${pageCount}`}</Pill>
      </Touchable>
      {isDialogOpen && (
        <GoToPageDialog
          pageCount={pageCount}
          onSelect={reader.goToPage}
          onClose={() => setDialogOpen(false)}
        />
      )}
    </>
  );
});

/** The page indicator, and beside it the way back from a jump. */
export default observer(function PositionControls({reader}) {
  const insets = useSafeAreaInsets();
  const {settings} = useStores();
  const rowIndex = getRowIndex(reader, settings);
  const marginBottom = insets.bottom + rowIndex * ROW_HEIGHT;
  return (
    <View style={[styles.controls, {marginBottom}]}>
      <ReturnButton reader={reader} />
      <PageIndicator reader={reader} />
    </View>
  );
});

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    left: 12,
    right: 28,
    bottom: 20,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: 8,
    pointerEvents: 'box-none',
  },
  shrinkable: {flexShrink: 1},
  target: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
});
