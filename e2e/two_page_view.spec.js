import {expect, test} from './support/fixtures';
import {expectPageStrokes, startAnnotating} from './support/ink';
import {
  getPageIndicator,
  goToPage,
  locateOnPage,
  matchPagePoint,
  pinch,
  selectOverflowAction,
  waitForSharpPages,
} from './support/reader';
import {getCurrentMatch, getSnippetRows, searchDocument} from './support/text';

const RIGHT_PAGE_POINT = {x: 850, y: 400};

test.beforeEach(async ({app}) => {
  await app.openSample('review');
  await goToPage(app, 4);
  await selectOverflowAction(app, 'reader.twoPageView');
  await app.waitForSharpPage(2);
  await waitForSharpPages(app);
});

test('two-page view: the current page stays in view, beside its pair', async ({
  app,
}) => {
  await expect
    .poll(() => app.getPage(3).boundingBox())
    .toMatchObject({x: 605, y: 72, width: 573});

  expect(await app.getPage(2).boundingBox()).toMatchObject({x: 16, y: 72});
  await expect(getPageIndicator(app)).toHaveText('4 / 6');
});

test('two-page view: a narrow window shows one column', async ({app, page}) => {
  await page.setViewportSize({width: 600, height: 960});

  await expect(app.getPage(3)).toHaveCSS('width', '584px');
  await expect(app.getPage(3)).toBeInViewport();
});

test('two-page view: a pinch zooms around a point of the right page', async ({
  app,
}) => {
  const expected = await locateOnPage(app, 3, RIGHT_PAGE_POINT);

  await pinch(app, {center: RIGHT_PAGE_POINT, scale: 3});

  expect(await locateOnPage(app, 3, RIGHT_PAGE_POINT)).toEqual(
    matchPagePoint(expected),
  );
});

test('two-page view: ink lands on the right page', async ({app, page}) => {
  const expected = await locateOnPage(app, 3, RIGHT_PAGE_POINT);
  await startAnnotating(app);

  await page.mouse.click(RIGHT_PAGE_POINT.x, RIGHT_PAGE_POINT.y);

  await expectPageStrokes(app, 3).toMatchObject([
    {points: [matchPagePoint(expected)]},
  ]);
});

test('two-page view: search reveals a match on a right page', async ({app}) => {
  await searchDocument(app, 'budget');

  await getSnippetRows(app, 2).click();

  await expect(getCurrentMatch(app, 1)).toBeInViewport();
});
