import {expect, test} from './support/fixtures';
import {getPageIndicator} from './support/reader';
import {getSampleTitle} from './support/samples';
import {
  getCurrentMatch,
  getSnippetRows,
  interruptTextExtraction,
  searchLibrary,
} from './support/text';

test('library search: a snippet opens the Reader at its match', async ({
  app,
  page,
}) => {
  await app.importSample('review');
  await searchLibrary(app, 'budget');

  await getSnippetRows(app, 5).click();

  await expect(getPageIndicator(app)).toHaveText('5 / 6');
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect(getCurrentMatch(app, 4)).toBeInViewport();
});

test('library search: initial consonants find a title', async ({app}) => {
  await app.importSample('report');
  await app.importSample('minutes');

  await searchLibrary(app, 'ㅇㅁㄱㅎ');

  await expect(app.getDocumentCard(getSampleTitle('minutes'))).toBeHidden();
  await expect(app.getDocumentCard(getSampleTitle('report'))).toBeVisible();
});

test('library search: a table cell of an unopened form is found', async ({
  app,
}) => {
  await app.importSample('form');

  await searchLibrary(app, '생년월일');

  await expect(getSnippetRows(app, 1)).toBeVisible();
});

test('library search: indexing shows its progress', async ({app, page}) => {
  await interruptTextExtraction(app, {pageIndex: 0});
  await app.importSample('review');

  await searchLibrary(app, 'budget');

  await expect(page.getByText('Preparing text search: 0 of 1')).toBeVisible();
  await expect(page.getByText('No matches yet')).toBeVisible();
});

test('library search: clearing a query without matches restores the grid', async ({
  app,
}) => {
  const card = await app.importSample('review');
  await searchLibrary(app, 'spaceship');
  await expect(app.getText('search.noMatches.title')).toBeVisible();

  await app.getButton('common.clear').click();

  await expect(card).toBeVisible();
});
