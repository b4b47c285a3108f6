import times from 'lodash/times';
import {splitVersion} from '../../src/utils/ink/document_version';
import {
  ANNOTATION_DIRECTORY,
  createVersion,
  DOCUMENT_DIRECTORY,
  storeVersion,
} from '../support/annotation_storage';
import {createStroke} from '../support/strokes';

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
