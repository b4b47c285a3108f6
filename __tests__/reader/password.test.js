import {importProtectedPdf} from '../support/library';
import {launchTablet} from '../support/tablet';

async function openProtectedPdf(target) {
  const tablet = await launchTablet();
  const {root} = tablet;
  const documentId = await importProtectedPdf(tablet);
  await root.openReader(documentId, target);
  return {root, reader: root.reader};
}

test('a protected PDF asks for its password each time it is opened', async () => {
  const {reader} = await openProtectedPdf();

  expect(reader).toMatchObject({status: 'locked', isPasswordIncorrect: false});
});

test('a wrong password is reported', async () => {
  const {reader} = await openProtectedPdf();

  await reader.submitPassword('guess');

  expect(reader).toMatchObject({status: 'locked', isPasswordIncorrect: true});
});

test('the right password opens the PDF after a wrong one', async () => {
  const {reader} = await openProtectedPdf();
  await reader.submitPassword('guess');

  await reader.submitPassword('secret');

  expect(reader.status).toBe('ready');
});

test('closing the Reader clears the password', async () => {
  const {root, reader} = await openProtectedPdf({password: 'secret'});

  await root.closeReader();

  expect(reader.password).toBeUndefined();
});
