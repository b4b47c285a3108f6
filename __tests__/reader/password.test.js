import {createDocumentFile, importFile} from '../support/library';
import {launchTablet} from '../support/tablet';

async function openLockedPdf(target) {
  const tablet = await launchTablet();
  const {root} = tablet;
  const content = {format: 'pdf', password: 'secret'};
  await importFile(tablet, createDocumentFile(tablet, 'Payroll.pdf', content), [
    'secret',
  ]);
  const [documentId] = root.library.documents.keys();
  await root.openReader(documentId, target);
  return {root, reader: root.reader};
}

test('a protected PDF asks for its password each time it is opened', async () => {
  const {reader} = await openLockedPdf();

  expect(reader).toMatchObject({status: 'locked', isPasswordIncorrect: false});
});

test('a wrong password is reported', async () => {
  const {reader} = await openLockedPdf();

  await reader.submitPassword('guess');

  expect(reader).toMatchObject({status: 'locked', isPasswordIncorrect: true});
});

test('the right password opens the PDF after a wrong one', async () => {
  const {reader} = await openLockedPdf();
  await reader.submitPassword('guess');

  await reader.submitPassword('secret');

  expect(reader.status).toBe('ready');
});

test('a password that the import just received is not asked again', async () => {
  const {reader} = await openLockedPdf({password: 'secret'});

  expect(reader.status).toBe('ready');
});

test('closing the Reader forgets the password', async () => {
  const {root, reader} = await openLockedPdf({password: 'secret'});

  await root.closeReader();

  expect(reader.password).toBeUndefined();
});
