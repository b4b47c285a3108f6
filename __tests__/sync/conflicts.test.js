import {ConflictChoice} from '../../src/utils/sync/conflict_resolution';
import {failCalls} from '../support/calls';
import {getTitles} from '../support/library';
import {
  drawStrokes,
  getSyncState,
  launchConflictingPair,
  launchTabletPair,
  readLibraryStrokeIds,
  resolvePrompt,
  setOnline,
  syncTablets,
  waitForConflictPrompt,
} from '../support/sync';

test('the same change on both tablets is no conflict', async () => {
  const {first, second, id} = await launchTabletPair();
  await first.root.library.renameDocument(id, 'Review');
  await second.root.library.renameDocument(id, 'Review');

  await syncTablets(first, second, first);

  expect([getSyncState(first, id), getSyncState(second, id)]).toEqual([
    'synced',
    'synced',
  ]);
});

test('the prompt waits until the Reader closes', async () => {
  const {first, second, id} = await launchTabletPair();
  await second.root.openReader(id);
  await drawStrokes(first, id, ['a']);
  await drawStrokes(second, id, ['b']);
  await syncTablets(first, second, second);
  expect(second.root.sync.conflicts.prompt).toBeNull();

  await second.root.closeReader();

  expect(await waitForConflictPrompt(second)).toMatchObject({documentId: id});
});

test('a postponed conflict does not prompt again by itself', async () => {
  const {second, id} = await launchConflictingPair();

  second.root.sync.conflicts.postponePrompt();
  await drawStrokes(second, id, ['later']);
  await syncTablets(second, second);

  expect(second.root.sync.conflicts.prompt).toBeNull();
  expect(getSyncState(second, id)).toBe('conflict');
});

test('a reopened prompt includes the strokes drawn since it was postponed', async () => {
  const {first, second, id} = await launchConflictingPair();
  second.root.sync.conflicts.postponePrompt();
  await drawStrokes(second, id, ['later']);

  await second.root.sync.showConflict(id);
  await resolvePrompt(second, ConflictChoice.KEEP_LOCAL);
  await syncTablets(first);

  expect(await readLibraryStrokeIds(first)).toEqual([['b', 'later']]);
});

test('a choice does not discard a local stroke that the prompt did not show', async () => {
  const {second, id} = await launchConflictingPair();
  await drawStrokes(second, id, ['unseen']);

  await resolvePrompt(second, ConflictChoice.KEEP_REMOTE);

  expect(await readLibraryStrokeIds(second)).toEqual([['b', 'unseen']]);
  expect(getSyncState(second, id)).toBe('conflict');
});

test('"Keep both" numbers the title of the copy', async () => {
  const {second} = await launchConflictingPair();

  await resolvePrompt(second, ConflictChoice.KEEP_BOTH);

  expect(getTitles(second).sort()).toEqual(['Report', 'Report (2)']);
});

test('a choice that cannot be stored keeps the prompt open with the error', async () => {
  const {second, id} = await launchConflictingPair();
  failCalls(second.services.fileSystem, 'copyFile', 'STORAGE_FULL');

  await resolvePrompt(second, ConflictChoice.KEEP_BOTH);

  const {prompt, errorCode} = second.root.sync.conflicts;
  expect([prompt.documentId, errorCode]).toEqual([id, 'STORAGE_FULL']);
  expect(await readLibraryStrokeIds(second)).toEqual([['b']]);
});

test('deleting a document in conflict keeps the version of the other tablet', async () => {
  const {second, id} = await launchConflictingPair();

  await second.root.library.deleteDocument(id);
  await syncTablets(second);

  expect(await readLibraryStrokeIds(second)).toEqual([['a']]);
});

test('opening a conflict after an offline restart asks for a connection', async () => {
  const {second, id} = await launchConflictingPair();
  const showMessage = jest.spyOn(second.services.toast, 'showMessage');
  await setOnline(second, false);
  const restarted = await second.restart();

  await restarted.root.sync.showConflict(id);

  expect(showMessage).toHaveBeenCalledWith(
    'Connect to your cloud drive to compare the two versions',
  );
});
