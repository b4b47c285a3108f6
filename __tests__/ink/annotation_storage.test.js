import times from 'lodash/times';
import AnnotationStorage from '../../src/api/AnnotationStorage';
import {
  assignSetFields,
  createEmptyVersion,
  reassignVersion,
  splitVersion,
} from '../../src/utils/ink/document_version';
import {createMemoryFileSystem} from '../support/services';
import {createStroke} from '../support/strokes';

const DOCUMENT_DIRECTORY = '/documents/report';
const ANNOTATION_DIRECTORY = `${DOCUMENT_DIRECTORY}/annotations`;

function createVersion(fields) {
  const emptyVersion = createEmptyVersion({
    documentId: 'report',
    title: '업무 계획',
    deviceId: 'tablet',
  });
  return assignSetFields(emptyVersion, fields);
}

async function storeVersion(version) {
  const fileSystem = createMemoryFileSystem();
  const storage = new AnnotationStorage({fileSystem});
  await storage.writeVersion(DOCUMENT_DIRECTORY, version);
  return {fileSystem, storage};
}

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

test('files of storage version 1 load', async () => {
  const {fileSystem, storage} = await storeVersion(createVersion());
  await fileSystem.writeText(
    `${ANNOTATION_DIRECTORY}/strokes-6-0.json`,
    '[{"id":"a","pageIndex":2,"points":[0.5,0.25,1,0]}]',
  );
  await fileSystem.writeText(
    `${ANNOTATION_DIRECTORY}/index-7.json`,
    '{"storageVersion":1,"header":{"title":"Plan","annotationSet":{"revision":4}},"strokeCount":1,"files":["strokes-6-0.json"]}',
  );

  expect(await storage.readVersion(DOCUMENT_DIRECTORY)).toEqual({
    title: 'Plan',
    annotationSet: {
      revision: 4,
      strokes: [
        {id: 'a', pageIndex: 2, points: [{x: 0.5, y: 0.25, pressure: 1, t: 0}]},
      ],
    },
  });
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

describe('an interrupted save', () => {
  const strokes = times(3, pageIndex => createStroke({pageIndex}));
  const VERSIONS = {
    previous: createVersion({revision: 1, strokes}),
    // The first page is unchanged, the second grows, the third is erased.
    next: createVersion({
      revision: 2,
      strokes: [
        strokes[0],
        strokes[1],
        createStroke({pageIndex: 1}),
        createStroke({pageIndex: 5}),
      ],
    }),
  };

  const INTERRUPTIONS = {
    before: async () => {},
    during: (run, path, text) => run(path, text.slice(0, text.length / 2)),
    after: (run, ...parameters) => run(...parameters),
  };

  // The operations are three writes, the rename, and three removals.
  const CASES = [
    ...[0, 1, 2].flatMap(index => [
      ['before', index, 'previous'],
      ['during', index, 'previous'],
      ['after', index, 'previous'],
    ]),
    ['before', 3, 'previous'],
    ['after', 3, 'next'],
    ...[4, 5, 6].flatMap(index => [
      ['before', index, 'next'],
      ['after', index, 'next'],
    ]),
  ];

  /** The operation at `failureIndex` is interrupted, and no later one runs. */
  async function interruptSave(timing, failureIndex) {
    const {fileSystem, storage} = await storeVersion(createVersion());
    const directory = storage.openDirectory(DOCUMENT_DIRECTORY);
    await directory.commit(splitVersion(VERSIONS.previous));
    const operationNames = [];
    const spies = ['writeText', 'moveFile', 'remove'].map(name => {
      const run = fileSystem[name];
      return jest
        .spyOn(fileSystem, name)
        .mockImplementation(async (...parameters) => {
          const index = operationNames.push(name) - 1;
          if (index < failureIndex) {
            return run(...parameters);
          }
          if (index === failureIndex) {
            await INTERRUPTIONS[timing](run, ...parameters);
          }
          throw new Error(`${name} was interrupted`);
        });
    });
    await Promise.allSettled([directory.commit(splitVersion(VERSIONS.next))]);
    spies.forEach(spy => spy.mockRestore());
    return {fileSystem, storage, directory, operationNames};
  }

  test('is tried at every operation of a save', async () => {
    const {operationNames} = await interruptSave('before', Infinity);

    expect(operationNames).toEqual([
      ...['writeText', 'writeText', 'writeText', 'moveFile'],
      ...['remove', 'remove', 'remove'],
    ]);
  });

  test.each(CASES)(
    '%s operation %i leaves the whole %s version',
    async (timing, failureIndex, expectedName) => {
      const {storage} = await interruptSave(timing, failureIndex);

      expect(await storage.readVersion(DOCUMENT_DIRECTORY)).toEqual(
        VERSIONS[expectedName],
      );
    },
  );

  test.each(CASES)(
    '%s operation %i can be retried',
    async (timing, failureIndex) => {
      const {storage, directory} = await interruptSave(timing, failureIndex);

      await directory.commit(splitVersion(VERSIONS.next));

      expect(await storage.readVersion(DOCUMENT_DIRECTORY)).toEqual(
        VERSIONS.next,
      );
    },
  );

  test.each(CASES)(
    '%s operation %i leaves no file past the next launch and save',
    async (timing, failureIndex) => {
      const {fileSystem, storage} = await interruptSave(timing, failureIndex);

      await storage.writeVersion(DOCUMENT_DIRECTORY, createVersion());

      expect(await fileSystem.listFilePaths(ANNOTATION_DIRECTORY)).toEqual([
        expect.stringMatching(/index-\d\.json$/),
      ]);
    },
  );
});
