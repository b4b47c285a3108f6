import {expect, test} from './support/fixtures';
import {drawStroke, openPdfForAnnotation} from './support/ink';
import {
  getSidebar,
  getThumbnail,
  openSidebar,
  selectPageFilter,
} from './support/navigation';
import {
  createNumberedPdf,
  getPageIndicator,
  getViewportBox,
  goToPage,
} from './support/reader';

test('tapping a thumbnail shows its page', async ({app}) => {
  await app.openFile(await createNumberedPdf(5));
  await openSidebar(app);

  await getThumbnail(app, 2).click();

  await expect(getPageIndicator(app)).toHaveText('3 / 5');
  await expect(getThumbnail(app, 2)).toHaveAttribute('aria-selected', 'true');
});

test('the sidebar follows a far jump with few thumbnails mounted', async ({
  app,
}) => {
  await app.openFile(await createNumberedPdf(400));
  await openSidebar(app);

  await goToPage(app, 300);

  await expect(getThumbnail(app, 299)).toBeInViewport({ratio: 1});
  expect(await getSidebar(app).getByRole('button').count()).toBeLessThan(25);
});

test('the annotated filter lists the pages with ink, and shows the ink', async ({
  app,
}) => {
  await openPdfForAnnotation(app);
  await drawStroke(app, 0, [
    [0.2, 0.3],
    [0.4, 0.32],
    [0.6, 0.3],
  ]);
  await openSidebar(app);

  await selectPageFilter(app, 'annotated');

  await expect(getSidebar(app).getByRole('button')).toHaveAccessibleName(
    'Page 1, annotated',
  );
  await expect(
    getThumbnail(app, 0).getByTestId('stroke-preview'),
  ).toBeVisible();
});

test('the annotated filter says when no page has ink', async ({app}) => {
  await app.openFile(await createNumberedPdf(2));
  await openSidebar(app);

  await selectPageFilter(app, 'annotated');

  await expect(getSidebar(app).getByText('No annotations')).toBeVisible();
});

for (const [placement, width, expectedLeft] of [
  ['overlays the page', 744, 0],
  ['docks beside the page', 768, 176],
]) {
  test(`the sidebar ${placement} in a window of ${width} points`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({width, height: 1024});
    await app.openFile(await createNumberedPdf(2));

    await openSidebar(app);

    await expect
      .poll(() => getViewportBox(app))
      .toMatchObject({x: expectedLeft});
  });
}

test('in a compact window, a tap beside the sidebar closes it', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 390, height: 844});
  await app.openFile(await createNumberedPdf(2));
  await openSidebar(app);

  await app.getButton('navigation.thumbnails.close').click();

  await expect(getSidebar(app)).toBeHidden();
});
