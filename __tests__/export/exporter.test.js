import {when} from 'mobx';
import {failCalls} from '../support/calls';
import {
  createPackageFile,
  exportToFiles,
  importFile,
  listStorage,
} from '../support/library';
import {createStroke} from '../support/strokes';
import {launchTablet} from '../support/tablet';

const HOUR_MS = 60 * 60 * 1000;

let tablet;
let exporter;
let fileSystem;
let document;

beforeEach(async () => {
  tablet = await launchTablet();
  exporter = tablet.root.exporter;
  fileSystem = tablet.services.fileSystem;
  document = await tablet.importDocument();
});

function listStagedCopies() {
  return fileSystem.listFilePaths(tablet.environment.paths.exportDirectory);
}

function shareOriginal() {
  const result = exporter.exportOriginal(document.id);
  exporter.answerPrompt({destination: 'shareSheet'});
  return result;
}

function exportPdf(writeFile, choice = {destination: 'files'}) {
  const result = exporter.runExport({
    documentId: document.id,
    extension: 'pdf',
    pageChoice: {annotatedPageCount: 1},
    writeFile,
  });
  exporter.answerPrompt(choice);
  return result;
}

test('the original is exported unchanged, from a copy named after the title', async () => {
  await tablet.root.library.renameDocument(document.id, '1/4분기 보고');

  const file = await exportToFiles(tablet, 'exportOriginal', document.id);

  expect(file).toEqual({
    path: expect.stringMatching(/^\/cache\/exports\/.+\/1_4분기 보고\.hwp$/),
    fileName: '1_4분기 보고.hwp',
    mimeType: 'application/x-hwp',
    bytes: await fileSystem.readAllBytes(document.originalPath),
  });
});

test.each(['exportOriginal', 'exportPackage'])(
  '%s refuses an original whose hash has changed',
  async actionName => {
    await fileSystem.writeText(document.originalPath, 'changed');

    const file = await exportToFiles(tablet, actionName, document.id);

    expect(file).toBeNull();
    expect(exporter.failure.errorCode).toBe('HASH_MISMATCH');
  },
);

test('a package includes a stroke that is not saved yet', async () => {
  const {annotations} = tablet.root;
  const stroke = createStroke({documentId: document.id});
  (await annotations.open(document.id)).addStrokes([stroke]);

  const packageFile = await createPackageFile(tablet, document.id);

  const {documentId} = await importFile(tablet, packageFile, ['importCopy']);
  const {annotationSet} = await annotations.readVersion(documentId);
  expect(annotationSet.strokes).toEqual([{...stroke, documentId}]);
});

test('closing the sheet exports nothing', async () => {
  const writeFile = jest.fn();

  await exportPdf(writeFile, null);

  expect(writeFile).not.toHaveBeenCalled();
});

test('the page choice reaches writeFile', async () => {
  const writeFile = jest.fn().mockResolvedValue();

  await exportPdf(writeFile, {destination: 'files', isAnnotatedOnly: true});

  expect(writeFile).toHaveBeenCalledWith(
    expect.objectContaining({isAnnotatedOnly: true}),
  );
});

test('the progress of writeFile is shown', async () => {
  exportPdf(({onProgress}) => new Promise(() => onProgress(0.4)));

  await when(() => exporter.task?.progress > 0);

  expect(exporter.task).toMatchObject({fileName: 'Report.pdf', progress: 0.4});
});

test('a cancelled export delivers nothing, reports nothing and leaves no file', async () => {
  const isDelivered = await exportPdf(async ({outputPath}) => {
    await fileSystem.writeText(outputPath, 'first page');
    exporter.cancelExport();
  });

  expect(isDelivered).toBe(false);
  expect(exporter.failure).toBeNull();
  expect(await listStagedCopies()).toEqual([]);
});

test('full storage is reported, and storage stays as it was', async () => {
  const storageBefore = await listStorage(tablet);
  failCalls(tablet.services.zipArchive, 'createArchive', 'STORAGE_FULL');

  await exportToFiles(tablet, 'exportPackage', document.id);

  expect(exporter.failure).toEqual({
    fileName: 'Report.hopa',
    errorCode: 'STORAGE_FULL',
  });
  expect(await listStorage(tablet)).toEqual(storageBefore);
});

test('a saved file is confirmed by a toast', async () => {
  const showMessage = jest.spyOn(tablet.services.toast, 'showMessage');

  await exportToFiles(tablet, 'exportOriginal', document.id);

  expect(showMessage).toHaveBeenCalledWith('Saved to Files');
});

test('a dismissed share sheet shows no toast', async () => {
  const showMessage = jest.spyOn(tablet.services.toast, 'showMessage');
  jest.spyOn(tablet.services.shareSheet, 'shareFile').mockResolvedValue(false);

  await shareOriginal();

  expect(showMessage).not.toHaveBeenCalled();
});

test('the staged copy is removed once Files has saved it', async () => {
  await exportToFiles(tablet, 'exportOriginal', document.id);

  expect(await listStagedCopies()).toEqual([]);
});

test('a shared copy stays for the receiving app, also across a restart', async () => {
  await shareOriginal();

  await tablet.restart();

  expect(await listStagedCopies()).toHaveLength(1);
});

test('a shared copy is removed after a day', async () => {
  await shareOriginal();
  jest.setSystemTime(Date.now() + 25 * HOUR_MS);

  await tablet.restart();

  expect(await listStagedCopies()).toEqual([]);
});
