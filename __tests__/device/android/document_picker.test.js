import {documentPicker} from '../../../src/platform/document_picker';
import {readProjectFile} from '../../support/device/local_module';
import {
  nativeFileSystem,
  nativePicker,
} from '../../support/device/native_modules';

const URI = 'content://provider/document/primary%3A%EA%B0%80.hwp';
const STAGED_FILE = {
  path: '/cache/가.hwp',
  fileName: '가.hwp',
  mimeType: 'application/x-hwp',
};

async function pickFile(metadata = {name: '가.hwp', size: 7}) {
  nativePicker.pick.mockResolvedValueOnce([
    {uri: URI, type: 'application/octet-stream', ...metadata},
  ]);
  const [file] = await documentPicker.pickFiles();
  return file;
}

test('a picked file is copied from its content URI, still encoded', async () => {
  const file = await pickFile();
  nativeFileSystem.copyFile.mockResolvedValueOnce();

  await file.copyTo('/documents/staged');

  expect(nativeFileSystem.copyFile).toHaveBeenCalledWith(
    URI,
    '/documents/staged',
    {},
  );
});

test('releasing a picked file removes nothing', async () => {
  const file = await pickFile();

  await file.release();

  expect(nativeFileSystem.unlink).not.toHaveBeenCalled();
});

test('a file without metadata has an empty name and an unknown size', async () => {
  const file = await pickFile({name: null, size: null});

  expect(file).toMatchObject({name: '', sizeBytes: null});
});

test('the picker allows every MIME type that other apps can send', async () => {
  const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
  const manifestTypes = manifest.match(/(?<=android:mimeType=")[^"]+/g);

  await pickFile();

  expect(nativePicker.pick.mock.lastCall[0].type).toEqual(
    expect.arrayContaining(manifestTypes),
  );
});

test('the save dialog gets the name, the type and the encoded source', async () => {
  await documentPicker.saveFile(STAGED_FILE);

  expect(nativePicker.saveDocument.mock.lastCall[0]).toMatchObject({
    sourceUris: ['file:///cache/%EA%B0%80.hwp'],
    fileName: '가.hwp',
    mimeType: 'application/x-hwp',
  });
});

test('a save that resolves with an error rejects with IO_FAILED', async () => {
  nativePicker.writeDocuments.mockResolvedValueOnce([
    {error: 'No output stream found for destination file'},
  ]);

  await expect(documentPicker.saveFile(STAGED_FILE)).rejects.toMatchObject({
    code: 'IO_FAILED',
  });
});
