import {getFSInfo} from '@dr.pogodin/react-native-fs';
import {ErrorCode} from '../utils/errors';
import {MEGABYTE} from '../utils/units';
import {toAppError} from './native_errors';

const IOS_OUT_OF_SPACE_CODE = 'NSCocoaErrorDomain:640';

// More than any file that the app writes in one call. iOS discards such a file
// when the write fails, so the free space afterwards is not zero.
const LOW_FREE_SPACE_BYTES = 32 * MEGABYTE;

export function isOutOfSpaceError({code, message}) {
  return code === IOS_OUT_OF_SPACE_CODE || /ENOSPC|No space left/.test(message);
}

async function isFreeSpaceLow() {
  const {freeSpace} = await getFSInfo();
  return freeSpace < LOW_FREE_SPACE_BYTES;
}

/**
 * `toAppError` for an operation that writes to the tablet's storage. It also
 * checks the free space, because the iOS libraries often omit the cause.
 */
export async function toWriteError(error, fallbackCode) {
  const isStorageFull = isOutOfSpaceError(error) || (await isFreeSpaceLow());
  return toAppError(
    error,
    isStorageFull ? ErrorCode.STORAGE_FULL : fallbackCode,
  );
}

/** A `catch` handler that rethrows through `toWriteError`. */
export function rethrowWriteErrorAs(fallbackCode) {
  return async error => {
    throw await toWriteError(error, fallbackCode);
  };
}
