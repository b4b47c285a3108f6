import {assignSetFields} from '../../src/utils/ink/document_version';
import {failCalls} from '../support/calls';
import {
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
    failCalls(context.fileSystem, 'writeText', 'STORAGE_FULL');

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

  test('undo and redo do not restore a stroke that it erased', async () => {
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
