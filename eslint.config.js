const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer may import only the layers after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'contexts',
  'theme',
  'store',
  'usecases',
  'i18n',
  'database',
  'domain',
];
const LEAF_DIRECTORIES = ['types', 'constants', 'utils'];
const PLATFORM_FREE_LAYERS = LAYERS.slice(LAYERS.indexOf('store'));
const TEST_FILES = ['**/*.test.*', 'test/**', 'e2e/**'];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: toSourcePaths([...LAYERS.slice(0, index), 'services', 'widgets']),
  })),
  {
    target: toSourcePaths(LEAF_DIRECTORIES),
    from: toSourcePaths([...LAYERS, 'services', 'widgets']),
    // The English strings define the types of translation keys and error codes.
    except: ['./locales'],
  },
  { target: './src/services', from: toSourcePaths(LAYERS) },
  { target: './src/widgets', from: toSourcePaths(LAYERS.filter((layer) => layer !== 'theme')) },
  { target: './App.tsx', from: toSourcePaths(['services', 'widgets']) },
  { target: ['./src', './App.tsx', './index.ts'], from: ['./dev', './test', './e2e', './bench'] },
];

const restrictProperties = (message, object, properties) =>
  properties.map((property) => ({ ...(object && { object }), property, message }));
const restrictGlobals = (message, names) => names.map((name) => ({ name, message }));

const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = defineConfig([
  globalIgnores(['ios', 'android', '**/.expo', 'dev/dist', 'dev/public/sqlite']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // TypeScript checks these, and each rule would parse every imported package again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...restrictGlobals('The app makes no network call.', [
          'fetch',
          'XMLHttpRequest',
          'WebSocket',
          'EventSource',
        ]),
        ...restrictGlobals('A phone has no DOM.', [
          'window',
          'document',
          'navigator',
          'localStorage',
        ]),
      ],
      'no-restricted-properties': [
        'error',
        ...restrictProperties(HERMES_MESSAGE, null, ['toSorted']),
        ...restrictProperties(HERMES_MESSAGE, 'Object', ['groupBy']),
        ...restrictProperties(HERMES_MESSAGE, 'Map', ['groupBy']),
        ...restrictProperties(HERMES_MESSAGE, 'Intl', [
          'DisplayNames',
          'DurationFormat',
          'ListFormat',
          'Locale',
          'RelativeTimeFormat',
          'Segmenter',
        ]),
        ...restrictProperties(
          'Use Database.write: these wrappers have no mutex, or open an unkeyed connection.',
          null,
          ['withTransactionAsync', 'withExclusiveTransactionAsync'],
        ),
        ...restrictProperties('The app makes no network call.', null, [
          'downloadFileAsync',
          'createDownloadTask',
          'createUploadTask',
          'getExpoPushTokenAsync',
          'getDevicePushTokenAsync',
        ]),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(margin|padding)(Left|Right)$/]',
          message: 'Use the Start or End property, which mirrors in right-to-left layouts.',
        },
        {
          selector: 'ImportDeclaration[source.value="expo/fetch"]',
          message: 'The app makes no network call.',
        },
      ],
    },
  },
  {
    files: PLATFORM_FREE_LAYERS.map((layer) => `src/${layer}/**/*.ts`),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react-native|expo)($|[-/])' }] },
      ],
    },
  },
]);
