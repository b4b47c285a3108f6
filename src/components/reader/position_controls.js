import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Touchable from '../common/touchable';
import GoToPageDialog from './go_to_page_dialog';
import Pill from './pill';

const ReturnButton = observer(function ReturnButton({reader}) {
  const {t} = useTranslation();
  if (!reader.lastJump) {
    return null;
  }
  const number = reader.lastJump.origin.pageIndex + 1;
  return (
    <Touchable style={styles.target} onPress={reader.returnFromJump}>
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

/** The page indicator, and above it the way back from a jump. */
export default function PositionControls({reader}) {
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.controls, {marginBottom: insets.bottom}]}>
      <ReturnButton reader={reader} />
      <PageIndicator reader={reader} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    position: 'absolute',
    right: 28,
    bottom: 20,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  target: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
});
