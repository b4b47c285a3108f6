import {cloudDrive} from '../../../src/platform/cloud_drive';
import {createNativeError} from '../../support/device/native_error';
import {nativeDrive, nativePicker} from '../../support/device/native_modules';

const TREE_URI = 'content://provider/tree/%EA%B0%88%ED%94%BC';

test('a picked directory becomes the drive, with a persisted permission', async () => {
  nativePicker.pickDirectory.mockResolvedValueOnce({
    uri: TREE_URI,
    bookmarkStatus: 'success',
  });

  const isPicked = await cloudDrive.pickDirectory();

  expect(isPicked).toBe(true);
  expect(nativePicker.pickDirectory.mock.lastCall[0]).toMatchObject({
    requestLongTermAccess: true,
  });
  expect(nativeDrive.setDirectory).toHaveBeenCalledWith(TREE_URI);
});

test('a dismissed directory picker keeps the drive', async () => {
  nativePicker.pickDirectory.mockRejectedValueOnce(
    createNativeError('OPERATION_CANCELED'),
  );

  expect(await cloudDrive.pickDirectory()).toBe(false);
  expect(nativeDrive.setDirectory).not.toHaveBeenCalled();
});

test('a directory whose permission cannot be persisted is refused', async () => {
  nativePicker.pickDirectory.mockResolvedValueOnce({
    uri: TREE_URI,
    bookmarkStatus: 'error',
    bookmarkError: 'No persistable permission grants found',
  });

  await expect(cloudDrive.pickDirectory()).rejects.toMatchObject({
    code: 'DRIVE_UNAVAILABLE',
  });
  expect(nativeDrive.setDirectory).not.toHaveBeenCalled();
});
