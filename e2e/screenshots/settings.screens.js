import {captureState} from './capture_state';

async function openRow(app, key) {
  await app.page
    .getByRole('button', {name: new RegExp(`^${app.t(key)}`)})
    .click();
}

async function openAbout({app}) {
  await app.getButton('settings.title').click();
  await openRow(app, 'settings.about');
}

async function openLicenses({app}) {
  await openAbout({app});
  await openRow(app, 'settings.licenses');
}

captureState('settings', ({app}) => app.getButton('settings.title').click(), {
  isMainScreen: true,
});

captureState('about', openAbout);

captureState('license-list', openLicenses);

captureState('license-text', async ({app, page}) => {
  await openLicenses({app});
  await page.getByRole('button', {name: '@rhwp/core'}).click();
});
