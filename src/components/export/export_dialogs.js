import {observer} from 'mobx-react';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {SheetManager} from 'react-native-actions-sheet';
import {SheetId} from '../../stores/enums/sheets';
import {ErrorCode} from '../../utils/errors';
import {useDelayedFlag} from '../common/use_delayed_flag';
import {useStores} from '../context/stores';
import FileFailureDialog from '../files/file_failure_dialog';
import FileProgressDialog from '../files/file_progress_dialog';

export default observer(function ExportDialogs() {
  const {t} = useTranslation();
  const {exporter} = useStores();
  const {prompt, task, failure} = exporter;
  const isProgressVisible = useDelayedFlag(task !== null);

  useEffect(() => {
    if (prompt) {
      // It resolves once the sheet has closed.
      SheetManager.show(SheetId.EXPORT, {payload: prompt}).then(
        exporter.answerPrompt,
      );
    }
  }, [exporter, prompt]);

  if (isProgressVisible) {
    return (
      <FileProgressDialog
        title={t('library.export.progress')}
        fileName={task.fileName}
        progress={task.progress}
        onCancel={exporter.cancelExport}
      />
    );
  }
  if (!failure) {
    return null;
  }
  // The title of an unexpected error would not say what failed.
  const isUnexpected = failure.errorCode === ErrorCode.UNEXPECTED;
  return (
    <FileFailureDialog
      {...failure}
      title={isUnexpected ? t('library.export.failed') : null}
      onClose={exporter.dismissFailure}
    />
  );
});
