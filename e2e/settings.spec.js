import {PNG} from 'pngjs';
import {getColor} from './support/engine';
import {expect, test} from './support/fixtures';
import {drawStroke, getStrokePaths, openPdfForAnnotation} from './support/ink';
import {getSampleTitle} from './support/samples';
import {failRendering, openAbout, openLicenses} from './support/settings';

const SEPIA_CHROME_RGB = [247, 240, 223];
const SEPIA_PAGE_RGB = [248, 240, 220];

async function readWindowColor(app, x, y) {
  return getColor(PNG.sync.read(await app.page.screenshot()), x, y);
}

const readBarColor = app => readWindowColor(app, 300, 4);
const readPageMarginColor = app => readWindowColor(app, 60, 300);

test('acceptance 9: sepia applies to the chrome and the page at once, and survives a restart', async ({
  app,
}) => {
  await app.importSample('report');
  await app.getButton('settings.title').click();

  await app.page.getByRole('radio', {name: 'Sepia'}).click();
  await expect.poll(() => readBarColor(app)).toEqual(SEPIA_CHROME_RGB);

  await app.launch();
  await app.getDocumentCard(getSampleTitle('report')).click();
  await app.waitForSharpPage(0);
  expect(await readBarColor(app)).toEqual(SEPIA_CHROME_RGB);
  await expect.poll(() => readPageMarginColor(app)).toEqual(SEPIA_PAGE_RGB);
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
  await app.getDocumentCard('Budget').click();

  await expect(getStrokePaths(app, 0, 'pen').first()).toBeVisible();
});
