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
  '@noble',
];

/** The tests of the source files that branch on `Platform.OS`. They run under both presets. */
const PLATFORM_TESTS = ['**/src/adapters/{DateTimePicker,printer}/*.test.{js,jsx}'];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
    testMatch,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/src/test/setup.js'],
    transform: {
      // The preset's caller, with the flag that Metro sets for `experiments.reactCompiler`.
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [
    createProject('ios', ['**/*.test.{js,jsx}']),
    createProject('android', PLATFORM_TESTS),
  ],
  testTimeout: 120_000,
};
