import {assignSetFields} from '../../src/utils/ink/document_version';
import {
  failWrites,
  launchWithDocument,
  runDuringNextCommit,
  startAnnotating,
} from '../support/ink';
import {createStroke, drawStroke} from '../support/strokes';

const PDF = {name: 'Review.pdf'};

/** Returns the arguments of `replaceVersion` for an edit on another tablet. */
async function editRemotely({annotations, documentId}, getStrokes) {
  const version = await annotations.readVersion(documentId);
  const {strokes, versionVector} = version.annotationSet;
  const remoteVersion = assignSetFields(
    {...version, title: 'Renamed'},
    {
      strokes: getStrokes(strokes),
      revision: 7,
      versionVector: {...versionVector, other: 7},
      deviceId: 'other',
    },
  );
  return [documentId, JSON.parse(JSON.stringify(remoteVersion)), versionVector];
}

async function applyRemoteEdit(context, getStrokes) {
  const replacement = await editRemotely(context, getStrokes);
  await context.annotations.replaceVersion(...replacement);
}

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

test('a listener hears of a stroke before it is saved', async () => {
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

test('a title that cannot be stored is rejected and forgotten', async () => {
  const {annotations, documentId, fileSystem} = await startAnnotating(PDF);
  const failure = failWrites(fileSystem, 'STORAGE_FULL');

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
  failWrites(fileSystem, 'STORAGE_FULL');

  await expect(annotations.readVersion(documentId)).rejects.toMatchObject({
    code: 'STORAGE_FULL',
  });
});

test('allowUnsaved reads strokes that cannot be saved', async () => {
  const {annotations, documentId, fileSystem, stylus} =
    await startAnnotating(PDF);
  stylus.draw([200, 200]);
  failWrites(fileSystem, 'STORAGE_FULL');

  const version = await annotations.readVersion(documentId, {
    allowUnsaved: true,
  });

  expect(version.annotationSet.strokes).toHaveLength(1);
});

describe('replaceVersion', () => {
  test('stores the version of a closed document exactly as given', async () => {
    const context = await launchWithDocument();
    const [id, version, vector] = await editRemotely(context, () => [
      createStroke(),
    ]);

    await context.annotations.replaceVersion(id, version, vector);

    expect(await context.annotations.readVersion(id)).toEqual(version);
  });

  test('updates an open Reader and the title in the Library', async () => {
    const context = await startAnnotating(PDF);
    const remoteStroke = createStroke();

    await applyRemoteEdit(context, () => [remoteStroke]);

    expect(context.getStrokes()).toEqual([remoteStroke]);
    expect(context.reader.document.title).toBe('Renamed');
  });

  test('refuses when a stroke was saved since the comparison', async () => {
    const context = await launchWithDocument();
    const replacement = await editRemotely(context, () => []);
    const stroke = await drawStroke(context.tablet, context.documentId);

    const isReplaced = await context.annotations.replaceVersion(...replacement);

    expect(isReplaced).toBe(false);
    expect((await context.readStoredSet()).strokes).toEqual([stroke]);
  });

  test('saves a stroke in progress first, and then refuses', async () => {
    const context = await startAnnotating(PDF);
    const replacement = await editRemotely(context, () => []);
    context.stylus.press([200, 200]);

    const isReplaced = context.annotations.replaceVersion(...replacement);
    context.stylus.lift();

    expect(await isReplaced).toBe(false);
    expect((await context.readStoredSet()).strokes).toHaveLength(1);
  });

  test('keeps changes made during its write, as a descendant', async () => {
    const context = await startAnnotating(PDF);
    const {annotationSet, deviceId} = context;
    const [erased, remote, local] = ['erased', 'remote', 'local'].map(id =>
      createStroke({id}),
    );
    annotationSet.addStrokes([erased]);
    await annotationSet.save();
    runDuringNextCommit(context.fileSystem, () => {
      annotationSet.addStrokes([local]);
      annotationSet.removeStrokes([erased]);
      annotationSet.toggleBookmark(1);
    });

    await applyRemoteEdit(context, strokes => [...strokes, remote]);
    await annotationSet.save();

    expect(await context.readStoredSet()).toMatchObject({
      strokes: [remote, local],
      bookmarks: [1],
      revision: 8,
      versionVector: {other: 7, [deviceId]: 2},
    });
  });

  test('leaves the Reader as it was when its write fails', async () => {
    const context = await startAnnotating(PDF);
    context.stylus.draw([200, 200]);
    const replacement = await editRemotely(context, () => []);
    failWrites(context.fileSystem, 'STORAGE_FULL');

    await expect(
      context.annotations.replaceVersion(...replacement),
    ).rejects.toMatchObject({code: 'STORAGE_FULL'});

    expect(context.getStrokes()).toHaveLength(1);
  });
});

describe('after a remote version is applied', () => {
  test('undo removes the local stroke and keeps the remote one', async () => {
    const context = await startAnnotating(PDF);
    const remoteStroke = createStroke();
    context.stylus.draw([200, 200]);
    await applyRemoteEdit(context, strokes => [...strokes, remoteStroke]);

    context.ink.history.undo();

    expect(context.getStrokes()).toEqual([remoteStroke]);
  });

  test('undo and redo do not revive a stroke that it erased', async () => {
    const context = await startAnnotating(PDF);
    context.stylus.draw([200, 200]);
    await applyRemoteEdit(context, () => []);

    context.ink.history.undo();
    context.ink.history.redo();

    expect(context.getStrokes()).toEqual([]);
  });

  test('redo does not duplicate a stroke that it brought back', async () => {
    const context = await startAnnotating(PDF);
    context.stylus.draw([200, 200]);
    const strokes = context.getStrokes();
    context.ink.history.undo();
    await applyRemoteEdit(context, () => strokes);

    context.ink.history.redo();

    expect(context.getStrokes()).toEqual(strokes);
  });
});
