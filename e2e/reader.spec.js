import {expect, test} from './support/fixtures';
import {submitPassword} from './support/library';
import {createPdfFile} from './support/pdf_files';
import {readWindowColor} from './support/pixels';
import {
  clearPageCache,
  createNumberedPdf,
  damageDocumentFiles,
  dragScrollHandle,
  failPageRendering,
  getPageIndicator,
  goToPage,
  locateOnPage,
  scrollWithWheel,
  selectOverflowAction,
  selectTheme,
  submitPageNumber,
} from './support/reader';

const VIEWPORT_TOP = {x: 400, y: 56};

test('portrait and landscape pages each fit the width', async ({app}) => {
  const pages = [{size: [842, 400]}, {size: [595, 842]}];

  await app.openFile(await createPdfFile('Mixed.pdf', pages));

  expect(await app.getPage(0).boundingBox()).toMatchObject({
    x: 16,
    width: 1162,
  });
  expect(await app.getPage(1).boundingBox()).toMatchObject({
    x: 16,
    width: 1162,
  });
});

test('the indicator follows the mouse wheel', async ({app}) => {
  await app.openSample('report');

  await scrollWithWheel(app, 3400);

  await expect(getPageIndicator(app)).toHaveText('3 / 10');
});

test('a document reopens at its last page after the app is killed', async ({
  app,
}) => {
  await app.openFile(await createNumberedPdf(48));
  await goToPage(app, 12);
  await app.launch();

  await app.openDocument('Manual');

  await expect(getPageIndicator(app)).toHaveText('12 / 48');
  await expect(app.getPage(11)).toBeInViewport();
});

test('go to page explains a number that is out of range', async ({
  app,
  page,
}) => {
  await app.openFile(await createNumberedPdf(48));

  await submitPageNumber(app, '49');

  await expect(page.getByRole('alert')).toHaveText(
    'Enter a number from 1 to 48.',
  );
});

test('a button returns to the position before a jump', async ({app}) => {
  await app.openFile(await createNumberedPdf(48));
  await goToPage(app, 5);
  await goToPage(app, 40);

  await app.getButton('reader.returnToPage', {number: 5}).click();

  await expect(app.getPage(4)).toBeInViewport();
});

test('the scroll handle drags to the end of a long document', async ({
  app,
  page,
}) => {
  await app.openFile(await createNumberedPdf(384));

  await dragScrollHandle(app, 600);
  await page.mouse.up();

  await expect(getPageIndicator(app)).toHaveText('384 / 384');
  await expect(app.getPage(383)).toBeInViewport();
});

for (const [change, applyChange, expectedWidth] of [
  [
    'rotating',
    app => app.page.setViewportSize({width: 834, height: 1194}),
    812,
  ],
  [
    'docking the sidebar',
    app => app.getButton('reader.thumbnails').click(),
    991,
  ],
]) {
  test(`${change} keeps the reading position`, async ({app}) => {
    const getTopLine = async () =>
      (await locateOnPage(app, 29, VIEWPORT_TOP)).y;
    await app.openFile(await createNumberedPdf(48));
    await goToPage(app, 30);
    await scrollWithWheel(app, 427);
    await expect.poll(getTopLine).toBeCloseTo(0.25);

    await applyChange(app);

    await expect(app.getPage(29)).toHaveCSS('width', `${expectedWidth}px`);
    await expect.poll(getTopLine).toBeCloseTo(0.25);
  });
}

for (const [themeName, expectedColor] of [
  ['sepia', [248, 240, 220]],
  ['dark', [32, 35, 40]],
]) {
  test(`the ${themeName} theme recolours the open page`, async ({app}) => {
    await app.openFile(await createNumberedPdf(2));

    await selectTheme(app, themeName);

    await expect
      .poll(() => readWindowColor(app, {x: 100, y: 600}))
      .toEqual(expectedColor.map(channel => expect.closeTo(channel, -0.7)));
  });
}

test('a compact window has the secondary actions in the menu', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 700});
  await app.openFile(await createNumberedPdf(2));

  await selectOverflowAction(app, 'reader.thumbnails');

  await expect(page.getByRole('navigation')).toBeVisible();
});

test('a page that fails does not affect the next one', async ({app}) => {
  await failPageRendering(app, 7);
  await app.openFile(await createNumberedPdf(10));
  await submitPageNumber(app, '8');
  await expect(app.getText('reader.pageFailed.title')).toBeVisible();

  await goToPage(app, 9);

  await expect(app.getText('reader.pageFailed.title')).toBeHidden();
});

test('Retry renders a page that failed', async ({app}) => {
  const restoreRendering = await failPageRendering(app, 7);
  await app.openFile(await createNumberedPdf(10));
  await submitPageNumber(app, '8');
  await expect(app.getButton('common.retry')).toBeVisible();
  await restoreRendering();

  await app.getButton('common.retry').click();

  await expect(app.getPage(7)).toHaveAttribute('aria-busy', 'false');
});

test('pages render again after the cache is cleared', async ({app}) => {
  await app.openSample('report');
  await goToPage(app, 9);
  await clearPageCache(app);

  await submitPageNumber(app, '1');

  await expect(app.getPage(0)).toHaveAttribute('aria-busy', 'false');
});

test('a protected PDF opens after a wrong password', async ({app}) => {
  await app.pickFiles([await createNumberedPdf(2, {userPassword: 'secret'})]);
  await submitPassword(app, 'secret');
  await app.openDocument('Manual');
  await submitPassword(app, 'guess');
  await expect(app.getText('common.password.incorrect')).toBeVisible();

  await submitPassword(app, 'secret');

  await expect(app.getPage(0)).toHaveAttribute('aria-busy', 'false');
});

test('unreadable annotations are reported instead of the pages', async ({
  app,
}) => {
  await app.importFile(await createNumberedPdf(2));
  await damageDocumentFiles(app, /annotations/);

  await app.openDocument('Manual');

  await expect(
    app.getText('errors.ANNOTATIONS_UNREADABLE.title'),
  ).toBeVisible();
});
