import {documentPicker} from '../../../src/platform/document_picker';
import {nativePicker, storage} from '../../support/device/native_modules';

const PATH = '/cache/가 #1 50%.hwp';
const URI = 'file:///cache/%EA%B0%80%20%231%2050%25.hwp';

async function pickFile() {
  await storage.writeText(PATH, 'content');
  nativePicker.pick.mockResolvedValueOnce([
    {uri: URI, name: '가 #1 50%.hwp', size: 7},
  ]);
  const [file] = await documentPicker.pickFiles();
  return file;
}

test('a file with a percent-encoded Korean name is copied', async () => {
  const file = await pickFile();

  await file.copyTo('/documents/staged');

  expect(await storage.readText('/documents/staged')).toBe('content');
});

test('releasing a picked file removes its temporary copy', async () => {
  const file = await pickFile();

  await file.release();

  expect(await storage.exists(PATH)).toBe(false);
});

test('the picker also allows the HWP identifier of another installed app', async () => {
  nativePicker.isKnownType.mockReturnValueOnce({UTType: 'com.example.hwp'});

  await pickFile();

  expect(nativePicker.pick.mock.lastCall[0].type).toEqual([
    'com.hancom.hwp',
    'com.hancom.hwpx',
    'com.adobe.pdf',
    'app.galpi.hopa',
    'com.example.hwp',
  ]);
});

test('saving copies the staged file from its encoded URI', async () => {
  await documentPicker.saveFile({
    path: PATH,
    fileName: '가 #1 50%.hwp',
    mimeType: 'application/x-hwp',
  });

  expect(nativePicker.writeDocuments.mock.lastCall[0]).toMatchObject({
    sourceUris: [URI],
    copy: true,
  });
});
