import {expect} from '../support/fixtures';
import {
  clearPageCache,
  createNumberedPdf,
  damageDocumentFiles,
  dragScrollHandle,
  failPageRendering,
  getPageIndicator,
  goToPage,
  setZoom,
  submitPageNumber,
  waitForSharpPages,
} from '../support/reader';
import {captureState} from './capture_state';

async function openReport({app}) {
  await app.openSample('report');
  await goToPage(app, 3);
  await waitForSharpPages(app);
}

/** Makes every later call of a `pdfRasterizer` method stay pending. */
function suspendRasterizer(app, methodName) {
  return app.page.evaluate(name => {
    window.galpi.environment.pdfRasterizer[name] = () => new Promise(() => {});
  }, methodName);
}

async function openLockedPdf({app, page}) {
  await app.pickFiles([await createNumberedPdf(2, {userPassword: 'secret'})]);
  await page
    .getByLabel(app.t('common.password.label'), {exact: true})
    .fill('secret');
  await app.getButton('common.open').click();
  await app.getDocumentCard('Manual').click();
}

captureState('reader', openReport, {isMainScreen: true});

captureState('reader-zoom-50', async ({app}) => {
  await openReport({app});
  await setZoom(app, 0.5);
});

captureState('reader-zoom-400', async ({app}) => {
  await openReport({app});
  await setZoom(app, 4);
});

captureState('reader-two-pages', async ({app}) => {
  await app.updateSettings({isTwoPageView: true});
  await openReport({app});
});

captureState('reader-go-to-page', async ({app}) => {
  await openReport({app});
  await getPageIndicator(app).click();
});

captureState('reader-go-to-page-invalid', async ({app}) => {
  await openReport({app});
  await submitPageNumber(app, '25');
});

captureState('reader-scroll-handle', async ({app}) => {
  await app.openSample('report');
  await dragScrollHandle(app, 215);
  await waitForSharpPages(app);
});

captureState('reader-theme-menu', async ({app}) => {
  await openReport({app});
  await app.getButton('reader.theme').click();
});

captureState(
  'reader-overflow-menu',
  async ({app}) => {
    await app.openSample('review');
    await app.getButton('reader.more').click();
  },
  {isMainScreen: true},
);

captureState('reader-opening', async ({app}) => {
  const card = await app.importSample('review');
  await clearPageCache(app);
  await suspendRasterizer(app, 'open');
  await card.click();
  await expect(app.getText('reader.opening')).toBeVisible();
});

captureState('reader-page-placeholder', async ({app}) => {
  await app.openFile(await createNumberedPdf(48));
  await suspendRasterizer(app, 'renderPage');
  await submitPageNumber(app, '12');
});

captureState('reader-page-failed', async ({app}) => {
  await failPageRendering(app, 4);
  await app.openSample('review');
  await submitPageNumber(app, '5');
  await expect(app.getButton('common.retry')).toBeVisible();
});

captureState('reader-document-failed', async ({app}) => {
  const card = await app.importSample('review');
  await damageDocumentFiles(app, /original/);
  await clearPageCache(app);
  await card.click();
  await expect(app.getButton('common.retry')).toBeVisible();
});

captureState('reader-annotations-unreadable', async ({app}) => {
  const card = await app.importSample('report');
  await damageDocumentFiles(app, /annotations/);
  await card.click();
  await expect(app.getButton('common.retry')).toBeVisible();
});

captureState('reader-password', openLockedPdf);
