// These packages publish ES modules or untranspiled source.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@?expo',
  '@dr.pogodin',
  '@shopify/flash-list',
  'crypto-es',
  'lucide-react-native',
  'mobx',
  'pretendard',
  'standard-navigation',
];

const SHARED_OPTIONS = {
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/modules'],
  setupFiles: ['<rootDir>/__tests__/support/setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

/** Runs __tests__/device against the real libraries' JavaScript for `platform`. */
function createDeviceProject(platform) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [
      '<rootDir>/__tests__/device/*.test.js',
      `<rootDir>/__tests__/device/${platform}/*.test.js`,
    ],
    setupFilesAfterEnv: [
      '<rootDir>/__tests__/support/device/native_modules.js',
    ],
    clearMocks: true,
  };
}

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'app',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/__tests__/**/*.test.js'],
      testPathIgnorePatterns: ['<rootDir>/__tests__/device/'],
      // Time passes only when a test advances it. MobX-State-Tree flows and React
      // need the queues that stay real.
      fakeTimers: {
        enableGlobally: true,
        doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
      },
    },
    createDeviceProject('ios'),
    createDeviceProject('android'),
  ],
};
