const iosPreset = require('jest-expo/ios/jest-preset');

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/', '<rootDir>/dev/dist/'],
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  // uuid is published as ES modules only.
  transformIgnorePatterns: ['/node_modules/(?!uuid/)'],
};

const [expoIgnorePattern, ...otherIgnorePatterns] = iosPreset.transformIgnorePatterns;

/** @type {import('jest').Config} */
module.exports = {
  testTimeout: 30_000,
  // A worker's heap grows with each file. Freeing gigabytes at exit can exceed the 500 ms that Jest allows.
  workerIdleMemoryLimit: '512MB',
  projects: [
    {
      ...nodeConfig,
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.spec.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/tests/', '<rootDir>/services/device/'],
    },
    {
      ...sharedConfig,
      displayName: 'screen',
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/**/*.spec.tsx', '<rootDir>/services/device/**/*.spec.ts'],
      transformIgnorePatterns: [
        expoIgnorePattern.replace('(?!(', '(?!(uuid|@formatjs|@shopify/flash-list|'),
        ...otherIgnorePatterns,
      ],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/tests/support/jest/mock-native-modules.ts',
      ],
    },
    {
      ...nodeConfig,
      displayName: 'integration',
      globalSetup: '<rootDir>/tests/support/jest/start-shared-server.ts',
      globalTeardown: '<rootDir>/tests/support/jest/stop-shared-server.ts',
      testMatch: ['<rootDir>/tests/{contract,integration,simulation}/**/*.spec.ts'],
    },
  ],
};
