const {defineConfig} = require('@playwright/test');
const {getLaunchOptions} = require('./scripts/support/chromium');

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  globalSetup: require.resolve('./e2e/support/global_setup.mjs'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120000,
  expect: {timeout: 30000, toPass: {timeout: 30000}},
  use: {
    launchOptions: getLaunchOptions(),
    locale: 'en-US',
    viewport: {width: 1194, height: 834},
    hasTouch: true,
    screenshot: 'only-on-failure',
  },
});
