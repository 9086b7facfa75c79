// Keeps Node's fetch, so that tests reach the fake server over real HTTP.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const [defaultIgnorePattern, ...otherIgnorePatterns] = transformIgnorePatterns;
const untranspiledPackages = ['d3-', '@rnmapbox', '@shopify/flash-list', 'suncalc'];

// Playwright owns *.spec.ts.
const listTests = (directories) => directories.map((directory) => `<rootDir>/${directory}/**/*.test.ts?(x)`);

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/'],
  transformIgnorePatterns: [
    defaultIgnorePattern.replace('(?!(', `(?!(${untranspiledPackages.join('|')}|`),
    ...otherIgnorePatterns,
  ],
};

// Pure rules need no React Native, whose setup costs about a second for each file.
const logicProject = {
  ...sharedOptions,
  displayName: 'logic',
  testMatch: listTests(['domain', 'constants']),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
};

const createPhoneProject = (platform, directories) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: listTests(directories),
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
});

module.exports = {
  projects: [
    logicProject,
    createPhoneProject('ios', ['components', 'hooks', 'store', 'services', 'dev']),
    // Only the code that reads `Platform.OS`, or reaches code that does, runs a second time.
    createPhoneProject('android', ['services/adapters', 'components/forms', 'components/tripLogger']),
  ],
  // Jest's default leaves one core idle, which is half of a small CI machine.
  maxWorkers: '100%',
  // The first test of a file also pays for transforming React Native.
  testTimeout: 120_000,
};
