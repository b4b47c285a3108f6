import {failRendering, openAbout, openLicenses} from '../support/settings';
import {captureState} from './capture_state';

captureState('settings', ({app}) => app.getButton('settings.title').click(), {
  isMainScreen: true,
});

captureState('about', ({app}) => openAbout(app));

captureState('license-list', ({app}) => openLicenses(app));

captureState('license-text', async ({app, page}) => {
  await openLicenses(app);
  await page.getByRole('button', {name: '@rhwp/core'}).click();
});

captureState('unexpected-error', async ({app}) => {
  await app.openSample('review');
  await failRendering(app);
});

captureState('launch-failed', async ({app, page}) => {
  await page.addInitScript(() => {
    window.Storage.prototype.getItem = () => {
      throw new Error('localStorage is not readable');
    };
  });
  await page.reload();
  await app.getButton('common.retry').waitFor();
});
