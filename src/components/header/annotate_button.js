import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import IconButton from '../common/icon_button';

export default observer(function AnnotateButton({reader}) {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="annotate"
      label={t('reader.annotate')}
      isActive={reader.ink.isAnnotating}
      disabled={!reader.isReady}
      onPress={reader.ink.toggleAnnotating}
    />
  );
});
