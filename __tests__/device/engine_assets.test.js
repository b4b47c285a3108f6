import {
  LIBRARY_DIRECTORY,
  installEngine,
} from '../../src/platform/engine_assets';
import {createNativeError} from '../support/device/native_error';
import {nativeZip, storage} from '../support/device/native_modules';

test('engine.zip is unpacked once, also for two concurrent starts', async () => {
  await Promise.all([installEngine(), installEngine()]);

  expect(nativeZip.unzipAssets).toHaveBeenCalledTimes(1);
});

test('an installation that failed is repeated at the next start', async () => {
  nativeZip.unzipAssets.mockRejectedValueOnce(createNativeError('ERR_UNZIP'));
  await expect(installEngine()).rejects.toMatchObject({code: 'ENGINE_FAILED'});

  await installEngine();

  expect(nativeZip.unzipAssets).toHaveBeenCalledTimes(2);
});

test('the engine of an earlier build is removed', async () => {
  const earlierDirectory = `${LIBRARY_DIRECTORY}/engine/earlier`;
  await storage.createDirectory(earlierDirectory);

  await installEngine();

  expect(await storage.exists(earlierDirectory)).toBe(false);
});
