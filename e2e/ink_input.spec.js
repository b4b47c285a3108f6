import times from 'lodash/times';
import uniq from 'lodash/uniq';
import {expect, test} from './support/fixtures';
import {
  drawStroke,
  expectPageStrokes,
  getStrokePaths,
  getToolbar,
  openPdfForAnnotation,
  pressPen,
  selectTool,
} from './support/ink';
import {getZoom, pinch, swipe} from './support/reader';
import {waitForPaint} from './support/timing';
import {pressFingers} from './support/touch';

// Within one tile, so that it is one path.
const SHORT_STROKE = [
  [0.3, 0.22],
  [0.35, 0.26],
];

async function drawShortStroke(app) {
  await drawStroke(app, 0, SHORT_STROKE);
  await expect(getStrokePaths(app, 0, 'pen')).toHaveCount(1);
}

async function getToolbarTop(app) {
  return (await getToolbar(app).boundingBox()).y;
}

function getScrollOffset(app) {
  return app.page.evaluate(() => window.galpi.root.reader.viewport.offsetY);
}

/** Returns a handle to a list with one entry for each DOM change of the page. */
function recordPageChanges(app) {
  return app.getPage(0).evaluateHandle(pageElement => {
    const changes = [];
    new MutationObserver(mutations =>
      changes.push({
        pathCount: pageElement.querySelectorAll('path').length,
        hasTouchedCommittedInk: mutations.some(({target}) =>
          target.closest('svg')?.querySelector('[data-testid^="stroke-"]'),
        ),
      }),
    ).observe(pageElement, {subtree: true, childList: true, attributes: true});
    return changes;
  });
}

async function readDistinctValues(changes, fieldName) {
  return uniq((await changes.jsonValue()).map(change => change[fieldName]));
}

test.beforeEach(({app}) => openPdfForAnnotation(app));

test('every sample of a fast stroke is kept, with its pressure', async ({
  app,
}) => {
  await drawStroke(
    app,
    0,
    times(40, index => [0.2 + index / 100, 0.3, 0.75]),
  );

  await expectPageStrokes(app, 0).toMatchObject([
    {points: times(40, () => ({pressure: 0.75}))},
  ]);
});

test('a mouse draws like a stylus', async ({app, page}) => {
  await page.mouse.click(400, 500);

  await expect(getStrokePaths(app, 0, 'pen')).toHaveCount(1);
});

test('a stroke is shown without interruption across pen up', async ({
  app,
  page,
}) => {
  const pen = await pressPen(page, {x: 400, y: 450});
  await pen.moveThrough([{x: 420, y: 470}]);
  await expect(page.getByTestId('active-stroke')).toHaveCount(1);
  const changes = await recordPageChanges(app);

  await pen.lift();

  await expect(getStrokePaths(app, 0, 'pen')).toHaveCount(1);
  expect(await readDistinctValues(changes, 'pathCount')).toEqual([1]);
});

test('new samples leave the committed strokes untouched', async ({
  app,
  page,
}) => {
  await drawShortStroke(app);
  const changes = await recordPageChanges(app);

  const pen = await pressPen(page, {x: 300, y: 450});
  await pen.moveThrough(times(60, index => ({x: 300 + index * 4, y: 480})));
  await waitForPaint(page);

  expect(await readDistinctValues(changes, 'hasTouchedCommittedInk')).toEqual([
    false,
  ]);
});

test('the eraser shows its outline while it is down', async ({app, page}) => {
  await selectTool(app, 'eraser');

  await pressPen(page, {x: 200, y: 470});

  await expect(page.getByTestId('eraser-outline')).toBeVisible();
});

test('the barrel button erases while it is held', async ({app}) => {
  await drawShortStroke(app);

  await drawStroke(app, 0, SHORT_STROKE, {isBarrelPressed: true});

  await expectPageStrokes(app, 0).toEqual([]);
});

test('a double tap, which is the E key here, selects the eraser', async ({
  app,
  page,
}) => {
  await page.keyboard.press('e');

  await expect(app.getButton('ink.tools.eraser')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('a finger scrolls and does not draw', async ({app}) => {
  await swipe(app, {x: 600, y: 700}, {x: 600, y: 300});

  await expect.poll(() => getScrollOffset(app)).toBeGreaterThan(300);
  await expectPageStrokes(app, 0).toEqual([]);
});

test('a palm does not move the page while the pen is down', async ({
  app,
  page,
}) => {
  await pressPen(page, {x: 400, y: 400});

  await swipe(app, {x: 700, y: 700}, {x: 700, y: 400});

  expect(await getScrollOffset(app)).toBe(0);
});

test.describe('with finger drawing', () => {
  test.beforeEach(({app}) => app.updateSettings({fingerDrawing: true}));

  test('a second finger scrolls and leaves no stroke', async ({app, page}) => {
    const fingers = await pressFingers(page, [{x: 500, y: 700}]);
    await fingers.addFinger({x: 600, y: 700});

    await fingers.moveTo([
      {x: 500, y: 300},
      {x: 600, y: 300},
    ]);
    await fingers.lift();

    await expect.poll(() => getScrollOffset(app)).toBeGreaterThan(200);
    await expectPageStrokes(app, 0).toEqual([]);
  });

  test('two fingers zoom', async ({app}) => {
    await pinch(app, {center: {x: 600, y: 450}, scale: 2});

    expect(await getZoom(app)).toBeGreaterThan(1);
    await expectPageStrokes(app, 0).toEqual([]);
  });
});

test('the first-use hint turns on finger drawing', async ({app}) => {
  await app.updateSettings({isFingerHintDismissed: false});

  await app.getButton('ink.fingerHint.enable').click();
  await swipe(app, {x: 600, y: 700}, {x: 500, y: 400});

  await expectPageStrokes(app, 0).toHaveLength(1);
  await expect(app.getText('ink.fingerHint.title')).toBeHidden();
});

test('undo and redo are enabled only when they have an action', async ({
  app,
}) => {
  await drawShortStroke(app);
  await expect(app.getButton('ink.redo')).toBeDisabled();

  await app.getButton('ink.undo').click();

  await expect(getStrokePaths(app, 0, 'pen')).toHaveCount(0);
  await expect(app.getButton('ink.undo')).toBeDisabled();
  await expect(app.getButton('ink.redo')).toBeEnabled();
});

test('the sheet sets the colour and width of the next stroke', async ({
  app,
  page,
}) => {
  await app.getButton('ink.options').click();
  await page.getByRole('radio', {name: 'Purple'}).click();
  await page.getByRole('radio', {name: '4 pt'}).click();
  await app.getButton('common.close').click();
  await expect(page.getByRole('radio', {name: '4 pt'})).toBeHidden();

  await drawStroke(app, 0, SHORT_STROKE);

  await expectPageStrokes(app, 0).toMatchObject([{color: '#9333EA', width: 4}]);
});

test('the sample in the sheet follows the selected colour', async ({
  app,
  page,
}) => {
  await app.getButton('ink.options').click();

  await page.getByRole('radio', {name: 'Purple'}).click();

  await expect(
    page.getByRole('img', {name: 'Sample stroke'}).locator('path'),
  ).toHaveAttribute('fill', '#9333EA');
});

test('the toolbar can be dragged to the bottom edge', async ({app}) => {
  await swipe(app, {x: 545, y: 98}, {x: 545, y: 600});

  await expect.poll(() => getToolbarTop(app)).toBe(706);
});

test('dragging the toolbar by a button does not press it', async ({
  app,
  page,
}) => {
  await app.getButton('ink.tools.eraser').hover();

  await page.mouse.down();
  await page.mouse.move(517, 600, {steps: 20});
  await page.mouse.up();

  await expect.poll(() => getToolbarTop(app)).toBe(706);
  await expect(app.getButton('ink.tools.pen')).toHaveAttribute(
    'aria-selected',
    'true',
  );
});

test('the toolbar fits a window of 320 points', async ({app, page}) => {
  await page.setViewportSize({width: 320, height: 700});

  await expect(getToolbar(app)).toBeInViewport({ratio: 1});
});
