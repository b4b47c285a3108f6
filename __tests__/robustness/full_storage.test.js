import {zipSync} from 'fflate';
import {RenderPriority} from '../../src/api/RenderQueue';
import {getErrorCode} from '../../src/utils/errors';
import {failEachWrite, fillStorage} from '../support/full_storage';
import {
  createDocumentFile,
  exportToFiles,
  getTitles,
  importFile,
  listStorage,
} from '../support/library';
import {createPackageEntries, importPackage} from '../support/packages';
import {createStroke, drawStroke} from '../support/strokes';
import {readLibraryStrokeIds, readStrokeIds} from '../support/sync';
import {launchTablet} from '../support/tablet';

/** A tablet with the document "Report", which has the stroke "a". */
async function launchAnnotatedTablet() {
  const tablet = await launchTablet();
  const {id} = await tablet.importDocument();
  await drawStroke(tablet, id, {id: 'a'});
  return {tablet, id};
}

describe('whichever write finds storage full', () => {
  test('an import is either reported or complete after a restart', async () => {
    const results = await failEachWrite(async runUntilFull => {
      const tablet = await launchTablet();
      const file = createDocumentFile(tablet, 'Plan.hwp');

      const {errorCode} = await runUntilFull(tablet, () =>
        importFile(tablet, file),
      );

      return [errorCode, getTitles(await tablet.restart())];
    });

    expect(results).toEqual([
      ['STORAGE_FULL', []],
      [undefined, ['Plan']],
    ]);
  });

  test('a package is either reported or complete after a restart', async () => {
    const results = await failEachWrite(async runUntilFull => {
      const tablet = await launchTablet();

      const {errorCode} = await runUntilFull(tablet, () =>
        importPackage(tablet, zipSync(createPackageEntries())),
      );

      return [errorCode, await readLibraryStrokeIds(await tablet.restart())];
    });

    expect(results).toEqual([
      ['STORAGE_FULL', []],
      [undefined, [['a']]],
    ]);
  });

  test('a failed save keeps the stored strokes, and its retry adds the new one', async () => {
    const results = await failEachWrite(async runUntilFull => {
      const {tablet, id} = await launchAnnotatedTablet();
      const annotationSet = await tablet.root.annotations.open(id);
      annotationSet.addStrokes([createStroke({id: 'b'})]);

      await runUntilFull(tablet, annotationSet.save);
      const {saveErrorCode} = annotationSet;
      const storedIds = await readStrokeIds(await tablet.restart(), id);
      await annotationSet.save();

      const retriedIds = await readStrokeIds(await tablet.restart(), id);
      return [saveErrorCode, storedIds, retriedIds];
    });

    expect(results).toEqual([['STORAGE_FULL', ['a'], ['a', 'b']]]);
  });

  test('a rename is either stored or reported, and the strokes stay', async () => {
    const results = await failEachWrite(async runUntilFull => {
      const {tablet, id} = await launchAnnotatedTablet();

      const errorCode = await runUntilFull(tablet, () =>
        tablet.root.library.renameDocument(id, 'Plan').catch(getErrorCode),
      );

      const restarted = await tablet.restart();
      await restarted.root.openReader(id);
      return [
        errorCode,
        getTitles(restarted),
        await readStrokeIds(restarted, id),
      ];
    });

    expect(results).toEqual([
      ['STORAGE_FULL', ['Report'], ['a']],
      [undefined, ['Plan'], ['a']],
    ]);
  });

  test('a delete frees all files of its document', async () => {
    const results = await failEachWrite(async runUntilFull => {
      const {tablet, id} = await launchAnnotatedTablet();

      await runUntilFull(tablet, () => tablet.root.library.deleteDocument(id));

      const {fileSystem, paths} = tablet.environment;
      return fileSystem.listFilePaths(paths.libraryDirectory);
    });

    expect(results).toEqual([[]]);
  });

  test.each(['exportOriginal', 'exportPackage'])(
    '%s reports it and delivers nothing',
    async actionName => {
      const results = await failEachWrite(async runUntilFull => {
        const {tablet, id} = await launchAnnotatedTablet();
        const storageBefore = await listStorage(tablet);

        const file = await runUntilFull(tablet, () =>
          exportToFiles(tablet, actionName, id),
        );

        expect(await listStorage(tablet)).toEqual(storageBefore);
        return [tablet.root.exporter.failure?.errorCode, file];
      });

      expect(results).toEqual([['STORAGE_FULL', null]]);
    },
  );

  test('a page reports it, and renders once there is space', async () => {
    const request = {
      pageIndex: 1,
      scale: 1,
      priority: RenderPriority.NEXT_PAGE,
    };
    const results = await failEachWrite(async runUntilFull => {
      const {tablet, id} = await launchAnnotatedTablet();
      const session = tablet.root.library.getDocument(id).createSession();

      const errorCode = await runUntilFull(tablet, () =>
        session.requestImage(request).catch(getErrorCode),
      );

      return [errorCode, await session.requestImage(request)];
    });

    expect(results).toEqual([
      ['STORAGE_FULL', expect.stringMatching(/^file:/)],
    ]);
  });

  test('the text of a document can be searched', async () => {
    const results = await failEachWrite(async runUntilFull => {
      const {tablet, id} = await launchAnnotatedTablet();
      const session = tablet.root.library.getDocument(id).createSession();

      return runUntilFull(tablet, () => session.readPageTexts());
    });

    expect(results).toEqual([['Report.hwp 1', 'Report.hwp 2', 'Report.hwp 3']]);
  });
});

describe('on storage that is full although the system removed the caches', () => {
  async function relaunchOnFullStorage() {
    const {tablet, id} = await launchAnnotatedTablet();
    const {fileSystem} = tablet.services;
    await fileSystem.remove(fileSystem.cacheDirectory);
    const {freeStorage} = fillStorage(tablet);
    return {tablet: await tablet.restart(), id, freeStorage};
  }

  test('the app launches with its Library', async () => {
    const {tablet} = await relaunchOnFullStorage();

    expect(tablet.root.isReady).toBe(true);
    expect(getTitles(tablet)).toEqual(['Report']);
  });

  test('a delete frees the files of its document', async () => {
    const {tablet, id} = await relaunchOnFullStorage();
    const {fileSystem, paths} = tablet.environment;

    await tablet.root.library.deleteDocument(id);

    expect(await fileSystem.listFilePaths(paths.libraryDirectory)).toEqual([]);
  });

  test('an import works without a restart once there is space', async () => {
    const {tablet, freeStorage} = await relaunchOnFullStorage();

    freeStorage();
    await tablet.importDocument({name: 'Plan.hwp'});

    expect(getTitles(tablet).sort()).toEqual(['Plan', 'Report']);
  });
});
