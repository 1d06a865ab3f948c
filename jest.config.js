const UNTRANSPILED_PACKAGES = ['react-native', '@react-native', 'expo', '@expo', 'standard-navigation', '@shopify/flash-list', '@reduxjs/toolkit', 'immer', 'react-redux', 'redux-remember', 'intl-pluralrules'];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/jest-setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(domain|scoring)/(.*)$': '<rootDir>/server/src/$1/$2',
      // Jest has no XMLHttpRequest, so axios uses its Node build.
      '^axios$': require.resolve('axios'),
      // expo-router's test library installs Reanimated's mock, which lacks useReducedMotion.
      '^react-native-reanimated/mock$': require.resolve('react-native-reanimated/lib/module/index.js'),
    },
  };
}

module.exports = { projects: [createProject('ios'), createProject('android')], testTimeout: 120_000, workerIdleMemoryLimit: '1500MB' };
