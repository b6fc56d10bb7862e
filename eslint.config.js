import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**', 'checks/**', 'bench/**'];
const runsOnHermes = ['apps/app/src/**', 'packages/domain/src/**', 'packages/contract/src/**'];
const missingOnHermes = 'Hermes lacks this, although Chromium and Jest have it.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '.data*', '**/test-results', 'apps/app/android', 'apps/app/ios']),
  js.configs.recommended,
  tseslint.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['{apps,packages}/*/src/**/*.{ts,tsx}', 'scripts/**/*.ts'],
    ignores: tests,
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'apps/app/tsconfig*.json'], tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-exports': ['error', { restrictDefaultExports: { direct: true } }],
    },
  },
  { files: ['apps/app/src/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: runsOnHermes,
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', message: missingOnHermes }],
      'no-restricted-properties': [
        'error',
        ...['RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Locale', 'Segmenter'].map((property) => ({
          object: 'Intl',
          property,
          message: missingOnHermes,
        })),
        { property: 'toSorted', message: missingOnHermes },
      ],
      'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message: missingOnHermes }],
    },
  },
  {
    files: tests,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-non-null-assertion': 'off', '@typescript-eslint/no-explicit-any': 'off' },
  },
  {
    files: ['**/*.cjs', 'apps/app/*.js', 'apps/app/**/*.test.*', 'apps/app/**/testing/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
