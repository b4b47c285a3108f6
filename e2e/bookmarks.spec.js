import {expect, test} from './support/fixtures';
import {
  deleteDocument,
  finishExport,
  selectDocumentAction,
} from './support/library';
import {
  getSidebar,
  getThumbnail,
  openSidebar,
  selectPageFilter,
} from './support/navigation';
import {
  createNumberedPdf,
  goToPage,
  selectOverflowAction,
} from './support/reader';

function getPageRibbon(app, pageIndex) {
  return app.getPage(pageIndex).getByRole('img', {name: 'Bookmark'});
}

async function bookmarkSecondPage(app) {
  await app.openFile(await createNumberedPdf(4));
  await goToPage(app, 2);
  await selectOverflowAction(app, 'reader.addBookmark');
}

test('bookmarks: a bookmark shows on its page and its thumbnail', async ({
  app,
}) => {
  await bookmarkSecondPage(app);

  await openSidebar(app);

  await expect(getPageRibbon(app, 1)).toBeInViewport();
  await expect(getThumbnail(app, 1).getByTestId('ribbon')).toBeVisible();
  await expect(getSidebar(app).getByTestId('ribbon')).toHaveCount(1);
});

test('bookmarks: removing the last one empties the filter', async ({app}) => {
  await bookmarkSecondPage(app);
  await openSidebar(app);
  await selectPageFilter(app, 'bookmarked');

  await selectOverflowAction(app, 'reader.removeBookmark');

  await expect(getSidebar(app).getByText('No bookmarks')).toBeVisible();
  await expect(getPageRibbon(app, 1)).toBeHidden();
});

test('bookmarks: they survive a package round trip', async ({app}) => {
  await bookmarkSecondPage(app);
  await app.getButton('common.back').click();
  await selectDocumentAction(app, 'Manual', 'exportPackage');
  const packageFile = await finishExport(app);
  await deleteDocument(app, 'Manual');

  await app.openFile(packageFile);

  await openSidebar(app);
  await selectPageFilter(app, 'bookmarked');
  await expect(getSidebar(app).getByRole('button')).toHaveAccessibleName(
    'Page 2, bookmarked',
  );
});
