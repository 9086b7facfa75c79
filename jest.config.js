// Keeps Node's fetch, so that tests reach the fake server over real HTTP.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const [defaultIgnorePattern, ...otherIgnorePatterns] = transformIgnorePatterns;
const untranspiledPackages = ['d3-', 'internmap', '@rnmapbox', '@shopify/flash-list', 'suncalc'];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  // Playwright owns *.spec.ts.
  testMatch: ['<rootDir>/**/*.test.ts?(x)'],
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [
    defaultIgnorePattern.replace('(?!(', `(?!(${untranspiledPackages.join('|')}|`),
    ...otherIgnorePatterns,
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also pays for transforming React Native.
  testTimeout: 120_000,
};
