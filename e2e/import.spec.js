import {expect, test} from './support/fixtures';
import {createProtectedHwpFile} from './support/hwp_files';
import {receiveFile, submitPassword} from './support/library';
import {createPdfFile} from './support/pdf_files';
import {createFile, getSampleTitle, readSample} from './support/samples';

const TEXT_FILE = createFile('Notes.hwp', 'This is plain text.');

function createPayslipFile(passwords) {
  return createPdfFile('Payslip.pdf', [{text: 'January'}], passwords);
}

test('acceptance 2: an imported HWP file gets a card and opens at page 1', async ({
  app,
}) => {
  const card = await app.importSample('report');

  await expect(card.getByText('HWP', {exact: true})).toBeVisible();
  await expect(card).toContainText('10 pages');
  await card.click();
  await app.waitForSharpPage(0);
});

test('acceptance 3: a text file named .hwp is refused', async ({app, page}) => {
  await app.pickFiles([TEXT_FILE]);

  await expect(page.getByText('This file could not be opened')).toBeVisible();
  await app.getButton('common.ok').click();
  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('an HWPX file named .hwp gets the HWPX badge', async ({app}) => {
  const card = await app.importFile({...readSample('form'), name: 'Form.hwp'});

  await expect(card.getByText('HWPX', {exact: true})).toBeVisible();
});

test('a password-protected HWP file is refused as protected', async ({
  app,
  page,
}) => {
  await app.pickFiles([createProtectedHwpFile('Secret.hwp')]);

  await expect(
    page.getByText('Protected documents are not supported.'),
  ).toBeVisible();
});

test('a file over 200 MB is refused', async ({app, page}) => {
  await receiveFile(app, {...TEXT_FILE, sizeBytes: 3e8});

  await expect(page.getByText('File is larger than 200 MB.')).toBeVisible();
});

test('a batch names its failed files and imports the rest', async ({
  app,
  page,
}) => {
  await app.pickFiles([
    TEXT_FILE,
    readSample('form'),
    createFile('Empty.pdf', ''),
  ]);

  await expect(page.getByRole('dialog')).toContainText(
    /2 files were not imported.*Notes\.hwp.*Empty\.pdf/,
  );
  await app.getButton('common.ok').click();
  await expect(app.getDocumentCard(getSampleTitle('form'))).toBeVisible();
});

test('Cancel ends an import whose engine does not answer', async ({
  app,
  page,
}) => {
  await page.evaluate(() => {
    window.galpi.environment.pageRenderer.open = (path, password, {signal}) =>
      new Promise(resolve =>
        signal.addEventListener('abort', () => resolve({close: () => {}})),
      );
  });
  await app.pickFiles([readSample('report')]);

  await app.getButton('common.cancel').click();

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('No documents yet')).toBeVisible();
});

test('a password-protected PDF is imported after a wrong password', async ({
  app,
}) => {
  await app.pickFiles([await createPayslipFile({userPassword: 'secret'})]);
  await submitPassword(app, 'wrong');
  await expect(app.getText('common.password.incorrect')).toBeVisible();

  await submitPassword(app, 'secret');

  await expect(app.getDocumentCard('Payslip')).toBeVisible();
});

test('a PDF with only an owner password is imported without a prompt', async ({
  app,
}) => {
  const card = await app.importFile(
    await createPayslipFile({ownerPassword: 'secret'}),
  );

  await expect(card.getByTestId('cover')).toBeVisible();
});

test('"Open existing" opens the document that has the same content', async ({
  app,
  page,
}) => {
  await app.importSample('form');
  await app.pickFiles([readSample('form')]);

  await page.getByRole('button', {name: 'Open existing'}).click();

  await expect(app.getPage(0)).toBeVisible();
});

test('"Import copy" adds a second card', async ({app, page}) => {
  await app.importSample('form');
  await app.pickFiles([readSample('form')]);

  await page.getByRole('button', {name: 'Import copy'}).click();

  await expect(
    app.getDocumentCard(`${getSampleTitle('form')} (2)`),
  ).toBeVisible();
});

test('a file from another app opens in the Reader, and has a cover afterwards', async ({
  app,
  page,
}) => {
  await receiveFile(app, readSample('report'));
  await app.waitForSharpPage(0);

  await app.getButton('common.back').click();

  await expect(page.getByTestId('cover')).toBeVisible();
});
