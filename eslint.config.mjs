import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import i18next from 'eslint-plugin-i18next';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescriptEslint from 'typescript-eslint';

import { hermesRules } from './scripts/eslint/hermesRules.mjs';
import { importBoundaryConfigs } from './scripts/eslint/importBoundaries.mjs';

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];

export default defineConfig(
  globalIgnores(['android', 'ios', 'assets', '.cache', '.dev-data', 'coverage', 'test-results']),
  eslint.configs.recommended,
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false, properties: false } },
      ],
    },
  },
  { files: testFiles, extends: [typescriptEslint.configs.disableTypeChecked] },
  { files: ['src/**'], ignores: testFiles, rules: { ...hermesRules, 'no-console': 'error' } },
  {
    files: ['src/**/*.tsx'],
    ignores: testFiles,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              '(.*L|l)abel',
              '(.*T|t|subt)itle',
              '(.*T|t)ext',
              '(.*H|h)int',
              'aria-label',
              'description',
              'message',
              'placeholder',
            ],
          },
        },
      ],
    },
  },
  importBoundaryConfigs
);
