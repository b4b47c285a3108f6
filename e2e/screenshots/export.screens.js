import {expect} from '../support/fixtures';
import {selectDocumentAction} from '../support/library';
import {getSampleTitle} from '../support/samples';
import {captureState} from './capture_state';

async function openExportSheet({app}) {
  await app.importSample('report');
  await selectDocumentAction(app, getSampleTitle('report'), 'exportPackage');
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

captureState('export-sheet', openExportSheet, {isMainScreen: true});

captureExport('export-progress', 'library.export.progress', () => {
  window.galpi.environment.zipArchive.createArchive = () =>
    new Promise(() => {});
});

captureExport('export-failed', 'errors.UNEXPECTED.title', () => {
  window.galpi.environment.zipArchive.createArchive = () =>
    Promise.reject(new Error('createArchive failed'));
});

captureExport('export-hash-mismatch', 'errors.HASH_MISMATCH.title', () => {
  const {root, environment} = window.galpi;
  const [{originalPath}] = root.library.sortedDocuments;
  return environment.fileSystem.writeText(originalPath, 'changed');
});
