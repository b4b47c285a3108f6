import {expect, test} from './support/fixtures';
import {
  expectPageStrokes,
  readPageStrokes,
  startAnnotating,
} from './support/ink';
import {
  createNumberedPdf,
  getZoom,
  goToPage,
  locateOnPage,
  matchPagePoint,
  pinch,
  scrollWithWheel,
  setZoom,
  swipe,
} from './support/reader';
import {waitForPaint} from './support/timing';
import {dragFingers, pressFingers, tapPoint} from './support/touch';

const PAGE_INDEX = 29;
const CENTER = {x: 700, y: 400};
const TWO_FINGERS = [
  {x: 500, y: 600},
  {x: 620, y: 600},
];

function getPageBox(app) {
  return app.getPage(PAGE_INDEX).boundingBox();
}

async function getPageTop(app) {
  return (await getPageBox(app)).y;
}

test.beforeEach(async ({app}) => {
  await app.openFile(await createNumberedPdf(48));
  await goToPage(app, PAGE_INDEX + 1);
});

test('a swipe scrolls the pages', async ({app}) => {
  await swipe(app, {x: 600, y: 700}, {x: 600, y: 400});

  await expect.poll(() => getPageTop(app)).toBeLessThan(-200);
});

test('a pinch keeps the same point between the fingers', async ({app}) => {
  const expected = await locateOnPage(app, PAGE_INDEX, CENTER);

  await pinch(app, {center: CENTER, scale: 3});

  expect(await getZoom(app)).toBeGreaterThan(1.5);
  expect(await locateOnPage(app, PAGE_INDEX, CENTER)).toEqual(
    matchPagePoint(expected),
  );
});

test('the page stays still in every frame after a pinch ends', async ({
  app,
  page,
}) => {
  const fingers = await pressFingers(page, TWO_FINGERS);
  await fingers.moveTo([
    {x: 400, y: 600},
    {x: 720, y: 600},
  ]);
  await waitForPaint(page);
  const pageTops = await app.getPage(PAGE_INDEX).evaluateHandle(element => {
    const tops = [];
    // A new observation is delivered after the frame's animation callbacks and
    // before its paint. A timer could see a state that is never painted.
    const observer = new ResizeObserver(() => {
      tops.push(element.getBoundingClientRect().top);
      observer.disconnect();
    });
    function recordFrame() {
      observer.observe(element);
      requestAnimationFrame(recordFrame);
    }
    requestAnimationFrame(() => requestAnimationFrame(recordFrame));
    return tops;
  });

  await fingers.lift();

  await page.waitForFunction(tops => tops.length > 30, pageTops);
  const tops = await pageTops.jsonValue();
  expect(Math.max(...tops) - Math.min(...tops)).toBeLessThan(3);
});

test('a pinch stops at 400%', async ({app}) => {
  await setZoom(app, 3);

  await pinch(app, {center: CENTER, scale: 3});

  expect((await getPageBox(app)).width).toBeCloseTo(4 * 1162, 0);
});

test('a pinch stops at 50%, with the page centred', async ({app}) => {
  await pinch(app, {center: CENTER, scale: 0.2});

  expect(await getPageBox(app)).toMatchObject({x: 306, width: 581});
});

test('a double tap zooms in around the tapped point', async ({app, page}) => {
  const expected = await locateOnPage(app, PAGE_INDEX, CENTER);

  await tapPoint(page, CENTER, {tapCount: 2});

  await expect.poll(() => getZoom(app)).toBe(2);
  await expect
    .poll(() => locateOnPage(app, PAGE_INDEX, CENTER))
    .toEqual(matchPagePoint(expected));
});

test('a double tap returns a zoomed page to fit to width', async ({
  app,
  page,
}) => {
  await setZoom(app, 3);

  await tapPoint(page, CENTER, {tapCount: 2});

  await expect.poll(() => getZoom(app)).toBe(1);
});

test('a zoomed page pans sideways up to its edge', async ({app}) => {
  await setZoom(app, 2);

  await swipe(app, {x: 200, y: 400}, {x: 1000, y: 400});

  await expect.poll(() => getPageBox(app)).toMatchObject({x: 32});
});

test.describe('with finger drawing', () => {
  test.beforeEach(async ({app}) => {
    await app.updateSettings({fingerDrawing: true});
    await startAnnotating(app);
  });

  test('one finger draws where it touches, and does not scroll', async ({
    app,
  }) => {
    const expected = await locateOnPage(app, PAGE_INDEX, CENTER);

    await swipe(app, CENTER, {x: 700, y: 200});

    await expectPageStrokes(app, PAGE_INDEX).toHaveLength(1);
    const [stroke] = await readPageStrokes(app, PAGE_INDEX);
    expect(stroke.points[0]).toMatchObject(matchPagePoint(expected));
    expect(await getPageTop(app)).toBe(72);
  });

  test('two fingers scroll without zooming', async ({app, page}) => {
    await dragFingers(page, TWO_FINGERS, [
      {x: 500, y: 300},
      {x: 624, y: 300},
    ]);

    await expect.poll(() => getPageTop(app)).toBeLessThan(-150);
    expect(await getZoom(app)).toBe(1);
  });

  test('the mouse wheel still scrolls', async ({app}) => {
    await scrollWithWheel(app, 300);

    await expect.poll(() => getPageTop(app)).toBe(-228);
  });
});
