const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Expo's own fetch is native code. Set-up calls use Node's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// testing/app.tsx closes the app after each test.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const [sourcePackages, ...neverTransformed] = transformIgnorePatterns;

module.exports = {
  preset: 'jest-expo',
  testEnvironment: '<rootDir>/testing/environment.ts',
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.ts'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // The build for React Native needs a phone's XMLHttpRequest.
    '^axios$': require.resolve('axios'),
    // Its worklets are compiled from source, as Metro does.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  modulePathIgnorePatterns: ['<rootDir>/(dist|android|ios)/'],
  transformIgnorePatterns: [sourcePackages.replace('(?!(', '(?!(@gorhom|supercluster|kdbush|'), ...neverTransformed],
  maxWorkers: 2,
  testTimeout: 120_000,
};
