import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getErrorCode} from '../../utils/errors';
import {formatError} from '../common/format_error';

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

  const errorMessage = errorCode && formatError(t, errorCode);
  return {runAction, isRunning, errorMessage};
}
