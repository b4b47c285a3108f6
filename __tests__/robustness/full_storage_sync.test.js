import {failEachWrite, fillStorage} from '../support/full_storage';
import {getTitles} from '../support/library';
import {
  drawStrokes,
  launchConflictingPair,
  launchTabletPair,
  readLibraryStrokeIds,
  resolvePrompt,
  syncTablets,
  waitForSync,
} from '../support/sync';

async function restartAndSync(tablet) {
  const restarted = await tablet.restart();
  await syncTablets(restarted);
  return restarted;
}

// The last write of a run only stores the badge, so its failure is no error.
describe('whichever write finds storage full', () => {
  test('an upload reports it, and is made once there is space', async () => {
    const results = await failEachWrite(async runUntilFull => {
      const {first, second, id} = await launchTabletPair();
      await drawStrokes(first, id, ['a']);

      await runUntilFull(first, () => syncTablets(first));
      const {errorCode} = first.root.sync;
      await syncTablets(first, second);

      return [errorCode, await readLibraryStrokeIds(second)];
    });

    expect(results).toEqual([
      ['STORAGE_FULL', [['a']]],
      [undefined, [['a']]],
    ]);
  });

  test('a received change reports it, and is applied once there is space', async () => {
    const results = await failEachWrite(async runUntilFull => {
      const {first, second, id} = await launchTabletPair();
      await drawStrokes(first, id, ['a']);
      await syncTablets(first);

      await runUntilFull(second, () => syncTablets(second));
      const {errorCode} = second.root.sync;
      await syncTablets(second);

      return [errorCode, await readLibraryStrokeIds(second)];
    });

    expect(results).toEqual([['STORAGE_FULL', [['a']]]]);
  });

  test('a new document reports it, and is downloaded once there is space', async () => {
    const results = await failEachWrite(async runUntilFull => {
      const {first, second} = await launchTabletPair();
      await first.importDocument({name: 'Plan.hwp'});
      await syncTablets(first);

      await runUntilFull(second, () => syncTablets(second));
      const {errorCode} = second.root.sync;
      await syncTablets(second);

      return [errorCode, getTitles(second).sort()];
    });

    expect(results).toEqual([
      ['STORAGE_FULL', ['Plan', 'Report']],
      [undefined, ['Plan', 'Report']],
    ]);
  });

  test('"Keep both" loses the strokes of neither tablet', async () => {
    const results = await failEachWrite(async runUntilFull => {
      const {first, second} = await launchConflictingPair();

      await runUntilFull(second, () => resolvePrompt(second, 'keepBoth'));
      await waitForSync(second);
      const tablets = [
        await restartAndSync(second),
        await restartAndSync(first),
      ];

      const strokeIds = await Promise.all(tablets.map(readLibraryStrokeIds));
      return new Set(strokeIds.flat(2));
    });

    expect(results).toEqual([new Set(['a', 'b'])]);
  });
});

test('a document that was deleted to free storage stays deleted after a restart', async () => {
  const {first, id} = await launchTabletPair();
  const {fileSystem} = first.services;
  const {remove} = fileSystem;
  const {freeStorage} = fillStorage(first);
  fileSystem.remove = path => remove(path).then(freeStorage);

  await first.root.library.deleteDocument(id);

  expect(getTitles(await restartAndSync(first))).toEqual([]);
});

test('a delete that could not be recorded is recorded by the next sync', async () => {
  const {first, id} = await launchTabletPair();
  await first.root.settings.update({syncEnabled: false});
  const setItem = jest.spyOn(first.services.keyValueStore, 'setItem');
  setItem.mockRejectedValue(new Error('disk is full'));
  await first.root.library.deleteDocument(id);

  setItem.mockRestore();
  await first.root.settings.update({syncEnabled: true});
  await waitForSync(first);

  expect(getTitles(await restartAndSync(first))).toEqual([]);
});
