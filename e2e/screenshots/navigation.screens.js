import {expect} from '../support/fixtures';
import {drawStroke, startAnnotating} from '../support/ink';
import {
  getContentsTree,
  openContents,
  openSidebar,
  selectPageFilter,
} from '../support/navigation';
import {
  goToPage,
  selectOverflowAction,
  waitForSharpPages,
} from '../support/reader';
import {captureState} from './capture_state';

async function openReport(app) {
  await app.openSample('report');
  await expect(app.getText('navigation.fonts.note')).toBeVisible();
}

async function openMarkedReport(app) {
  await openReport(app);
  await goToPage(app, 4);
  await selectOverflowAction(app, 'reader.addBookmark');
  await startAnnotating(app);
  await drawStroke(app, 3, [
    [0.14, 0.24],
    [0.37, 0.243],
    [0.6, 0.239],
  ]);
  await app.getButton('reader.annotate').click();
  await openSidebar(app);
  await waitForSharpPages(app);
}

captureState('sidebar', ({app}) => openMarkedReport(app), {isMainScreen: true});

for (const filterName of ['annotated', 'bookmarked']) {
  captureState(`sidebar-${filterName}`, async ({app}) => {
    await openMarkedReport(app);
    await selectPageFilter(app, filterName);
  });

  captureState(`sidebar-${filterName}-empty`, async ({app}) => {
    await openReport(app);
    await openSidebar(app);
    await selectPageFilter(app, filterName);
  });
}

captureState(
  'contents',
  async ({app}) => {
    await openReport(app);
    await goToPage(app, 5);
    await openContents(app);
    await expect(getContentsTree(app)).toBeVisible();
  },
  {isMainScreen: true},
);

captureState('contents-loading', async ({app, page}) => {
  await openReport(app);
  await page.evaluate(() => {
    window.galpi.root.reader.session.getContents = () => new Promise(() => {});
  });
  await openContents(app);
});

captureState('contents-failed', async ({app, page}) => {
  await openReport(app);
  await page.evaluate(() => {
    window.galpi.root.reader.session.getContents = () =>
      Promise.reject(new Error('The engine did not answer'));
  });
  await openContents(app);
});

captureState('contents-empty', async ({app}) => {
  await app.openSample('form');
  await openContents(app);
  await expect(app.getText('navigation.contents.empty')).toBeVisible();
});

captureState('font-note', ({app}) => openReport(app));

captureState('font-list', async ({app}) => {
  await openReport(app);
  await app.getButton('navigation.fonts.details').click();
});
