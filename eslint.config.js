const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');

const NOT_SHIPPED = ['@dev/*', '@test/*'];
const APP_LAYERS = ['app', 'screens', 'components', 'hooks', 'stores', 'services'];
const SERVER_LAYERS = ['handlers', 'services', 'adapters', 'ports'];

function forbid(files, group) {
  const patterns = [
    { group, message: 'Imports run one way; see docs/architecture.md.' },
    {
      regex: '^\\.\\./(?!.*assets/)',
      message: 'Use an alias, so that the direction can be checked.',
    },
  ];
  return {
    files,
    ignores: ['**/*.test.*'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const above = (layers, index, alias) =>
  layers.slice(0, index).map((layer) => `${alias}/${layer}/*`);
const OUTSIDE_APP = [...NOT_SHIPPED, '@server/*'];
const OUTSIDE_SERVER = [...NOT_SHIPPED, '@/*'];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      'local/',
      'functions/lib/',
      'test-results/',
      '**/expo-env.d.ts',
    ],
  },
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': [
        'error',
        {
          groups: [
            ['^\\u0000'],
            ['^node:'],
            ['^@?\\w'],
            ['^@(domain|server|dev|test)?/'],
            ['^\\.'],
          ],
        },
      ],
      // Playwright reads what a fixture needs from its first parameter's pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      // These are slow, and only about class components.
      'react/no-direct-mutation-state': 'off',
      'react/no-this-in-sfc': 'off',
      'react/require-render-return': 'off',
      // The same check, without resolving each path.
      'import/no-duplicates': 'off',
      'no-duplicate-imports': 'error',
      // The compiler checks these, and far faster.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/#[0-9a-fA-F]{6}|rgba?\\(/]',
          message: 'Colours come from src/constants/tokens.json.',
        },
      ],
    },
  },
  forbid(['index.ts', 'src/**'], OUTSIDE_APP),
  ...APP_LAYERS.map((layer, index) =>
    forbid([`src/${layer}/**`], [...OUTSIDE_APP, ...above(APP_LAYERS, index, '@')]),
  ),
  forbid(
    ['src/{constants,config,utils}/**'],
    [...OUTSIDE_APP, ...above(APP_LAYERS, APP_LAYERS.length, '@')],
  ),
  forbid(['functions/src/**'], OUTSIDE_SERVER),
  ...SERVER_LAYERS.map((layer, index) =>
    forbid(
      [`functions/src/${layer}/**`],
      [
        ...OUTSIDE_SERVER,
        ...above(SERVER_LAYERS, index, '@server'),
        ...(layer === 'services' ? ['@server/adapters/*'] : []),
      ],
    ),
  ),
  forbid(['domain/**'], [...OUTSIDE_APP, '@/*', 'react*', 'expo*', 'firebase*', 'node:*']),
]);
