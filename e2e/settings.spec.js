import {expect, test} from './support/fixtures';
import {drawStroke, getStrokePaths, openPdfForAnnotation} from './support/ink';
import {readWindowColor} from './support/pixels';
import {getSampleTitle} from './support/samples';
import {failRendering, openAbout, openLicenses} from './support/settings';

const SEPIA_CHROME_RGB = [247, 240, 223];
const SEPIA_PAGE_RGB = [248, 240, 220];
const BAR_POINT = {x: 300, y: 4};
const PAGE_MARGIN_POINT = {x: 60, y: 300};

async function expectSepiaReader(app) {
  await app.waitForSharpPage(0);
  await expect
    .poll(() => readWindowColor(app, BAR_POINT))
    .toEqual(SEPIA_CHROME_RGB);
  await expect
    .poll(() => readWindowColor(app, PAGE_MARGIN_POINT))
    .toEqual(SEPIA_PAGE_RGB);
}

test('acceptance 9: sepia applies to the chrome and the page at once, and survives a restart', async ({
  app,
}) => {
  await app.importSample('report');
  await app.getButton('settings.title').click();

  await app.page.getByRole('radio', {name: 'Sepia'}).click();

  await expect
    .poll(() => readWindowColor(app, BAR_POINT))
    .toEqual(SEPIA_CHROME_RGB);
  await app.getButton('common.back').click();
  await app.openDocument(getSampleTitle('report'));
  await expectSepiaReader(app);

  await app.launch();

  await app.openDocument(getSampleTitle('report'));
  await expectSepiaReader(app);
});

test.describe('on a Korean device', () => {
  test.use({locale: 'ko-KR'});

  test('the app is in Korean', async ({app}) => {
    await expect(
      app.page.getByRole('button', {name: '가져오기'}),
    ).toBeVisible();
  });
});

test('About states the version, the privacy rule and the independence', async ({
  app,
}) => {
  await openAbout(app);

  await expect(app.page.getByText(/^Version \d/)).toBeVisible();
  await expect(app.page.getByText('Galpi collects no data')).toBeVisible();
  await expect(app.page.getByText('not affiliated with')).toBeVisible();
});

test('the licence of the HWP engine is shown in full', async ({app}) => {
  await openLicenses(app);

  await app.page.getByRole('button', {name: '@rhwp/core'}).click();

  await expect(
    app.page.getByText(/^MIT License.*IN THE SOFTWARE\.$/s),
  ).toBeVisible();
});

test('an unexpected error saves the pending stroke and leads back to the Library', async ({
  app,
}) => {
  await openPdfForAnnotation(app);
  await drawStroke(app, 0, [
    [0.2, 0.2],
    [0.5, 0.3],
  ]);

  await failRendering(app);
  await expect(app.getText('settings.crash.saved')).toBeVisible();
  await app.getButton('settings.crash.returnToLibrary').click();
  await app.openDocument('Budget');

  await expect(getStrokePaths(app, 0, 'pen').first()).toBeVisible();
});
