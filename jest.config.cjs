const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@noble',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
];

const transformIgnorePatterns = [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,screens,services}/**/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupNativeMocks.js'],
    transformIgnorePatterns,
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/unit/**/*.test.js'],
      transformIgnorePatterns,
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};
