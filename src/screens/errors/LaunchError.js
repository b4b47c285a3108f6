import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import Button from '../../components/common/button';
import EmptyState from '../../components/common/empty_state';
import Screen from '../../components/common/screen';
import {useStores} from '../../components/context/stores';

export default observer(function LaunchErrorScreen() {
  const {t} = useTranslation();
  const root = useStores();
  return (
    <Screen>
      <EmptyState
        icon="alert"
        title={t(`errors.${root.launchErrorCode}.title`)}
        message={t(`errors.${root.launchErrorCode}.hint`)}>
        <Button title={t('common.retry')} onPress={root.initialize} />
      </EmptyState>
    </Screen>
  );
});
