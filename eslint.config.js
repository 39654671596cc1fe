import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import importX from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**', 'test/**'];

const STAND_INS = {
  regex: '^(@loquat/(dev|test|deploy)|@electric-sql/|(\\.\\./)+(dev|test|deploy)/)',
  message: 'Product code receives stand-ins from an entry point and never imports them.',
};
const SERVER = { regex: '^(@loquat/|(\\.\\./)+)server', message: 'Share code through domain/.' };
const CLIENT = { regex: '^(@loquat/|(\\.\\./)+)client', message: 'Share code through domain/.' };
const FEATURES = { regex: '(^|/)features/', message: 'Shared code imports no feature.' };
const MODULES = { regex: '/modules/', message: 'Shared code imports no module.' };
const EXPRESS = { regex: '^express$', message: 'Services and models are independent of HTTP.' };
const IO = {
  regex: '^(node:|react|expo|express|kysely|pg$|axios)',
  message: 'domain/ has no I/O, React or SQL.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [STAND_INS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results', '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [createTypeScriptImportResolver({ project: 'client' })],
    },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      // React Native ignores the promise that an event handler returns.
      '@typescript-eslint/no-misused-promises': [
        'error',
        { checksVoidReturn: { attributes: false } },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['client/**', 'dev/app/**'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(['deploy/**'], [CLIENT]),
  restrictImports(['domain/**'], [SERVER, CLIENT, IO]),
  restrictImports(['server/**'], [CLIENT]),
  restrictImports(['server/src/shared/**'], [CLIENT, MODULES]),
  restrictImports(['server/**/*.{service,model}.ts'], [CLIENT, EXPRESS]),
  restrictImports(['client/**'], [SERVER]),
  restrictImports(['client/{components,constants,shared}/**'], [SERVER, FEATURES]),
);
