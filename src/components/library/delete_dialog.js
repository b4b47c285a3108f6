import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import Dialog from '../common/dialog';
import ErrorText from '../common/error_text';
import {useStores} from '../context/stores';
import FileRow from '../files/file_row';
import DocumentCover from './document_cover';
import {useDialogAction} from './use_dialog_action';

export default observer(function DeleteDialog({document, onClose}) {
  const {t} = useTranslation();
  const {library, settings} = useStores();
  const {runAction, isRunning, errorMessage} = useDialogAction(
    () => library.deleteDocument(document.id),
    onClose,
  );
  const messageKey = settings.syncEnabled
    ? 'library.delete.syncedMessage'
    : 'library.delete.message';
  return (
    <Dialog
      title={t('library.delete.title')}
      message={t(messageKey)}
      onClose={onClose}
      actions={[
        {title: t('common.cancel'), variant: 'secondary', onPress: onClose},
        {
          title: t('library.menu.delete'),
          variant: 'danger',
          disabled: isRunning,
          onPress: runAction,
        },
      ]}>
      <FileRow
        leading={<DocumentCover document={document} isSmall />}
        fileName={document.title}
      />
      {errorMessage && <ErrorText message={errorMessage} />}
    </Dialog>
  );
});
