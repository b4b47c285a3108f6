import * as NativeFs from '@dr.pogodin/react-native-fs';
import {toByteArray} from 'base64-js';
import {AppError, ErrorCode} from '../utils/errors';
import {toFileUri} from './file_uri';
import {toAppError} from './native_errors';
import {decodeText, encodeText} from './text_encoding';
import {rethrowWriteErrorAs, toWriteError} from './write_errors';

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

/** The library's code for a missing file differs by platform and by function. */
async function getFailureCode(requiredPaths) {
  const results = await Promise.all(requiredPaths.map(NativeFs.exists));
  return results.every(Boolean)
    ? ErrorCode.IO_FAILED
    : ErrorCode.FILE_NOT_FOUND;
}

function rethrowReadError(path) {
  return async error => {
    throw toAppError(error, await getFailureCode([path]));
  };
}

function rethrowWriteError(targetPath, ...sourcePaths) {
  const requiredPaths = [getParentPath(targetPath), ...sourcePaths];
  return async error => {
    throw await toWriteError(error, await getFailureCode(requiredPaths));
  };
}

function toFileInfo({size, mtime, isDirectory}) {
  return {
    sizeBytes: size,
    modifiedAtMs: mtime?.getTime() ?? 0,
    isDirectory: isDirectory(),
  };
}

async function getFileInfo(path) {
  return toFileInfo(await NativeFs.stat(path).catch(rethrowReadError(path)));
}

async function listDirectory(directory) {
  const entries = await NativeFs.readDir(directory).catch(
    rethrowReadError(directory),
  );
  // iOS resolves /var to /private/var in the library's own `path`.
  return entries.map(entry => ({
    name: entry.name,
    path: `${directory}/${entry.name}`,
    ...toFileInfo(entry),
  }));
}

function createDirectory(path, {excludeFromBackup} = {}) {
  const options = excludeFromBackup ? {NSURLIsExcludedFromBackupKey: true} : {};
  return NativeFs.mkdir(path, options).catch(
    rethrowWriteErrorAs(ErrorCode.IO_FAILED),
  );
}

async function readText(path) {
  return decodeText(
    await NativeFs.readFile(path, 'base64').catch(rethrowReadError(path)),
  );
}

async function readBytes(path, position, length) {
  const {sizeBytes} = await getFileInfo(path);
  const byteCount = Math.min(length, sizeBytes - position);
  // iOS reads to the end for the length 0, and Android throws at the end.
  if (byteCount <= 0) {
    return new Uint8Array(0);
  }
  const base64 = await NativeFs.read(path, byteCount, position, 'base64').catch(
    rethrowReadError(path),
  );
  return toByteArray(base64);
}

function writeBase64(path, data) {
  return NativeFs.writeFile(path, data, 'base64').catch(
    rethrowWriteError(path),
  );
}

function appendBase64(path, data) {
  return NativeFs.appendFile(path, data, 'base64').catch(
    rethrowWriteError(path),
  );
}

/** Android would overwrite `targetPath`. */
async function assertNewPath(targetPath) {
  if (await NativeFs.exists(targetPath)) {
    throw new AppError(
      ErrorCode.FILE_EXISTS,
      `targetPath ${targetPath} already exists`,
    );
  }
}

async function copyFile(sourcePath, targetPath) {
  await assertNewPath(targetPath);
  await NativeFs.copyFile(sourcePath, targetPath).catch(
    rethrowWriteError(targetPath, sourcePath),
  );
}

async function moveFile(sourcePath, targetPath) {
  await assertNewPath(targetPath);
  await NativeFs.moveFile(sourcePath, targetPath).catch(
    rethrowWriteError(targetPath, sourcePath),
  );
}

async function remove(path) {
  try {
    await NativeFs.unlink(path);
  } catch (error) {
    if (await NativeFs.exists(path)) {
      throw toAppError(error, ErrorCode.IO_FAILED);
    }
  }
}

export const fileSystem = {
  documentDirectory: NativeFs.DocumentDirectoryPath,
  cacheDirectory: NativeFs.CachesDirectoryPath,
  exists: NativeFs.exists,
  getFileInfo,
  listDirectory,
  createDirectory,
  readText,
  readBytes,
  writeText: (path, text) => writeBase64(path, encodeText(text)),
  writeBase64,
  appendBase64,
  copyFile,
  moveFile,
  remove,
  hashFile: path => NativeFs.hash(path, 'sha256').catch(rethrowReadError(path)),
  getImageUri: async path =>
    (await NativeFs.exists(path)) ? toFileUri(path) : null,
};
