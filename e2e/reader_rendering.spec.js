import {expect, test} from './support/fixtures';
import {
  createNumberedPdf,
  getPageIndicator,
  selectTheme,
  setZoom,
  waitForSharpPages,
} from './support/reader';
import {scrollThroughPages} from './support/scrolling';

function countLoadedImages(pageLocator) {
  return pageLocator
    .locator('img')
    .evaluateAll(images => images.filter(image => image.complete).length);
}

/** Starts recording how many images a page has, after every change to it. */
function recordImageCounts(pageLocator) {
  return pageLocator.evaluateHandle(element => {
    const imageCounts = [];
    new MutationObserver(() => {
      const images = [...element.querySelectorAll('img')];
      imageCounts.push(images.filter(image => image.complete).length);
    }).observe(element, {childList: true, subtree: true});
    return imageCounts;
  });
}

for (const zoom of [1, 4]) {
  test(`few pages and tiles are mounted across 384 pages at ${zoom * 100}%`, async ({
    app,
  }) => {
    await app.openFile(await createNumberedPdf(384));
    await setZoom(app, zoom);

    const statistics = await scrollThroughPages(app, {
      pageCount: 384,
      pagesPerSecond: 60,
    });

    await expect(getPageIndicator(app)).toHaveText('384 / 384');
    expect(statistics.maxPageCount).toBeLessThanOrEqual(6);
    expect(statistics.maxImageCount).toBeLessThanOrEqual(24);
  });
}

for (const [change, applyChange] of [
  ['zoom', app => setZoom(app, 2)],
  ['theme', app => selectTheme(app, 'dark')],
]) {
  test(`a page keeps its tiles until those of a new ${change} are shown`, async ({
    app,
  }) => {
    await app.openFile(await createNumberedPdf(2));
    await expect
      .poll(() => countLoadedImages(app.getPage(0)))
      .toBeGreaterThanOrEqual(3);
    const imageCounts = await recordImageCounts(app.getPage(0));

    await applyChange(app);

    await waitForSharpPages(app);
    const counts = await imageCounts.jsonValue();
    expect(counts).not.toEqual([]);
    expect(Math.min(...counts)).toBeGreaterThanOrEqual(3);
  });
}

test('a screen reader gets the text of the page', async ({app, page}) => {
  await app.openSample('review');
  const line = app.getPage(0).getByLabel('Our first year on the river bank');
  await expect(line).toHaveCount(0);

  await page.evaluate(() =>
    window.galpi.environment.screenReader.setEnabled(true),
  );

  await expect(line).toBeInViewport();
});
