import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import IconButton from '../common/icon_button';

export default observer(function ThumbnailsButton({reader}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="sidebar"
      label={t('reader.thumbnails')}
      isActive={reader.isSidebarOpen}
      disabled={!reader.isReady}
      onPress={reader.toggleSidebar}
    />
  );
});
