const SOURCES = '\\.[jt]sx?$';
const NEVER = ['<rootDir>/.cache/', '<rootDir>/functions/lib/'];

/** These packages, and any whose names begin alike, are published as source or as ES modules. */
const UNCOMPILED = [
  '@?react-native',
  '@?expo',
  '@?firebase',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'p-limit',
  'yocto-queue',
];

function project(platform) {
  const [babelJest, options] = require(`jest-expo/${platform}/jest-preset`).transform[SOURCES];
  const babel = [babelJest, { ...options, plugins: ['./testing/importAsRequire.js'] }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    testPathIgnorePatterns: ['/node_modules/', ...NEVER],
    modulePathIgnorePatterns: NEVER,
    setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
    transform: { [SOURCES]: babel, '\\.mjs$': babel },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
    moduleNameMapper: {
      // Phones get the source, which unlike the build loses its `defaultProps` under React 19.
      '^react-native-render-html$': 'react-native-render-html/src',
    },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/testing/compileCourse.js',
  maxWorkers: 2,
  // With a cold cache, a test also waits for Babel to compile what it is the first to load.
  testTimeout: 120_000,
};
