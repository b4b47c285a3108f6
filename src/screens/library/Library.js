import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import Screen from '../../components/common/screen';
import {useStores} from '../../components/context/stores';
import DeleteDialog from '../../components/library/delete_dialog';
import DocumentList from '../../components/library/document_list';
import EmptyLibrary from '../../components/library/empty_library';
import LibraryHeader from '../../components/library/library_header';
import LibraryToolbar from '../../components/library/library_toolbar';
import RenameDialog from '../../components/library/rename_dialog';
import LibrarySearchResults from '../../components/library_search/library_search_results';
import {getGridLayout} from '../../utils/library/grid_layout';

const DOCUMENT_DIALOGS = {rename: RenameDialog, delete: DeleteDialog};

const LibraryContent = observer(function LibraryContent({
  margin,
  onOpenDialog,
}) {
  const {t} = useTranslation();
  const {library, librarySearch, settings, sync} = useStores();
  const {libraryFilter, libraryLayout, librarySort} = settings;
  if (librarySearch.isActive) {
    return <LibrarySearchResults horizontalPadding={margin} />;
  }
  const items = [...sync.downloads, ...library.visibleDocuments];
  if (items.length === 0) {
    return (
      <EmptyState
        icon="filter"
        title={t(`library.noResults.${libraryFilter}`)}
        message={t('library.noResults.message')}>
        <Button
          variant="secondary"
          title={t('library.noResults.showAll')}
          onPress={() => settings.update({libraryFilter: 'all'})}
        />
      </EmptyState>
    );
  }
  return (
    <DocumentList
      // Another view of the documents starts at the top.
      key={`${libraryFilter}-${libraryLayout}-${librarySort}`}
      items={items}
      isGrid={libraryLayout === 'grid'}
      onOpenDialog={onOpenDialog}
    />
  );
});

export default observer(function LibraryScreen({navigation}) {
  const {library, librarySearch, sync} = useStores();
  const insets = useSafeAreaInsets();
  const {margin} = getGridLayout(useWindowDimensions().width);
  const [dialog, setDialog] = useState(null);
  const DocumentDialog = DOCUMENT_DIALOGS[dialog?.type];
  const dialogDocument = library.getDocument(dialog?.documentId);
  const isEmpty = library.documents.size === 0 && sync.downloads.length === 0;
  const paddingTop = Math.max(insets.top, 24) + 16;

  return (
    <Screen>
      <View style={[styles.bars, {paddingTop, paddingHorizontal: margin}]}>
        <LibraryHeader
          isEmpty={isEmpty}
          onOpenSettings={() => navigation.navigate('Settings')}
        />
        {!isEmpty && !librarySearch.isActive && <LibraryToolbar />}
      </View>
      {isEmpty ? (
        <EmptyLibrary />
      ) : (
        <LibraryContent margin={margin} onOpenDialog={setDialog} />
      )}
      {dialogDocument && (
        <DocumentDialog
          document={dialogDocument}
          onClose={() => setDialog(null)}
        />
      )}
    </Screen>
  );
});

const styles = StyleSheet.create({bars: {gap: 16, paddingBottom: 12}});
