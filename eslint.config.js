const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');
const jest = require('eslint-plugin-jest');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

/** Each layer may import the slices of the layers listed for it, through their index.ts only. */
const IMPORTABLE_SLICES = {
  app: ['view'],
  view: ['widget', 'entity'],
  widget: ['entity'],
};

const NETWORK_MESSAGE = 'Ginti makes no network calls.';
const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_METHODS = [
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'openURL',
];
const MISSING_INTL_CONSTRUCTORS = [
  'DisplayNames',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'no-nested-ternary': 'error',
      'sort-imports': ['error', { ignoreCase: true, ignoreDeclarationSort: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    name: 'type annotations',
    files: ['index.tsx', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
    },
  },
  {
    name: 'layers',
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { boundaries },
    settings: {
      'boundaries/elements': [
        { type: 'app', pattern: 'src/app' },
        { type: 'view', pattern: 'src/view/*' },
        { type: 'widget', pattern: 'src/widget/*' },
        { type: 'entity', pattern: 'src/entity/*' },
        { type: 'shared', pattern: 'src/shared' },
        { type: 'infrastructure', pattern: 'src/infrastructure' },
        { type: 'tooling', pattern: ['dev', 'test', 'e2e', 'bench'] },
      ],
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          policies: [
            { allow: { to: { element: { type: 'shared' } } } },
            ...Object.entries(IMPORTABLE_SLICES).map(([layer, lowerLayers]) => ({
              from: { element: { type: layer } },
              allow: { to: { element: { type: lowerLayers, fileInternalPath: 'index.ts' } } },
            })),
          ],
        },
      ],
    },
  },
  {
    name: 'phone runtime',
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...['crypto', 'document', 'localStorage'].map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[...NETWORK_GLOBALS, ...NETWORK_METHODS].map((property) => ({
          property,
          message: NETWORK_MESSAGE,
        })),
        ...['toSorted', 'groupBy', 'fromAsync'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
        ...MISSING_INTL_CONSTRUCTORS.map((property) => ({
          object: 'Intl',
          property,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Literal[value='web'], Property[key.name='web']",
          message: 'Browser stand-ins belong in dev/.',
        },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'expo/fetch', message: NETWORK_MESSAGE },
        { name: '@expo/vector-icons', message: 'The package root bundles every icon font.' },
        { name: '@expo-google-fonts/manrope', message: 'The package root bundles every weight.' },
      ],
    },
  },
  { files: TEST_FILES, ...jest.configs['flat/recommended'] },
]);
