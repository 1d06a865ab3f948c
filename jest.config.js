const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  'immer',
  'react-redux',
  'redux-remember',
  'intl-pluralrules',
];

// expo-router's test library enables fake timers, but HTTP needs real ones. hrtime stays faked because Jest fakes
// everything when nothing is left to fake.
const TIMER_APIS = [
  'Date',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.ts'],
    fakeTimers: { doNotFake: TIMER_APIS },
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(domain|scoring)/(.*)$': '<rootDir>/server/src/$1/$2',
      // Jest has no XMLHttpRequest, so axios uses its Node build.
      '^axios$': require.resolve('axios'),
      '^react-native-reanimated/mock$': '<rootDir>/dev/testing/reanimated.ts',
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
};
