import {RenderPriority} from '../../src/api/RenderQueue';
import {suspendNextCall} from '../support/calls';
import {importProtectedPdf, listDocumentData} from '../support/library';
import {createStroke} from '../support/strokes';
import {readStrokeIds} from '../support/sync';
import {launchTablet} from '../support/tablet';

test('a document that is being removed does not open', async () => {
  const tablet = await launchTablet();
  const {id} = await tablet.importDocument();
  const call = suspendNextCall(tablet.services.fileSystem, 'moveFile');
  const removal = tablet.root.library.removeDocument(id);
  const resumeCall = await call;

  await tablet.root.openReader(id);
  resumeCall();
  await removal;

  expect(tablet.root.reader).toBeNull();
});

test('a document that was just removed does not open', async () => {
  const {root, importDocument} = await launchTablet();
  const {id} = await importDocument();
  await root.library.removeDocument(id);

  await root.openReader(id);

  expect(root.reader).toBeNull();
});

test('a cover that was rendering during a delete is not kept', async () => {
  const tablet = await launchTablet();
  const {coverStorage, fileSystem, paths} = tablet.environment;
  const {id, originalPath: path, contentHash} = await tablet.importDocument();
  await fileSystem.remove(paths.pageCacheDirectory);
  const call = suspendNextCall(tablet.services.engine.methods, 'getPageSizes');
  const rendering = coverStorage.getCoverUri({path, contentHash});
  const resumeCall = await call;

  await tablet.root.library.deleteDocument(id);
  resumeCall();
  await Promise.allSettled([rendering]);

  expect(await listDocumentData(tablet)).toEqual([]);
});

test('text that was being cached during a delete is not kept', async () => {
  const tablet = await launchTablet();
  const {id} = await tablet.importDocument();
  await tablet.root.openReader(id);
  const call = suspendNextCall(tablet.services.fileSystem, 'writeText');
  const reading = tablet.root.reader.session.readPageTexts();
  const resumeCall = await call;

  await tablet.root.library.deleteDocument(id);
  resumeCall();
  await Promise.allSettled([reading]);

  expect(await listDocumentData(tablet)).toEqual([]);
});

test('a deleted file renders after it is imported again', async () => {
  const tablet = await launchTablet();
  const {library} = tablet.root;
  await library.deleteDocument((await tablet.importDocument()).id);

  const document = await tablet.importDocument();
  const uri = await document.createSession().requestImage({
    pageIndex: 0,
    scale: 1,
    priority: RenderPriority.VISIBLE_BASE,
  });

  expect(uri).toMatch(/^file:/);
});

test('a document that is removed while its export sheet is open is reported as missing', async () => {
  const {root, importDocument} = await launchTablet();
  const {id} = await importDocument();
  const exporting = root.exporter.exportPackage(id);

  await root.library.removeDocument(id);
  root.exporter.answerPrompt({destination: 'files'});

  expect(await exporting).toBe(false);
  expect(root.exporter.failure.errorCode).toBe('FILE_NOT_FOUND');
});

test('a Reader that reopens during the save of the last one keeps the strokes of both', async () => {
  const tablet = await launchTablet();
  const {root} = tablet;
  const {id} = await tablet.importDocument();
  await root.openReader(id);
  root.reader.annotationSet.addStrokes([createStroke({id: 'a'})]);

  root.closeReader();
  await root.openReader(id);
  root.reader.annotationSet.addStrokes([createStroke({id: 'b'})]);

  expect(await readStrokeIds(await tablet.restart(), id)).toEqual(['a', 'b']);
});

test('reading, searching and annotating a protected PDF stores only its original and ink', async () => {
  const tablet = await launchTablet();
  const {root} = tablet;
  const documentId = await importProtectedPdf(tablet);
  await root.openReader(documentId, {password: 'secret', query: 'Pay'});
  const {session, annotationSet} = root.reader;

  annotationSet.addStrokes([createStroke()]);
  await Promise.all([
    session.requestImage({
      pageIndex: 0,
      scale: 1,
      priority: RenderPriority.THUMBNAIL,
    }),
    session.readPageTexts(),
    session.getTextLayer(0),
    session.getContents(),
  ]);
  await root.closeReader();
  await root.librarySearch.index.indexPendingDocuments(
    new AbortController().signal,
  );

  const names = await listDocumentData(tablet);
  expect(names.map(name => name.split(documentId).at(-1))).toEqual([
    '/annotations/index-2.json',
    '/annotations/strokes-2-0.json',
    '/original.pdf',
    '/record.json',
    '',
  ]);
  expect(annotationSet.pageTextHashes).toEqual({});
  expect(tablet.services.engine.getOpenDocumentCount()).toBe(0);
});
