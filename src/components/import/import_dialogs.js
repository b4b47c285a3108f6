import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {ImportPromptType} from '../../stores/enums/import';
import PasswordDialog from '../common/password_dialog';
import {useDelayedFlag} from '../common/use_delayed_flag';
import {useStores} from '../context/stores';
import FileProgressDialog from '../files/file_progress_dialog';
import DuplicateDialog from './duplicate_dialog';
import ImportFailureDialog from './import_failure_dialog';

function ImportProgressDialog({fileName, fileIndex, fileCount, onCancel}) {
  const {t} = useTranslation();
  const isBatch = fileCount > 1;
  return (
    <FileProgressDialog
      title={t(isBatch ? 'library.importingBatch' : 'library.importing', {
        fileNumber: fileIndex + 1,
        fileCount,
      })}
      fileName={fileName}
      progress={isBatch ? fileIndex / fileCount : null}
      onCancel={onCancel}
    />
  );
}

export default observer(function ImportDialogs() {
  const {importer} = useStores();
  const {prompt, progress, failures} = importer;
  const isProgressVisible = useDelayedFlag(progress !== null);

  if (prompt?.type === ImportPromptType.PASSWORD) {
    return (
      <PasswordDialog
        documentTitle={prompt.title}
        isIncorrect={prompt.isIncorrect}
        onSubmit={importer.answerPrompt}
        onCancel={importer.dismissPrompt}
      />
    );
  }
  if (prompt?.type === ImportPromptType.DUPLICATE) {
    return (
      <DuplicateDialog
        documentTitle={prompt.title}
        hasDifferentAnnotations={prompt.hasDifferentAnnotations}
        onChoose={importer.answerPrompt}
        onCancel={importer.dismissPrompt}
      />
    );
  }
  if (isProgressVisible) {
    return (
      <ImportProgressDialog {...progress} onCancel={importer.cancelImport} />
    );
  }
  if (failures.length > 0) {
    return (
      <ImportFailureDialog
        failures={failures}
        onClose={importer.dismissFailures}
      />
    );
  }
  return null;
});
