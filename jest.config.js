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
  'standard-navigation',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/__tests__', '<rootDir>/src', '<rootDir>/modules'],
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  testTimeout: 60000,
  setupFiles: ['<rootDir>/__tests__/support/setup.js'],
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};
