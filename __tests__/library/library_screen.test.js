import {fireEvent, screen} from '@testing-library/react-native';
import LibraryScreen from '../../src/screens/library/Library';
import {suspendNextCall} from '../support/calls';
import {
  pressControl,
  renderWithStores,
  runAndRender,
} from '../support/components';
import {getTitles} from '../support/library';
import {
  launchSyncedTablet,
  launchTabletPair,
  setDriveConditions,
  syncTablets,
} from '../support/sync';
import {launchTablet} from '../support/tablet';

/** Shows the Library with one document, and selects an action of its menu. */
async function selectDocumentAction(tablet, actionId) {
  await tablet.importDocument();
  await renderWithStores(tablet, <LibraryScreen />);
  await runAndRender(() =>
    fireEvent(
      screen.getByRole('button', {name: /^Report, /}),
      'select',
      actionId,
    ),
  );
}

test('a blank title cannot be saved', async () => {
  await selectDocumentAction(await launchTablet(), 'rename');

  fireEvent.changeText(screen.getByLabelText('Title'), '  ');

  expect(screen.getByRole('button', {name: 'Save'})).toBeDisabled();
});

test('a cancelled delete keeps the document', async () => {
  const tablet = await launchTablet();
  await selectDocumentAction(tablet, 'delete');

  await pressControl('button', 'Cancel');

  expect(getTitles(tablet)).toEqual(['Report']);
});

test('with sync on, the delete confirmation names the other tablets', async () => {
  await selectDocumentAction(await launchSyncedTablet(), 'delete');

  expect(screen.getByText(/your other tablets/)).toBeOnTheScreen();
});

test('the error badge of a document explains why it did not sync', async () => {
  const tablet = await launchSyncedTablet();
  const showMessage = jest.spyOn(tablet.services.toast, 'showMessage');
  await tablet.importDocument();
  await setDriveConditions(tablet, {isFull: true});
  await renderWithStores(tablet, <LibraryScreen />);

  await pressControl('button', 'Sync error');

  expect(showMessage).toHaveBeenCalledWith(
    expect.stringContaining('Cloud drive is full'),
  );
});

test('a document that is downloading shows its progress and cannot be opened', async () => {
  const {first, second} = await launchTabletPair();
  const {cloudDrive} = second.services;
  await first.importDocument({name: 'Form.hwp'});
  const download = suspendNextCall(cloudDrive, 'download');
  syncTablets(first, second);
  await download;
  const [, reportProgress] = cloudDrive.download.mock.lastCall;

  reportProgress(0.4);
  await renderWithStores(second, <LibraryScreen />);

  expect(screen.getByText('Downloading · 40%')).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: /Form, |Downloading/})).toBeNull();
});
