import {AppError, ErrorCode} from '../../src/utils/errors';
import {
  createDocumentFile,
  getTitles,
  importFile,
  listStorage,
} from '../support/library';
import {drawStroke} from '../support/strokes';
import {launchTablet} from '../support/tablet';

test('an updated field survives a restart', async () => {
  const tablet = await launchTablet();
  const document = await tablet.importDocument();
  await document.update({lastPageIndex: 2});

  const {root} = await tablet.restart();

  expect(root.library.getDocument(document.id).lastPageIndex).toBe(2);
});

test('a new title is stored trimmed and composed', async () => {
  const tablet = await launchTablet();
  const {id} = await tablet.importDocument();

  await tablet.root.library.renameDocument(id, ' 검토본\n'.normalize('NFD'));

  expect(getTitles(await tablet.restart())).toEqual(['검토본']);
});

test('a removal takes the original, annotations, record and cached data', async () => {
  const tablet = await launchTablet();
  const storageBefore = await listStorage(tablet);
  const {id} = await tablet.importDocument();
  await drawStroke(tablet, id);

  await tablet.root.library.removeDocument(id);

  expect(await listStorage(tablet)).toEqual(storageBefore);
});

test('a delete keeps the cached data that another copy uses', async () => {
  const tablet = await launchTablet();
  const {library} = tablet.root;
  const sourceFile = createDocumentFile(tablet, 'Plan.hwp');
  const {documentId} = await importFile(tablet, sourceFile);
  await importFile(tablet, sourceFile, ['importCopy']);

  await library.deleteDocument(documentId);

  const [copy] = library.visibleDocuments;
  expect(await tablet.environment.coverStorage.findCoverUri(copy)).toMatch(
    /^file:/,
  );
});

test('removing an open document closes its Reader', async () => {
  const {root, importDocument} = await launchTablet();
  const {id} = await importDocument();
  await root.openReader(id);

  await root.library.removeDocument(id);

  expect(root.reader).toBeNull();
});

test('an update after a delete does not bring the document back', async () => {
  const tablet = await launchTablet();
  const document = await tablet.importDocument();
  await tablet.root.library.deleteDocument(document.id);

  await document.update({lastPageIndex: 1});

  expect(getTitles(await tablet.restart())).toEqual([]);
});

test('the user and sync can remove one document at the same time', async () => {
  const tablet = await launchTablet();
  const {library} = tablet.root;
  const {id} = await tablet.importDocument();

  await Promise.all([library.removeDocument(id), library.removeDocument(id)]);

  expect(getTitles(await tablet.restart())).toEqual([]);
});

test('a document can be deleted while storage is full', async () => {
  const tablet = await launchTablet();
  const {fileSystem, keyValueStore} = tablet.services;
  const {id} = await tablet.importDocument();
  const error = new AppError(ErrorCode.STORAGE_FULL, 'disk is full');
  jest.spyOn(keyValueStore, 'setItem').mockRejectedValue(error);
  jest.spyOn(fileSystem, 'writeText').mockRejectedValue(error);

  await tablet.root.library.deleteDocument(id);

  expect(getTitles(tablet)).toEqual([]);
});

test('adding a listed id again is refused', async () => {
  const {root, importDocument} = await launchTablet();
  const document = await importDocument();

  await expect(root.library.addDocument({...document})).rejects.toMatchObject({
    code: 'FILE_EXISTS',
  });
});
