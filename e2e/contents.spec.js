import {expect, test} from './support/fixtures';
import {
  getContentsEntry,
  getContentsTree,
  openContents,
} from './support/navigation';
import {getPageIndicator, goToPage} from './support/reader';

test('acceptance 5: a level-2 contents entry shows its page', async ({app}) => {
  await app.openSample('report');
  await openContents(app);

  await getContentsEntry(app, '나. 디지털 서비스 강화', 6).click();

  await app.waitForSharpPage(5);
  await expect(app.getPage(5)).toBeInViewport();
  await expect(getPageIndicator(app)).toHaveText('6 / 10');
  await expect(getContentsTree(app)).toBeHidden();
});

test('the current contents entry is marked and in view', async ({app}) => {
  await app.openSample('report');
  await goToPage(app, 10);

  await openContents(app);

  const entry = getContentsEntry(app, '6. 기대 효과', 10);
  await expect(entry).toHaveAttribute('aria-selected', 'true');
  await expect(entry).toBeInViewport({ratio: 1});
});

test('collapsing a contents entry hides its children', async ({app}) => {
  await app.openSample('report');
  await openContents(app);

  await app
    .getButton('navigation.contents.collapse', {title: '1. 2026년 평가'})
    .click();

  await expect(getContentsEntry(app, '가. 주요 성과', 2)).toBeHidden();
  await expect(getContentsEntry(app, '가. 정책 환경', 4)).toBeVisible();
});

test('the outline of a PDF is its contents', async ({app}) => {
  await app.openSample('review');
  await openContents(app);

  await getContentsEntry(app, 'Finance', 5).click();

  await expect(getPageIndicator(app)).toHaveText('5 / 6');
});

test('typed headings are the contents of a document without an outline', async ({
  app,
}) => {
  await app.openSample('minutes');
  await openContents(app);

  await getContentsEntry(app, 'Ⅱ. 심의 사항', 2).click();

  await expect(getPageIndicator(app)).toHaveText('2 / 2');
});

test('a form has no table of contents', async ({app, page}) => {
  await app.openSample('form');

  await openContents(app);

  await expect(
    page.getByText('This document has no table of contents.'),
  ).toBeVisible();
});
