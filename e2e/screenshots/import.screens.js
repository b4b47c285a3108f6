import {expect} from '../support/fixtures';
import {createProtectedHwpFile} from '../support/hwp_files';
import {receiveFile, submitPassword} from '../support/library';
import {createPdfFile} from '../support/pdf_files';
import {createFile, readSample} from '../support/samples';
import {captureState} from './capture_state';

const TEXT_FILE = createFile('회의 메모.hwp', 'plain text');

function waitForError(app, errorCode) {
  return expect(app.getText(`errors.${errorCode}.title`)).toBeVisible();
}

async function pickLockedPdf({app}) {
  await app.pickFiles([
    await createPdfFile('1월 급여명세서.pdf', [{}], {userPassword: 'secret'}),
  ]);
  await expect(app.getText('common.password.title')).toBeVisible();
}

captureState('import-progress', async ({app, page}) => {
  await page.evaluate(() => {
    window.galpi.environment.pdfRasterizer.open = () => new Promise(() => {});
  });
  await app.pickFiles(['report', 'review', 'form'].map(readSample));
  await expect(
    app.getText('library.importingBatch', {fileNumber: 2, fileCount: 3}),
  ).toBeVisible();
});

captureState('import-some-failed', async ({app}) => {
  await app.pickFiles([
    readSample('report'),
    TEXT_FILE,
    createFile('출장 보고.pdf', ''),
    createProtectedHwpFile('인사 발령.hwp'),
  ]);
  await expect(app.getText('library.importFailed', {count: 3})).toBeVisible();
});

captureState('import-duplicate', async ({app}) => {
  await app.importSample('report');
  await app.pickFiles([readSample('report')]);
  await expect(app.getText('library.duplicate.title')).toBeVisible();
});

captureState('import-too-large', async ({app}) => {
  await receiveFile(app, {
    ...createFile('예산서 스캔.pdf', ''),
    sizeBytes: 3e8,
  });
  await waitForError(app, 'FILE_TOO_LARGE');
});

captureState('import-unreadable', async ({app}) => {
  await app.pickFiles([TEXT_FILE]);
  await waitForError(app, 'FILE_UNREADABLE');
});

captureState('import-protected', async ({app}) => {
  await app.pickFiles([createProtectedHwpFile('인사 발령.hwp')]);
  await waitForError(app, 'DOCUMENT_PROTECTED');
});

captureState('import-password', pickLockedPdf);

captureState('import-wrong-password', async ({app}) => {
  await pickLockedPdf({app});
  await submitPassword(app, 'wrong');
  await expect(app.getText('common.password.incorrect')).toBeVisible();
});

captureState('import-storage-full', async ({app, page}) => {
  await page.evaluate(async () => {
    const {fileSystem, keyValueStore} = window.galpi.environment;
    // The page does not expose AppError, so a failed read supplies an instance.
    const appError = await fileSystem
      .readText('/missing')
      .catch(error => error);
    appError.code = 'STORAGE_FULL';
    keyValueStore.setItem = () => Promise.reject(appError);
  });
  await app.pickFiles([readSample('report')]);
  await waitForError(app, 'STORAGE_FULL');
});
