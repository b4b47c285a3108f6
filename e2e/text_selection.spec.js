import {expect, test} from './support/fixtures';
import {expectPageStrokes} from './support/ink';
import {createPdfFile} from './support/pdf_files';
import {dragSelectionHandle, selectWord} from './support/text';
import {tapPoint} from './support/touch';

test.use({permissions: ['clipboard-read', 'clipboard-write']});

async function openNote(app) {
  const text =
    'The board approved the annual budget and the plan for the annual fair';
  await app.openFile(await createPdfFile('Note.pdf', [{text}]));
}

function readClipboard(app) {
  return app.page.evaluate(() => navigator.clipboard.readText());
}

test('text selection: a long press selects a Korean word to copy', async ({
  app,
}) => {
  await app.openSample('report');

  await selectWord(app, 0, '공공도서관');
  await app.getMenuItem('search.selection.copy').click();

  await expect.poll(() => readClipboard(app)).toBe('공공도서관');
});

test('text selection: a handle extends it over a wrapped line', async ({
  app,
}) => {
  await openNote(app);
  await selectWord(app, 0, 'approved');

  await dragSelectionHandle(app, 'end', {x: 450, y: 56});
  await app.getMenuItem('search.selection.copy').click();

  await expect
    .poll(() => readClipboard(app))
    .toBe('approved the annual budget and the plan for the annual');
});

test('text selection: Highlight adds a highlighter stroke', async ({
  app,
  page,
}) => {
  await openNote(app);
  await selectWord(app, 0, 'approved');

  await app.getMenuItem('search.selection.highlight').tap();

  await expect(page.getByTestId('selected-text')).toBeHidden();
  await expectPageStrokes(app, 0).toMatchObject([{tool: 'highlighter'}]);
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

  await tapPoint(page, {x: 600, y: 650});

  await expect(page.getByTestId('selected-text')).toBeHidden();
});
