import {documentPicker} from '../../src/platform/document_picker';
import {createNativeError} from '../support/device/native_error';
import {nativeFileSystem, nativePicker} from '../support/device/native_modules';

test('a dismissed picker returns no files', async () => {
  nativePicker.pick.mockRejectedValueOnce(
    createNativeError('OPERATION_CANCELED'),
  );

  expect(await documentPicker.pickFiles()).toEqual([]);
});

test('a picker that cannot open rejects with IO_FAILED', async () => {
  nativePicker.pick.mockRejectedValueOnce(createNativeError('NULL_PRESENTER'));

  await expect(documentPicker.pickFiles()).rejects.toMatchObject({
    code: 'IO_FAILED',
  });
});

test('a picked file has its name and size before it is copied', async () => {
  nativePicker.pick.mockResolvedValueOnce([
    {uri: 'file:///cache/a.pdf', name: 'a.pdf', size: 3e9},
  ]);

  const files = await documentPicker.pickFiles();

  expect(files).toMatchObject([{name: 'a.pdf', sizeBytes: 3e9}]);
  expect(nativeFileSystem.copyFile).not.toHaveBeenCalled();
});

test('a dismissed save dialog returns false', async () => {
  nativePicker.writeDocuments.mockRejectedValueOnce(
    createNativeError('OPERATION_CANCELED'),
  );

  const isSaved = await documentPicker.saveFile({
    path: '/cache/a.pdf',
    fileName: 'a.pdf',
    mimeType: 'application/pdf',
  });

  expect(isSaved).toBe(false);
});
