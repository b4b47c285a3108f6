import {createFakeDocumentBytes} from '../../dev/engine.fake';
import {findFirstPageImageUri, launchApp} from '../support/device/launch_app';
import {
  nativeIncomingFiles,
  nativeZip,
  storage,
} from '../support/device/native_modules';

test('an HWP file that launches index.js opens in the Reader', async () => {
  const bytes = createFakeDocumentBytes({format: 'hwp', pages: ['1', '2']});
  nativeIncomingFiles.takeFiles.mockResolvedValueOnce([
    {id: 'file-1', name: '보고서.hwp', sizeBytes: bytes.length},
  ]);
  nativeIncomingFiles.copyFile.mockImplementation((id, path) =>
    storage.writeAllBytes(path, bytes),
  );

  launchApp();

  expect(await findFirstPageImageUri()).toMatch(/^file:\/\/\/cache\/pages\//);
  expect(nativeZip.unzipAssets.mock.lastCall[0]).toBe('engine.zip');
  expect(nativeIncomingFiles.releaseFile).toHaveBeenCalledWith('file-1');
});
