import times from 'lodash/times';
import {expect, test} from './support/fixtures';
import {createFootnoteHwpFile, createTextBoxHwpFile} from './support/hwp_files';
import {createPdfFile} from './support/pdf_files';
import {countWindowPixels, isDark} from './support/pixels';
import {getPageIndicator, setZoom, waitForSharpPages} from './support/reader';
import {
  getCharacterBox,
  getCurrentMatch,
  getSnippetRows,
  searchDocument,
} from './support/text';

const isOrange = ([red, green, blue]) =>
  red > 200 && green > 110 && green < 170 && blue < 80;
const isYellow = ([red, green, blue]) => red > 200 && green > 200 && blue < 100;

async function countMatchPixels(app, pageIndex, isMatch) {
  await expect(getCurrentMatch(app, pageIndex)).toBeInViewport({ratio: 0.99});
  await waitForSharpPages(app);
  const box = await getCurrentMatch(app, pageIndex).boundingBox();
  return countWindowPixels(app, box, isMatch);
}

test('acceptance 4: a search jumps to an orange match, and Next to the following one', async ({
  app,
  page,
}) => {
  await app.openSample('review');

  await searchDocument(app, 'Budget');

  await expect(page.getByText('1 of 2')).toBeVisible();
  await expect(getPageIndicator(app)).toHaveText('2 / 6');
  await expect
    .poll(() => countMatchPixels(app, 1, isOrange))
    .toBeGreaterThan(500);

  await app.getButton('search.next').click();

  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect(getPageIndicator(app)).toHaveText('5 / 6');
  await expect(getCurrentMatch(app, 4)).toBeInViewport();
});

test('search: a match that is not the current one is yellow', async ({app}) => {
  await app.openFile(
    await createPdfFile('Plan.pdf', [{text: 'budget and Budget'}]),
  );

  await searchDocument(app, 'budget');

  await expect
    .poll(async () =>
      countWindowPixels(app, await getCharacterBox(app, 0, 'Budget'), isYellow),
    )
    .toBeGreaterThan(100);
});

test('search: a match on a dark page is dark text on orange', async ({app}) => {
  await app.updateSettings({theme: 'dark'});
  await app.openSample('review');

  await searchDocument(app, 'budget');

  await expect
    .poll(() => countMatchPixels(app, 1, isOrange))
    .toBeGreaterThan(500);
  await expect
    .poll(() => countMatchPixels(app, 1, isDark))
    .toBeGreaterThan(100);
});

test('search: the highlight covers its word on a cropped and rotated page', async ({
  app,
}) => {
  const pages = [{text: 'budget', rotation: 90, cropBox: [100, 600, 300, 800]}];
  await app.openFile(await createPdfFile('Rotated.pdf', pages));
  await setZoom(app, 0.5);

  await searchDocument(app, 'budget');

  await expect(async () => {
    const coveredCount = await countMatchPixels(app, 0, isDark);
    const pageBox = await app.getPage(0).boundingBox();
    expect(coveredCount).toBeGreaterThan(500);
    expect(await countWindowPixels(app, pageBox, isDark)).toBe(coveredCount);
  }).toPass();
});

test('search: a match is scrolled into view at 400% zoom', async ({app}) => {
  await app.openSample('review');
  await setZoom(app, 4);

  await searchDocument(app, 'budget');

  await expect(getCurrentMatch(app, 1)).toBeInViewport({ratio: 0.99});
});

test('search: a table cell of a form matches whatever its spacing', async ({
  app,
}) => {
  await app.openSample('form');

  await searchDocument(app, '생 년월 일');

  await expect(getCurrentMatch(app, 0)).toBeInViewport();
});

for (const [container, createHwpFile] of [
  ['text box', createTextBoxHwpFile],
  ['footnote', createFootnoteHwpFile],
]) {
  test(`search: a word in a ${container} is found`, async ({app}) => {
    await app.openFile(await createHwpFile('올해 예산'));

    await searchDocument(app, '예산');

    await expect(getCurrentMatch(app, 0)).toBeInViewport();
  });
}

test('search: results arrive without interrupting Hangul composition', async ({
  app,
  page,
  context,
}) => {
  await app.openSample('report');
  await searchDocument(app, '');
  const session = await context.newCDPSession(page);
  const composeText = text =>
    session.send('Input.imeSetComposition', {
      text,
      selectionStart: 1,
      selectionEnd: 1,
    });

  await composeText('고');
  await expect(app.getButton('search.next')).toBeEnabled();
  await composeText('공');

  await expect(page.getByRole('searchbox')).toHaveValue('공');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('search: the limit of 1,000 is shown, and Previous wraps to the last row', async ({
  app,
  page,
}) => {
  const pages = times(11, () => ({text: 'ab '.repeat(100)}));
  await app.openFile(await createPdfFile('Repeats.pdf', pages));
  await searchDocument(app, 'ab');

  await app.getButton('search.previous').click();

  await expect(page.getByText('1,000 of 1,000+')).toBeVisible();
  await expect(app.getText('search.limit', {total: 1000})).toBeVisible();
  await expect(
    getSnippetRows(app, 10).and(page.locator('[aria-selected=true]')),
  ).toBeInViewport();
});

test('search: a PDF without text has no matches and says why', async ({
  app,
  page,
}) => {
  await app.openFile(await createPdfFile('Scan.pdf', [{}]));

  await searchDocument(app, 'budget');

  await expect(page.getByText('No matches')).toBeVisible();
  await expect(page.getByText('This document has no text layer')).toBeVisible();
});

test('search: an overlaid panel collapses after a jump', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 390, height: 844});
  await app.openSample('review');
  await searchDocument(app, 'budget');

  await getSnippetRows(app, 5).click();

  await expect(page.getByRole('searchbox')).toBeHidden();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await expect
    .poll(() => countMatchPixels(app, 4, isOrange))
    .toBeGreaterThan(100);
});
