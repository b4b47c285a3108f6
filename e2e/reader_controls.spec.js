import {expect, test} from './support/fixtures';
import {finishExport} from './support/library';
import {getContentsTree, openContents} from './support/navigation';
import {
  getPageIndicator,
  goToPage,
  selectOverflowAction,
} from './support/reader';

test('the search field has the focus when its panel opens', async ({
  app,
  page,
}) => {
  await app.openSample('review');

  await app.getButton('reader.search').click();

  await expect(
    page.getByRole('searchbox', {name: 'Search this document'}),
  ).toBeFocused();
});

test('rotating the tablet closes an open sheet', async ({app, page}) => {
  await app.openSample('review');
  await openContents(app);
  await expect(getContentsTree(app)).toBeVisible();

  await page.setViewportSize({width: 834, height: 1194});

  await expect(getContentsTree(app)).not.toBeAttached();
});

test.describe('in a window 320 pt wide', () => {
  test.use({viewport: {width: 320, height: 700}});

  test('the font note stays above the page indicator', async ({app}) => {
    await app.openSample('report');
    await goToPage(app, 3);

    const noteBox = await app
      .getButton('navigation.fonts.dismiss')
      .boundingBox();
    const indicatorBox = await getPageIndicator(app).boundingBox();

    expect(noteBox.y + noteBox.height).toBeLessThan(indicatorBox.y);
  });

  test('dismissing the font note does not move the page indicator', async ({
    app,
  }) => {
    await app.openSample('report');
    await expect(app.getText('navigation.fonts.note')).toBeVisible();
    const expectedBox = await getPageIndicator(app).boundingBox();

    await app.getButton('navigation.fonts.dismiss').click();

    expect(await getPageIndicator(app).boundingBox()).toEqual(expectedBox);
  });
});

test.describe('under reduced motion', () => {
  test.use({contextOptions: {reducedMotion: 'reduce'}});

  test('a sheet opens and returns its answer', async ({app}) => {
    await app.openSample('review');
    await selectOverflowAction(app, 'library.menu.exportOriginal');

    const file = await finishExport(app);

    expect(file.name).toBe('Riverside Library Annual Review.pdf');
  });
});
