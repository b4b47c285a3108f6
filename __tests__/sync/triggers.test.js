import {when} from 'mobx';
import {POLL_INTERVAL_MS, WRITING_PAUSE_MS} from '../../src/utils/sync/timing';
import {suspendNextCall} from '../support/calls';
import {createStroke} from '../support/strokes';
import {
  advanceClock,
  drawStrokes,
  getSyncState,
  launchSyncedTablet,
  launchTabletPair,
  readStrokeIds,
  setDriveConditions,
  syncTablets,
  waitForSync,
} from '../support/sync';
import {launchTablet} from '../support/tablet';

/** A pair in which `first` has just drawn in a Reader. */
async function launchWritingPair() {
  const pair = await launchTabletPair();
  await pair.first.root.openReader(pair.id);
  await waitForSync(pair.first);
  pair.first.root.reader.annotationSet.addStrokes([createStroke()]);
  return pair;
}

test('sync is off by default and never lists the drive', async () => {
  const tablet = await launchTablet();
  const list = jest.spyOn(tablet.services.cloudDrive, 'list');

  const {id} = await tablet.importDocument();
  await advanceClock(tablet, POLL_INTERVAL_MS);

  expect(getSyncState(tablet, id)).toBe('localOnly');
  expect(list).not.toHaveBeenCalled();
});

test('turning sync on uploads the Library', async () => {
  const tablet = await launchTablet();
  const document = await tablet.importDocument();

  await tablet.root.settings.update({syncEnabled: true});
  await waitForSync(tablet);

  expect(document).toMatchObject({syncState: 'synced', storage: 'cloud'});
});

test('an import is uploaded after a second', async () => {
  const tablet = await launchSyncedTablet();
  const {id} = await tablet.importDocument();

  await advanceClock(tablet, 1000);

  expect(getSyncState(tablet, id)).toBe('synced');
});

test('nothing is uploaded while the user keeps writing', async () => {
  const {first} = await launchWritingPair();
  const upload = jest.spyOn(first.services.cloudDrive, 'upload');

  for (let strokeIndex = 0; strokeIndex < 5; strokeIndex += 1) {
    await advanceClock(first, WRITING_PAUSE_MS - 1);
    first.root.reader.annotationSet.addStrokes([createStroke()]);
  }

  expect(upload).not.toHaveBeenCalled();
});

test.each([
  ['a pause', tablet => advanceClock(tablet, WRITING_PAUSE_MS)],
  ['leaving the Reader', ({root}) => root.closeReader()],
  ['going to the background', ({root}) => root.setAppActive(false)],
])('%s uploads the new ink', async (_, trigger) => {
  const {first, id} = await launchWritingPair();

  await trigger(first);
  await waitForSync(first);

  expect(getSyncState(first, id)).toBe('synced');
});

test('an active app receives changes at an interval', async () => {
  const {first, second, id} = await launchTabletPair();
  await drawStrokes(first, id, ['a']);
  await syncTablets(first);

  await advanceClock(second, POLL_INTERVAL_MS);

  expect(await readStrokeIds(second, id)).toEqual(['a']);
});

test('a launch receives changes', async () => {
  const {first, second, id} = await launchTabletPair();
  await drawStrokes(first, id, ['a']);
  await syncTablets(first);

  const restarted = await second.restart();
  await waitForSync(restarted);

  expect(await readStrokeIds(restarted, id)).toEqual(['a']);
});

test('an app in the background syncs only when it returns', async () => {
  const tablet = await launchSyncedTablet();
  tablet.root.setAppActive(false);
  await waitForSync(tablet);
  const list = jest.spyOn(tablet.services.cloudDrive, 'list');

  await advanceClock(tablet, 3 * POLL_INTERVAL_MS);
  tablet.root.setAppActive(true);
  await waitForSync(tablet);

  expect(list).toHaveBeenCalledTimes(1);
});

test.each([
  ['list', {isRefusing: true}],
  ['upload', {isFull: true}],
])('the delay doubles after each failed %s', async (methodName, conditions) => {
  const tablet = await launchSyncedTablet();
  await tablet.importDocument();
  await setDriveConditions(tablet, conditions);
  const {mock} = jest.spyOn(tablet.services.cloudDrive, methodName);
  const callCounts = [];

  for (const durationMs of [4999, 1, 9999, 1, 19999, 1]) {
    await advanceClock(tablet, durationMs);
    callCounts.push(mock.calls.length);
  }

  expect(callCounts).toEqual([0, 1, 1, 2, 2, 3]);
});

test('an unchanged Library costs one listing and no file access', async () => {
  const {first} = await launchTabletPair();
  const {cloudDrive, fileSystem, keyValueStore} = first.services;
  const spies = [
    jest.spyOn(cloudDrive, 'list'),
    jest.spyOn(cloudDrive, 'download'),
    jest.spyOn(fileSystem, 'readText'),
    jest.spyOn(fileSystem, 'createDirectory'),
    jest.spyOn(keyValueStore, 'setItem'),
  ];

  await syncTablets(first);

  expect(spies.map(spy => spy.mock.calls.length)).toEqual([1, 0, 0, 0, 0]);
});

test('an unchanged package is not downloaded again after a restart', async () => {
  const {second} = await launchTabletPair();
  const download = jest.spyOn(second.services.cloudDrive, 'download');

  await waitForSync(await second.restart());

  expect(download).not.toHaveBeenCalled();
});

test('a document is uploaded while another one downloads', async () => {
  const {first, second, id} = await launchTabletPair();
  await first.importDocument({name: 'Form.hwp'});
  const download = suspendNextCall(second.services.cloudDrive, 'download');
  syncTablets(first, second);
  await download;
  await drawStrokes(second, id, ['b']);

  syncTablets(second);
  await when(() => getSyncState(second, id) === 'synced');
  await syncTablets(first);

  expect(await readStrokeIds(first, id)).toEqual(['b']);
});
