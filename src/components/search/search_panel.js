import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {SearchStatus} from '../../stores/enums/search';
import {SEARCH_PANEL_WIDTH, SHADOW} from '../../theme/tokens';
import {MAX_QUERY_LENGTH} from '../../utils/search/pattern';
import FadeInView from '../common/fade_in_view';
import IconButton from '../common/icon_button';
import SearchField from '../common/search_field';
import {useBackAction} from '../common/use_back_action';
import {useWindowClass} from '../common/use_window_class';
import {createThemedStyles} from '../context/theme';
import CollapsedSearchBar from './collapsed_search_bar';
import SearchEmptyState from './search_empty_state';
import SearchResultList from './search_result_list';
import SearchSummary from './search_summary';

export default observer(function SearchPanel({reader, isDocked}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isCompact} = useWindowClass();
  const {search} = reader;
  useBackAction(search.isOpen, search.close);

  if (!search.isOpen) {
    return null;
  }
  if (search.isCollapsed && !isDocked) {
    return <CollapsedSearchBar reader={reader} />;
  }

  // An overlaid panel may have hidden the current match, so Enter shows it first.
  const submitQuery = () =>
    search.selectMatch(search.currentIndex + (isDocked ? 1 : 0));
  const isSearching = search.status === SearchStatus.SEARCHING;

  return (
    <FadeInView
      testID="search-panel"
      aria-busy={isSearching}
      style={[
        styles.panel,
        !isDocked && styles.overlaid,
        isCompact && styles.compact,
      ]}>
      <View style={[styles.header, !isDocked && styles.overlaidHeader]}>
        <SearchField
          key={search.fieldRevision}
          label={t('search.field')}
          defaultValue={search.query}
          maxLength={MAX_QUERY_LENGTH}
          autoFocus={search.isFocusRequested}
          blurOnSubmit={false}
          onChangeText={search.setQuery}
          onSubmitEditing={submitQuery}
          style={styles.field}
        />
        {!isDocked && (
          <IconButton
            icon="close"
            label={t('search.close')}
            onPress={search.close}
          />
        )}
      </View>
      {isSearching || search.matches.length > 0 ? (
        <>
          <SearchSummary search={search} />
          {search.matches.length > 0 && <SearchResultList search={search} />}
        </>
      ) : (
        // The message stays at the top, clear of the keyboard.
        <ScrollView keyboardShouldPersistTaps="handled">
          <SearchEmptyState search={search} />
        </ScrollView>
      )}
    </FadeInView>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  panel: {
    width: SEARCH_PANEL_WIDTH,
    borderLeftWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  overlaid: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    boxShadow: SHADOW.floating,
  },
  compact: {width: '100%', borderLeftWidth: 0},
  header: {flexDirection: 'row', paddingTop: 16, paddingHorizontal: 16},
  overlaidHeader: {paddingRight: 8, gap: 4},
  field: {flex: 1},
}));
