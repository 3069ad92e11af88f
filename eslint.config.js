const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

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

/** What makes React Compiler skip a component or hook, beyond the errors of Expo's config. */
const COMPILER_RULES = [
  'hooks',
  'incompatible-library',
  'invariant',
  'rule-suppression',
  'syntax',
  'todo',
  'unsupported-syntax',
];

function buildOrderZones(parentDirectory, names) {
  const paths = names.map((name) => `${parentDirectory}/${name}`);
  return paths.map((target, index) => ({ target, from: paths.slice(0, index) })).slice(1);
}

module.exports = defineConfig([
  globalIgnores([
    'android',
    'build',
    'dev/dist',
    'ios',
    'server',
    '**/.expo',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    settings: {
      // Without these, the import rules parse every package and resolve each path again every 30 s.
      'import/ignore': ['node_modules'],
      'import/cache': { lifetime: 300 },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['index.js', 'src/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      ...Object.fromEntries(COMPILER_RULES.map((name) => [`react-hooks/${name}`, 'error'])),
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        {
          property: 'formState',
          message: 'useForm mutates this property, which React Compiler misses. Use useFormState.',
        },
      ],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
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
          ],
        },
      ],
    },
  },
  {
    files: ['src/{navigation,screens,containers,components}/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: ['**/hooks/runtime'], importNames: ['useRuntime', 'useApiClient'] }],
        },
      ],
    },
  },
  {
    files: ['src/hooks/*.js'],
    ignores: [...TEST_FILES, 'src/hooks/useStore.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        { name: 'zustand', message: 'Use ./useStore, which pauses in a hidden tab.' },
      ],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'axios'] }] },
  },
  {
    files: [...TEST_FILES, 'benchmarks/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['**/*.config.js', '{e2e,plugins,scripts,simulation}/**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
]);
