import {expect} from '@playwright/test';
import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import {failCalls} from './calls';
import {createPdfFile} from './pdf_files';
import {captureWindow, findPixels} from './pixels';
import {runWithoutTimeouts} from './timing';

// Chromium reports a tip that lands with the barrel button held as the right button.
const TIP_BUTTON = {button: 'left', buttons: 1};
const BARREL_BUTTON = {button: 'right', buttons: 2};

/** How far a channel may differ, through antialiasing and JPEG, and still match. */
const COLOR_TOLERANCE = 12;

/** The default pen, and the default highlighter on a white page. */
export const PEN_RGB = [37, 99, 235];
export const HIGHLIGHT_RGB = [255, 240, 166];

export function getToolbar(app) {
  return app.page.getByRole('toolbar', {name: app.t('ink.toolbar')});
}

/** Enters annotation mode without the first-use hint, which covers the page. */
export async function startAnnotating(app) {
  await app.updateSettings({isFingerHintDismissed: true});
  await app.getButton('reader.annotate').click();
  await expect(getToolbar(app)).toBeVisible();
}

/** Two A4 pages. The first has one line of text. */
export async function openPdfForAnnotation(app) {
  const pages = [{text: 'Quarterly budget'}, {}];
  await app.openFile(await createPdfFile('Budget.pdf', pages));
  await startAnnotating(app);
}

/** Selecting the tool that is already selected opens its sheet. */
export function selectTool(app, tool) {
  return app.getButton(`ink.tools.${tool}`).click();
}

/** Converts `[x, y, pressure?]`, normalized to a page, to window points. */
export async function toWindowPoints(app, pageIndex, coordinates) {
  const box = await app.getPage(pageIndex).boundingBox();
  return coordinates.map(([x, y, force = 0.5]) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
    force,
  }));
}

/** Puts a pen on a window point, with real pen events. The result moves it. */
export async function pressPen(page, point, {isBarrelPressed = false} = {}) {
  const session = await page.context().newCDPSession(page);
  let currentPoint = point;

  function dispatchPenEvent(type, fields) {
    return session.send('Input.dispatchMouseEvent', {
      type,
      pointerType: 'pen',
      force: 0.5,
      ...(isBarrelPressed ? BARREL_BUTTON : TIP_BUTTON),
      ...fields,
    });
  }

  await dispatchPenEvent('mousePressed', {...point, clickCount: 1});
  return {
    /** The events are sent together, so Chromium coalesces them as a pen's. */
    moveThrough(points) {
      currentPoint = points.at(-1) ?? currentPoint;
      return Promise.all(
        points.map(next => dispatchPenEvent('mouseMoved', next)),
      );
    },

    lift() {
      return dispatchPenEvent('mouseReleased', {...currentPoint, buttons: 0});
    },
  };
}

/** Draws through `[x, y, pressure?]` coordinates that are normalized to a page. */
export async function drawStroke(app, pageIndex, coordinates, options) {
  const [first, ...others] = await toWindowPoints(app, pageIndex, coordinates);
  await runWithoutTimeouts(app.page, async () => {
    const pen = await pressPen(app.page, first, options);
    await pen.moveThrough(others);
    await pen.lift();
  });
}

/** The committed strokes of `tool`: one path for each tile that a stroke spans. */
export function getStrokePaths(app, pageIndex, tool) {
  return app.getPage(pageIndex).getByTestId(`stroke-${tool}`);
}

export function readPageStrokes(app, pageIndex) {
  return app.page.evaluate(
    index => window.galpi.root.reader.annotationSet.getPageStrokes(index),
    pageIndex,
  );
}

/** Like `expect`, but it retries: input reaches the stores asynchronously. */
export function expectPageStrokes(app, pageIndex) {
  return expect.poll(() => readPageStrokes(app, pageIndex));
}

export function waitForAutosave(app) {
  return app.page.waitForFunction(
    () => !window.galpi.root.reader.annotationSet.hasUnsavedChanges,
  );
}

export function failAnnotationWrites(app) {
  return failCalls(app, 'fileSystem', 'writeText', /\/annotations\//);
}

/**
 * Returns `{left, top, right, bottom}` around the window's pixels of colour
 * `rgb`, normalized to a page, or null. The toolbar's swatches are left out.
 */
export async function findColorBounds(app, pageIndex, rgb) {
  const box = await app.getPage(pageIndex).boundingBox();
  const image = await captureWindow(app, {mask: [getToolbar(app)]});
  const pixels = findPixels(image, color =>
    color.every(
      (value, channel) => Math.abs(value - rgb[channel]) <= COLOR_TOLERANCE,
    ),
  );
  if (pixels.length === 0) {
    return null;
  }
  const normalizeX = ({x}) => (x + 0.5 - box.x) / box.width;
  const normalizeY = ({y}) => (y + 0.5 - box.y) / box.height;
  return {
    left: normalizeX(minBy(pixels, 'x')),
    top: normalizeY(minBy(pixels, 'y')),
    right: normalizeX(maxBy(pixels, 'x')),
    bottom: normalizeY(maxBy(pixels, 'y')),
  };
}

/** Within 0.005 of the page, which is a quarter of a letter's width. */
export function expectColorBounds(app, pageIndex, rgb, expectedBounds) {
  return expect
    .poll(() => findColorBounds(app, pageIndex, rgb))
    .toMatchObject(
      mapValues(expectedBounds, value => expect.closeTo(value, 2)),
    );
}
