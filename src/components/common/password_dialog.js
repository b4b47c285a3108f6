import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Dialog from './dialog';
import TextField from './text_field';

export default function PasswordDialog({
  documentTitle,
  isIncorrect,
  onSubmit,
  onCancel,
}) {
  const {t} = useTranslation();
  const [password, setPassword] = useState('');
  const submitPassword = () => onSubmit(password);
  return (
    <Dialog
      title={t('common.password.title')}
      message={t('common.password.message', {title: documentTitle})}
      onClose={onCancel}
      actions={[
        {title: t('common.cancel'), variant: 'secondary', onPress: onCancel},
        {
          title: t('common.open'),
          disabled: password === '',
          onPress: submitPassword,
        },
      ]}>
      <TextField
        label={t('common.password.label')}
        errorMessage={isIncorrect && t('common.password.incorrect')}
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setPassword}
        onSubmitEditing={submitPassword}
      />
    </Dialog>
  );
}
