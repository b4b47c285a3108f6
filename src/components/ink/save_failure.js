import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ErrorCode} from '../../utils/errors';
import Button from '../common/button';
import {useAnnouncement} from '../common/use_announcement';
import Notice from './notice';

/** Stays until a save succeeds. The AnnotationSet retries by itself, too. */
export default observer(function SaveFailure({annotationSet}) {
  const {t} = useTranslation();
  const errorCode = annotationSet.saveErrorCode;
  useAnnouncement(errorCode && t('ink.saveFailed.title'));
  if (!errorCode) {
    return null;
  }
  // The general hints suggest a restart, which would lose the unsaved strokes.
  const messageKey =
    errorCode === ErrorCode.STORAGE_FULL ? 'storageFull' : 'message';
  return (
    <Notice
      role="alert"
      icon="alert"
      iconColor="danger"
      title={t('ink.saveFailed.title')}
      message={t(`ink.saveFailed.${messageKey}`)}>
      <Button
        variant="link"
        title={t('common.retry')}
        onPress={annotationSet.save}
      />
    </Notice>
  );
});
