import isEqual from 'lodash/isEqual';
import uniqWith from 'lodash/uniqWith';
import {ConflictChoice} from '../../src/utils/sync/conflict_resolution';
import {interceptNextCall, suspendNextCall} from '../support/calls';
import {launchKillableTablet} from '../support/killable_tablet';
import {getTitles} from '../support/library';
import {createStroke} from '../support/strokes';
import {
  drawStrokes,
  getSyncState,
  launchConflictingPair,
  launchTabletPair,
  readLibraryStrokeIds,
  readStrokeIds,
  resolvePrompt,
  setOnline,
  syncTablets,
} from '../support/sync';

// Scenario 7 runs once for each I/O call of a sync.
const EVERY_STEP_TIMEOUT_MS = 180000;

test('scenario 1: offline edits with unequal save counts conflict on one tablet', async () => {
  const {first, second, id} = await launchTabletPair();
  await Promise.all([setOnline(first, false), setOnline(second, false)]);
  await drawStrokes(first, id, ['a1', 'a2', 'a3']);
  await drawStrokes(second, id, ['b']);

  await setOnline(first, true);
  await setOnline(second, true);

  expect(getSyncState(first, id)).toBe('synced');
  expect(getSyncState(second, id)).toBe('conflict');
  expect(await readStrokeIds(second, id)).toEqual(['b']);
});

test('scenario 2: a tablet that reconnects compares before it uploads', async () => {
  const {first, second, id, drive, name} = await launchTabletPair();
  await setOnline(second, false);
  await drawStrokes(second, id, ['b1', 'b2']);
  await drawStrokes(first, id, ['a']);
  await syncTablets(first);
  const unseenPackage = await drive.readFile(name);

  await setOnline(second, true);

  expect(await drive.readFile(name)).toEqual(unseenPackage);
});

test('scenario 3: a synced tablet detects that its upload was overwritten', async () => {
  const {first, second, id} = await launchTabletPair();
  await drawStrokes(first, id, ['a']);
  await drawStrokes(second, id, ['b']);
  interceptNextCall(second.services.cloudDrive, 'upload', () =>
    syncTablets(first),
  );
  await syncTablets(second);
  expect(getSyncState(first, id)).toBe('synced');

  await syncTablets(first);

  expect(getSyncState(first, id)).toBe('conflict');
});

test('scenario 4: an older package on the drive is uploaded again', async () => {
  const {first, second, id, drive, name} = await launchTabletPair();
  const olderPackage = await drive.readFile(name);
  await drawStrokes(first, id, ['a']);
  await syncTablets(first, first);
  await drive.writeFile(name, olderPackage);

  await syncTablets(first, second);

  expect(await readStrokeIds(second, id)).toEqual(['a']);
});

test('scenario 5: a stroke drawn during an upload leaves the document pending', async () => {
  const {first, id} = await launchTabletPair();
  await drawStrokes(first, id, ['a1']);
  interceptNextCall(first.services.cloudDrive, 'upload', () =>
    drawStrokes(first, id, ['a2']),
  );

  await syncTablets(first);

  expect(getSyncState(first, id)).toBe('pending');
});

test('scenario 6: a stroke that is unsaved when a download arrives is compared', async () => {
  const {first, second, id} = await launchTabletPair();
  const annotationSet = await second.root.annotations.open(id);
  await drawStrokes(first, id, ['a']);
  interceptNextCall(second.services.cloudDrive, 'download', () =>
    annotationSet.addStrokes([createStroke({id: 'b'})]),
  );

  await syncTablets(first, second);

  expect(getSyncState(second, id)).toBe('conflict');
  expect(await readStrokeIds(second, id)).toEqual(['b']);
});

test('scenario 6: an open Reader shows the applied changes', async () => {
  const {first, second, id} = await launchTabletPair();
  await second.root.openReader(id);
  await drawStrokes(first, id, ['a']);

  await syncTablets(first, second);

  expect(second.root.reader.annotationSet.getPageStrokes(0)).toMatchObject([
    {id: 'a'},
  ]);
});

/** Kills a tablet that has an edit to send, and an edit and a document to receive. */
async function syncWithKill(callCount) {
  const {first, second, id} = await launchTabletPair();
  const minutes = await second.importDocument({name: 'Minutes.hwp'});
  await first.importDocument({name: 'Form.hwp'});
  await drawStrokes(first, id, ['a']);
  await first.root.library.renameDocument(id, 'Review');
  second.stop();
  const killable = await launchKillableTablet(second.services);
  await syncTablets(killable, first);
  await drawStrokes(killable, minutes.id, ['b']);
  const result = await killable.killDuring(
    killable.root.sync.syncNow,
    callCount,
  );
  return {...result, first};
}

/** Kills a sync at each of its calls in turn. Returns the distinct end states. */
async function killSyncAtEachCall() {
  const endStates = [];
  for (let callCount = 0, isDone = false; !isDone; callCount += 1) {
    const {first, tablet, wasInterrupted} = await syncWithKill(callCount);
    await syncTablets(tablet, first);
    endStates.push({
      strokeIds: await readLibraryStrokeIds(tablet),
      otherTabletStrokeIds: await readLibraryStrokeIds(first),
      titles: getTitles(tablet).sort(),
      status: tablet.root.sync.status,
    });
    isDone = !wasInterrupted;
  }
  return uniqWith(endStates, isEqual);
}

test(
  'scenario 7: a sync that is killed at any step finishes after the launch',
  async () => {
    expect(await killSyncAtEachCall()).toEqual([
      {
        strokeIds: [[], ['a'], ['b']],
        otherTabletStrokeIds: [[], ['a'], ['b']],
        titles: ['Form', 'Minutes', 'Review'],
        status: 'synced',
      },
    ]);
  },
  EVERY_STEP_TIMEOUT_MS,
);

test.each([
  [ConflictChoice.KEEP_LOCAL, ['b']],
  [ConflictChoice.KEEP_REMOTE, ['a']],
])(
  'scenario 8: %s converges, and the conflict does not return',
  async (choice, expectedIds) => {
    const {first, second, id} = await launchConflictingPair();

    await resolvePrompt(second, choice);
    await syncTablets(first, second, first);

    expect(await readLibraryStrokeIds(first)).toEqual([expectedIds]);
    expect(await readLibraryStrokeIds(second)).toEqual([expectedIds]);
    expect(getSyncState(first, id)).toBe('synced');
    expect(getSyncState(second, id)).toBe('synced');
  },
);

test('scenario 9: a change that arrives while the prompt is open is not discarded', async () => {
  const {first, second, id} = await launchConflictingPair();
  await drawStrokes(first, id, ['unseen']);
  await syncTablets(first, second);

  await resolvePrompt(second, ConflictChoice.KEEP_LOCAL);
  await syncTablets(first);

  expect(getSyncState(second, id)).toBe('conflict');
  expect(await readStrokeIds(first, id)).toEqual(['a', 'unseen']);
});

test('scenario 10: an interrupted "Keep both" ends with each version once', async () => {
  const {first, second} = await launchConflictingPair();
  const interruption = suspendNextCall(
    second.root.annotations,
    'replaceVersion',
  );
  resolvePrompt(second, ConflictChoice.KEEP_BOTH);
  await interruption;
  const restarted = await second.restart();

  await resolvePrompt(restarted, ConflictChoice.KEEP_BOTH);
  await syncTablets(first);

  expect(await readLibraryStrokeIds(first)).toEqual([['a'], ['b']]);
});

test('scenario 10: "Keep both" on both tablets ends with each version once', async () => {
  const {first, second, drive, name} = await launchConflictingPair();
  const firstPackage = await drive.readFile(name);
  await drive.removeFile(name);
  await syncTablets(second, first);
  await setOnline(first, false);
  await drive.writeFile(name, firstPackage);
  await syncTablets(second);

  await resolvePrompt(first, ConflictChoice.KEEP_BOTH);
  await resolvePrompt(second, ConflictChoice.KEEP_BOTH);
  await setOnline(first, true);
  await syncTablets(second);

  expect(await readLibraryStrokeIds(first)).toEqual([['a'], ['b']]);
  expect(await readLibraryStrokeIds(second)).toEqual([['a'], ['b']]);
  expect(first.root.sync.status).toBe('synced');
});
