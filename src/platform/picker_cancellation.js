import {errorCodes} from '@react-native-documents/picker';

/** The picker library rejects when the user dismisses one of its dialogs. */
export function isPickerCancellation(error) {
  return error.code === errorCodes.OPERATION_CANCELED;
}
