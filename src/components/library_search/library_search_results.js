import {observer} from 'mobx-react';
import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import LibrarySearchResultCell from '../cells/library_search_result';
import EmptyState from '../common/empty_state';
import List from '../common/list';
import Text from '../common/text';
import {useStores} from '../context/stores';
import LibrarySearchStatus from './library_search_status';

const getResultKey = ({documentId}) => documentId;
const renderResult = ({item}) => <LibrarySearchResultCell result={item} />;

const NoMatches = observer(function NoMatches() {
  const {t} = useTranslation();
  const {isSearching, index} = useStores().librarySearch;
  if (isSearching) {
    return null;
  }
  const [icon, titleKey, messageKey] = index.isIndexing
    ? ['scan', 'search.library.noMatchesYet', 'search.library.indexingHint']
    : ['searchEmpty', 'search.noMatches.title', 'search.library.noMatchesHint'];
  return (
    <View style={styles.noMatches}>
      <EmptyState icon={icon} title={t(titleKey)} message={t(messageKey)} />
    </View>
  );
});

/** Says what the search left out. */
const CoverageNote = observer(function CoverageNote() {
  const {t} = useTranslation();
  const {isSearching, isTruncated, results, index} = useStores().librarySearch;
  if (isSearching || (!isTruncated && index.skippedCount === 0)) {
    return null;
  }
  return (
    <Text variant="caption" color="secondaryText" style={styles.note}>
      {isTruncated
        ? t('search.library.limit', {total: results.length})
        : t('search.library.titleOnly', {count: index.skippedCount})}
    </Text>
  );
});

export default observer(function LibrarySearchResults({
  horizontalPadding: paddingHorizontal,
}) {
  const {results, query, isSearching} = useStores().librarySearch;
  const insets = useSafeAreaInsets();
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [query]);

  return (
    <View testID="library-search" aria-busy={isSearching} style={styles.fill}>
      <LibrarySearchStatus style={{paddingHorizontal}} />
      <List
        ref={listRef}
        data={results}
        keyExtractor={getResultKey}
        renderItem={renderResult}
        ListEmptyComponent={<NoMatches />}
        ListFooterComponent={<CoverageNote />}
        onScrollBeginDrag={Keyboard.dismiss}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingHorizontal,
          paddingBottom: insets.bottom,
        }}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  // Near the top, clear of the keyboard.
  noMatches: {paddingTop: 32},
  note: {paddingVertical: 16, textAlign: 'center'},
});
