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

/** The tests that need no native module. They run in plain Node, without a preset's setup. */
const NODE_TESTS = '/(src/(api|domain|printing|runtime|stores|sync)|dev|plugins)/.*\\.test\\.js$';

/** The tests of the source files that branch on `Platform.OS`. They run under both presets. */
const PLATFORM_TESTS = ['**/src/adapters/{DateTimePicker,printer}/*.test.{js,jsx}'];

const FLOW = { syntax: 'flow', all: true, jsx: true, enums: true, components: true };
const TYPESCRIPT = { syntax: 'typescript' };

/** With `isLazy`, an import loads on its first use, so a test loads only the modules that it runs. */
function createSwcTransformer(platform, { parser = FLOW, isLazy = true } = {}) {
  const transform = {
    react: { runtime: 'automatic' },
    // The next two options, and `strictMode`, match babel-preset-expo.
    useDefineForClassFields: false,
    optimizer: {
      simplify: false,
      globals: { envs: [], vars: { 'process.env.EXPO_OS': `'${platform}'` } },
    },
  };
  return [
    '@swc/jest',
    {
      jsc: { parser, transform },
      module: { type: 'commonjs', strictMode: false, lazy: isLazy && { patterns: ['.*'] } },
      inputSourceMap: false,
      sourceMaps: true,
    },
  ];
}

/** SWC compiles the packages and the tests. `sourceTransformer` compiles the rest. */
function createProject(platform, sourceTransformer) {
  return {
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
    transform: {
      '/node_modules/.+\\.jsx?$': createSwcTransformer(platform),
      '/node_modules/.+\\.tsx?$': createSwcTransformer(platform, { parser: TYPESCRIPT }),
      // Some imports of a test register hooks, which Jest rejects once a test is running.
      '(/src/test/.+|\\.test)\\.jsx?$': createSwcTransformer(platform, { isLazy: false }),
      '\\.[jt]sx?$': sourceTransformer,
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  };
}

function createNativeProject(platform) {
  // The preset's caller, with what Metro adds for Hermes and `experiments.reactCompiler`.
  const caller = {
    name: 'metro',
    bundler: 'jest',
    platform,
    engine: 'hermes',
    supportsReactCompiler: true,
  };
  return {
    ...createProject(platform, ['babel-jest', { caller }]),
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/src/test/setup.js'],
  };
}

module.exports = {
  projects: [
    { ...createNativeProject('ios'), testPathIgnorePatterns: [NODE_TESTS] },
    { ...createNativeProject('android'), testMatch: PLATFORM_TESTS },
    {
      ...createProject('node', createSwcTransformer('node')),
      testRegex: NODE_TESTS,
      testEnvironmentOptions: { customExportConditions: ['react-native'] },
      setupFilesAfterEnv: ['<rootDir>/src/test/setupNode.js'],
    },
  ],
  testTimeout: 120_000,
};
