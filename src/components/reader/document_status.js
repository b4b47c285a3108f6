import {observer} from 'mobx-react';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {ReaderStatus} from '../../stores/enums/reader_status';
import Button from '../common/button';
import EmptyState from '../common/empty_state';
import PasswordDialog from '../common/password_dialog';
import Spinner from '../common/spinner';
import Text from '../common/text';
import {useStores} from '../context/stores';
import {createThemedStyles} from '../context/theme';

/** A cached document opens sooner, and a spinner would only flicker. */
const SPINNER_DELAY_MS = 300;

function Opening() {
  const {t} = useTranslation();
  const styles = useStyles();
  const [isVisible, setVisible] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    isVisible && (
      <View style={styles.opening}>
        <Spinner size="large" label={t('reader.opening')} />
        <Text aria-hidden color="secondaryText">
          {t('reader.opening')}
        </Text>
      </View>
    )
  );
}

function Failure({errorCode, onRetry, onClose}) {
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
        <Failure
          errorCode={reader.errorCode}
          onRetry={reader.retryOpen}
          onClose={closeReader}
        />
      );
    default:
      return <Opening />;
  }
});

const useStyles = createThemedStyles(({colors}) => ({
  opening: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 16},
  failure: {backgroundColor: colors.background},
  content: {flexGrow: 1},
}));
