import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const TESTS = ['**/*.test.{ts,tsx}', '*/test/**', 'e2e/**'];

const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const otherPackages = {
  regex: '^@dive/(api|app)|\\.\\./(api|app|core)/src',
  message: 'Packages share code through @dive/core only.',
};
const barrels = {
  regex: '^(date-fns|date-fns/locale|@expo/vector-icons)$',
  message: 'Import by path: the barrel ships everything.',
};

export default defineConfig(
  { ignores: ['dist', 'data', 'data-demo', 'test-results', 'app/.expo'] },
  expo,
  {
    settings: {
      'import/resolver': { typescript: { project: 'app/tsconfig.json' } },
      'import/ignore': ['node_modules'],
      'import/internal-regex': '^@/',
    },
    rules: {
      // dist/ is not there before the first build.
      'import/no-unresolved': ['error', { ignore: ['/dist/server/'] }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // The compiler checks these, and much faster.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  {
    // A column builder's type is Drizzle's to infer.
    files: ['api/src/**/columns.ts'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['api/**', 'e2e/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  forbid(['api/src/**'], otherPackages),
  forbid(['app/**'], otherPackages, barrels),
  forbid(['core/src/**'], otherPackages, barrels, {
    regex: '^(node:|react|expo|drizzle)',
    message: 'core is pure TypeScript.',
  }),
  forbid(['app/src/{components,lib,stores,theme}/**'], otherPackages, barrels, {
    regex: '(^@|\\.\\.)/features/',
    message: 'Features import shared parts, never the reverse.',
  }),
  {
    files: ['api/src/platform/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: 'api/src/platform',
              from: 'api/src',
              except: ['./platform'],
              message: 'Features import platform, never the reverse.',
            },
          ],
        },
      ],
    },
  },
);
