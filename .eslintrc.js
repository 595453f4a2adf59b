// A layer imports only the layers after it.
const LAYERS = [
  ['app'],
  ['screens'],
  ['hooks'],
  ['components', 'state'],
  ['services'],
  ['rules'],
  ['theme', 'utils'],
  ['types'],
];
const FEATURES = ['domains', 'import', 'settings', 'statistics'];

// Node has these and Hermes does not, so no test would detect their use.
const HERMES_MESSAGE = 'Hermes does not implement this.';
const MISSING_GLOBALS = ['structuredClone', 'TextDecoder'];
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'AbortSignal', property: 'timeout' },
  ...[
    'DisplayNames',
    'ListFormat',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({ object: 'Intl', property })),
];

const getSourcePath = directory => `./src/${directory}`;

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer.map(getSourcePath),
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map(getSourcePath),
  })),
  ...FEATURES.map(feature => ({
    target: `./src/screens/${feature}`,
    from: './src/screens',
    except: [`./${feature}`],
  })),
  { target: './src/components', from: ['./src/state', './src/services'] },
  { target: './src/state', from: './src/components' },
  { target: ['./src', './App.tsx', './index.js'], from: ['./dev', './test'] },
];

const nativeAdapterPattern = {
  group: ['**/services/native/*', './native/*', '../native/*'],
  message: 'Only index.js imports the native adapters.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', '!.*.js'],
  settings: {
    'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } },
  },
  rules: {
    'no-console': 'error',
    'import/no-default-export': 'error',
    'import/consistent-type-specifier-style': ['error', 'prefer-top-level'],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
    'jest/consistent-test-it': ['error', { fn: 'test' }],
    'react-hooks/exhaustive-deps': 'error',
    'react-native/no-color-literals': 'error',
    'react-native/no-unused-styles': 'error',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**', '*.test.*'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
      },
    },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      excludedFiles: '*.test.*',
      rules: {
        'import/no-restricted-paths': ['error', { zones: importZones }],
        'no-restricted-globals': [
          'error',
          ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
          {
            name: 'URL',
            message:
              'It does no IDNA conversion or validation in React Native.',
          },
        ],
        'no-restricted-properties': [
          'error',
          ...MISSING_PROPERTIES.map(entry => ({
            ...entry,
            message: HERMES_MESSAGE,
          })),
          {
            property: 'localeCompare',
            message: 'Hermes builds a collator for each call.',
          },
        ],
      },
    },
    {
      files: ['src/**', 'dev/**', 'App.tsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          { patterns: [nativeAdapterPattern] },
        ],
      },
    },
    {
      files: ['src/rules/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: ['react*', '@react*'] }],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/theme/**', '*.test.*'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Property[key.name="fontSize"]',
            message: 'Define font sizes in src/theme.',
          },
          {
            selector: 'Literal[value=/^#[0-9a-f]{3,8}$/i]',
            message: 'Define colours in src/theme.',
          },
          {
            selector: 'ExportAllDeclaration',
            message: 'Do not write barrel files.',
          },
        ],
      },
    },
    {
      files: ['scripts/**', 'benchmarks/**', 'dev/**/*.js'],
      env: { node: true },
      rules: { 'no-console': 'off' },
    },
    {
      files: ['dev/**', 'test/e2e/**', 'test/screenshots/**'],
      env: { browser: true },
    },
    { files: ['test/**', '*.test.*'], env: { jest: true, node: true } },
  ],
};
