import {killEngine} from './support/engine';
import {expect, test} from './support/fixtures';
import {
  drawStroke,
  findColorBounds,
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
import {getSampleTitle} from './support/samples';

const DIAGONAL = [
  [0.2, 0.2],
  [0.5, 0.3],
];
const DIAGONAL_BOUNDS = {
  left: expect.closeTo(0.2, 2),
  top: expect.closeTo(0.2, 2),
  right: expect.closeTo(0.5, 2),
  bottom: expect.closeTo(0.3, 2),
};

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

  expect(pages).toEqual([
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

  await expect
    .poll(() => findColorBounds(app, 0, PEN_RGB))
    .toEqual(DIAGONAL_BOUNDS);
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

  await expect
    .poll(() => findColorBounds(app, 0, HIGHLIGHT_RGB))
    .toMatchObject({
      left: expect.closeTo(0.02, 2),
      right: expect.closeTo(0.08, 2),
    });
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

test('pdf export: it completes after the engine is killed', async ({app}) => {
  await app.importSample('report');
  await selectDocumentAction(app, getSampleTitle('report'), 'exportPdf');

  const exporting = finishExport(app);
  await app.page.waitForFunction(
    () => window.galpi.root.exporter.task?.progress > 0,
  );
  await killEngine(app);

  expect((await readPdf(await exporting)).pages).toHaveLength(10);
});
