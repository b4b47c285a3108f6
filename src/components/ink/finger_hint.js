import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import Button from '../common/button';
import IconButton from '../common/icon_button';
import Notice from './notice';

/** Offers finger drawing until the user answers or writes with a stylus. */
export default observer(function FingerHint({ink}) {
  const {t} = useTranslation();
  if (!ink.isFingerHintVisible) {
    return null;
  }
  return (
    <Notice
      aria-live="polite"
      icon="finger"
      iconColor="secondaryText"
      title={t('ink.fingerHint.title')}
      message={t('ink.fingerHint.message')}>
      <Button
        variant="link"
        title={t('ink.fingerHint.enable')}
        onPress={ink.enableFingerDrawing}
      />
      <IconButton
        icon="close"
        color="secondaryText"
        label={t('ink.fingerHint.dismiss')}
        onPress={ink.dismissFingerHint}
      />
    </Notice>
  );
});
