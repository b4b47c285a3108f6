import {expect} from '@playwright/test';
import {PNG} from 'pngjs';
import {swipe} from './reader';
import {pressFingers} from './touch';

export async function typeSearchQuery(app, query) {
  await app.getButton('reader.search').click();
  await app.page
    .getByRole('searchbox', {name: app.t('search.field')})
    .fill(query);
}

/** Opens the search panel, and waits for all results of `query`. */
export async function searchDocument(app, query) {
  await typeSearchQuery(app, query);
  await expect(app.page.getByTestId('search-panel')).toHaveAttribute(
    'aria-busy',
    'false',
  );
}

/** A compact window shows a button in place of the field. */
export async function searchLibrary(app, query) {
  const control = app.page.getByLabel(app.t('library.search'));
  await control.click();
  await control.fill(query);
}

export function waitForSearchIndex(app) {
  return app.page.waitForFunction(
    () => window.galpi.root.librarySearch.index.pendingDocuments.length === 0,
  );
}

/** The rows of either search that show a snippet from one page. */
export function getSnippetRows(app, pageNumber) {
  const pageLabel = app.t('common.pageNumber', {number: pageNumber});
  return app.page.getByRole('button', {name: new RegExp(`^${pageLabel}: `)});
}

export function getCurrentMatch(app, pageIndex) {
  return app.getPage(pageIndex).getByTestId('search-current-match');
}

/** Counts the pixels in a box of the window for which `isCounted(r, g, b)`. */
export async function countPixels(app, clip, isCounted) {
  const {data} = PNG.sync.read(await app.page.screenshot({clip}));
  let pixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 4) {
    pixelCount += isCounted(...data.subarray(offset, offset + 3)) ? 1 : 0;
  }
  return pixelCount;
}

/** Converts a point on a page, from 0 to 1 along each side, to the window. */
export async function getWindowPoint(app, pageIndex, {x, y}) {
  const box = await app.getPage(pageIndex).boundingBox();
  return {x: box.x + x * box.width, y: box.y + y * box.height};
}

/** Where the first character of `text` is in the window. */
export async function locateText(app, pageIndex, text) {
  const textLayer = await app.page.evaluate(
    index => window.galpi.root.reader.session.getTextLayer(index),
    pageIndex,
  );
  expect(textLayer.text).toContain(text);
  const [x, y, w, h] = textLayer.boxes
    .slice(textLayer.text.indexOf(text) * 4)
    .map(value => value / 10000);
  return getWindowPoint(app, pageIndex, {x: x + w / 2, y: y + h / 2});
}

/** Holds a finger on `text` until the selection menu appears. */
export async function selectWord(app, pageIndex, text) {
  const point = await locateText(app, pageIndex, text);
  const fingers = await pressFingers(app.page, [point]);
  await expect(app.getMenuItem('search.selection.copy')).toBeVisible();
  await fingers.lift();
}

/** @param {'start' | 'end'} edge */
export async function dragSelectionHandle(app, edge, distance) {
  const {x, y, width, height} = await app.page
    .getByLabel(app.t(`search.selection.${edge}Handle`))
    .boundingBox();
  const from = {x: x + width / 2, y: y + height / 2};
  await swipe(app, from, {x: from.x + distance.x, y: from.y + distance.y});
}

/** From `pageIndex` on, text extraction fails or never ends. */
export function interruptTextExtraction(app, {pageIndex, isFailure}) {
  return app.page.evaluate(
    options => {
      const {pageRenderer} = window.galpi.environment;
      const open = pageRenderer.open.bind(pageRenderer);
      const interrupt = () =>
        options.isFailure
          ? Promise.reject(new Error('The text is damaged'))
          : new Promise(() => {});
      pageRenderer.open = async (...parameters) => {
        const openDocument = await open(...parameters);
        const getPageTexts = openDocument.getPageTexts.bind(openDocument);
        openDocument.getPageTexts = (firstPageIndex, count) =>
          firstPageIndex < options.pageIndex
            ? getPageTexts(firstPageIndex, count)
            : interrupt();
        return openDocument;
      };
    },
    {pageIndex, isFailure},
  );
}
