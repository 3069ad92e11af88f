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

const JAVASCRIPT = { syntax: 'ecmascript', jsx: true };
const FLOW = { syntax: 'flow', all: true, jsx: true, enums: true, components: true };
const TYPESCRIPT = { syntax: 'typescript' };

/** With `isLazy`, an import loads on its first use, so a test loads only the modules that it runs. */
function createSwcTransformer(
  platform,
  { parser = JAVASCRIPT, isLazy = true, reactCompiler } = {},
) {
  const transform = {
    reactCompiler,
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

/** `reactCompiler` applies to the app's source, and not to packages or tests. */
function createProject(platform, { reactCompiler } = {}) {
  return {
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/plugins'],
    transform: {
      '/node_modules/.+\\.jsx?$': createSwcTransformer(platform, { parser: FLOW }),
      '/node_modules/.+\\.tsx?$': createSwcTransformer(platform, { parser: TYPESCRIPT }),
      // Some imports of a test register hooks, which Jest rejects once a test is running.
      '(/src/test/.+|\\.test)\\.jsx?$': createSwcTransformer(platform, { isLazy: false }),
      '\\.[jt]sx?$': createSwcTransformer(platform, { reactCompiler }),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSPILED_PACKAGE_PREFIXES.join('|')})`],
  };
}

function createNativeProject(platform) {
  const project = createProject(platform, { reactCompiler: { panicThreshold: 'all_errors' } });
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...project,
    transform: {
      // The web build checks that Babel's React Compiler accepts every component but these.
      '/src/adapters/[^.]+\\.jsx$': ['babel-jest', { caller }],
      ...project.transform,
    },
    preset: `jest-expo/${platform}`,
    moduleFileExtensions: ['js', 'jsx', 'ts', 'tsx', 'json'],
    moduleNameMapper: {
      // The preset maps this to a directory, whose package.json Jest reads again for each import.
      '^react-native$': require.resolve('react-native'),
      // Metro bundles the source of these packages too. Their CommonJS builds load every module.
      '^react-native-(gesture-handler|screens|svg)$': 'react-native-$1/src',
    },
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/src/test/setup.js'],
  };
}

module.exports = {
  projects: [
    { ...createNativeProject('ios'), testPathIgnorePatterns: [NODE_TESTS] },
    { ...createNativeProject('android'), testMatch: PLATFORM_TESTS },
    {
      ...createProject('node'),
      testRegex: NODE_TESTS,
      testEnvironmentOptions: { customExportConditions: ['react-native'] },
      setupFilesAfterEnv: ['<rootDir>/src/test/setupNode.js'],
    },
  ],
  testTimeout: 120_000,
};
