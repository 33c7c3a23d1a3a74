// A zone with daylight saving time, west of UTC, exposes date arithmetic faults.
process.env.TZ = 'America/New_York';

const TRANSFORMED_PACKAGES = [
  '@lucide',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-native',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/__tests__'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  testMatch: ['**/*.test.ts?(x)'],
  testTimeout: 60_000,
  transform: { '\\.(mjs|js|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
  ],
};
