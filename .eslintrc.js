// A layer imports only from the layers after it.
const LAYERS = ['screens', 'components', 'stores', 'api', 'utils'];

const PREVIEW_IMPORTS = {
  group: ['**/dev/**', 'react-dom', 'react-native-web'],
  message: 'Preview code must not reach a device bundle.',
};

const PLATFORM_IMPORTS = {
  group: ['**/platform/**'],
  message: 'Only index.js imports src/platform. Use the injected services.',
};

function createLayerOverride(layer, layerIndex) {
  const upperLayerImports = LAYERS.slice(0, layerIndex).map(upperLayer => ({
    group: [`**/${upperLayer}/**`],
    message: `src/${layer} must not import from src/${upperLayer}.`,
  }));
  const patterns = [PREVIEW_IMPORTS, PLATFORM_IMPORTS, ...upperLayerImports];
  return {
    files: [`src/${layer}/**`],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  env: {es2022: true},
  ignorePatterns: [
    '/dev/dist/',
    '/dev/public/engine/',
    '/modules/page-renderer/engine/build/',
    '/src/generated/',
    '!.*.js',
  ],
  overrides: [
    {
      files: ['src/**', 'index.js'],
      excludedFiles: ['dev/**', 'modules/**'],
      rules: {
        'no-console': 'error',
        'no-restricted-globals': ['error', 'window', 'document', 'fetch'],
        'no-restricted-imports': ['error', {patterns: [PREVIEW_IMPORTS]}],
      },
    },
    ...LAYERS.map(createLayerOverride),
    {
      files: ['*.mjs'],
      env: {node: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
    {
      files: ['{bench,dev,e2e,scripts}/**', 'modules/page-renderer/engine/**'],
      env: {browser: true, node: true},
    },
    {files: ['__tests__/**', '*.config.js'], env: {node: true}},
  ],
};
