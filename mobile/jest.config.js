function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    setupFiles: ['<rootDir>/__tests__/support/nativeModuleMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/testLifecycle.ts'],
    // The Node builds make real connections; the React Native builds need native modules.
    moduleNameMapper: { '^axios$': require.resolve('axios'), '^ws$': require.resolve('ws') },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/__tests__/support/globalSetup.ts',
  globalTeardown: '<rootDir>/__tests__/support/globalTeardown.ts',
  testTimeout: 120_000,
};
