import {failCalls} from '../support/calls';
import {waitForPrompt} from '../support/library';
import {drawStroke} from '../support/strokes';
import {launchTablet} from '../support/tablet';

/** A tablet with a three-page document whose second page is annotated. */
async function launchAnnotatedTablet() {
  const tablet = await launchTablet();
  const {id} = await tablet.importDocument();
  await drawStroke(tablet, id, {pageIndex: 1});
  const engineMethods = Object.assign(tablet.services.engine.methods, {
    openExport: jest.fn(),
    addExportPage: jest.fn(),
    saveExport: () => 1,
    takeExportChunk: () => btoa('%PDF-'),
    closeExport: jest.fn(),
  });
  return {...tablet, documentId: id, engineMethods};
}

async function exportPdf({root, documentId}, choice) {
  const exporting = root.pdfExport.requestExport(documentId);
  await waitForPrompt(root.exporter);
  root.exporter.answerPrompt({destination: 'files', ...choice});
  await exporting;
}

test('a stroke beyond the last page does not count as an annotated page', async () => {
  const tablet = await launchAnnotatedTablet();
  await drawStroke(tablet, tablet.documentId, {pageIndex: 7});

  await exportPdf(tablet, {isAnnotatedOnly: true});

  expect(tablet.engineMethods.openExport).toHaveBeenCalledWith(
    expect.objectContaining({pageIndexes: [1]}),
  );
});

test('the progress rises with each page', async () => {
  const tablet = await launchAnnotatedTablet();
  const percentages = [];
  tablet.engineMethods.addExportPage.mockImplementation(() => {
    percentages.push(Math.round(tablet.root.exporter.task.progress * 100));
  });

  await exportPdf(tablet);

  expect(percentages).toEqual([0, 30, 60]);
});

test('a large PDF is written one chunk at a time', async () => {
  const tablet = await launchAnnotatedTablet();
  const appendBase64 = jest.spyOn(tablet.services.fileSystem, 'appendBase64');
  tablet.engineMethods.saveExport = () => 3;

  await exportPdf(tablet);

  expect(appendBase64).toHaveBeenCalledTimes(3);
});

test('Cancel stops before the next page', async () => {
  const tablet = await launchAnnotatedTablet();
  tablet.engineMethods.addExportPage.mockImplementation(
    tablet.root.exporter.cancelExport,
  );

  await exportPdf(tablet);

  expect(tablet.engineMethods.addExportPage).toHaveBeenCalledTimes(1);
  expect(tablet.root.exporter.failure).toBeNull();
});

test('full storage is reported and leaves no partial PDF', async () => {
  const tablet = await launchAnnotatedTablet();
  const {fileSystem, paths} = tablet.environment;
  failCalls(fileSystem, 'appendBase64', 'STORAGE_FULL');

  await exportPdf(tablet);

  expect(tablet.root.exporter.failure.errorCode).toBe('STORAGE_FULL');
  expect(await fileSystem.listFilePaths(paths.exportDirectory)).toEqual([]);
});

test('an engine that crashes on every attempt ends in a failure message', async () => {
  const tablet = await launchAnnotatedTablet();
  tablet.engineMethods.addExportPage.mockImplementation(
    tablet.services.engine.crash,
  );

  await exportPdf(tablet);

  expect(tablet.root.exporter.failure.errorCode).toBe('ENGINE_FAILED');
});
