const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@expo',
  'expo',
  'nanoevents',
  'pitchy',
  'standard-navigation',
  'toastify-react-native',
  '@breezystack/lamejs',
];
const transformIgnorePatterns = [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`];

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/phone/**/*.test.js'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.js'],
  transformIgnorePatterns,
});

module.exports = {
  // The first test of a file also pays for compiling React Native.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'unit',
      testMatch: ['<rootDir>/test/unit/**/*.test.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/seedPropertyTests.js'],
      sandboxInjectedGlobals: ['Math'],
      transformIgnorePatterns,
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
