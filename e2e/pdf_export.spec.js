import {expect, test} from './support/fixtures';
import {
  drawStroke,
  expectColorBounds,
  HIGHLIGHT_RGB,
  PEN_RGB,
  selectTool,
  startAnnotating,
} from './support/ink';
import {
  finishExport,
  selectDocumentAction,
  submitPassword,
} from './support/library';
import {createPdfFile} from './support/pdf_files';
import {readPdf} from './support/pdf_reading';
import {
  goToPage,
  selectOverflowAction,
  waitForSharpPages,
} from './support/reader';
import {getSampleTitle, readSample} from './support/samples';

const DIAGONAL = [
  [0.2, 0.2],
  [0.5, 0.3],
];

async function exportFromReader(app) {
  await selectOverflowAction(app, 'library.menu.exportPdf');
  return finishExport(app);
}

async function exportSample(app, sampleName) {
  await app.importSample(sampleName);
  await selectDocumentAction(app, getSampleTitle(sampleName), 'exportPdf');
  return finishExport(app);
}

/** Opens the exported file as a new document, which has no strokes of its own. */
async function openExportedFile(app, file) {
  await app.getButton('common.back').click();
  await app.openFile({...file, name: 'Exported.pdf'});
  await waitForSharpPages(app);
}

test('pdf export: every page of an HWP report has searchable Korean text', async ({
  app,
}) => {
  const {pages} = await readPdf(await exportSample(app, 'report'));

  expect(pages).toHaveLength(10);
  expect(pages[3].text).toContain('가려내는 문해력(文解力)이');
});

test('pdf export: the text of HWPX table cells is searchable', async ({
  app,
}) => {
  const {pages} = await readPdf(await exportSample(app, 'form'));

  expect(pages[0].text).toContain('우리 동네 역사 산책');
});

test('pdf export: a page of a Korean format has at least 200 dpi', async ({
  app,
}) => {
  const {imageDpis} = await readPdf(await exportSample(app, 'form'));

  expect(imageDpis[0]).toBeGreaterThanOrEqual(200);
});

test('pdf export: a PDF keeps its text and outline', async ({app}) => {
  await app.openSample('review');
  await startAnnotating(app);
  await drawStroke(app, 0, DIAGONAL);

  const {pages, outlineTitles} = await readPdf(await exportFromReader(app));

  expect(pages[0].text).toContain('Annual Review 2026');
  expect(outlineTitles).toContain('Finance');
});

test('pdf export: only annotated pages are exported on request, with vector ink', async ({
  app,
}) => {
  await app.openSample('report');
  await goToPage(app, 3);
  await startAnnotating(app);
  await drawStroke(app, 2, DIAGONAL);

  await selectOverflowAction(app, 'library.menu.exportPdf');
  await app.page.getByRole('radio', {name: 'Annotated pages only'}).click();
  const {pages} = await readPdf(await finishExport(app));

  expect(pages).toMatchObject([
    {text: expect.stringContaining('한계와 과제'), filledPathCount: 1},
  ]);
});

test('pdf export: ink keeps its position on a rotated and cropped page', async ({
  app,
}) => {
  // A thinner line loses its exact colour in the JPEG tiles of the result.
  await app.updateSettings({
    toolPresets: {pen: {color: '#2563EB', width: 3.5}},
  });
  await app.openFile(
    await createPdfFile('Scan.pdf', [
      {rotation: 90, cropBox: [40, 100, 500, 800]},
    ]),
  );
  await startAnnotating(app);
  await drawStroke(app, 0, DIAGONAL);

  await openExportedFile(app, await exportFromReader(app));

  await expectColorBounds(app, 0, PEN_RGB, {
    left: 0.2,
    top: 0.2,
    right: 0.5,
    bottom: 0.3,
  });
});

test('pdf export: the dark theme changes neither the page nor the highlighter', async ({
  app,
}) => {
  await app.updateSettings({theme: 'dark', isHighlighterSnapEnabled: false});
  await app.openSample('form');
  await startAnnotating(app);
  await selectTool(app, 'highlighter');
  await drawStroke(app, 0, [
    [0.02, 0.2],
    [0.08, 0.2],
  ]);

  const file = await exportFromReader(app);
  await app.updateSettings({theme: 'light'});
  await openExportedFile(app, file);

  await expectColorBounds(app, 0, HIGHLIGHT_RGB, {left: 0.02, right: 0.08});
});

test('pdf export: a password-protected PDF stays protected', async ({app}) => {
  await app.pickFiles([
    await createPdfFile('Salaries.pdf', [{text: 'Confidential'}], {
      userPassword: 'secret',
    }),
  ]);
  await submitPassword(app, 'secret');

  await selectDocumentAction(app, 'Salaries', 'exportPdf');
  await submitPassword(app, 'secret');
  const file = await finishExport(app);

  await expect(readPdf(file)).rejects.toMatchObject({
    name: 'PasswordException',
  });
  expect((await readPdf(file, 'secret')).pages[0].text).toBe('Confidential');
});

test('pdf export: the original is unchanged afterwards', async ({app}) => {
  await app.openSample('review');
  await startAnnotating(app);
  await drawStroke(app, 0, DIAGONAL);
  await exportFromReader(app);

  await selectOverflowAction(app, 'library.menu.exportOriginal');

  expect((await finishExport(app)).buffer).toEqual(readSample('review').buffer);
});
