import { defineConfig } from 'oxlint';

const TEST_FILES = ['**/*.test.{js,jsx}', 'src/test/**'];

/** The directories of `src`. Each imports only from those listed after it. */
const LAYERS = [
  'navigation',
  'screens',
  'containers',
  'components',
  'hooks',
  'runtime',
  'sync',
  'stores',
  'api',
  'printing',
  'adapters',
  'i18n',
  'theme',
  'domain',
];

/** The directories of `src/screens/authenticated`. Each imports only from those listed after it. */
const FEATURES = ['sync', 'settings', 'reports', 'team', 'shifts', 'selling', 'queue', 'customers'];

/** The modules of `src/hooks` that read no records and call no API. */
const COMPONENT_HOOKS = [
  './runtime.js',
  './useDraftText.js',
  './usePendingAction.js',
  './useScrollReset.js',
  './useSubmit.js',
];

function buildOrderZones(parentDirectory, names) {
  const paths = names.map((name) => `${parentDirectory}/${name}`);
  return paths.map((target, index) => ({ target, from: paths.slice(0, index) })).slice(1);
}

const IMPORT_ZONES = [
  { target: ['./index.js', './src'], from: ['./dev', './src/test'] },
  ...buildOrderZones('./src', LAYERS),
  ...buildOrderZones('./src/screens/authenticated', FEATURES),
  {
    target: ['./src/navigation', './src/screens', './src/containers', './src/components'],
    from: ['./src/runtime', './src/sync', './src/stores'],
    message: 'Use a hook from src/hooks.',
  },
  { target: './src/components', from: './src/hooks', except: COMPONENT_HOOKS },
  { target: './src/components', from: './src/api' },
];

export default defineConfig({
  ignorePatterns: ['server', 'src/api/schema.d.ts'],
  plugins: ['import', 'react'],
  // Oxlint has no built-in version of the `expo/` and `import-js/` rules.
  jsPlugins: ['eslint-plugin-expo', { name: 'import-js', specifier: 'eslint-plugin-import' }],
  // Only the first resolver follows the `exports` of a package.
  settings: { 'import/resolver': ['typescript', 'node'] },
  options: { reportUnusedDisableDirectives: 'error' },
  env: { browser: true, commonjs: true },
  globals: { __DEV__: 'readonly', ErrorUtils: 'readonly', process: 'readonly' },
  categories: { correctness: 'error' },
  rules: {
    eqeqeq: ['error', 'smart'],
    'no-extend-native': 'error',
    'no-extra-bind': 'error',
    'no-nested-ternary': 'error',
    'no-redeclare': 'error',
    'no-undef': 'error',
    'no-unused-expressions': ['error', { allowShortCircuit: true, enforceForJSX: true }],
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'no-var': 'error',
    'prefer-const': 'error',
    'unicode-bom': 'error',
    'expo/no-dynamic-env-var': 'error',
    'expo/no-env-var-destructuring': 'error',
    'expo/use-dom-exports': 'error',
    'import/export': 'error',
    'import/first': 'error',
    'import/named': 'error',
    'import/no-duplicates': 'error',
    'import/no-named-as-default': 'error',
    'import/no-named-as-default-member': 'error',
    'import-js/no-unresolved': 'error',
    'react/display-name': 'error',
    'react/jsx-no-comment-textnodes': 'error',
    'react/no-unescaped-entities': 'error',
    'react/no-unknown-property': 'error',
    'react/require-render-return': 'error',
    'react/rules-of-hooks': 'error',
    'react/unsupported-syntax': 'error',
  },
  overrides: [
    {
      files: ['./index.js', 'src/**'],
      excludeFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'no-restricted-properties': [
          'error',
          {
            property: 'formState',
            message:
              'useForm mutates this property, which React Compiler misses. Use useFormState.',
          },
        ],
        'import/no-cycle': ['error', { ignoreExternal: true }],
        'import-js/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
        // React Compiler cannot compile a component or hook that breaks one of these.
        'react/hooks': 'error',
        'react/invariant': 'error',
        'react/rule-suppression': 'error',
        'react/syntax': 'error',
        'react/todo': 'error',
      },
    },
    {
      files: ['src/{navigation,screens,containers,components}/**'],
      excludeFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          {
            patterns: [
              { group: ['**/hooks/runtime'], importNames: ['useRuntime', 'useApiClient'] },
            ],
          },
        ],
      },
    },
    {
      files: ['src/hooks/*.js'],
      excludeFiles: [...TEST_FILES, 'src/hooks/useStore.js'],
      rules: {
        'no-restricted-imports': [
          'error',
          { name: 'zustand', message: 'Use ./useStore, which pauses in a hidden tab.' },
        ],
      },
    },
    {
      files: ['src/domain/**'],
      excludeFiles: TEST_FILES,
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: ['react*', 'react*/**', 'expo*', 'expo*/**', 'axios'] },
        ],
      },
    },
    // NetInfo documents only its default export.
    {
      files: ['src/adapters/connectivity*'],
      rules: { 'import/no-named-as-default-member': 'off' },
    },
    { files: [...TEST_FILES, 'benchmarks/**'], env: { jest: true, node: true } },
    { files: ['**/*.config.js', '{e2e,plugins,scripts,simulation}/**'], env: { node: true } },
  ],
});
