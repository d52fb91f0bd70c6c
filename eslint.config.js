import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

/** `target` may not import from `from`. */
const barred = (target, from, except = []) => ({ target, from, except });

export default defineConfig(
  { ignores: ['**/dist/', '**/.expo/', '.data/', '.cache/', 'bench/out/', 'e2e/out/', 'mobile/{android,ios}/'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [
        createTypeScriptImportResolver({
          project: ['tsconfig.json', 'mobile/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            barred('contract', ['server', 'mobile']),
            barred('server', 'mobile'),
            barred('mobile', 'server'),
            barred('server/src/platform', 'server/src', ['platform', 'paths.ts']),
            barred('mobile/services', ['mobile/hooks', 'mobile/components', 'mobile/screens']),
            barred('mobile/hooks', ['mobile/components', 'mobile/screens']),
            barred('mobile/components', 'mobile/screens'),
            barred(['mobile/screens', 'mobile/components'], 'mobile/services/api.ts'),
          ],
        },
      ],
    },
  },
  {
    files: ['contract/src/**'],
    ignores: tests,
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*'] }] },
  },
  {
    files: ['mobile/**/*.{ts,tsx,js}'],
    plugins: { 'react-hooks': reactHooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      // Metro loads assets, and Jest its mocks, through require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    // Node and Chromium have these, so no test would show that Hermes may not.
    files: ['mobile/**/*.{ts,tsx}', 'contract/src/**'],
    ignores: tests,
    rules: {
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
          (property) => ({ object: 'Intl', property })
        ),
        { property: 'toSorted' },
        { object: 'Array', property: 'fromAsync' },
      ],
    },
  },
  { files: tests, rules: { '@typescript-eslint/no-explicit-any': 'off' } }
);
