import {keyValueStore} from '../../src/platform/key_value_store';
import {
  nativeAsyncStorage,
  nativeFileSystem,
} from '../support/device/native_modules';

test('a stored value is read back', async () => {
  await keyValueStore.setItem('settings', '{}');

  expect(await keyValueStore.multiGet(['settings'])).toEqual([
    ['settings', '{}'],
  ]);
});

test('a value that does not fit rejects with STORAGE_FULL', async () => {
  nativeAsyncStorage.multiSet.mockImplementationOnce((entries, callback) =>
    callback([{message: 'database or disk is full'}]),
  );
  nativeFileSystem.getFSInfo.mockResolvedValueOnce({freeSpace: 0});

  await expect(keyValueStore.setItem('settings', '{}')).rejects.toMatchObject({
    code: 'STORAGE_FULL',
  });
});
