import {failCalls, flushPromises} from '../support/calls';
import {
  launchWithDocument,
  runDuringNextCommit,
  startAnnotating,
} from '../support/ink';
import {createStroke} from '../support/strokes';

async function openSet() {
  const context = await launchWithDocument();
  const annotationSet = await context.annotations.open(context.documentId);
  return {...context, annotationSet};
}

test.each([
  [999, 0],
  [1000, 1],
])('%i ms after a stroke, %i strokes are stored', async (delayMs, count) => {
  const {annotationSet, readStoredSet} = await openSet();

  annotationSet.addStrokes([createStroke()]);
  await jest.advanceTimersByTimeAsync(delayMs);

  expect((await readStoredSet()).strokes).toHaveLength(count);
});

test('continuous writing is saved after 10 seconds', async () => {
  const {annotationSet, readStoredSet} = await openSet();

  annotationSet.addStrokes([createStroke()]);
  setInterval(() => annotationSet.addStrokes([createStroke()]), 300);
  await jest.advanceTimersByTimeAsync(10000);

  expect((await readStoredSet()).strokes).toHaveLength(34);
});

test('leaving the Reader saves the stroke that is still being drawn', async () => {
  const {root, stylus, readStoredSet} = await startAnnotating();
  stylus.press([200, 200]);

  await root.closeReader();

  expect((await readStoredSet()).strokes).toHaveLength(1);
});

test('going to the background saves at once, even mid-stroke', async () => {
  const {root, stylus, readStoredSet} = await startAnnotating();
  stylus.draw([100, 100]);
  stylus.press([200, 200]);

  root.setAppActive(false);
  stylus.cancel();
  await flushPromises();

  expect((await readStoredSet()).strokes).toHaveLength(2);
});

test('each save increments the revision and this device’s counter', async () => {
  const {annotationSet, deviceId, readStoredSet} = await openSet();

  annotationSet.addStrokes([createStroke()]);
  await annotationSet.save();
  annotationSet.toggleBookmark(2);
  await annotationSet.save();

  expect(await readStoredSet()).toMatchObject({
    revision: 2,
    versionVector: {[deviceId]: 2},
    deviceId,
  });
});

test('a save without changes keeps the revision', async () => {
  const {annotationSet, readStoredSet} = await openSet();

  annotationSet.removeStrokes([createStroke()]);
  await annotationSet.save();

  expect((await readStoredSet()).revision).toBe(0);
});

test('changes made during a save become the next revision', async () => {
  const {annotationSet, fileSystem, readStoredSet} = await openSet();
  const strokes = [createStroke(), createStroke()];
  annotationSet.addStrokes([strokes[0]]);
  runDuringNextCommit(fileSystem, () => {
    annotationSet.addStrokes([strokes[1]]);
    annotationSet.toggleBookmark(1);
  });

  await jest.advanceTimersByTimeAsync(2000);

  expect(await readStoredSet()).toMatchObject({
    revision: 2,
    strokes,
    bookmarks: [1],
  });
});

test('a failed save is reported and keeps the strokes in memory', async () => {
  const {annotationSet, fileSystem} = await openSet();
  failCalls(fileSystem, 'writeText', 'STORAGE_FULL');

  annotationSet.addStrokes([createStroke()]);
  await jest.advanceTimersByTimeAsync(1000);

  expect(annotationSet.saveErrorCode).toBe('STORAGE_FULL');
  expect(annotationSet.getPageStrokes(0)).toHaveLength(1);
});

test('a failed save is retried until it succeeds, as one revision', async () => {
  const {annotationSet, fileSystem, readStoredSet} = await openSet();
  const stroke = createStroke();
  const failure = failCalls(fileSystem, 'writeText', 'STORAGE_FULL');
  annotationSet.addStrokes([stroke]);
  await jest.advanceTimersByTimeAsync(12000);

  failure.mockRestore();
  await jest.advanceTimersByTimeAsync(5000);

  expect(await readStoredSet()).toMatchObject({revision: 1, strokes: [stroke]});
  expect(annotationSet.saveErrorCode).toBeNull();
});

describe('when the save on closing fails', () => {
  async function closeWithFailure() {
    const context = await openSet();
    const stroke = createStroke();
    const failure = failCalls(context.fileSystem, 'writeText', 'IO_FAILED');
    const showMessage = jest.spyOn(
      context.tablet.services.toast,
      'showMessage',
    );
    context.annotationSet.addStrokes([stroke]);
    await context.annotations.close(context.documentId);
    failure.mockRestore();
    return {...context, stroke, showMessage};
  }

  test('the user is told', async () => {
    const {showMessage} = await closeWithFailure();

    expect(showMessage).toHaveBeenCalledWith(
      'Annotations are not saved yet. Keep Galpi open while it tries again.',
    );
  });

  test('the retry still runs', async () => {
    const {stroke, readStoredSet} = await closeWithFailure();

    await jest.advanceTimersByTimeAsync(5000);

    expect((await readStoredSet()).strokes).toEqual([stroke]);
  });

  test('reopening shows the unsaved strokes', async () => {
    const {annotations, documentId, stroke} = await closeWithFailure();

    const annotationSet = await annotations.open(documentId);

    expect(annotationSet.getPageStrokes(0)).toEqual([stroke]);
  });

  test('deleting the document ends the retries', async () => {
    const {tablet, documentId, fileSystem} = await closeWithFailure();
    await tablet.root.library.removeDocument(documentId);
    const listDirectory = jest.spyOn(fileSystem, 'listDirectory');

    await jest.advanceTimersByTimeAsync(20000);

    expect(listDirectory).not.toHaveBeenCalledWith(
      expect.stringContaining(documentId),
    );
  });
});

test('saveAll resolves to false while a save fails', async () => {
  const {annotations, annotationSet, fileSystem} = await openSet();
  failCalls(fileSystem, 'writeText', 'IO_FAILED');
  annotationSet.addStrokes([createStroke()]);

  expect(await annotations.saveAll()).toBe(false);
});

describe('page text hashes', () => {
  async function drawAndWait(context) {
    context.stylus.draw([200, 200]);
    await jest.advanceTimersByTimeAsync(1000);
    return context.readStoredSet();
  }

  test('are stored with the engine version for an annotated HWP page', async () => {
    const context = await startAnnotating({pages: ['abc', 'def']});

    const storedSet = await drawAndWait(context);

    expect(storedSet.pageTextHashes).toEqual({0: 'ba7816bf8f01cfea'});
    expect(storedSet.engineVersion).toMatch(/^rhwp \d/);
  });

  test('are not stored for a PDF', async () => {
    const context = await startAnnotating({name: 'Review.pdf'});

    const storedSet = await drawAndWait(context);

    expect(storedSet.pageTextHashes).toEqual({});
  });

  test('do not delay a save', async () => {
    const context = await startAnnotating();
    jest
      .spyOn(context.reader.session, 'getTextLayer')
      .mockReturnValue(new Promise(() => {}));

    const storedSet = await drawAndWait(context);

    expect(storedSet.strokes).toHaveLength(1);
  });

  test('start no revision when they arrive after the save', async () => {
    const {annotationSet, readStoredSet} = await openSet();

    annotationSet.addPageTextHash(0, 'ba7816bf8f01cfea', 'rhwp 0.8.6');
    await annotationSet.save();

    expect(await readStoredSet()).toMatchObject({
      revision: 0,
      pageTextHashes: {0: 'ba7816bf8f01cfea'},
    });
  });
});
