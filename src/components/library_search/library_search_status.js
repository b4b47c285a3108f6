import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ProgressBar from '../common/progress_bar';
import Spinner from '../common/spinner';
import Text from '../common/text';
import {useDelayedFlag} from '../common/use_delayed_flag';
import {useStores} from '../context/stores';

const IndexProgress = observer(function IndexProgress({index}) {
  const {t} = useTranslation();
  const total = index.indexableDocuments.length;
  const indexedCount = total - index.pendingDocuments.length;
  const label = t('search.library.indexing', {indexedCount, total});
  return (
    <View style={styles.group}>
      <Text variant="caption" color="secondaryText" style={styles.label}>
        {label}
      </Text>
      <ProgressBar
        progress={indexedCount / total}
        label={label}
        style={styles.progress}
      />
    </View>
  );
});

/** The number of results, and the progress of indexing while it lasts. */
export default observer(function LibrarySearchStatus({style}) {
  const {t} = useTranslation();
  const {results, isSearching, index} = useStores().librarySearch;
  const isSlow = useDelayedFlag(isSearching);
  return (
    <View style={[styles.row, style]}>
      <View style={styles.group}>
        {results.length > 0 && (
          <Text aria-live="polite" variant="label">
            {t('search.library.documentCount', {count: results.length})}
          </Text>
        )}
        {isSlow && <Spinner label={t('search.searching')} />}
      </View>
      {index.isIndexing && <IndexProgress index={index} />}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    minHeight: 44,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-between',
    paddingVertical: 8,
    columnGap: 16,
  },
  group: {flexDirection: 'row', alignItems: 'center', flexShrink: 1, gap: 12},
  label: {flexShrink: 1},
  progress: {width: 72},
});
