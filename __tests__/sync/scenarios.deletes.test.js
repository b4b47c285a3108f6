import {createPackageFile, getTitles, importFile} from '../support/library';
import {
  drawStrokes,
  launchTabletPair,
  listDriveNames,
  readLibraryStrokeIds,
  setDriveConditions,
  setOnline,
  syncTablets,
} from '../support/sync';

test('scenario 11: a document deleted on one tablet is not uploaded again by the other', async () => {
  const {first, second, id, drive} = await launchTabletPair();
  await first.root.library.deleteDocument(id);

  await syncTablets(first, second, first, second);

  expect(getTitles(second)).toEqual([]);
  expect(await listDriveNames(drive)).toEqual([`${id}.deleted`]);
});

test.each([
  ['an empty', 0],
  ['a partial', 1],
])('scenario 12: %s listing deletes nothing', async (_, fileCount) => {
  const {first, drive} = await launchTabletPair();
  await first.importDocument({name: 'Form.hwp'});
  await syncTablets(first, first);
  const listing = (await drive.listFiles()).slice(0, fileCount);
  jest.spyOn(first.services.cloudDrive, 'list').mockResolvedValue(listing);

  await syncTablets(first);

  expect(getTitles(first).sort()).toEqual(['Form', 'Report']);
  expect(await drive.listFiles()).toHaveLength(2);
});

test('scenario 12: the listing of another account deletes nothing', async () => {
  const {first, drive, name} = await launchTabletPair();

  await setDriveConditions(first, {accountName: 'work'});

  expect(getTitles(first)).toEqual(['Report']);
  expect(await listDriveNames(drive)).toEqual([name]);
});

test.each([
  ['first', 'second'],
  ['second', 'first'],
])(
  'scenario 13: an annotated document survives a delete when the %s tablet syncs before the %s',
  async (earlier, later) => {
    const pair = await launchTabletPair();
    await Promise.all([
      setOnline(pair.first, false),
      setOnline(pair.second, false),
    ]);
    await pair.first.root.library.deleteDocument(pair.id);
    await drawStrokes(pair.second, pair.id, ['b']);

    await setOnline(pair[earlier], true);
    await setOnline(pair[later], true);
    await syncTablets(pair.first, pair.second);

    expect(await readLibraryStrokeIds(pair.first)).toEqual([['b']]);
    expect(await readLibraryStrokeIds(pair.second)).toEqual([['b']]);
  },
);

test('scenario 14: a delete that was queued offline runs after a restart', async () => {
  const {first, id, drive} = await launchTabletPair();
  await setOnline(first, false);
  await first.root.library.deleteDocument(id);

  await setOnline(await first.restart(), true);

  expect(await listDriveNames(drive)).toEqual([`${id}.deleted`]);
});

test('scenario 14: a queued delete does not run against another drive', async () => {
  const {first, second, id, name} = await launchTabletPair();
  await setDriveConditions(second, {accountName: 'work'});
  await setOnline(first, false);
  await first.root.library.deleteDocument(id);

  await setDriveConditions(first, {accountName: 'work'});
  await setOnline(first, true);

  expect(await listDriveNames(first.services.cloudDrive.getStorage())).toEqual([
    name,
  ]);
});

test('scenario 15: a package that is imported after its document was deleted stays', async () => {
  const {first, second, id} = await launchTabletPair();
  await drawStrokes(first, id, ['a']);
  const packageFile = await createPackageFile(first, id);
  await first.root.library.deleteDocument(id);
  await syncTablets(first);

  await importFile(first, packageFile);
  await syncTablets(first, second, first);

  expect(await readLibraryStrokeIds(first)).toEqual([['a']]);
  expect(await readLibraryStrokeIds(second)).toEqual([['a']]);
});
