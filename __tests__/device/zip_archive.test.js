import {zipArchive} from '../../src/platform/zip_archive';
import {
  createNativeError,
  createOutOfSpaceError,
} from '../support/device/native_error';
import {nativeZip} from '../support/device/native_modules';

test('entries are listed with their uncompressed size', async () => {
  nativeZip.listContents.mockResolvedValueOnce([
    {
      path: 'original/보고서.hwp',
      size: 900,
      compressedSize: 20,
      isDirectory: false,
    },
  ]);

  expect(await zipArchive.listEntries('/cache/a.hopa')).toEqual([
    {path: 'original/보고서.hwp', sizeBytes: 900, isDirectory: false},
  ]);
});

test('a damaged archive rejects with FILE_UNREADABLE', async () => {
  nativeZip.listContents.mockRejectedValueOnce(
    createNativeError('ERR_CORRUPT_ARCHIVE'),
  );

  await expect(zipArchive.listEntries('/cache/a.hopa')).rejects.toMatchObject({
    code: 'FILE_UNREADABLE',
  });
});

test('only the requested entries are extracted', async () => {
  await zipArchive.extractEntries('/cache/a.hopa', '/cache/out', [
    'manifest.json',
  ]);

  expect(nativeZip.unzip).toHaveBeenCalledWith(
    '/cache/a.hopa',
    '/cache/out',
    'UTF-8',
    ['manifest.json'],
  );
});

test('extracting to full storage rejects with STORAGE_FULL', async () => {
  nativeZip.unzip.mockRejectedValueOnce(createOutOfSpaceError());

  const extraction = zipArchive.extractEntries('/cache/a.hopa', '/cache/out', [
    'manifest.json',
  ]);

  await expect(extraction).rejects.toMatchObject({code: 'STORAGE_FULL'});
});

test('an archive is created at a path that is not percent-encoded', async () => {
  await zipArchive.createArchive('/cache/layout', '/cache/보고서 100%.hopa');

  expect(nativeZip.zipFolder).toHaveBeenCalledWith(
    '/cache/layout',
    '/cache/보고서 100%.hopa',
    1,
  );
});
