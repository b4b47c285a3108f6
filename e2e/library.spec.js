import {expect, test} from './support/fixtures';
import {
  deleteDocument,
  getDocumentCards,
  getFilterChip,
  selectDocumentAction,
} from './support/library';
import {createPdfFile} from './support/pdf_files';
import {clearPageCache} from './support/reader';

function createTitledPdf(title) {
  return createPdfFile(`${title}.pdf`, [{text: title}, {}]);
}

async function importTitles(app, titles) {
  await app.pickFiles(await Promise.all(titles.map(createTitledPdf)));
  await expect(app.getDocumentCard(titles.at(-1))).toBeVisible();
}

test('acceptance 1: a fresh install shows an empty Library', async ({app}) => {
  await expect(app.page.getByText('No documents yet')).toBeVisible();
  await expect(app.page.getByRole('button', {name: 'Import'})).toBeVisible();
});

test('a filter chip shows only its formats', async ({app}) => {
  await app.importSample('form');
  await importTitles(app, ['Agenda']);

  await getFilterChip(app, 'pdf').click();

  await expect(getDocumentCards(app)).toHaveText([/^Agenda/]);
});

test('a filter without results offers all documents', async ({app}) => {
  await importTitles(app, ['Agenda']);
  await getFilterChip(app, 'korean').click();

  await app.getButton('library.noResults.showAll').click();

  await expect(app.getDocumentCard('Agenda')).toBeVisible();
});

test('the sort and the layout survive a restart', async ({app, page}) => {
  await importTitles(app, ['Part 2', 'Part 1', 'Part 10']);
  await page.getByRole('button', {name: 'Sort: Recent'}).click();
  await app.getMenuItem('library.sort.name').click();
  await app.getButton('library.layout.list').click();

  await app.launch();

  await expect(getDocumentCards(app)).toHaveText([
    /^Part 1P/,
    /^Part 2/,
    /^Part 10/,
  ]);
  await expect(app.getButton('library.layout.grid')).toBeVisible();
});

test('a long press opens the menu and not the document', async ({
  app,
  page,
}) => {
  await importTitles(app, ['Agenda']);

  await app.getDocumentCard('Agenda').hover();
  await page.mouse.down();
  await page.getByRole('menu').waitFor();
  await page.mouse.up();

  await expect(page.getByRole('menuitem')).toHaveText([
    'Rename',
    'Export package',
    'Export PDF',
    'Export original',
    'Delete',
  ]);
  await expect(app.getPage(0)).toBeHidden();
});

test('a renamed document keeps its title after a restart', async ({
  app,
  page,
}) => {
  await importTitles(app, ['Agenda']);
  await selectDocumentAction(app, 'Agenda', 'rename');
  await page.getByRole('textbox', {name: 'Title'}).fill('1/4분기 <안건>');
  await app.getButton('common.save').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await app.launch();

  await expect(app.getDocumentCard('1/4분기 <안건>')).toBeVisible();
});

test('a confirmed delete removes only its own document', async ({app}) => {
  await importTitles(app, ['Agenda', 'Budget']);

  await deleteDocument(app, 'Agenda');

  await expect(getDocumentCards(app)).toHaveText([/^Budget/]);
});

test('a card shows when and how far its document was read', async ({app}) => {
  await app.openFile(await createTitledPdf('Agenda'));

  await app.getButton('common.back').click();

  const card = app.getDocumentCard('Agenda');
  await expect(card).toContainText('2 pages · Today');
  await expect(card.getByLabel('Reading progress')).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
});

test('a cover is rendered again after the system clears the cache', async ({
  app,
  page,
}) => {
  await app.importSample('report');
  await clearPageCache(app);

  await app.launch();

  await expect(page.getByTestId('cover')).toBeVisible();
});

test('the grid scrolls to an imported document that sorts last', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 390, height: 600});
  await importTitles(app, ['Part 1', 'Part 2', 'Part 3', 'Part 4']);
  await app.updateSettings({librarySort: 'name'});

  await importTitles(app, ['Summary']);

  await expect(app.getDocumentCard('Summary')).toBeInViewport();
});

test('in a compact window, Cancel ends the search', async ({app, page}) => {
  await page.setViewportSize({width: 390, height: 844});
  await importTitles(app, ['Agenda']);
  await app.getButton('library.search').click();
  await page.getByRole('searchbox').fill('minutes');
  await expect(getFilterChip(app, 'all')).toBeHidden();

  await app.getButton('common.cancel').click();

  await expect(app.getDocumentCard('Agenda')).toBeVisible();
});
