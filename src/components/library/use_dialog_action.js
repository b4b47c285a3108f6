import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../utils/errors';

/** Runs a dialog's action. Success closes it, and a failure keeps it open. */
export function useDialogAction(action, onClose) {
  const {t} = useTranslation();
  const [isRunning, setRunning] = useState(false);
  const [errorCode, setErrorCode] = useState(null);

  async function runAction() {
    setRunning(true);
    try {
      await action();
      onClose();
    } catch (error) {
      setErrorCode(getErrorCode(error));
      setRunning(false);
    }
  }

  const errorMessage =
    errorCode &&
    `${t(`errors.${errorCode}.title`)}\n${t(`errors.${errorCode}.hint`)}`;
  return {runAction, isRunning, errorMessage};
}
