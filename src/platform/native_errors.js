import {AppError, ErrorCode} from '../utils/errors';

/**
 * Converts a native rejection to an AppError. The local modules reject with
 * ErrorCode members; any other `error` gets `fallbackCode`.
 */
export function toAppError(error, fallbackCode) {
  const code = Object.values(ErrorCode).includes(error.code)
    ? error.code
    : fallbackCode;
  return new AppError(code, error.message);
}

/** A `catch` handler that rethrows through `toAppError`. */
export function rethrowAs(fallbackCode) {
  return error => {
    throw toAppError(error, fallbackCode);
  };
}
