import {launchTablet} from '../support/tablet';

async function restartWithStoredSettings(json) {
  const tablet = await launchTablet();
  await tablet.services.keyValueStore.setItem('settings', json);
  return (await tablet.restart()).root;
}

test('stored settings that are not JSON do not prevent the launch', async () => {
  const root = await restartWithStoredSettings('{"theme":');

  expect(root.isReady).toBe(true);
});

test('only the invalid field of the stored settings gets its default', async () => {
  const {settings} = await restartWithStoredSettings(
    '{"theme":"unknown","librarySort":"name"}',
  );

  expect([settings.theme, settings.librarySort]).toEqual(['light', 'name']);
});
