import {expect} from '../support/fixtures';
import {drawStroke, startAnnotating} from '../support/ink';
import {selectDocumentAction, submitPassword} from '../support/library';
import {createPdfFile} from '../support/pdf_files';
import {selectOverflowAction} from '../support/reader';
import {getSampleTitle} from '../support/samples';
import {captureState} from './capture_state';

async function openExportSheet({app}) {
  await app.importSample('report');
  await selectDocumentAction(app, getSampleTitle('report'), 'exportPackage');
  await expect(app.getButton('library.export.share')).toBeInViewport();
}

async function openPdfExportSheet({app}) {
  await app.openSample('report');
  await startAnnotating(app);
  await drawStroke(app, 0, [
    [0.3, 0.33],
    [0.7, 0.33],
  ]);
  await selectOverflowAction(app, 'library.menu.exportPdf');
  await expect(app.getButton('library.export.share')).toBeInViewport();
}

/** Runs `injectFault` in the page, exports, and waits for the text `textKey`. */
function captureExport(name, textKey, injectFault) {
  captureState(name, async ({app, page}) => {
    await openExportSheet({app});
    await page.evaluate(injectFault);
    await app.getButton('library.export.share').click();
    await expect(app.getText(textKey)).toBeVisible();
  });
}

captureState('export-sheet', openExportSheet);

captureState('export-pdf-sheet', openPdfExportSheet, {isMainScreen: true});

captureState('export-pdf-progress', async ({app, page}) => {
  await openPdfExportSheet({app});
  await page.evaluate(() => {
    const {root, environment} = window.galpi;
    const {engineClient} = environment;
    const runTask = engineClient.runTask.bind(engineClient);
    engineClient.runTask = (...parameters) =>
      root.exporter.task?.progress > 0.3
        ? new Promise(() => {})
        : runTask(...parameters);
  });
  await app.getButton('library.export.share').click();
  await page.waitForFunction(
    () => window.galpi.root.exporter.task?.progress > 0.3,
  );
  await expect(app.getText('library.export.progress')).toBeVisible();
});

captureState('export-pdf-password', async ({app}) => {
  await app.pickFiles([
    await createPdfFile('1월 급여명세서.pdf', [{}], {userPassword: 'secret'}),
  ]);
  await submitPassword(app, 'secret');
  await selectDocumentAction(app, '1월 급여명세서', 'exportPdf');
  await expect(app.getText('common.password.title')).toBeVisible();
});

captureExport('export-progress', 'library.export.progress', () => {
  window.galpi.environment.zipArchive.createArchive = () =>
    new Promise(() => {});
});

captureExport('export-failed', 'library.export.failed', () => {
  window.galpi.environment.zipArchive.createArchive = () =>
    Promise.reject(new Error('createArchive failed'));
});

captureExport('export-hash-mismatch', 'errors.HASH_MISMATCH.title', () => {
  const {root, environment} = window.galpi;
  const [{originalPath}] = root.library.sortedDocuments;
  return environment.fileSystem.writeText(originalPath, 'changed');
});
