// These packages ship untranspiled ES modules or Flow syntax.
const TRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry/react-native',
  '@shopify/flash-list',
  '@point-of-sale',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
    testMatch: ['**/*.test.{js,jsx}'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/src/test/setup.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  testTimeout: 120_000,
};
