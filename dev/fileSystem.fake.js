import {toByteArray} from 'base64-js';
import {strFromU8, strToU8} from 'fflate';
import {AppError, ErrorCode} from '../src/utils/errors';

const DOCUMENT_DIRECTORY = '/documents';
const CACHE_DIRECTORY = '/cache';

function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'));
}

function createNotFoundError(path) {
  return new AppError(ErrorCode.FILE_NOT_FOUND, `path ${path} does not exist`);
}

/**
 * The `fileSystem` service over a store of `dev/storage`. It is as strict as
 * the strictest platform: a write needs its parent directory, and a copy or a
 * move rejects an existing target.
 */
export function createFakeFileSystem(store) {
  async function exists(path) {
    return (await store.getInfo(path)) !== undefined;
  }

  async function getFileInfo(path) {
    const info = await store.getInfo(path);
    if (!info) {
      throw createNotFoundError(path);
    }
    return info;
  }

  async function assertNewPath(path) {
    const [hasTarget] = await Promise.all([
      exists(path),
      getFileInfo(getParentPath(path)),
    ]);
    if (hasTarget) {
      throw new AppError(ErrorCode.FILE_EXISTS, `path ${path} already exists`);
    }
  }

  async function readByteRange(path, start, end) {
    const bytes = await store.getBytes(path, start, end);
    if (!bytes) {
      throw createNotFoundError(path);
    }
    return bytes;
  }

  const readAllBytes = path => readByteRange(path);

  async function writeAllBytes(path, bytes) {
    await getFileInfo(getParentPath(path));
    const info = {path, sizeBytes: bytes.length, modifiedAtMs: Date.now()};
    await store.putEntry({...info, isDirectory: false}, bytes);
  }

  async function createDirectory(path) {
    if (path === '' || (await exists(path))) {
      return;
    }
    await createDirectory(getParentPath(path));
    await store.putEntry({
      path,
      sizeBytes: 0,
      modifiedAtMs: Date.now(),
      isDirectory: true,
    });
  }

  async function listTreePaths(path) {
    const descendants = await store.listDescendants(path);
    return [path, ...descendants.map(info => info.path)];
  }

  return {
    documentDirectory: DOCUMENT_DIRECTORY,
    cacheDirectory: CACHE_DIRECTORY,
    exists,
    getFileInfo,
    createDirectory,

    async listDirectory(directory) {
      await getFileInfo(directory);
      return (await store.listDescendants(directory))
        .filter(({path}) => getParentPath(path) === directory)
        .map(info => ({...info, name: info.path.slice(directory.length + 1)}));
    },

    readText: async path => strFromU8(await readAllBytes(path)),
    readBytes: (path, position, length) =>
      readByteRange(path, position, position + length),
    writeText: (path, text) => writeAllBytes(path, strToU8(text)),
    writeBase64: (path, data) => writeAllBytes(path, toByteArray(data)),

    async appendBase64(path, data) {
      const info = await getFileInfo(path);
      const bytes = toByteArray(data);
      const sizeBytes = info.sizeBytes + bytes.length;
      await store.extendEntry(
        {...info, sizeBytes, modifiedAtMs: Date.now()},
        bytes,
      );
    },

    async copyFile(sourcePath, targetPath) {
      await assertNewPath(targetPath);
      await writeAllBytes(targetPath, await readAllBytes(sourcePath));
    },

    async moveFile(sourcePath, targetPath) {
      const [paths] = await Promise.all([
        listTreePaths(sourcePath),
        getFileInfo(sourcePath),
        assertNewPath(targetPath),
      ]);
      await store.renameEntries(
        paths.map(path => [path, targetPath + path.slice(sourcePath.length)]),
      );
    },

    remove: async path => store.deleteEntries(await listTreePaths(path)),

    async hashFile(path) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await readAllBytes(path),
      );
      return Array.from(new Uint8Array(digest), byte =>
        byte.toString(16).padStart(2, '0'),
      ).join('');
    },

    async getImageUri(path) {
      const info = await store.getInfo(path);
      return info ? store.getUri(info) : null;
    },

    // For the other fakes and for tests. The device adapter has none of these.
    readAllBytes,
    writeAllBytes,
    listFilePaths: async directory =>
      (await store.listDescendants(directory))
        .filter(info => !info.isDirectory)
        .map(info => info.path)
        .sort(),
  };
}
