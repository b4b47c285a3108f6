import {CANCELLATION_GRACE_MS} from '../../src/api/EngineConnection';
import {failCalls, suspendNextCall} from '../support/calls';
import {
  createDocumentFile,
  createTextFile,
  getTitles,
  importFile,
  listStorage,
} from '../support/library';
import {launchTablet} from '../support/tablet';

const OVERSIZE_BYTES = 200 * 1024 * 1024 + 1;

test.each([
  ['plain text', 'plain text'],
  ['an empty file', ''],
  ['a truncated zip archive', 'PK\x03\x04truncated'],
  ['a truncated PDF', '%PDF-1.7 truncated'],
])('%s is refused, and storage stays as it was', async (_, content) => {
  const tablet = await launchTablet();
  const storageBefore = await listStorage(tablet);

  const result = await importFile(
    tablet,
    tablet.createSourceFile('Notes.hwp', Buffer.from(content)),
  );

  expect(result).toEqual({fileName: 'Notes.hwp', errorCode: 'FILE_UNREADABLE'});
  expect(await listStorage(tablet)).toEqual(storageBefore);
});

test('a protected HWP file is refused as protected', async () => {
  const tablet = await launchTablet();

  await tablet.importDocument({isProtected: true});

  expect(tablet.root.importer.failures).toEqual([
    {fileName: 'Report.hwp', errorCode: 'DOCUMENT_PROTECTED'},
  ]);
});

test('a file over 200 MB is refused before it is read', async () => {
  const tablet = await launchTablet();
  const sourceFile = {
    ...createTextFile(tablet, 'Scan.pdf'),
    sizeBytes: OVERSIZE_BYTES,
    copyTo: jest.fn(),
  };

  const {errorCode} = await importFile(tablet, sourceFile);

  expect(errorCode).toBe('FILE_TOO_LARGE');
  expect(sourceFile.copyTo).not.toHaveBeenCalled();
});

test('a file over 200 MB is refused when its provider reports no size', async () => {
  const tablet = await launchTablet();
  const sourceFile = tablet.createSourceFile(
    'Scan.pdf',
    new Uint8Array(OVERSIZE_BYTES),
  );

  const {errorCode} = await importFile(tablet, {
    ...sourceFile,
    sizeBytes: null,
  });

  expect(errorCode).toBe('FILE_TOO_LARGE');
});

test.each(['createDirectory', 'writeAllBytes', 'moveFile', 'writeText'])(
  'full storage in %s is reported, and storage stays as it was',
  async methodName => {
    const tablet = await launchTablet();
    const storageBefore = await listStorage(tablet);
    failCalls(tablet.services.fileSystem, methodName, 'STORAGE_FULL');

    const {errorCode} = await importFile(
      tablet,
      createDocumentFile(tablet, 'Plan.hwp'),
    );

    expect(errorCode).toBe('STORAGE_FULL');
    expect(await listStorage(tablet)).toEqual(storageBefore);
  },
);

test('an import whose last write fails is listed, also after a restart', async () => {
  const tablet = await launchTablet();
  failCalls(tablet.environment.documentStorage, 'writeRecord', 'STORAGE_FULL');

  const {id} = await tablet.importDocument();

  const {library} = (await tablet.restart()).root;
  expect(library.getDocument(id).title).toBe('Report');
});

test('a first page that fails to render does not fail the import', async () => {
  const tablet = await launchTablet();
  jest
    .spyOn(tablet.services.engine.methods, 'renderPage')
    .mockRejectedValue(new Error('unreachable'));

  await tablet.importDocument();

  expect(getTitles(tablet)).toEqual(['Report']);
});

test('a refused file is released', async () => {
  const tablet = await launchTablet();
  const sourceFile = {
    ...createTextFile(tablet, 'Notes.hwp'),
    release: jest.fn(),
  };

  await importFile(tablet, sourceFile);

  expect(sourceFile.release).toHaveBeenCalledTimes(1);
});

test('a failure of the picker is reported', async () => {
  const {root, services} = await launchTablet();
  failCalls(services.documentPicker, 'pickFiles', 'STORAGE_FULL');

  await root.importer.pickAndImport();

  expect(root.importer.failures).toEqual([
    {fileName: '', errorCode: 'STORAGE_FULL'},
  ]);
});

test('Cancel ends an import whose copy has stalled', async () => {
  const tablet = await launchTablet();
  const sourceFile = createDocumentFile(tablet, 'Cloud.hwp');
  const copying = suspendNextCall(sourceFile, 'copyTo');
  const result = importFile(tablet, sourceFile);
  await copying;

  tablet.root.importer.cancelImport();

  expect(await result).toEqual({fileName: 'Cloud.hwp', errorCode: 'CANCELLED'});
});

describe('Cancel during a parse that never ends', () => {
  async function cancelBatch(tablet) {
    const {importer} = tablet.root;
    const parsing = suspendNextCall(
      tablet.services.engine.methods,
      'openDocument',
    );
    const results = importer.importFiles([
      createDocumentFile(tablet, 'Slow.hwp'),
      createDocumentFile(tablet, 'Next.hwp'),
    ]);
    await parsing;
    importer.cancelImport();
    return results;
  }

  test('cancels the whole batch without an error message', async () => {
    const tablet = await launchTablet();

    const results = await cancelBatch(tablet);

    expect(results).toEqual([
      {fileName: 'Slow.hwp', errorCode: 'CANCELLED'},
      {fileName: 'Next.hwp', errorCode: 'CANCELLED'},
    ]);
    expect(tablet.root.importer.failures).toEqual([]);
  });

  test('leaves storage as it was', async () => {
    const tablet = await launchTablet();
    const storageBefore = await listStorage(tablet);

    await cancelBatch(tablet);

    expect(await listStorage(tablet)).toEqual(storageBefore);
  });

  test('lets the next import succeed', async () => {
    const tablet = await launchTablet();
    await cancelBatch(tablet);
    await jest.advanceTimersByTimeAsync(CANCELLATION_GRACE_MS);

    await tablet.importDocument();

    expect(getTitles(tablet)).toEqual(['Report']);
  });
});
