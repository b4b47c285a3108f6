import {interceptNextCall} from '../support/calls';
import {getTitles, importProtectedPdf} from '../support/library';
import {replaceManifestFields} from '../support/packages';
import {
  drawStrokes,
  getSyncState,
  launchTabletPair,
  listDriveNames,
  readLibraryStrokeIds,
  setDriveConditions,
  setOnline,
  syncTablets,
  waitForSync,
} from '../support/sync';

async function deleteWithSyncOff({root}, documentId) {
  await root.settings.update({syncEnabled: false});
  await root.library.deleteDocument(documentId);
  await root.settings.update({syncEnabled: true});
  await root.sync.syncNow();
}

test('a bookmark reaches the other tablet', async () => {
  const {first, second, id} = await launchTabletPair();
  (await first.root.annotations.open(id)).toggleBookmark(2);

  await syncTablets(first, second);

  expect((await second.root.annotations.open(id)).bookmarks).toEqual([2]);
});

test('a new title reaches the other tablet', async () => {
  const {first, second, id} = await launchTabletPair();
  await first.root.library.renameDocument(id, '회의 자료');

  await syncTablets(first, second);

  expect(getTitles(second)).toEqual(['회의 자료']);
});

test('a password-protected PDF is received without its password', async () => {
  const {first, second} = await launchTabletPair();
  const documentId = await importProtectedPdf(first, {pages: ['1', '2']});

  await syncTablets(first, second);

  expect(second.root.library.getDocument(documentId)).toMatchObject({
    pageCount: 2,
    isPasswordProtected: true,
  });
});

test('a delete with sync off leaves the cloud copy, which is not downloaded again', async () => {
  const {first, id, drive, name} = await launchTabletPair();

  await deleteWithSyncOff(first, id);

  expect(getTitles(first)).toEqual([]);
  expect(await listDriveNames(drive)).toEqual([name]);
});

test('a document deleted with sync off returns when its cloud copy changes', async () => {
  const {first, second, id} = await launchTabletPair();
  await deleteWithSyncOff(first, id);
  await drawStrokes(second, id, ['b']);

  await syncTablets(second, first);

  expect(await readLibraryStrokeIds(first)).toEqual([['b']]);
});

test('a document deleted on another tablet stays until its Reader closes', async () => {
  const {first, second, id} = await launchTabletPair();
  await second.root.openReader(id);
  await first.root.library.deleteDocument(id);
  await syncTablets(first, second);
  expect(getTitles(second)).toEqual(['Report']);

  await second.root.closeReader();
  await waitForSync(second);

  expect(getTitles(second)).toEqual([]);
});

test('a package is not applied to a document that is being deleted', async () => {
  const {first, second, id} = await launchTabletPair();
  await drawStrokes(first, id, ['a']);
  interceptNextCall(second.services.cloudDrive, 'download', () =>
    second.root.sync.recordDeletion(id),
  );

  await syncTablets(first, second);

  expect(await readLibraryStrokeIds(second)).toEqual([[]]);
  expect(second.root.sync.errorCode).toBeUndefined();
});

test('a delete reaches the drive when storage is full', async () => {
  const {first, id, drive} = await launchTabletPair();
  jest
    .spyOn(first.services.keyValueStore, 'setItem')
    .mockRejectedValue(new Error('disk is full'));

  await first.root.library.deleteDocument(id);
  await syncTablets(first);

  expect(await listDriveNames(drive)).toEqual([`${id}.deleted`]);
});

test('a delete does not follow a change of account in the middle of a run', async () => {
  const {first, id, drive, name} = await launchTabletPair();
  const {cloudDrive} = first.services;
  await drive.writeFile(name, await drive.readFile(name));
  await first.root.library.deleteDocument(id);
  interceptNextCall(first.services.cloudDrive, 'download', () =>
    cloudDrive.setConditions({accountName: 'work'}),
  );

  await syncTablets(first, first);

  expect(await listDriveNames(cloudDrive.getStorage())).toEqual([]);
});

test('a package that the user saved in the sync directory is not removed', async () => {
  const {first, drive, name} = await launchTabletPair();
  await drive.writeFile('Report.hopa', await drive.readFile(name));

  await syncTablets(first);

  expect(await listDriveNames(drive)).toContain('Report.hopa');
});

test('a drive file whose id is not a UUID is ignored', async () => {
  const {first, drive, name} = await launchTabletPair();
  const bytes = replaceManifestFields(await drive.readFile(name), {
    documentId: '..',
  });
  await drive.writeFile('...hopa', bytes);

  await syncTablets(first);

  expect(getTitles(first)).toEqual(['Report']);
  expect(first.root.sync.status).toBe('synced');
});

test('a damaged original does not replace the package on the drive', async () => {
  const {first, id, drive, name} = await launchTabletPair();
  const validPackage = await drive.readFile(name);
  const {originalPath} = first.root.library.getDocument(id);
  await first.services.fileSystem.writeText(originalPath, 'damaged');
  await drawStrokes(first, id, ['a']);

  await syncTablets(first);

  expect(await drive.readFile(name)).toEqual(validPackage);
  expect(first.root.sync.errorCode).toBe('HASH_MISMATCH');
});

test('sync leaves no temporary file', async () => {
  const {second} = await launchTabletPair();
  const {fileSystem, paths} = second.environment;

  expect(await fileSystem.listDirectory(paths.stagingDirectory)).toEqual([]);
  expect(await fileSystem.listDirectory(paths.downloadDirectory)).toEqual([]);
});

test('an edit made offline is pending', async () => {
  const {first, id} = await launchTabletPair();
  await setOnline(first, false);

  await drawStrokes(first, id, ['a']);
  await syncTablets(first);

  expect([first.root.sync.status, getSyncState(first, id)]).toEqual([
    'offline',
    'pending',
  ]);
});

test.each([
  ['isSignedOut', 'unavailable', 'pending'],
  ['isRefusing', 'unavailable', 'pending'],
  ['isFull', 'error', 'error'],
])(
  'a drive that %s is %s until it recovers',
  async (condition, expectedStatus, expectedState) => {
    const {first, id} = await launchTabletPair();
    const getStates = () => [first.root.sync.status, getSyncState(first, id)];
    await drawStrokes(first, id, ['a']);

    await setDriveConditions(first, {[condition]: true});
    expect(getStates()).toEqual([expectedStatus, expectedState]);
    await setDriveConditions(first, {[condition]: false});

    expect(getStates()).toEqual(['synced', 'synced']);
  },
);
