import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const MOBILE = './apps/mobile/src';
const PRODUCTION_FILES = ['packages/domain/src/**', 'apps/*/src/**', 'apps/mobile/index.ts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'apps/*/test/**', 'e2e/**'];

const DAYJS_RESTRICTION = { group: ['dayjs', 'dayjs/*'], message: 'Use the time module of @car-wash/domain.' };
const ICON_BARREL_RESTRICTION = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { paths: [ICON_BARREL_RESTRICTION], patterns }] };
}

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/expo-env.d.ts', '.data/', 'test-results/', 'apps/mobile/{ios,android}/']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      // The type checker and the test runners report these, without parsing every dependency again.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          pathGroups: [{ pattern: '@car-wash/*', group: 'external' }],
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly', globalThis: 'readonly' } },
  },
  {
    files: PRODUCTION_FILES,
    ignores: TEST_FILES,
    rules: {
      ...restrictImports(DAYJS_RESTRICTION),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./packages', './apps'],
              from: ['./dev', './e2e', './bench', './apps/server/test', './apps/mobile/test'],
            },
            { target: './packages/domain', from: './apps' },
            { target: './apps/server', from: './apps/mobile' },
            { target: './apps/mobile', from: './apps/server' },
            { target: `${MOBILE}/features`, from: `${MOBILE}/app` },
            { target: `${MOBILE}/ui`, from: [`${MOBILE}/app`, `${MOBILE}/features`, `${MOBILE}/sync`] },
            { target: `${MOBILE}/sync`, from: [`${MOBILE}/app`, `${MOBILE}/features`, `${MOBILE}/ui`] },
            {
              target: `${MOBILE}/device`,
              from: [`${MOBILE}/app`, `${MOBILE}/features`, `${MOBILE}/ui`, `${MOBILE}/sync`],
            },
            {
              target: [`${MOBILE}/app`, `${MOBILE}/features`, `${MOBILE}/ui`, `${MOBILE}/sync`],
              from: `${MOBILE}/device/native`,
            },
          ],
        },
      ],
    },
  },
  {
    files: ['packages/domain/src/**'],
    ignores: [...TEST_FILES, 'packages/domain/src/time/**'],
    rules: restrictImports(DAYJS_RESTRICTION, {
      group: ['node:*', 'react', 'react-*'],
      message: 'The domain package has no I/O.',
    }),
  },
  {
    files: ['packages/domain/src/**', 'apps/mobile/src/**'],
    ignores: TEST_FILES,
    // Hermes lacks these, or has only part of them. The browser preview would not show that.
    rules: {
      'no-restricted-globals': ['error', 'Intl', 'window', 'document', 'localStorage', 'navigator', 'crypto', 'Buffer'],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'fromAsync',
          'isWellFormed',
          'toLocaleDateString',
          'toLocaleTimeString',
          'throwIfAborted',
        ].map((property) => ({ property })),
        ...['any', 'timeout'].map((property) => ({ object: 'AbortSignal', property })),
      ],
    },
  },
  { files: ['packages/domain/src/time/**'], rules: restrictImports() },
  {
    files: ['apps/mobile/src/sync/**'],
    rules: restrictImports(DAYJS_RESTRICTION, {
      group: ['react', 'react-native*', 'expo*'],
      message: 'The sync engine has no React.',
    }),
  },
]);
