const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setupNativeMocks.ts',
      '<rootDir>/tests/support/setupTests.ts',
    ],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@(dev|tests)/(.*)$': '<rootDir>/$1/$2',
      // The Node builds, so that tests reach the real server.
      '^axios$': require.resolve('axios'),
      '^ws$': require.resolve('ws'),
    },
    // make-plural is published as ES modules only.
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(make-plural|'),
    ),
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/tests/support/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/globalTeardown.ts',
  testTimeout: 60_000,
  workerIdleMemoryLimit: '1500MB',
};
