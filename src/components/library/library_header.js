import {useIsFocused} from '@react-navigation/native';
import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADIUS, TOUCH_TARGET_SIZE} from '../../theme/tokens';
import Button from '../common/button';
import IconButton from '../common/icon_button';
import SearchField from '../common/search_field';
import Text from '../common/text';
import {useBackAction} from '../common/use_back_action';
import {useWindowClass} from '../common/use_window_class';
import {useStores} from '../context/stores';
import {createThemedStyles} from '../context/theme';

const LibrarySearchField = observer(function LibrarySearchField(props) {
  const {t} = useTranslation();
  const {librarySearch} = useStores();
  return (
    <SearchField
      label={t('library.search')}
      defaultValue={librarySearch.query}
      onChangeText={librarySearch.setQuery}
      {...props}
    />
  );
});

function ImportButton({isCompact}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {importer} = useStores();
  const title = t('library.import');
  return isCompact ? (
    <IconButton
      icon="add"
      color="onAccent"
      label={title}
      onPress={importer.pickAndImport}
      style={styles.compactImport}
    />
  ) : (
    <Button icon="add" title={title} onPress={importer.pickAndImport} />
  );
}

/** An empty Library has nothing to search, and its own Import button. */
export default observer(function LibraryHeader({isEmpty, onOpenSettings}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {librarySearch} = useStores();
  const isCompact = useWindowClass().isCompactForText;
  const [isSearchOpen, setSearchOpen] = useState(false);
  const isFocused = useIsFocused();
  const isSearchExpanded =
    isCompact && !isEmpty && (isSearchOpen || librarySearch.isActive);

  function closeSearch() {
    setSearchOpen(false);
    librarySearch.setQuery('');
  }

  useBackAction(isSearchExpanded && isFocused, closeSearch);

  if (isSearchExpanded) {
    return (
      <View style={styles.header}>
        <LibrarySearchField
          autoFocus={isSearchOpen}
          onFocus={() => setSearchOpen(true)}
          style={styles.compactSearch}
        />
        <Button
          variant="link"
          title={t('common.cancel')}
          onPress={closeSearch}
        />
      </View>
    );
  }

  const searchControl = isCompact ? (
    <IconButton
      icon="search"
      label={t('library.search')}
      onPress={() => setSearchOpen(true)}
    />
  ) : (
    <LibrarySearchField style={styles.search} />
  );

  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="screenTitle"
        numberOfLines={1}
        maxFontSizeMultiplier={1.2}
        style={styles.title}>
        {t('library.title')}
      </Text>
      {!isEmpty && searchControl}
      <IconButton
        icon="settings"
        label={t('settings.title')}
        onPress={onOpenSettings}
      />
      {!isEmpty && <ImportButton isCompact={isCompact} />}
    </View>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  header: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
  },
  title: {flexGrow: 1},
  search: {width: 280, flexShrink: 1},
  compactSearch: {flex: 1},
  compactImport: {borderRadius: RADIUS.control, backgroundColor: colors.accent},
}));
