import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TOOLING_WORKSPACES = ['dev', 'e2e', 'bench'];

/** Forbids importing `workspaces`, by package name or by relative path. */
function restrictWorkspaces(workspaces) {
  return {
    regex: `^(@naveta/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
    message: 'This import direction is not allowed. See docs/architecture.md.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['*/test/**'],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const MOBILE_RESTRICTION = restrictWorkspaces(['server', ...TOOLING_WORKSPACES]);
const SERVER_RESTRICTION = restrictWorkspaces(['mobile', ...TOOLING_WORKSPACES]);

/** Built-ins of Node and Chromium that Hermes lacks, or has only in some versions. */
const NON_HERMES_PROPERTIES = [
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'getCanonicalLocales', 'NumberFormat'],
  },
  ...[
    'formatRange',
    'formatToParts',
    'fromAsync',
    'groupBy',
    'isWellFormed',
    'toReversed',
    'toSorted',
    'toSpliced',
    'toWellFormed',
    'withResolvers',
    // Methods of Set.
    'difference',
    'intersection',
    'isDisjointFrom',
    'isSubsetOf',
    'isSupersetOf',
    'symmetricDifference',
    'union',
  ].map((property) => ({ property })),
].map((restriction) => ({ ...restriction, message: 'Hermes may not provide it.' }));

const ITERATOR_HELPER_CALL = {
  selector:
    'MemberExpression[object.callee.property.name=/^(entries|keys|matchAll|values)$/]' +
    '[object.callee.object.name!="Object"][property.name!="next"]',
  message: 'Hermes may not provide iterator helpers. Convert the iterator to an array first.',
};

export default [
  { ignores: ['**/dist/', '**/.expo/', '*/output/', '*/android/', '*/ios/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    plugins: { import: importPlugin },
    settings: {
      'import/resolver': { node: { extensions: ['.js', '.jsx', '.json'] } },
      'import/extensions': ['.js', '.jsx'],
      'import/ignore': ['node_modules/(?!@naveta/)'],
    },
    languageOptions: {
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
    },
    rules: {
      eqeqeq: 'error',
      'import/export': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'no-console': 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: ['{server,dev,e2e,bench}/**', '*/test/**', '**/*.config.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['{dev,e2e,bench}/**', 'server/src/commands/**'],
    rules: { 'no-console': 'off' },
  },
  {
    files: ['dev/app/**', 'e2e/**', 'bench/app/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    // Only the globals that Hermes and React Native provide.
    files: ['mobile/**'],
    languageOptions: {
      globals: {
        AbortController: 'readonly',
        clearInterval: 'readonly',
        clearTimeout: 'readonly',
        require: 'readonly',
        setInterval: 'readonly',
        setTimeout: 'readonly',
      },
    },
  },
  {
    files: ['{mobile,rules}/**'],
    ignores: ['*/test/**'],
    rules: {
      'no-restricted-properties': ['error', ...NON_HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ITERATOR_HELPER_CALL],
    },
  },
  { files: ['mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['mobile/**/*.{js,jsx}', 'dev/index.js', 'dev/app/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    settings: { react: { version: 'detect' } },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react/prop-types': 'off',
    },
  },
  restrictImports(
    ['rules/**'],
    [
      restrictWorkspaces(['mobile', 'server', ...TOOLING_WORKSPACES]),
      { regex: '^node:', message: 'rules/ does no I/O and also runs on Hermes.' },
    ],
  ),
  restrictImports(['server/**'], [SERVER_RESTRICTION]),
  restrictImports(
    ['server/src/{ledger,db,adapters}/**'],
    [SERVER_RESTRICTION, { regex: '/features/', message: 'Lower layers do not import features.' }],
  ),
  restrictImports(['mobile/**'], [MOBILE_RESTRICTION]),
  restrictImports(
    ['mobile/{app,components}/**'],
    [
      MOBILE_RESTRICTION,
      { regex: '^axios$|/services/api(/|$)', message: 'Screens reach the API through a hook.' },
    ],
  ),
  restrictImports(
    ['mobile/services/api/**'],
    [
      MOBILE_RESTRICTION,
      {
        regex: '/(app|components|context|hooks)(/|$)',
        message: 'API modules do not import the user interface.',
      },
    ],
  ),
  restrictImports(['dev/**'], [restrictWorkspaces(['e2e', 'bench'])]),
];
