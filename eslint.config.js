const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-plugin-prettier/recommended');

/** Directories of `src/`. A layer imports only from the layers after it. */
const LAYERS = [
  'features',
  'components',
  'hooks',
  'ui',
  'state',
  'backup',
  'db',
  'services',
  'lib',
  'i18n',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: 'A layer imports only from lower layers. See docs/architecture.md.',
}));

const featureZones = readdirSync('./src/features').map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
  message: 'A feature never imports another feature. Move shared code to a lower layer.',
}));

const productionZone = {
  target: ['./app', './src', './index.tsx'],
  from: ['./dev', './test', './bench', './e2e', './scripts'],
  message: 'Production code never imports development code.',
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...['DisplayNames', 'ListFormat', 'Locale', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property })
  ),
].map((entry) => ({ ...entry, message: 'Hermes does not implement this API.' }));

const LARGE_PACKAGE_ROOTS = ['lodash', 'date-fns', 'lucide-react-native', 'victory-native'].map(
  (name) => ({ name, allowTypeImports: true, message: 'Import by path to keep the bundle small.' })
);

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'android', 'ios', 'coverage']),
  expoConfig,
  prettierConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    rules: {
      curly: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      // TypeScript performs these checks, and the rules parse every dependency to repeat them.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: ['builtin'],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['**/*.test.*', 'test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'app/**/*.tsx', 'src/**/*.ts', 'src/**/*.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [productionZone, ...layerZones, ...featureZones] },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: LARGE_PACKAGE_ROOTS }],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'fetch'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(notation|signDisplay)$/]',
          message: 'Hermes on iOS ignores this Intl.NumberFormat option.',
        },
      ],
      'no-console': ['error', { allow: ['warn'] }],
      'react/jsx-no-literals': 'error',
    },
  },
]);
