import {expect, test} from './support/fixtures';
import {createProtectedHwpFile} from './support/hwp_files';
import {getDocumentCards, receiveFile, submitPassword} from './support/library';
import {createPdfFile} from './support/pdf_files';
import {countWindowPixels, isDark} from './support/pixels';
import {getPageIndicator} from './support/reader';
import {createFile, getSampleTitle, readSample} from './support/samples';
import {getCharacterBox} from './support/text';

function createPayslipFile(passwords) {
  return createPdfFile('Payslip.pdf', [{text: 'January'}], passwords);
}

test('acceptance 2: an imported HWP file gets a card and opens at page 1', async ({
  app,
}) => {
  const card = await app.importSample('report');

  await expect(card.getByText('HWP', {exact: true})).toBeVisible();
  await expect(card).toContainText('10 pages');

  await app.openDocument(getSampleTitle('report'));

  await app.waitForSharpPage(0);
  await expect(getPageIndicator(app)).toHaveText('1 / 10');
  const titleBox = await getCharacterBox(app, 0, '공공도서관');
  await expect
    .poll(() => countWindowPixels(app, titleBox, isDark))
    .toBeGreaterThan(100);
});

test('acceptance 3: a text file named .hwp is refused, and the Library is unchanged', async ({
  app,
  page,
}) => {
  await app.importFile({...readSample('form'), name: 'Form.hwpx'});

  await app.pickFiles([createFile('Notes.hwp', 'This is plain text.')]);

  await expect(page.getByText('This file could not be opened')).toBeVisible();
  await app.getButton('common.ok').click();
  await expect(getDocumentCards(app)).toHaveText([/^Form/]);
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

test('a file from another app opens in the Reader, and has a cover afterwards', async ({
  app,
  page,
}) => {
  await receiveFile(app, readSample('report'));
  await app.waitForSharpPage(0);

  await app.getButton('common.back').click();

  await expect(page.getByTestId('cover')).toBeVisible();
});
