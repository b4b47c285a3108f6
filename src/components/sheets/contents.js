import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {ScrollView, SheetManager} from 'react-native-actions-sheet';
import {SheetId} from '../../stores/enums/sheets';
import ContentsEntryCell, {
  CONTENTS_ENTRY_HEIGHT,
} from '../cells/contents_entry';
import Button from '../common/button';
import EmptyState from '../common/empty_state';
import List from '../common/list';
import LoadingState from '../common/loading_state';
import Sheet from '../common/sheet';
import {useFontScale} from '../common/use_font_scale';
import {useVisibleIndex} from '../common/use_visible_index';

const MIN_BODY_HEIGHT = 260;
const MAX_WINDOW_HEIGHT_RATIO = 0.68;
const LIST_PADDING = 16;

/** Collapsed entries count too, so that the sheet keeps its height. */
function getBodyHeight(entryCount, windowHeight, fontScale) {
  const listHeight = entryCount * CONTENTS_ENTRY_HEIGHT + LIST_PADDING;
  return Math.min(
    Math.max(listHeight, MIN_BODY_HEIGHT) * fontScale,
    Math.round(windowHeight * MAX_WINDOW_HEIGHT_RATIO),
  );
}

const ContentsTree = observer(function ContentsTree({contents}) {
  const {visibleNodes, markedNode} = contents;
  // Only the first index counts: collapsing an entry must not scroll the list.
  const [initialIndex] = useState(() => visibleNodes.indexOf(markedNode));
  const listProps = useVisibleIndex(initialIndex);

  function selectNode(node) {
    contents.selectNode(node);
    SheetManager.hide(SheetId.CONTENTS);
  }

  return (
    <List
      {...listProps}
      testID="contents-tree"
      data={visibleNodes}
      keyExtractor={({index}) => String(index)}
      renderItem={({item}) => (
        <ContentsEntryCell
          contents={contents}
          node={item}
          onSelect={selectNode}
        />
      )}
      renderScrollComponent={ScrollView}
      contentContainerStyle={styles.list}
    />
  );
});

const ContentsBody = observer(function ContentsBody({contents}) {
  const {t} = useTranslation();
  if (contents.errorCode) {
    return (
      <EmptyState
        isCompact
        icon="error"
        title={t('navigation.contents.failed')}>
        <Button title={t('common.retry')} onPress={contents.open} />
      </EmptyState>
    );
  }
  if (!contents.nodes) {
    return <LoadingState message={t('navigation.contents.loading')} />;
  }
  if (contents.nodes.length === 0) {
    return (
      <EmptyState
        isCompact
        icon="contents"
        title={t('navigation.contents.empty')}
        message={t('navigation.contents.emptyHint')}
      />
    );
  }
  return <ContentsTree contents={contents} />;
});

export default observer(function ContentsSheet({payload}) {
  const {t} = useTranslation();
  const {contents} = payload.reader;
  const windowHeight = useWindowDimensions().height;
  const entryCount = contents.nodes?.length ?? 0;
  const height = getBodyHeight(entryCount, windowHeight, useFontScale());

  useEffect(() => {
    contents.open();
    return contents.close;
  }, [contents]);

  return (
    <Sheet title={t('navigation.contents.title')}>
      <View style={{height}}>
        {contents.isOpen && <ContentsBody contents={contents} />}
      </View>
    </Sheet>
  );
});

const styles = StyleSheet.create({
  list: {paddingBottom: LIST_PADDING},
});
