import {createHash} from 'node:crypto';
import {fromByteArray} from 'base64-js';
import mapValues from 'lodash/mapValues';
import {Platform} from 'react-native';
import {createNativeError} from './native_error';

/** On Android, this prefix and a path name the file as a content URI. */
export const PROVIDER_URI = 'content://provider';

const FILE_TYPE = {regular: '0', directory: '1'};

function toNativeInfo({sizeBytes, modifiedAtMs, isDirectory}) {
  return {
    size: sizeBytes,
    mtime: modifiedAtMs / 1000,
    type: isDirectory ? FILE_TYPE.directory : FILE_TYPE.regular,
  };
}

/** Hides the AppError codes of `storage`, which the adapter has to derive. */
function withNativeErrors(nativeFunction) {
  return jest.fn((...args) =>
    nativeFunction(...args).catch(() => {
      throw createNativeError('RNFS');
    }),
  );
}

/** The native module of react-native-fs over the in-memory `storage`. */
export function createNativeFileSystem(storage) {
  const overwriteOnAndroid = transfer => async (sourcePath, targetPath) => {
    if (Platform.OS === 'android') {
      await storage.remove(targetPath);
    }
    await transfer(sourcePath.replace(PROVIDER_URI, ''), targetPath);
  };

  const functions = {
    exists: storage.exists,
    stat: async path => toNativeInfo(await storage.getFileInfo(path)),
    readDir: async directory =>
      (await storage.listDirectory(directory)).map(entry => ({
        ...toNativeInfo(entry),
        name: entry.name,
        path: Platform.OS === 'ios' ? `/private${entry.path}` : entry.path,
      })),
    mkdir: storage.createDirectory,
    readFile: async path => fromByteArray(await storage.readAllBytes(path)),
    read: async (path, length, position) =>
      fromByteArray(await storage.readBytes(path, position, length)),
    writeFile: storage.writeBase64,
    appendFile: storage.appendBase64,
    copyFile: overwriteOnAndroid(storage.copyFile),
    moveFile: overwriteOnAndroid(storage.moveFile),
    async unlink(path) {
      await storage.getFileInfo(path);
      await storage.remove(path);
    },
    hash: async (path, algorithm) =>
      createHash(algorithm)
        .update(await storage.readAllBytes(path))
        .digest('hex'),
    getFSInfo: async () => ({freeSpace: 8e9, totalSpace: 64e9}),
  };

  return {
    ...mapValues(functions, withNativeErrors),
    getConstants: () => ({
      DocumentDirectoryPath: storage.documentDirectory,
      CachesDirectoryPath: storage.cacheDirectory,
      FileTypeRegular: FILE_TYPE.regular,
      FileTypeDirectory: FILE_TYPE.directory,
    }),
  };
}
