const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const DEVELOPMENT_CODE = ['**/dev/**', '**/test-support/**'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

function restrictImports(files, group) {
  const message = 'Imports run one way: routes, features, shared modules, then theme and utils.';
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...DEVELOPMENT_CODE, ...group], message }] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['server', '**/build', '**/.expo', 'data', 'test-results', 'src/api/schema.ts']),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // The type checker covers these, and each one parses every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{app,src,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    // Playwright requires a destructuring pattern, also in a fixture without dependencies.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  restrictImports(['index.tsx', 'app/**', 'src/**'], []),
  restrictImports(['src/{api,auth,components,i18n,outbox,realtime,services}/**'], ['@/features/*']),
  restrictImports(
    ['src/{theme,utils}/**'],
    ['@/features/*', '@/components/*', '@/auth/*', '@/services/*', '@/outbox/*'],
  ),
]);
