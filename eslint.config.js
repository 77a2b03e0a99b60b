const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const SPEC_FILES = ['**/*.spec.{ts,tsx}'];

/** From top to bottom. A directory may import from its own layer and from the layers after it. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks', 'context', 'store'],
  ['db', 'services'],
  ['domain', 'utils', 'constants', 'locales'],
];

const developmentImportPattern = {
  regex: '^(@/|(\\.\\.?/)+)(dev|tests)/',
  message: 'Only dev/ and tests may import from dev/ and tests/.',
};

function createLayerConfig(directories, layerIndex) {
  const upperDirectories = LAYERS.slice(0, layerIndex).flat();
  const upwardImportPattern = {
    regex: `^@/(${upperDirectories.join('|')})/`,
    allowTypeImports: true,
    message: 'Imports point down: routes, components, hooks, db and services, domain.',
  };
  const parentImportPattern = { regex: '^\\.\\./', message: 'Import from other directories with "@/".' };
  return {
    files: directories.map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: SPEC_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [developmentImportPattern, upwardImportPattern, parentImportPattern] },
      ],
    },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';

module.exports = defineConfig([
  globalIgnores(['build/', 'server/', 'dev/dist/', 'dev/public/', '**/.expo/', 'services/api/schema.ts']),
  expoConfig,
  {
    rules: {
      // tsc reports the same errors, and these rules parse every imported module.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [
      { rules: Object.assign({}, ...typescriptEslint.configs.recommended.map(({ rules }) => rules)) },
    ],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|jpg|ttf|json)$'] }],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  ...LAYERS.map(createLayerConfig),
  {
    files: ['index.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [developmentImportPattern] }],
    },
  },
  {
    files: LAYERS.flat().map((directory) => `${directory}/**/*.{ts,tsx}`),
    ignores: SPEC_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: HERMES_MESSAGE }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        ...[
          'RelativeTimeFormat',
          'ListFormat',
          'DisplayNames',
          'Segmenter',
          'Locale',
          'supportedValuesOf',
        ].map((property) => ({ object: 'Intl', property, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructuring pattern, which may be empty.
    files: ['tests/{e2e,screenshots}/**/*.ts'],
    rules: { 'no-empty-pattern': 'off' },
  },
]);
