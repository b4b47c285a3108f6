import {killEngineDuring} from './support/engine';
import {expect, test} from './support/fixtures';
import {
  drawStroke,
  expectPageStrokes,
  startAnnotating,
  waitForAutosave,
} from './support/ink';
import {finishExport} from './support/library';
import {readPdf} from './support/pdf_reading';
import {clearPageCache, goToPage, selectOverflowAction} from './support/reader';
import {getSampleTitle} from './support/samples';
import {getSnippetRows, searchDocument} from './support/text';

async function annotateSample(app, sampleName) {
  await app.openSample(sampleName);
  await startAnnotating(app);
  await drawStroke(app, 0, [
    [0.2, 0.2],
    [0.5, 0.3],
  ]);
}

test('an import completes although the engine is killed during its parse', async ({
  app,
}) => {
  const waitForKill = await killEngineDuring(app, 'openDocument');

  const card = await app.importSample('report');

  await waitForKill();
  await expect(card).toHaveAccessibleName(/10 pages/);
});

test('a stroke is stored although the engine is killed during a render', async ({
  app,
}) => {
  await annotateSample(app, 'report');
  const waitForKill = await killEngineDuring(app, 'renderPage');

  await goToPage(app, 8);
  await waitForKill();
  await goToPage(app, 1);
  await waitForAutosave(app);

  await app.getButton('common.back').click();
  await app.launch();
  await app.openDocument(getSampleTitle('report'));
  await app.waitForSharpPage(0);
  await expectPageStrokes(app, 0).toHaveLength(1);
});

test('a search finds every match although the engine is killed during it', async ({
  app,
}) => {
  const waitForKill = await killEngineDuring(app, 'getPageTexts');
  await app.openSample('review');

  await searchDocument(app, 'budget');

  await waitForKill();
  await expect(getSnippetRows(app, 2)).toHaveCount(1);
  await expect(getSnippetRows(app, 5)).toHaveCount(1);
});

test('an exported PDF has its stroke although the engine is killed as it is written', async ({
  app,
}) => {
  await annotateSample(app, 'form');
  const waitForKill = await killEngineDuring(app, 'takeExportChunk');

  await selectOverflowAction(app, 'library.menu.exportPdf');
  const {pages} = await readPdf(await finishExport(app));

  await waitForKill();
  expect(pages[0].filledPathCount).toBe(1);
});

test('a search works after the cache is cleared under the Reader', async ({
  app,
}) => {
  await app.openSample('review');
  await app.page.evaluate(() =>
    window.galpi.root.reader.session.readPageTexts(),
  );

  await clearPageCache(app);
  await searchDocument(app, 'budget');

  await app.waitForSharpPage(1);
  await expect(getSnippetRows(app, 5)).toHaveCount(1);
});
