import {reaction, when} from 'mobx';
import {CANCELLATION_GRACE_MS} from '../../src/api/EngineConnection';
import {suspendNextCall} from '../support/calls';
import {
  createDocumentFile,
  createTextFile,
  getTitles,
  waitForPrompt,
} from '../support/library';
import {launchTablet} from '../support/tablet';

function createFiles(tablet, names) {
  return names.map(name => createDocumentFile(tablet, name));
}

test('one failed file does not stop the others', async () => {
  const tablet = await launchTablet();
  const [first, last] = createFiles(tablet, ['A.hwp', 'C.hwp']);

  const results = await tablet.root.importer.importFiles([
    first,
    createTextFile(tablet, 'B.hwp'),
    last,
  ]);

  expect(results).toEqual([
    {fileName: 'A.hwp', documentId: expect.any(String)},
    {fileName: 'B.hwp', errorCode: 'FILE_UNREADABLE'},
    {fileName: 'C.hwp', documentId: expect.any(String)},
  ]);
});

test('progress names each file of a batch in turn', async () => {
  const tablet = await launchTablet();
  const {importer} = tablet.root;
  const states = [];
  reaction(
    () => importer.progress,
    progress => states.push(progress),
  );

  await importer.importFiles(createFiles(tablet, ['A.hwp', 'B.hwp']));

  expect(states).toEqual([
    {fileName: 'A.hwp', fileIndex: 0, fileCount: 2},
    {fileName: 'B.hwp', fileIndex: 1, fileCount: 2},
    null,
  ]);
});

test('a file that arrives during another import survives its cancellation', async () => {
  const tablet = await launchTablet();
  const {importer} = tablet.root;
  importer.importFiles([
    createDocumentFile(tablet, 'Locked.pdf', {format: 'pdf', password: 'a'}),
  ]);
  await waitForPrompt(importer);

  const results = importer.receiveFiles(createFiles(tablet, ['Queued.hwp']));
  importer.cancelImport();
  await results;

  expect(getTitles(tablet)).toEqual(['Queued']);
});

test('a single received file opens in the Reader', async () => {
  const tablet = await launchTablet();

  tablet.services.incomingFiles.receiveFiles(createFiles(tablet, ['Mail.hwp']));
  await when(() => tablet.root.reader?.isReady);

  expect(tablet.root.reader.document.title).toBe('Mail');
});

test('a file received before launch opens in the Reader', async () => {
  const tablet = await launchTablet();
  tablet.stop();
  tablet.services.incomingFiles.receiveFiles(createFiles(tablet, ['Mail.hwp']));

  const {root} = await launchTablet(tablet.services);
  await when(() => root.reader?.isReady);

  expect(root.reader.document.title).toBe('Mail');
});

test('an import does not wait for the slow parse of a missing cover', async () => {
  const tablet = await launchTablet();
  const {coverStorage, engine, fileSystem, paths} = tablet.environment;
  const {originalPath: path, contentHash} = await tablet.importDocument();
  await fileSystem.remove(paths.pageCacheDirectory);
  const parsing = suspendNextCall(engine.methods, 'openDocument');
  const coverUri = coverStorage.getCoverUri({path, contentHash});
  await parsing;

  const importing = tablet.importDocument({name: 'Mail.hwp'});
  await jest.advanceTimersByTimeAsync(CANCELLATION_GRACE_MS);

  expect((await importing).title).toBe('Mail');
  expect(await coverUri).toMatch(/^file:/);
});

test('several received files stay in the Library', async () => {
  const tablet = await launchTablet();

  await tablet.root.importer.receiveFiles(
    createFiles(tablet, ['A.hwp', 'B.hwp']),
  );

  expect(tablet.root.library.documents.size).toBe(2);
  expect(tablet.root.reader).toBeNull();
});

test('files that are imported behind a Reader are confirmed by a toast', async () => {
  const tablet = await launchTablet();
  await tablet.root.openReader((await tablet.importDocument()).id);
  const showMessage = jest.spyOn(tablet.services.toast, 'showMessage');

  await tablet.root.importer.receiveFiles(
    createFiles(tablet, ['A.hwp', 'B.hwp']),
  );

  expect(showMessage).toHaveBeenCalledWith('2 documents are in your Library');
});

test('a filter that would hide the imported document is reset', async () => {
  const tablet = await launchTablet();
  await tablet.root.settings.update({libraryFilter: 'pdf'});

  await tablet.importDocument({name: 'Plan.hwp'});

  expect(getTitles(tablet)).toEqual(['Plan']);
});
