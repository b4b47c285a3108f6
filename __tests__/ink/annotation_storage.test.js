import times from 'lodash/times';
import {reassignVersion} from '../../src/utils/ink/document_version';
import {
  ANNOTATION_DIRECTORY,
  createVersion,
  DOCUMENT_DIRECTORY,
  storeVersion,
} from '../support/annotation_storage';
import {createStroke} from '../support/strokes';

/** Adds `stroke` to stored strokes. Returns the stroke ids in each new file. */
async function commitOneStroke(strokes, stroke) {
  const {fileSystem, storage} = await storeVersion(createVersion({strokes}));
  const directory = storage.openDirectory(DOCUMENT_DIRECTORY);
  const {header, pages} = await directory.readContent();
  pages.set(stroke.pageIndex, [...pages.get(stroke.pageIndex), stroke]);
  const writeText = jest.spyOn(fileSystem, 'writeText');
  await directory.commit({header, pages});
  return writeText.mock.calls
    .filter(([path]) => path.includes('/strokes-'))
    .map(([, json]) => JSON.parse(json).map(({id}) => id));
}

test('unknown fields and pages past the last one are kept', async () => {
  const version = {
    ...createVersion({
      layers: ['review'],
      strokes: [
        createStroke({layer: 'review'}),
        createStroke({points: [{x: 0.5, y: 0.5, pressure: 1, t: 0, tilt: 30}]}),
        createStroke({pageIndex: 9000}),
      ],
    }),
    manifestExtras: {author: '김민지'},
  };

  const {storage} = await storeVersion(version);

  expect(await storage.readVersion(DOCUMENT_DIRECTORY)).toEqual(version);
});

test('a save writes only the page that changed', async () => {
  const strokes = times(3, pageIndex => createStroke({pageIndex}));
  const newStroke = createStroke({pageIndex: 1});

  const files = await commitOneStroke(strokes, newStroke);

  expect(files).toEqual([[strokes[1].id, newStroke.id]]);
});

test('one more stroke on a dense page rewrites only its last file', async () => {
  const strokes = times(2010, () => createStroke());

  const files = await commitOneStroke(strokes, createStroke());

  expect(files.map(ids => ids.length)).toEqual([11]);
});

test('a page that spans several files keeps its stroke order', async () => {
  const version = createVersion({strokes: times(600, () => createStroke())});

  const {storage} = await storeVersion(version);

  expect(await storage.readVersion(DOCUMENT_DIRECTORY)).toEqual(version);
});

test('a summary reads the index alone', async () => {
  const strokes = times(3, pageIndex => createStroke({pageIndex}));
  const {fileSystem, storage} = await storeVersion(createVersion({strokes}));
  const readText = jest.spyOn(fileSystem, 'readText');

  const summary = await storage.readSummary(DOCUMENT_DIRECTORY);

  expect(summary).toMatchObject({title: '업무 계획', strokeCount: 3});
  expect(readText.mock.calls).toEqual([
    [`${ANNOTATION_DIRECTORY}/index-1.json`],
  ]);
});

test('a later storage version asks for an update', async () => {
  const {fileSystem, storage} = await storeVersion(createVersion());
  await fileSystem.writeText(
    `${ANNOTATION_DIRECTORY}/index-2.json`,
    '{"storageVersion":2}',
  );

  await expect(storage.readVersion(DOCUMENT_DIRECTORY)).rejects.toMatchObject({
    code: 'UPDATE_REQUIRED',
  });
});

test.each([
  ['index-1.json', ''],
  ['index-1.json', 'null'],
  ['index-1.json', '{"storageVersion":1}'],
  ['strokes-1-0.json', '[{"id":'],
  ['strokes-1-0.json', '[]'],
  ['strokes-1-0.json', '[null, null]'],
  ['strokes-1-0.json', '[{"pageIndex":0,"points":[]}]'],
])('%s holding "%s" is an error, not an empty set', async (name, text) => {
  const {fileSystem, storage} = await storeVersion(
    createVersion({strokes: [createStroke(), createStroke()]}),
  );
  await fileSystem.writeText(`${ANNOTATION_DIRECTORY}/${name}`, text);

  await expect(storage.readVersion(DOCUMENT_DIRECTORY)).rejects.toMatchObject({
    code: 'ANNOTATIONS_UNREADABLE',
  });
});

test.each([
  'annotations',
  'annotations/index-1.json',
  'annotations/strokes-1-0.json',
])('a missing %s is an error, not an empty set', async path => {
  const {fileSystem, storage} = await storeVersion(
    createVersion({strokes: [createStroke()]}),
  );
  await fileSystem.remove(`${DOCUMENT_DIRECTORY}/${path}`);

  await expect(storage.readVersion(DOCUMENT_DIRECTORY)).rejects.toMatchObject({
    code: 'ANNOTATIONS_UNREADABLE',
  });
});

test('a reassigned version names the new document in every stroke', () => {
  const version = createVersion({strokes: [createStroke()]});

  expect(reassignVersion(version, 'copy').annotationSet).toMatchObject({
    documentId: 'copy',
    strokes: [{documentId: 'copy'}],
  });
});
