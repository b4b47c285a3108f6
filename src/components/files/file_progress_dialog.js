import {useTranslation} from 'react-i18next';
import Dialog from '../common/dialog';
import ProgressBar from '../common/progress_bar';
import Spinner from '../common/spinner';
import FileRow from './file_row';

/** `progress` is from 0 to 1, or null when it is unknown. */
export default function FileProgressDialog({
  title,
  fileName,
  progress,
  onCancel,
}) {
  const {t} = useTranslation();
  return (
    <Dialog
      title={title}
      message={t('library.progressHint')}
      onClose={onCancel}
      actions={[
        {title: t('common.cancel'), variant: 'secondary', onPress: onCancel},
      ]}>
      <FileRow leading={<Spinner label={fileName} />} fileName={fileName} />
      {progress !== null && <ProgressBar progress={progress} label={title} />}
    </Dialog>
  );
}
