import {screen} from '@testing-library/react-native';
import SettingsScreen from '../../src/screens/settings/Settings';
import {pressControl, renderWithStores} from '../support/components';
import {
  getSyncState,
  launchSyncedTablet,
  setDriveConditions,
} from '../support/sync';
import {launchTablet} from '../support/tablet';

function getSyncSwitch() {
  return screen.getByRole('switch', {name: /Sync with my cloud drive/});
}

test('a switch turns on finger drawing', async () => {
  const tablet = await launchTablet();
  await renderWithStores(tablet, <SettingsScreen />);

  await pressControl('switch', /Draw with finger/);

  expect(tablet.root.settings.fingerDrawing).toBe(true);
});

test('the status line says how long ago the last sync was', async () => {
  const tablet = await launchSyncedTablet();
  jest.setSystemTime(Date.now() + 150000);

  await renderWithStores(tablet, <SettingsScreen />);

  expect(getSyncSwitch()).toHaveTextContent(/Synced 2 min ago/);
});

test('the status line shows a sync error', async () => {
  const tablet = await launchSyncedTablet();
  await tablet.importDocument();
  await setDriveConditions(tablet, {isFull: true});

  await renderWithStores(tablet, <SettingsScreen />);

  expect(getSyncSwitch()).toHaveTextContent(/Cloud drive is full/);
});

test('a drive that refuses access disables the sync switch', async () => {
  const tablet = await launchSyncedTablet();
  await setDriveConditions(tablet, {isRefusing: true});

  await renderWithStores(tablet, <SettingsScreen />);

  expect(getSyncSwitch()).toBeDisabled();
  expect(getSyncSwitch()).toHaveTextContent(/Cloud drive not available/);
});

test('"Sync now" uploads without waiting', async () => {
  const tablet = await launchSyncedTablet();
  const {id} = await tablet.importDocument();
  await renderWithStores(tablet, <SettingsScreen />);

  await pressControl('button', 'Sync now');

  expect(getSyncState(tablet, id)).toBe('synced');
});

test('picking a directory names its provider and enables the sync switch', async () => {
  const tablet = await launchTablet();
  await setDriveConditions(tablet, {needsDirectory: true});
  await renderWithStores(tablet, <SettingsScreen />);

  await pressControl('button', /Cloud drive folder/);

  expect(screen.getByText('Preview Drive')).toBeOnTheScreen();
  expect(getSyncSwitch()).toBeEnabled();
});
