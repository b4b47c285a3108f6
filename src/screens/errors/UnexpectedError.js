import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import Screen from '../../components/common/screen';
import {useStores} from '../../components/context/stores';

/** Replaces a screen that threw while rendering, and saves pending strokes. */
export default function UnexpectedErrorScreen({onReset}) {
  const {t} = useTranslation();
  const root = useStores();
  const [saveStatus, setSaveStatus] = useState('saving');

  useEffect(() => {
    root.closeReader();
    root.annotations
      .saveAll()
      .then(isSaved => setSaveStatus(isSaved ? 'saved' : 'unsaved'));
  }, [root]);

  return (
    <Screen>
      <EmptyState
        icon="alert"
        title={t('errors.UNEXPECTED.title')}
        message={t(`settings.crash.${saveStatus}`)}>
        <Button title={t('settings.crash.returnToLibrary')} onPress={onReset} />
      </EmptyState>
    </Screen>
  );
}
