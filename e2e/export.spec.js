import {createHash} from 'node:crypto';
import omit from 'lodash/omit';
import {expect, test} from './support/fixtures';
import {
  drawStroke,
  getStrokePaths,
  readPageStrokes,
  startAnnotating,
} from './support/ink';
import {
  deleteDocument,
  finishExport,
  selectDocumentAction,
} from './support/library';
import {getSampleTitle, readSample} from './support/samples';

const TITLE = getSampleTitle('report');

function hashFile({buffer}) {
  return createHash('sha256').update(buffer).digest('hex');
}

/** An imported package has a new document id, so that field is left out. */
async function readFirstPageStrokes(app) {
  await expect(getStrokePaths(app, 0, 'pen').first()).toBeVisible();
  const strokes = await readPageStrokes(app, 0);
  return strokes.map(stroke => omit(stroke, 'documentId'));
}

/** Draws on the sample report, returns to the Library, and returns the strokes. */
async function annotateReport(app) {
  await app.openSample('report');
  await startAnnotating(app);
  await drawStroke(app, 0, [
    [0.2, 0.2],
    [0.4, 0.26],
    [0.6, 0.2],
  ]);
  const strokes = await readFirstPageStrokes(app);
  await app.getButton('common.back').click();
  return strokes;
}

test('acceptance 7: the exported original of an annotated document has the imported hash', async ({
  app,
}) => {
  await annotateReport(app);

  await selectDocumentAction(app, TITLE, 'exportOriginal');
  const file = await finishExport(app);

  expect(hashFile(file)).toBe(hashFile(readSample('report')));
});

test('acceptance 8: a deleted document returns from its package with the same strokes', async ({
  app,
}) => {
  const strokes = await annotateReport(app);
  await selectDocumentAction(app, TITLE, 'exportPackage');
  const packageFile = await finishExport(app);
  await deleteDocument(app, TITLE);

  await app.openFile(packageFile);

  expect(await readFirstPageStrokes(app)).toEqual(strokes);
});

test('the share sheet gets a package that is named after the document', async ({
  app,
}) => {
  await app.importFile({...readSample('form'), name: 'Course form.hwpx'});

  await selectDocumentAction(app, 'Course form', 'exportPackage');
  const file = await finishExport(app, 'library.export.share');

  expect(file.name).toBe('Course form.hopa');
});

test('a document can be exported after the export sheet was closed', async ({
  app,
}) => {
  await app.importFile({...readSample('form'), name: 'Form.hwpx'});
  await selectDocumentAction(app, 'Form', 'exportPackage');
  await app.getButton('common.close').click();

  await selectDocumentAction(app, 'Form', 'exportOriginal');
  const file = await finishExport(app);

  expect(file.name).toBe('Form.hwpx');
});
