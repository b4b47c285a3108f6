import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {ReaderStatus} from '../../stores/enums/reader_status';
import Button from '../common/button';
import EmptyState from '../common/empty_state';
import LoadingState from '../common/loading_state';
import PasswordDialog from '../common/password_dialog';
import {useDelayedFlag} from '../common/use_delayed_flag';
import {useStores} from '../context/stores';
import {createThemedStyles} from '../context/theme';

/** A cached document opens sooner, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 300;

function OpeningState() {
  const {t} = useTranslation();
  const isVisible = useDelayedFlag(true, SPINNER_DELAY_MS);
  return isVisible && <LoadingState message={t('reader.opening')} />;
}

function FailureState({errorCode, onRetry, onClose}) {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView style={styles.failure} contentContainerStyle={styles.content}>
      <EmptyState
        icon="documentError"
        title={t(`errors.${errorCode}.title`)}
        message={t([
          `reader.documentFailed.${errorCode}`,
          `errors.${errorCode}.hint`,
        ])}>
        <Button
          variant="secondary"
          title={t('reader.backToLibrary')}
          onPress={onClose}
        />
        <Button title={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </ScrollView>
  );
}

/** What the page area shows until the document is ready. */
export default observer(function DocumentStatus({reader}) {
  const {closeReader} = useStores();
  switch (reader.status) {
    case ReaderStatus.LOCKED:
      return (
        <PasswordDialog
          documentTitle={reader.document.title}
          isIncorrect={reader.isPasswordIncorrect}
          onSubmit={reader.submitPassword}
          onCancel={closeReader}
        />
      );
    case ReaderStatus.FAILED:
      return (
        <FailureState
          errorCode={reader.errorCode}
          onRetry={reader.retryOpen}
          onClose={closeReader}
        />
      );
    default:
      return <OpeningState />;
  }
});

const useStyles = createThemedStyles(({colors}) => ({
  failure: {backgroundColor: colors.background},
  content: {flexGrow: 1},
}));
