import {failCalls} from '../support/calls';
import {
  launchWithDocument,
  runDuringNextCommit,
  startAnnotating,
} from '../support/ink';

const PDF = {name: 'Review.pdf'};

test('two callers share one live set', async () => {
  const {annotations, documentId} = await launchWithDocument();

  const [first, second] = await Promise.all([
    annotations.open(documentId),
    annotations.open(documentId),
  ]);

  expect(first).toBe(second);
});

test('unreadable annotations fail the Reader and stay untouched', async () => {
  const {tablet, documentId, documentDirectory, fileSystem} =
    await launchWithDocument();
  const indexPath = `${documentDirectory}/annotations/index-1.json`;
  await fileSystem.writeText(indexPath, '{"stor');

  await tablet.root.openReader(documentId);
  const {errorCode} = tablet.root.reader;
  await tablet.root.closeReader();

  expect(errorCode).toBe('ANNOTATIONS_UNREADABLE');
  expect(await fileSystem.readText(indexPath)).toBe('{"stor');
});

test('a listener is notified of a stroke before it is saved', async () => {
  const {annotations, stylus} = await startAnnotating(PDF);
  const unsavedFlags = [];
  annotations.subscribe(id =>
    unsavedFlags.push(annotations.hasUnsavedChanges(id)),
  );

  stylus.draw([200, 200]);

  expect(unsavedFlags).toEqual([true]);
});

test('a new title is a new revision', async () => {
  const {annotations, documentId, deviceId} = await launchWithDocument();

  await annotations.setTitle(documentId, '회의 자료');

  expect(await annotations.readSummary(documentId)).toMatchObject({
    title: '회의 자료',
    revision: 1,
    versionVector: {[deviceId]: 1},
  });
});

test('a title that cannot be stored is rejected, and the old one stays', async () => {
  const {annotations, documentId, fileSystem} = await startAnnotating(PDF);
  const failure = failCalls(fileSystem, 'writeText', 'STORAGE_FULL');

  await expect(annotations.setTitle(documentId, 'Plan')).rejects.toMatchObject({
    code: 'STORAGE_FULL',
  });
  failure.mockRestore();

  expect((await annotations.readVersion(documentId)).title).toBe('Review');
});

test('a read waits for the stroke in progress and includes it', async () => {
  const {annotations, documentId, stylus} = await startAnnotating(PDF);
  stylus.press([200, 200]);

  const summary = annotations.readSummary(documentId);
  await annotations.saveAll();
  stylus.lift();

  expect(await summary).toMatchObject({revision: 1, strokeCount: 1});
});

test('a read version holds only the strokes that its vector counts', async () => {
  const {annotations, documentId, fileSystem, stylus} =
    await startAnnotating(PDF);
  stylus.draw([200, 200]);
  runDuringNextCommit(fileSystem, () => stylus.draw([300, 300]));

  const {annotationSet} = await annotations.readVersion(documentId);

  expect(annotationSet.strokes).toHaveLength(1);
  expect(annotations.hasUnsavedChanges(documentId)).toBe(true);
});

test('a read rejects while pending changes cannot be saved', async () => {
  const {annotations, documentId, fileSystem, stylus} =
    await startAnnotating(PDF);
  stylus.draw([200, 200]);
  failCalls(fileSystem, 'writeText', 'STORAGE_FULL');

  await expect(annotations.readVersion(documentId)).rejects.toMatchObject({
    code: 'STORAGE_FULL',
  });
});

test('allowUnsaved reads strokes that cannot be saved', async () => {
  const {annotations, documentId, fileSystem, stylus} =
    await startAnnotating(PDF);
  stylus.draw([200, 200]);
  failCalls(fileSystem, 'writeText', 'STORAGE_FULL');

  const version = await annotations.readVersion(documentId, {
    allowUnsaved: true,
  });

  expect(version.annotationSet.strokes).toHaveLength(1);
});
