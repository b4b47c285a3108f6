import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import MenuButton from '../common/menu_button';
import {useWindowClass} from '../common/use_window_class';
import {useStores} from '../context/stores';
import {createExportActions} from '../export/export_actions';
import {showContents} from './contents_button';
import {createThemeActions} from './theme_button';

function createNavigationActions(reader, t) {
  return [
    {
      id: 'thumbnails',
      title: t('reader.thumbnails'),
      icon: 'sidebar',
      isDisabled: !reader.isReady,
      onSelect: reader.toggleSidebar,
    },
    {
      id: 'contents',
      title: t('reader.contents'),
      icon: 'contents',
      isDisabled: !reader.isReady,
      onSelect: () => showContents(reader),
    },
  ];
}

function createBookmarkAction(reader, t) {
  const isBookmarked = reader.isCurrentPageBookmarked;
  return {
    id: 'bookmark',
    title: t(isBookmarked ? 'reader.removeBookmark' : 'reader.addBookmark'),
    icon: isBookmarked ? 'bookmarkRemove' : 'bookmark',
    isDisabled: !reader.isReady,
    onSelect: () =>
      reader.annotationSet.toggleBookmark(reader.currentPageIndex),
  };
}

function createTwoPageAction(settings, t) {
  return {
    id: 'twoPageView',
    title: t('reader.twoPageView'),
    icon: 'twoPages',
    isChecked: settings.isTwoPageView,
    onSelect: () => settings.update({isTwoPageView: !settings.isTwoPageView}),
  };
}

/** A compact window has no room for some bar buttons, so they move in here. */
export default observer(function OverflowButton({reader}) {
  const {t} = useTranslation();
  const root = useStores();
  const {isCompact, isWide} = useWindowClass();
  const actions = [
    isCompact ? createNavigationActions(reader, t) : [],
    createBookmarkAction(reader, t),
    isWide ? createTwoPageAction(root.settings, t) : [],
    isCompact ? createThemeActions(root.settings, t) : [],
    createExportActions(root, reader.documentId, t),
  ].flat();
  return <MenuButton icon="more" label={t('reader.more')} actions={actions} />;
});
