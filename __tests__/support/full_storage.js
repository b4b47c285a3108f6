import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import {AppError, ErrorCode} from '../../src/utils/errors';

/** A rename and the removal of a key also write: to a directory or a journal. */
const WRITE_METHOD_NAMES = {
  fileSystem: [
    'appendBase64',
    'copyFile',
    'createDirectory',
    'moveFile',
    'writeAllBytes',
    'writeBase64',
    'writeText',
  ],
  keyValueStore: ['removeItem', 'setItem'],
};

/** Allows `writeCount` more writes, and fails the rest until `freeStorage()`. */
export function fillStorage({services}, writeCount = 0) {
  let remainingWriteCount = writeCount;
  const storage = {
    failureCount: 0,
    freeStorage: () => {
      remainingWriteCount = Infinity;
    },
  };

  function limitMethod(service, methodName) {
    const method = service[methodName];
    service[methodName] = async (path, ...parameters) => {
      const needsSpace =
        methodName !== 'createDirectory' || !(await service.exists(path));
      if (needsSpace && remainingWriteCount-- <= 0) {
        storage.failureCount += 1;
        throw new AppError(ErrorCode.STORAGE_FULL, `${methodName} ${path}`);
      }
      return method(path, ...parameters);
    };
  }

  Object.entries(WRITE_METHOD_NAMES).forEach(([serviceName, methodNames]) =>
    methodNames.forEach(name => limitMethod(services[serviceName], name)),
  );
  return storage;
}

/**
 * Runs `scenario(runUntilFull)` once for each write of the task that it passes
 * to `runUntilFull(tablet, task)`: storage is full from that write until the
 * task ends. Resolves to the scenario's distinct results.
 */
export async function failEachWrite(scenario) {
  const results = [];
  for (let writeCount = 0; ; writeCount++) {
    let storage;
    const result = await scenario((tablet, task) => {
      storage = fillStorage(tablet, writeCount);
      return task().finally(storage.freeStorage);
    });
    if (storage.failureCount === 0) {
      return uniqWith(results, isEqual);
    }
    results.push(result);
  }
}
