import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const phoneLayers = ['app', 'components', 'hooks', 'lib', 'constants'].map(
  (layer) => `./mobile/${layer}`,
);
const server = (...folders) => folders.map((folder) => `./server/src/${folder}`);

/** Imports go one way: nothing in `target` may import from `from`. */
const zones = [
  ...phoneLayers
    .slice(1)
    .map((target, index) => ({ target, from: phoneLayers.slice(0, index + 1) })),
  { target: './mobile/components/ui', from: './mobile/components', except: ['./ui'] },
  { target: phoneLayers.slice(0, 3), from: './mobile/lib/device' },
  { target: server('services', 'db', 'mail'), from: server('routes', 'middleware', 'jobs') },
  { target: server('db'), from: server('services') },
  { target: './server/src/services/!(membership)/**', from: server('services/membership') },
  {
    target: server('services/accounts'),
    from: server('services/members', 'services/cards', 'services/swaps'),
  },
  { target: './mobile', from: ['./server', './dev', './tests'] },
  { target: './server', from: ['./mobile', './dev', './tests'] },
  { target: './shared', from: ['./mobile', './server', './dev', './tests'] },
  { target: './dev', from: './tests' },
];

const forbid = (...group) => ({ 'no-restricted-imports': ['error', { patterns: [{ group }] }] });

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results']),
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'dev/tsconfig.json' } },
      react: { version: '19.2' },
    },
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', ['sibling', 'index']],
          pathGroups: [
            { pattern: '@tanawub/**', group: 'internal', position: 'before' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
          alphabetize: { order: 'asc' },
        },
      ],
      'import/no-extraneous-dependencies': ['error', { includeTypes: true }],
      // Metro's configuration generates viewer.html, so a fresh clone does not have it.
      'import/no-unresolved': ['error', { ignore: ['/viewer\\.html$'] }],
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['shared/**'],
    rules: forbid('node:*', 'react', 'react-native', 'drizzle-orm', 'express'),
  },
  { files: ['server/src/{services,db}/**'], rules: forbid('express') },
  {
    files: ['server/src/{routes,middleware}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.property.name='parse'] MemberExpression[object.name='req']",
          message: 'Use parseInput: a ZodError from parse() is a 500.',
        },
      ],
    },
  },
  // A fixture that needs no other one must still destructure its first argument.
  { files: ['tests/support/**'], rules: { 'no-empty-pattern': 'off' } },
]);
