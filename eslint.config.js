const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Ordered from top to bottom: a layer imports only from itself and from later layers.
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['stores'],
  ['services'],
  ['utils', 'constants', 'i18n'],
  ['models'],
];

const getLayerPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getLayerPaths(layer),
  from: getLayerPaths(LAYERS.slice(0, index + 1).flat()),
  message: 'A layer must not import from a higher layer (docs/architecture.md).',
}));

const HERMES_MESSAGE =
  'Hermes does not implement this API: it passes in Jest and throws on a phone.';

const missingHermesProperties = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Iterator', property: 'from' },
  ...['PluralRules', 'ListFormat', 'RelativeTimeFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|flatMap|reduce|some|every|find|forEach|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([object.callee.object.name="Object"])';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'coverage/']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@assets}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
      // `tsc` reports the same errors without parsing every dependency again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['index.tsx', '{src,dev,scripts,plugins}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './index.tsx'],
              from: ['./dev', './test', './scripts', './data'],
              message: 'Phone code must not import development code or dataset sources.',
            },
          ],
        },
      ],
      'no-restricted-properties': ['error', ...missingHermesProperties],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['src/{services,models}/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo)(-|$)',
              message: 'Services and models must not depend on React or on native modules.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
