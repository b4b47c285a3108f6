import {AppError, ErrorCode} from '../../src/utils/errors';
import {createPages, openTestReader} from '../support/reader';
import {launchTablet} from '../support/tablet';

async function importReport() {
  const tablet = await launchTablet();
  const report = await tablet.importDocument(createPages(20));
  return {tablet, root: tablet.root, report};
}

test('a document reopens at the last page after a restart', async () => {
  const {tablet, documentId, reader} = await openTestReader();
  reader.goToPage(3);
  reader.goToPage(11);
  const {root} = await tablet.restart();

  await root.openReader(documentId);

  expect(root.reader.currentPageIndex).toBe(11);
});

test('the last page is stored when the app goes to the background', async () => {
  const {tablet, documentId, reader} = await openTestReader();
  reader.goToPage(3);
  reader.goToPage(11);

  tablet.root.setAppActive(false);

  expect(tablet.root.library.getDocument(documentId).lastPageIndex).toBe(11);
});

test('a requested page wins over the last page', async () => {
  const {root, report} = await importReport();
  await report.update({lastPageIndex: 11});

  await root.openReader(report.id, {pageIndex: 0});

  expect(root.reader.currentPageIndex).toBe(0);
});

test('a last page that no longer exists opens the final page', async () => {
  const {root, report} = await importReport();
  await report.update({lastPageIndex: 25});

  await root.openReader(report.id);

  expect(root.reader.currentPageIndex).toBe(19);
});

test('opening a document records the time', async () => {
  const {root, report} = await importReport();

  await root.openReader(report.id);

  expect(report.lastOpenedAt).toMatch(/^\d{4}-\d\d-\d\dT/);
});

test('a cached document is ready before the engine parses it', async () => {
  const {tablet, report} = await importReport();
  const {root, services} = await tablet.restart();
  const openDocument = jest.spyOn(services.engine.methods, 'openDocument');

  await root.openReader(report.id);

  expect(root.reader.status).toBe('ready');
  expect(openDocument).not.toHaveBeenCalled();
});

test('a document whose original is missing fails with its reason', async () => {
  const {tablet, root, report} = await importReport();
  await tablet.environment.tileCache.removeDocument(report.contentHash);
  await tablet.services.fileSystem.remove(report.originalPath);
  tablet.services.engine.crash();

  await root.openReader(report.id);

  expect(root.reader).toMatchObject({
    status: 'failed',
    errorCode: 'FILE_NOT_FOUND',
  });
});

test('Retry opens a document after a temporary failure', async () => {
  const {tablet, root, report} = await importReport();
  await tablet.environment.tileCache.removeDocument(report.contentHash);
  jest
    .spyOn(tablet.environment.pageRenderer, 'open')
    .mockRejectedValueOnce(new AppError(ErrorCode.ENGINE_FAILED, 'crashed'));
  await root.openReader(report.id);

  await root.reader.retryOpen();

  expect(root.reader).toMatchObject({status: 'ready', pageCount: 20});
});

test('closing a Reader that is still opening releases its annotations', async () => {
  const {root, report} = await importReport();

  await Promise.all([root.openReader(report.id), root.closeReader()]);

  expect(root.annotations.liveSets.size).toBe(0);
});
