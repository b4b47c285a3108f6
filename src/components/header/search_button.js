import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import IconButton from '../common/icon_button';

export default observer(function SearchButton({reader}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="search"
      label={t('reader.search')}
      isActive={reader.search.isOpen}
      disabled={!reader.isReady}
      onPress={reader.search.isOpen ? reader.search.close : reader.search.open}
    />
  );
});
