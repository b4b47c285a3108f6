import {Platform} from 'react-native';
import {shareSheet} from '../../src/platform/share_sheet';
import {createNativeError} from '../support/device/native_error';
import {nativeShare} from '../support/device/native_modules';

const FILE = {
  path: '/cache/가 #1?.pdf',
  fileName: '가 #1?.pdf',
  mimeType: 'application/pdf',
};
const URI = 'file:///cache/%EA%B0%80%20%231%3F.pdf';

test('a file is shared by its encoded URI and its type', async () => {
  nativeShare.open.mockResolvedValueOnce({success: true});

  const isShared = await shareSheet.shareFile(FILE);

  expect(isShared).toBe(true);
  expect(nativeShare.open.mock.lastCall[0]).toMatchObject({
    ...Platform.select({ios: {urls: [URI]}, android: {url: URI}}),
    type: 'application/pdf',
  });
});

test('a dismissed share sheet returns false', async () => {
  nativeShare.open.mockResolvedValueOnce({success: false});

  expect(await shareSheet.shareFile(FILE)).toBe(false);
});

test('a share sheet that cannot open rejects with IO_FAILED', async () => {
  nativeShare.open.mockRejectedValueOnce(createNativeError('EUNSPECIFIED'));

  await expect(shareSheet.shareFile(FILE)).rejects.toMatchObject({
    code: 'IO_FAILED',
  });
});
