import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_TITLE_LENGTH, normalizeTitle} from '../../utils/files/file_names';
import Dialog from '../common/dialog';
import TextField from '../common/text_field';
import {useStores} from '../context/stores';
import {useDialogAction} from './use_dialog_action';

export default function RenameDialog({document, onClose}) {
  const {t} = useTranslation();
  const {library} = useStores();
  const [title, setTitle] = useState(document.title);
  const {runAction, isRunning, errorMessage} = useDialogAction(
    () => library.renameDocument(document.id, title),
    onClose,
  );
  const isBlank = normalizeTitle(title) === '';
  const canSave = !isBlank && !isRunning;
  return (
    <Dialog
      title={t('library.menu.rename')}
      onClose={onClose}
      actions={[
        {title: t('common.cancel'), variant: 'secondary', onPress: onClose},
        {title: t('common.save'), disabled: !canSave, onPress: runAction},
      ]}>
      <TextField
        label={t('library.rename.label')}
        errorMessage={isBlank ? t('library.rename.blank') : errorMessage}
        defaultValue={document.title}
        maxLength={MAX_TITLE_LENGTH}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onChangeText={setTitle}
        onSubmitEditing={canSave ? runAction : undefined}
      />
    </Dialog>
  );
}
