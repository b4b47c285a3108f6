import {test as baseTest, expect} from '@playwright/test';
import AppDriver from './AppDriver';

export const test = baseTest.extend({
  deviceName: ['default', {option: true}],
  themeName: ['light', {option: true}],

  /** A freshly installed app. An uncaught error in it fails the test. */
  app: async (
    {context, page, locale, deviceName, themeName},
    provideFixture,
  ) => {
    const uncaughtErrors = [];
    context.on('weberror', event => uncaughtErrors.push(event.error().stack));
    // Against `npm run dev`, a saved source file must not reload the page.
    await context.routeWebSocket(/\/(hot|message)/, () => {});
    const app = new AppDriver(page, {
      languageCode: new Intl.Locale(locale).language,
      deviceName,
    });
    await app.launch();
    await app.updateSettings({theme: themeName});
    await provideFixture(app);
    expect(uncaughtErrors).toEqual([]);
  },
});

export {expect};
