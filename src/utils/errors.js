/** Failures that users can see. `locales/<language>/errors.json` has their text. */
export const ErrorCode = Object.freeze({
  ANNOTATIONS_TOO_LARGE: 'ANNOTATIONS_TOO_LARGE',
  ANNOTATIONS_UNREADABLE: 'ANNOTATIONS_UNREADABLE',
  CANCELLED: 'CANCELLED',
  DOCUMENT_PROTECTED: 'DOCUMENT_PROTECTED',
  DOCUMENT_TOO_COMPLEX: 'DOCUMENT_TOO_COMPLEX',
  DRIVE_FULL: 'DRIVE_FULL',
  DRIVE_UNAVAILABLE: 'DRIVE_UNAVAILABLE',
  DRIVE_UNREACHABLE: 'DRIVE_UNREACHABLE',
  ENGINE_FAILED: 'ENGINE_FAILED',
  FILE_EXISTS: 'FILE_EXISTS',
  FILE_NOT_FOUND: 'FILE_NOT_FOUND',
  FILE_TOO_LARGE: 'FILE_TOO_LARGE',
  FILE_UNREADABLE: 'FILE_UNREADABLE',
  HASH_MISMATCH: 'HASH_MISMATCH',
  IO_FAILED: 'IO_FAILED',
  PASSWORD_REQUIRED: 'PASSWORD_REQUIRED',
  RASTERIZER_UNSUPPORTED: 'RASTERIZER_UNSUPPORTED',
  STORAGE_FULL: 'STORAGE_FULL',
  UNEXPECTED: 'UNEXPECTED',
  UPDATE_REQUIRED: 'UPDATE_REQUIRED',
  WEBASSEMBLY_UNAVAILABLE: 'WEBASSEMBLY_UNAVAILABLE',
});

export class AppError extends Error {
  constructor(code, message) {
    super(message);
    this.name = 'AppError';
    this.code = code;
  }
}

export function getErrorCode(error) {
  return error instanceof AppError ? error.code : ErrorCode.UNEXPECTED;
}

/** A `catch` handler that returns `getFallback()` for `code`, and else rethrows. */
export function recoverFromError(code, getFallback) {
  return error => {
    if (getErrorCode(error) !== code) {
      throw error;
    }
    return getFallback();
  };
}

export function createFormatError(message) {
  return new AppError(ErrorCode.FILE_UNREADABLE, message);
}

export function createCancellation() {
  return new AppError(ErrorCode.CANCELLED, 'The operation was cancelled');
}

export function isCancellation(error) {
  return getErrorCode(error) === ErrorCode.CANCELLED;
}

export function throwIfAborted(signal) {
  if (signal?.aborted) {
    throw createCancellation();
  }
}

/** Settles like `promise`, or rejects with CANCELLED as soon as `signal` aborts. */
export function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(createCancellation());
    if (signal?.aborted) {
      handleAbort();
    }
    signal?.addEventListener('abort', handleAbort);
    promise
      .then(resolve, reject)
      .finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}
