import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {getGridLayout} from '../../utils/library/grid_layout';
import DocumentCard from '../cells/document_card';
import DocumentRow from '../cells/document_row';
import DownloadCell from '../cells/download';
import List from '../common/list';
import {useFontScale} from '../common/use_font_scale';
import {useStores} from '../context/stores';
import {createThemedStyles} from '../context/theme';

const isDownload = item => 'progress' in item;
const getItemType = item => (isDownload(item) ? 'download' : 'document');
const getItemKey = item =>
  isDownload(item) ? `download-${item.documentId}` : item.id;

/** Returns a ref for the list, which scrolls to each imported document. */
function useImportScrolling(items) {
  const listRef = useRef(null);
  const {lastImportedId} = useStores().importer;
  const shownIdRef = useRef(lastImportedId);

  useEffect(() => {
    if (lastImportedId !== shownIdRef.current) {
      shownIdRef.current = lastImportedId;
      const item = items.find(({id}) => id === lastImportedId);
      listRef.current.scrollToItem({item, viewPosition: 0.5});
    }
  }, [items, lastImportedId]);

  return listRef;
}

/** `items` are Documents and the downloads of the Sync store. */
export default observer(function DocumentList({items, isGrid, onOpenDialog}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const {width} = useWindowDimensions();
  const {columnCount, margin, gap} = getGridLayout(width, useFontScale());
  const listRef = useImportScrolling(items);
  const DocumentCell = isGrid ? DocumentCard : DocumentRow;
  const cellStyle = [
    isGrid ? styles.card : styles.row,
    {marginHorizontal: gap / 2},
  ];

  const renderItem = ({item}) => (
    <View style={cellStyle}>
      {isDownload(item) ? (
        <DownloadCell progress={item.progress} isRow={!isGrid} />
      ) : (
        <DocumentCell document={item} onOpenDialog={onOpenDialog} />
      )}
    </View>
  );

  return (
    <List
      ref={listRef}
      data={items}
      numColumns={isGrid ? columnCount : 1}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: margin - gap / 2,
        paddingBottom: insets.bottom + margin,
      }}
    />
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  card: {paddingTop: 8, paddingBottom: 20},
  row: {
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
