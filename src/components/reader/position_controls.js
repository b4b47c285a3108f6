import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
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
export default function PositionControls({reader}) {
  return (
    <View style={styles.controls}>
      <ReturnButton reader={reader} />
      <PageIndicator reader={reader} />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    maxWidth: '100%',
    marginLeft: 'auto',
    flexDirection: 'row',
    gap: 8,
  },
  shrinkable: {flexShrink: 1},
  target: {minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center'},
});
