import {launchTablet} from '../support/tablet';

test('sync and finger drawing are off on a fresh install', async () => {
  const {root} = await launchTablet();

  expect(root.settings).toMatchObject({
    syncEnabled: false,
    fingerDrawing: false,
  });
});

test('a changed setting survives a restart', async () => {
  const tablet = await launchTablet();
  await tablet.root.settings.update({theme: 'sepia'});

  const {root} = await tablet.restart();

  expect(root.settings.theme).toBe('sepia');
});

test('the device id survives a restart', async () => {
  const tablet = await launchTablet();

  const {root} = await tablet.restart();

  expect(root.settings.deviceId).toBe(tablet.root.settings.deviceId);
});

test('a tablet restored from a backup gets its own device id', async () => {
  const tablet = await launchTablet();
  const {fileSystem, paths} = tablet.environment;
  await tablet.root.settings.update({theme: 'dark'});
  await fileSystem.remove(paths.deviceDirectory);

  const {root} = await tablet.restart();

  expect(root.settings.deviceId).not.toBe(tablet.root.settings.deviceId);
});

test('a setting that cannot be stored is reported', async () => {
  const {root, services} = await launchTablet();
  jest
    .spyOn(services.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('disk is full'));
  const showMessage = jest.spyOn(services.toast, 'showMessage');

  await root.settings.update({theme: 'dark'});

  expect(showMessage).toHaveBeenCalledWith('The setting could not be saved');
});
