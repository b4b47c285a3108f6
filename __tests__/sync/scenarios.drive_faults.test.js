import {ConflictChoice} from '../../src/utils/sync/conflict_resolution';
import {INVALID_PACKAGE_TIMEOUT_MS} from '../../src/utils/sync/timing';
import {getTitles} from '../support/library';
import {replaceEntries, replaceManifestFields} from '../support/packages';
import {
  drawStrokes,
  getSyncState,
  launchTabletPair,
  listDriveNames,
  readLibraryStrokeIds,
  readStrokeIds,
  resolvePrompt,
  setDriveConditions,
  syncTablets,
} from '../support/sync';

describe.each([
  ['is truncated', bytes => bytes.slice(0, -40)],
  [
    'fails its hash',
    bytes => replaceEntries(bytes, {'original/Report.hwp': new Uint8Array(8)}),
  ],
])('scenario 16: a remote package that %s', (_, damagePackage) => {
  async function launchPairWithDamagedPackage() {
    const pair = await launchTabletPair();
    const {first, id, drive, name} = pair;
    await drawStrokes(first, id, ['a']);
    await syncTablets(first);
    await drive.writeFile(name, damagePackage(await drive.readFile(name)));
    return pair;
  }

  test('is not applied, and other documents still sync', async () => {
    const {first, second, id} = await launchPairWithDamagedPackage();
    await first.importDocument({name: 'Form.hwp'});

    await syncTablets(first, second);

    expect(getSyncState(second, id)).toBe('error');
    expect(await readStrokeIds(second, id)).toEqual([]);
    expect(getTitles(second)).toContain('Form');
  });

  test('is replaced once it has stayed invalid', async () => {
    const {first, second, id} = await launchPairWithDamagedPackage();
    await syncTablets(first);

    jest.setSystemTime(Date.now() + INVALID_PACKAGE_TIMEOUT_MS);
    await syncTablets(await first.restart(), second);

    expect(await readStrokeIds(second, id)).toEqual(['a']);
  });
});

test('scenario 17: a duplicate is removed only once the main package covers it', async () => {
  const {first, second, id, drive, name} = await launchTabletPair();
  const duplicateName = `${id} (1).hopa`;
  await drawStrokes(first, id, ['a']);
  await drawStrokes(second, id, ['b']);
  await syncTablets(first);
  await drive.writeFile(duplicateName, await drive.readFile(name));
  await drive.removeFile(name);

  await syncTablets(second);
  expect(await listDriveNames(drive)).toEqual([duplicateName]);
  await resolvePrompt(second, ConflictChoice.KEEP_REMOTE);
  await syncTablets(second);

  expect(await listDriveNames(drive)).toEqual([name]);
  expect(await readLibraryStrokeIds(second)).toEqual([['a']]);
});

test('scenario 17: a file whose manifest names another document is no duplicate', async () => {
  const {first, id, drive, name} = await launchTabletPair();
  const otherPackage = replaceManifestFields(await drive.readFile(name), {
    documentId: 'other',
  });
  await drive.writeFile(`${id} (1).hopa`, otherPackage);

  await syncTablets(first, first);

  expect(await listDriveNames(drive)).toEqual([`${id} (1).hopa`, name]);
});

test('scenario 18: a package with a higher formatVersion is never overwritten', async () => {
  const {first, id, drive, name} = await launchTabletPair();
  const newerPackage = replaceManifestFields(await drive.readFile(name), {
    formatVersion: 2,
  });
  await drive.writeFile(name, newerPackage);
  await drawStrokes(first, id, ['a']);

  await syncTablets(first);
  jest.setSystemTime(Date.now() + INVALID_PACKAGE_TIMEOUT_MS);
  await syncTablets(first);

  expect(await drive.readFile(name)).toEqual(newerPackage);
  expect(first.root.sync.errorCode).toBe('UPDATE_REQUIRED');
});

test.each([
  ['signing out', tablet => setDriveConditions(tablet, {isSignedOut: true})],
  ['turning sync off', ({root}) => root.settings.update({syncEnabled: false})],
])('scenario 19: a received document opens after %s', async (_, endSync) => {
  const {second, id} = await launchTabletPair();
  await endSync(second);

  await second.root.openReader(id);

  expect(second.root.reader.status).toBe('ready');
});
