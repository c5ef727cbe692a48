const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testPathIgnorePatterns: ['/node_modules/', '(?<!\\.test)\\.tsx?$'],
    setupFiles: ['<rootDir>/__tests__/support/nativeModuleMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/testLifecycle.ts'],
    // The Node build of axios sends real HTTP requests; the React Native build needs XMLHttpRequest.
    moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
    transformIgnorePatterns,
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/__tests__/support/globalSetup.ts',
  globalTeardown: '<rootDir>/__tests__/support/globalTeardown.ts',
  testTimeout: 120_000,
};
