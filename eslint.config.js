const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', 'src/test/**'];

/** Maps each directory of `src` to the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  screens: ['navigation'],
  components: ['navigation', 'screens', 'stores', 'sync', 'api'],
  stores: ['navigation', 'screens', 'components'],
  sync: ['navigation', 'screens', 'components', 'stores'],
  api: ['navigation', 'screens', 'components', 'stores', 'sync'],
  printing: ['navigation', 'screens', 'components', 'stores', 'sync', 'api'],
  adapters: ['navigation', 'screens', 'components', 'stores', 'sync', 'api', 'printing'],
};

const layerZones = Object.entries(FORBIDDEN_IMPORTS).map(([directory, forbiddenDirectories]) => ({
  target: `./src/${directory}`,
  from: forbiddenDirectories.map((name) => `./src/${name}`),
}));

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
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.js', './src'], from: ['./dev', './src/test'] },
            { target: './src/domain', from: './src', except: ['./domain'] },
            ...layerZones,
          ],
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.js'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', 'axios'] }] },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['**/*.config.js', '{benchmarks,e2e,plugins,scripts,simulation}/**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
  },
]);
