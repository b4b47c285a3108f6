const baseConfig = require('../../playwright.config');

const WINDOW_SIZES = [
  [320, 700],
  [390, 844],
  [600, 960],
  [744, 1133],
  [1366, 1024],
];

const MAIN_SCREEN_VARIANTS = [
  {name: 'sepia', use: {themeName: 'sepia'}},
  {name: 'dark', use: {themeName: 'dark'}},
  {name: 'english', use: {locale: 'en-US'}},
  ...WINDOW_SIZES.map(([width, height]) => ({
    name: `${width}x${height}`,
    use: {viewport: {width, height}},
  })),
];

module.exports = {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.js',
  use: {...baseConfig.use, locale: 'ko-KR', deviceScaleFactor: 1.5},
  projects: [
    {name: 'light'},
    ...MAIN_SCREEN_VARIANTS.map(variant => ({...variant, grep: /@main/})),
  ],
};
