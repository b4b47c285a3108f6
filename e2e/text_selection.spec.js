import {expect, test} from './support/fixtures';
import {createPdfFile} from './support/pdf_files';
import {dragSelectionHandle, getWindowPoint, selectWord} from './support/text';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

async function openNote(app) {
  const text =
    'The board approved the annual budget and the plan for the annual fair';
  await app.openFile(await createPdfFile('Note.pdf', [{text}]));
}

async function copySelection(app) {
  await app.getMenuItem('search.selection.copy').click();
  await expect(app.page.getByTestId('selected-text')).toBeHidden();
  return app.page.evaluate(() => navigator.clipboard.readText());
}

test('text selection: a long press selects a Korean word to copy', async ({
  app,
}) => {
  await app.openSample('report');

  await selectWord(app, 0, '공공도서관');

  expect(await copySelection(app)).toBe('공공도서관');
});

test('text selection: a handle extends it over a wrapped line', async ({
  app,
}) => {
  await openNote(app);
  await selectWord(app, 0, 'approved');

  await dragSelectionHandle(app, 'end', {x: 450, y: 56});

  expect(await copySelection(app)).toBe(
    'approved the annual budget and the plan for the annual',
  );
});

test('text selection: Highlight adds a highlighter stroke', async ({
  app,
  page,
}) => {
  await openNote(app);
  await selectWord(app, 0, 'approved');

  await app.getMenuItem('search.selection.highlight').tap();

  await expect(page.getByTestId('selected-text')).toBeHidden();
  const strokes = await page.evaluate(() =>
    window.galpi.root.reader.annotationSet.getPageStrokes(0),
  );
  expect(strokes).toMatchObject([{tool: 'highlighter'}]);
});

test('text selection: Search starts at the selected word', async ({
  app,
  page,
}) => {
  await openNote(app);
  await selectWord(app, 0, 'annual\nfair');

  await app.getMenuItem('search.selection.search').tap();

  await expect(page.getByRole('searchbox')).toHaveValue('annual');
  await expect(page.getByText('2 of 2')).toBeVisible();
});

test('text selection: a tap elsewhere clears it', async ({app, page}) => {
  await openNote(app);
  await selectWord(app, 0, 'approved');
  const {x, y} = await getWindowPoint(app, 0, {x: 0.5, y: 0.35});

  await page.touchscreen.tap(x, y);

  await expect(page.getByTestId('selected-text')).toBeHidden();
});
