import {when} from 'mobx';
import {
  createDocumentFile,
  createPackageFile,
  importFile,
  listStorage,
  waitForPrompt,
} from '../support/library';
import {launchTablet} from '../support/tablet';

const PASSWORD = 'open-sesame';

let tablet;
let importer;
let lockedFile;

beforeEach(async () => {
  tablet = await launchTablet();
  importer = tablet.root.importer;
  lockedFile = createDocumentFile(tablet, 'Payslip.pdf', {
    format: 'pdf',
    password: PASSWORD,
  });
});

test('a wrong password prompts again', async () => {
  importer.importFiles([lockedFile]);
  await waitForPrompt(importer);

  importer.answerPrompt('wrong');

  expect(await waitForPrompt(importer)).toEqual({
    type: 'password',
    title: 'Payslip',
    isIncorrect: true,
  });
});

test('the right password imports the PDF after a wrong one', async () => {
  const {documentId} = await importFile(tablet, lockedFile, [
    'wrong',
    PASSWORD,
  ]);

  expect(tablet.root.library.getDocument(documentId)).toMatchObject({
    pageCount: 1,
    isPasswordProtected: true,
  });
});

test('the password is not stored', async () => {
  const {fileSystem, keyValueStore} = tablet.services;

  await importFile(tablet, lockedFile, [PASSWORD]);

  const paths = await fileSystem.listFilePaths(fileSystem.documentDirectory);
  const texts = await Promise.all(
    paths.filter(path => !path.endsWith('.pdf')).map(fileSystem.readText),
  );
  const values = await keyValueStore.multiGet(await keyValueStore.getAllKeys());
  expect([...texts, ...values].join()).not.toContain(PASSWORD);
});

test('nothing decrypted is cached', async () => {
  const {fileSystem} = tablet.services;

  await importFile(tablet, lockedFile, [PASSWORD]);

  expect(await fileSystem.listFilePaths(fileSystem.cacheDirectory)).toEqual([]);
});

test('a dismissed password prompt leaves storage as it was', async () => {
  const storageBefore = await listStorage(tablet);
  const results = importer.importFiles([lockedFile]);
  await waitForPrompt(importer);

  importer.dismissPrompt();

  expect(await results).toEqual([
    {fileName: 'Payslip.pdf', errorCode: 'CANCELLED'},
  ]);
  expect(await listStorage(tablet)).toEqual(storageBefore);
});

test('a package of a password-protected PDF prompts like the PDF', async () => {
  const {documentId} = await importFile(tablet, lockedFile, [PASSWORD]);
  const packageFile = await createPackageFile(tablet, documentId);
  await tablet.root.library.deleteDocument(documentId);

  importer.importFiles([packageFile]);

  expect(await waitForPrompt(importer)).toEqual({
    type: 'password',
    title: 'Payslip',
    isIncorrect: false,
  });
});

test('a received PDF opens without a second password prompt', async () => {
  const results = importer.receiveFiles([lockedFile]);
  await waitForPrompt(importer);

  importer.answerPrompt(PASSWORD);
  await results;

  await when(() => tablet.root.reader.status !== 'opening');
  expect(tablet.root.reader.status).toBe('ready');
});
