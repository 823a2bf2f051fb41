// These packages ship untranspiled ES modules, Flow or TypeScript.
const TRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@shopify/flash-list',
  'flatqueue',
  'react-error-boundary',
  'standard-navigation',
];

const sharedOptions = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@assets/(.*)$': '<rootDir>/assets/$1',
  },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join('|')})`],
};

const createPhoneProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.ts'],
});

module.exports = {
  // With an empty cache, the first rendered test also waits for Babel to compile React Native.
  testTimeout: 300_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
