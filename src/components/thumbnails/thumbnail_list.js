import {observer} from 'mobx-react';
import {useCallback} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ThumbnailCell from '../cells/thumbnail';
import List from '../common/list';
import {useVisibleIndex} from '../common/use_visible_index';

export default observer(function ThumbnailList({
  reader,
  pageIndexes,
  onSelect,
}) {
  const insets = useSafeAreaInsets();
  const listProps = useVisibleIndex(
    pageIndexes.indexOf(reader.currentPageIndex),
  );
  const renderItem = useCallback(
    ({item}) => (
      <ThumbnailCell reader={reader} pageIndex={item} onSelect={onSelect} />
    ),
    [reader, onSelect],
  );
  return (
    <List
      {...listProps}
      data={pageIndexes}
      keyExtractor={String}
      renderItem={renderItem}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{paddingBottom: insets.bottom}}
    />
  );
});
