import {useTranslation} from 'react-i18next';
import Dialog from '../common/dialog';
import FailedFileRow from './failed_file_row';

/** Says why one file was not imported or exported, and what to do next. */
export default function FileFailureDialog({
  title,
  fileName,
  errorCode,
  onClose,
}) {
  const {t} = useTranslation();
  return (
    <Dialog
      title={title ?? t(`errors.${errorCode}.title`)}
      message={t(`errors.${errorCode}.hint`)}
      actions={[{title: t('common.ok'), onPress: onClose}]}
      onClose={onClose}>
      {fileName !== '' && <FailedFileRow fileName={fileName} />}
    </Dialog>
  );
}
