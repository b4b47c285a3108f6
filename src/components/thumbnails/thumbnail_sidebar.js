import {observer} from 'mobx-react';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, View} from 'react-native';
import Animated, {FadeInLeft} from 'react-native-reanimated';
import {ANIMATION_DURATION_MS, SHADOW, SIDEBAR_WIDTH} from '../../theme/tokens';
import EmptyState from '../common/empty_state';
import {useBackAction} from '../common/use_back_action';
import {useWindowClass} from '../common/use_window_class';
import {createThemedStyles} from '../context/theme';
import PageFilterTabs from './page_filter_tabs';
import {PAGE_FILTERS} from './page_filters';
import ThumbnailList from './thumbnail_list';

const ENTERING = FadeInLeft.duration(ANIMATION_DURATION_MS);

export default observer(function ThumbnailSidebar({reader, isDocked}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isCompact} = useWindowClass();
  const [filter, setFilter] = useState(PAGE_FILTERS[0]);
  useBackAction(reader.isSidebarOpen, reader.toggleSidebar);

  if (!reader.isSidebarOpen) {
    return null;
  }

  // Annotations made with another engine version can lie past the last page.
  const pageIndexes = filter
    .getPageIndexes(reader)
    .filter(pageIndex => pageIndex < reader.pageCount);

  function selectPage(pageIndex) {
    reader.goToPage(pageIndex);
    // In a compact window the sidebar hides half of the page.
    if (isCompact) {
      reader.toggleSidebar();
    }
  }

  return (
    <>
      {isCompact && (
        <Pressable
          role="button"
          aria-label={t('navigation.thumbnails.close')}
          onPress={() => reader.toggleSidebar()}
          style={styles.backdrop}
        />
      )}
      <Animated.View
        role="navigation"
        aria-label={t('navigation.thumbnails.title')}
        entering={ENTERING}
        style={[styles.sidebar, !isDocked && styles.overlaid]}>
        <View style={styles.header}>
          <PageFilterTabs selectedFilter={filter} onSelect={setFilter} />
        </View>
        {pageIndexes.length > 0 ? (
          <ThumbnailList
            key={filter.name}
            reader={reader}
            pageIndexes={pageIndexes}
            onSelect={selectPage}
          />
        ) : (
          <EmptyState
            isCompact
            icon={filter.icon}
            title={t(`navigation.thumbnails.empty.${filter.name}.title`)}
            message={t(`navigation.thumbnails.empty.${filter.name}.hint`)}
          />
        )}
      </Animated.View>
    </>
  );
});

const useStyles = createThemedStyles(({colors}) => ({
  sidebar: {
    width: SIDEBAR_WIDTH,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  backdrop: {
    position: 'absolute',
    inset: 0,
    zIndex: 1,
    backgroundColor: colors.backdrop,
  },
  header: {padding: 10, borderBottomWidth: 1, borderColor: colors.border},
  overlaid: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    zIndex: 1,
    boxShadow: SHADOW.floating,
  },
}));
