import fc from 'fast-check';
import {fileSystem} from '../../src/platform/file_system';
import {
  createNativeError,
  createOutOfSpaceError,
} from '../support/device/native_error';
import {nativeFileSystem, storage} from '../support/device/native_modules';

const PATH = '/documents/note.txt';
const MISSING_PATH = '/documents/missing.txt';

test('writeText stores UTF-8', async () => {
  await fileSystem.writeText(PATH, '가%😀');

  expect([...(await storage.readAllBytes(PATH))]).toEqual([
    0xea, 0xb0, 0x80, 0x25, 0xf0, 0x9f, 0x98, 0x80,
  ]);
});

test('any text survives writing and reading', async () => {
  const property = fc.asyncProperty(fc.string({unit: 'binary'}), async text => {
    await fileSystem.writeText(PATH, `%41${text}`);
    expect(await fileSystem.readText(PATH)).toBe(`%41${text}`);
  });

  await fc.assert(property, {seed: 1});
});

test('writeText replaces half of a surrogate pair', async () => {
  await fileSystem.writeText(PATH, 'a\ud83db\ude00');

  expect(await storage.readText(PATH)).toBe('a\ufffdb\ufffd');
});

test('readText drops a byte order mark', async () => {
  await storage.writeAllBytes(PATH, Uint8Array.of(0xef, 0xbb, 0xbf, 0x61));

  expect(await fileSystem.readText(PATH)).toBe('a');
});

test('readText replaces a truncated character', async () => {
  await storage.writeAllBytes(PATH, Uint8Array.of(0x61, 0xea, 0xb0));

  expect(await fileSystem.readText(PATH)).toBe('a\ufffd');
});

test('readBytes clamps the range to the file', async () => {
  await storage.writeAllBytes(PATH, Uint8Array.of(1, 2, 3));

  const bytes = await fileSystem.readBytes(PATH, 1, 100);

  expect([...bytes]).toEqual([2, 3]);
  expect(nativeFileSystem.read).toHaveBeenCalledWith(PATH, 2, 1);
});

test('readBytes makes no native read at the end of the file', async () => {
  await storage.writeText(PATH, '');

  const bytes = await fileSystem.readBytes(PATH, 0, 8);

  expect(bytes).toHaveLength(0);
  expect(nativeFileSystem.read).not.toHaveBeenCalled();
});

test('listed paths start with the listed directory', async () => {
  await storage.writeText(PATH, 'abc');

  expect(await fileSystem.listDirectory('/documents')).toEqual([
    {
      name: 'note.txt',
      path: PATH,
      sizeBytes: 3,
      modifiedAtMs: expect.any(Number),
      isDirectory: false,
    },
  ]);
});

test.each(['getFileInfo', 'listDirectory', 'readText', 'hashFile'])(
  '%s rejects a missing path with FILE_NOT_FOUND',
  async method => {
    await expect(fileSystem[method](MISSING_PATH)).rejects.toMatchObject({
      name: 'AppError',
      code: 'FILE_NOT_FOUND',
    });
  },
);

describe.each(['copyFile', 'moveFile'])('%s', method => {
  test('keeps an existing target', async () => {
    await storage.writeText('/cache/source.txt', 'new');
    await storage.writeText(PATH, 'old');

    const transfer = fileSystem[method]('/cache/source.txt', PATH);

    await expect(transfer).rejects.toMatchObject({code: 'FILE_EXISTS'});
    expect(await storage.readText(PATH)).toBe('old');
  });

  test('rejects a missing source with FILE_NOT_FOUND', async () => {
    await expect(fileSystem[method](MISSING_PATH, PATH)).rejects.toMatchObject({
      code: 'FILE_NOT_FOUND',
    });
  });
});

test('an out-of-space error becomes STORAGE_FULL', async () => {
  await storage.writeText(PATH, 'abc');
  nativeFileSystem.copyFile.mockRejectedValueOnce(createOutOfSpaceError());

  await expect(fileSystem.copyFile(PATH, '/cache/copy')).rejects.toMatchObject({
    code: 'STORAGE_FULL',
  });
});

test('a write that fails without a cause on full storage is STORAGE_FULL', async () => {
  nativeFileSystem.writeFile.mockRejectedValueOnce(createNativeError('ENOENT'));
  nativeFileSystem.getFSInfo.mockResolvedValueOnce({freeSpace: 4096});

  await expect(fileSystem.writeText(PATH, 'abc')).rejects.toMatchObject({
    code: 'STORAGE_FULL',
  });
});

test('a write that fails with space left is IO_FAILED', async () => {
  nativeFileSystem.writeFile.mockRejectedValueOnce(createNativeError('ENOENT'));

  await expect(fileSystem.writeText(PATH, 'abc')).rejects.toMatchObject({
    code: 'IO_FAILED',
  });
});

test('removing a missing path succeeds', async () => {
  await expect(fileSystem.remove(MISSING_PATH)).resolves.toBeUndefined();
});

test('a file that cannot be removed is reported', async () => {
  await storage.writeText(PATH, 'abc');
  nativeFileSystem.unlink.mockRejectedValueOnce(createNativeError('RNFS'));

  await expect(fileSystem.remove(PATH)).rejects.toMatchObject({
    code: 'IO_FAILED',
  });
});

test('a directory can be excluded from backups', async () => {
  await fileSystem.createDirectory('/documents/device', {
    excludeFromBackup: true,
  });

  expect(nativeFileSystem.mkdir).toHaveBeenCalledWith('/documents/device', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('an existing image has a file URI', async () => {
  await storage.writeText('/cache/0 1.jpg', '');

  expect(await fileSystem.getImageUri('/cache/0 1.jpg')).toBe(
    'file:///cache/0%201.jpg',
  );
});

test('a missing image has no URI', async () => {
  expect(await fileSystem.getImageUri(MISSING_PATH)).toBeNull();
});
