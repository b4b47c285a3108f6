import {expect} from '@playwright/test';
import {swipe} from './reader';
import {pressFingers} from './touch';

function getBoxCenter({x, y, width, height}) {
  return {x: x + width / 2, y: y + height / 2};
}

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

/** The box in the window of the first character of `text`. */
export async function getCharacterBox(app, pageIndex, text) {
  const textLayer = await app.page.evaluate(
    index => window.galpi.root.reader.session.getTextLayer(index),
    pageIndex,
  );
  expect(textLayer.text).toContain(text);
  const [x, y, w, h] = textLayer.boxes
    .slice(textLayer.text.indexOf(text) * 4)
    .map(value => value / 10000);
  const pageBox = await app.getPage(pageIndex).boundingBox();
  return {
    x: pageBox.x + x * pageBox.width,
    y: pageBox.y + y * pageBox.height,
    width: w * pageBox.width,
    height: h * pageBox.height,
  };
}

/** The window point at the centre of the first character of `text`. */
export async function locateText(app, pageIndex, text) {
  return getBoxCenter(await getCharacterBox(app, pageIndex, text));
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
  const handle = app.page.getByLabel(app.t(`search.selection.${edge}Handle`));
  const from = getBoxCenter(await handle.boundingBox());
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
