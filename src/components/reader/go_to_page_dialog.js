import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {parsePageIndex} from '../../utils/layout/page_number';
import Dialog from '../common/dialog';
import TextField from '../common/text_field';

export default function GoToPageDialog({pageCount, onSelect, onClose}) {
  const {t} = useTranslation();
  const [text, setText] = useState('');
  const [isInvalid, setInvalid] = useState(false);

  function changeText(newText) {
    setText(newText);
    setInvalid(false);
  }

  function submitPageNumber() {
    const pageIndex = parsePageIndex(text, pageCount);
    if (pageIndex === null) {
      setInvalid(true);
      return;
    }
    onClose();
    onSelect(pageIndex);
  }

  return (
    <Dialog
      title={t('reader.goToPage.title')}
      maxWidth={340}
      onClose={onClose}
      actions={[
        {title: t('common.cancel'), variant: 'secondary', onPress: onClose},
        {title: t('reader.goToPage.submit'), onPress: submitPageNumber},
      ]}>
      <TextField
        label={t('reader.goToPage.label')}
        placeholder={`1 – ${pageCount}`}
        errorMessage={isInvalid && t('reader.goToPage.outOfRange', {pageCount})}
        autoFocus
        inputMode="numeric"
        enterKeyHint="go"
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={submitPageNumber}
      />
    </Dialog>
  );
}
