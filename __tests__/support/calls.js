import {AppError} from '../../src/utils/errors';

/** Makes every call of a method reject, until the returned spy is restored. */
export function failCalls(object, methodName, errorCode) {
  return jest
    .spyOn(object, methodName)
    .mockRejectedValue(new AppError(errorCode, `${methodName} failed`));
}

/** Runs `task` at the start of the next call of a method, which waits for it. */
export function interceptNextCall(object, methodName, task) {
  const method = object[methodName];
  jest.spyOn(object, methodName).mockImplementationOnce(async (...args) => {
    await task();
    return method.apply(object, args);
  });
}

/**
 * Suspends the next call of a method. Resolves once that call is made, to a
 * function that resumes it.
 */
export function suspendNextCall(object, methodName) {
  return new Promise(resolve =>
    interceptNextCall(
      object,
      methodName,
      () => new Promise(resumeCall => resolve(resumeCall)),
    ),
  );
}

/** Resolves after every promise callback that is already due has run. */
export function flushPromises() {
  return jest.advanceTimersByTimeAsync(0);
}
