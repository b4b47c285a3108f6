import {expect} from '@playwright/test';
import times from 'lodash/times';
import {failCalls} from './calls';
import {createPdfFile} from './pdf_files';
import {runWithoutTimeouts} from './timing';
import {dragFingers} from './touch';

/** The distance between the fingers at the wide end of a pinch. */
const PINCH_MAX_SPAN = 300;

export function getPageIndicator(app) {
  return app.page.getByTestId('page-indicator');
}

export function getViewportBox(app) {
  return app.page.getByTestId('viewport').boundingBox();
}

export async function submitPageNumber(app, text) {
  await getPageIndicator(app).click();
  await app.page.getByLabel(app.t('reader.goToPage.label')).fill(text);
  await app.getButton('reader.goToPage.submit').click();
}

/** The drawn position of the pages follows the store's by a few frames. */
function waitForPagePositions(app) {
  return app.page.waitForFunction(() => {
    const getBox = testId =>
      document
        .querySelector(`[data-testid="${testId}"]`)
        .getBoundingClientRect();
    const {viewport} = window.galpi.root.reader;
    const frame = viewport.getPageFrame(viewport.currentPageIndex);
    const viewportBox = getBox('viewport');
    const pageBox = getBox(`page-${viewport.currentPageIndex}`);
    const differences = [
      pageBox.x - viewportBox.x - frame.x,
      pageBox.y - viewportBox.y - frame.y,
      pageBox.width - frame.width,
    ];
    return differences.every(difference => Math.abs(difference) < 2);
  });
}

/** `pageNumber` starts at 1, as the user types it. */
export async function goToPage(app, pageNumber) {
  await submitPageNumber(app, String(pageNumber));
  await app.waitForSharpPage(pageNumber - 1);
  await waitForPagePositions(app);
}

export async function selectOverflowAction(app, key) {
  await app.getButton('reader.more').click();
  await app.getMenuItem(key).click();
}

export async function selectTheme(app, themeName) {
  await app.getButton('reader.theme').click();
  await app.getMenuItem(`settings.themes.${themeName}`).click();
}

export function getZoom(app) {
  return app.page.evaluate(() => window.galpi.root.reader.viewport.zoom);
}

/** Waits until every page in view shows all of its visible tiles. */
export async function waitForSharpPages(app) {
  await app.page.waitForFunction(() => {
    const pageIndexes = window.galpi.root.reader.viewport.visiblePageIndexes;
    const isSharp = pageIndex =>
      document.querySelector(
        `[data-testid="page-${pageIndex}"][aria-busy="false"]`,
      );
    return pageIndexes.length > 0 && pageIndexes.every(isSharp);
  });
  await waitForPagePositions(app);
}

/** Sets an exact zoom, which a pinch cannot, around the viewport's middle. */
export async function setZoom(app, zoom) {
  await app.page.evaluate(
    value => window.galpi.root.reader.viewport.setZoom(value),
    zoom,
  );
  await waitForSharpPages(app);
}

/** Drags one finger between two window points. */
export function swipe(app, from, to) {
  return dragFingers(app.page, [from], [to]);
}

/** Changes the distance between two fingers around `center` by `scale`. */
export async function pinch(app, {center, scale}) {
  const previousZoom = await getZoom(app);
  const getPoints = span => [
    {x: center.x - span / 2, y: center.y},
    {x: center.x + span / 2, y: center.y},
  ];
  const startSpan = PINCH_MAX_SPAN / Math.max(1, scale);
  await dragFingers(
    app.page,
    getPoints(startSpan),
    getPoints(startSpan * scale),
  );
  await expect.poll(() => getZoom(app)).not.toBe(previousZoom);
  await waitForSharpPages(app);
}

/** Where a window point lies on a page, from 0 to 1 along each side. */
export async function locateOnPage(app, pageIndex, {x, y}) {
  const box = await app.getPage(pageIndex).boundingBox();
  return {x: (x - box.x) / box.width, y: (y - box.y) / box.height};
}

/** Matches a result of `locateOnPage` within 0.005 of the page. */
export function matchPagePoint({x, y}) {
  return {x: expect.closeTo(x), y: expect.closeTo(y)};
}

/** A PDF whose pages each show their number. */
export function createNumberedPdf(pageCount, passwords) {
  const pages = times(pageCount, index => ({text: `Page ${index + 1}`}));
  return createPdfFile('Manual.pdf', pages, passwords);
}

/** Makes the renders of a PDF's page fail. The result ends the failure. */
export function failPageRendering(app, pageIndex) {
  return failCalls(
    app,
    'pdfRasterizer',
    'renderPage',
    new RegExp(`"pageIndex":${pageIndex}\\b`),
  );
}

/** Deletes the cache directory, as the system does when storage is low. */
export function clearPageCache(app) {
  return app.page.evaluate(() => {
    const {fileSystem, paths} = window.galpi.environment;
    return fileSystem.remove(paths.pageCacheDirectory);
  });
}

/** Overwrites the files that match `pattern` in the only document's directory. */
export function damageDocumentFiles(app, pattern) {
  return app.page.evaluate(async pathPattern => {
    const {fileSystem, paths} = window.galpi.environment;
    const filePaths = await fileSystem.listFilePaths(paths.documentsDirectory);
    await Promise.all(
      filePaths
        .filter(path => pathPattern.test(path))
        .map(path => fileSystem.writeText(path, 'damaged')),
    );
  }, pattern);
}

export async function scrollWithWheel(app, distance) {
  const {x, y, width, height} = await getViewportBox(app);
  await app.page.mouse.move(x + width / 2, y + height / 2);
  await app.page.mouse.wheel(0, distance);
}

/** Reveals the scroll handle and drags it down, without releasing it. */
export async function dragScrollHandle(app, distance) {
  const handle = app.page.getByRole('slider');
  // The handle hides itself after a timeout.
  await runWithoutTimeouts(app.page, async () => {
    await scrollWithWheel(app, 10);
    await handle.hover();
    await app.page.mouse.down();
  });
  const {x, y, width, height} = await handle.boundingBox();
  await app.page.mouse.move(x + width / 2, y + height / 2 + distance, {
    steps: 10,
  });
}
