const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const SERVER_SIDE = ['content', 'functions', 'scripts'];

// Imports run one way, and none leads from the app to the answer keys.
const OUT_OF_REACH = {
  app: ['stores', 'services', ...SERVER_SIDE],
  components: ['app', 'hooks', 'stores', 'services', ...SERVER_SIDE],
  hooks: ['app', 'components', ...SERVER_SIDE],
  stores: ['app', 'components', 'hooks', ...SERVER_SIDE],
  services: ['app', 'components', 'hooks', 'stores', ...SERVER_SIDE],
  constants: ['app', 'components', 'hooks', 'stores', 'services', ...SERVER_SIDE],
  locales: ['app', 'components', 'hooks', 'stores', 'services', ...SERVER_SIDE],
  domain: [
    'app',
    'components',
    'hooks',
    'stores',
    'services',
    'constants',
    'locales',
    ...SERVER_SIDE,
  ],
  functions: ['app', 'components', 'hooks', 'stores', 'services', 'scripts'],
};

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['.cache', '.expo', 'dist', 'functions/lib', 'test-results', 'playwright-report'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { 'max-lines': ['error', 300], 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  { files: ['*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: Object.entries(OUT_OF_REACH).map(([target, from]) => ({ target, from })) },
      ],
    },
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'firebase*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now' },
        { object: 'Math', property: 'random' },
      ],
    },
  },
]);
