import {observer} from 'mobx-react';
import PasswordDialog from '../common/password_dialog';
import {useStores} from '../context/stores';

export default observer(function ExportPasswordDialog() {
  const {pdfExport} = useStores();
  const prompt = pdfExport.passwordPrompt;
  return (
    prompt && (
      <PasswordDialog
        documentTitle={prompt.document.title}
        isIncorrect={prompt.isIncorrect}
        onSubmit={pdfExport.submitPassword}
        onCancel={pdfExport.cancelPassword}
      />
    )
  );
});
