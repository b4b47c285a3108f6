import {expect} from '@playwright/test';
import {BREAKPOINT} from '../../src/theme/tokens';
import {selectOverflowAction} from './reader';

/** A compact window has these actions in its overflow menu. */
function selectBarAction(app, key) {
  return app.page.viewportSize().width < BREAKPOINT.medium
    ? selectOverflowAction(app, key)
    : app.getButton(key).click();
}

export function getSidebar(app) {
  return app.page.getByRole('navigation', {
    name: app.t('navigation.thumbnails.title'),
  });
}

export async function openSidebar(app) {
  await selectBarAction(app, 'reader.thumbnails');
  await expect(
    getSidebar(app).getByTestId('preview-image').first(),
  ).toBeAttached();
}

export function getThumbnail(app, pageIndex) {
  return app.page.getByTestId(`thumbnail-${pageIndex}`);
}

/** @param {'all' | 'annotated' | 'bookmarked'} filterName */
export function selectPageFilter(app, filterName) {
  const name = app.t(`navigation.thumbnails.filter.${filterName}`);
  return app.page.getByRole('tab', {name}).click();
}

export function openContents(app) {
  return selectBarAction(app, 'reader.contents');
}

export function getContentsTree(app) {
  return app.page.getByTestId('contents-tree');
}

export function getContentsEntry(app, title, pageNumber) {
  return app.getButton('navigation.contents.entry', {
    title,
    number: pageNumber,
  });
}
