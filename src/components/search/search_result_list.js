import {observer} from 'mobx-react';
import {useCallback, useEffect} from 'react';
import {Keyboard} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import SearchResultCell from '../cells/search_result';
import List from '../common/list';
import {useVisibleIndex} from '../common/use_visible_index';

const LIST_PADDING = 8;

export default observer(function SearchResultList({search}) {
  const insets = useSafeAreaInsets();
  const {matches, pattern, currentIndex} = search;
  const {ref, ...listProps} = useVisibleIndex(currentIndex);

  // A new query starts at the top, also when the index has not changed.
  useEffect(() => {
    if (search.currentIndex === 0) {
      ref.current.scrollToOffset({offset: 0, animated: false});
    }
  }, [ref, search, pattern]);

  const renderItem = useCallback(
    ({item, index}) => (
      <SearchResultCell search={search} match={item} index={index} />
    ),
    [search],
  );

  return (
    <List
      ref={ref}
      {...listProps}
      data={matches}
      renderItem={renderItem}
      onScrollBeginDrag={Keyboard.dismiss}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingTop: LIST_PADDING,
        paddingBottom: LIST_PADDING + insets.bottom,
      }}
    />
  );
});
