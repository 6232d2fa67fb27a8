const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'data', 'test-results', 'expo-env.d.ts'] },
  expo,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      // TypeScript checks these, without parsing every library again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: ['tests/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/ban-ts-comment': ['error', { 'ts-expect-error': true }],
    },
  },
  {
    files: ['app/**', 'components/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: ['axios', '@/lib/client/call'].map((name) => ({
            name,
            message: 'Use a hook from lib/hooks.',
          })),
        },
      ],
    },
  },
  {
    // An installed server has only "dependencies"; the app's libraries are bundled at build time.
    files: ['api/**', 'server/**', 'types/**', 'lib/rules/**', 'scripts/demo/**'],
    rules: { 'import/no-extraneous-dependencies': ['error', { devDependencies: false }] },
  },
  {
    files: ['*.js', '**/*.cjs', '**/*.mjs', 'tests/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  {
    // Playwright's fixtures take a callback named `use`, and screen tests load modules after their mocks.
    files: ['tests/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  // The SDK is in a build only with its Firebase file, and must hook errors before the app runs.
  { files: ['lib/device/crashReporter.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['tests/screens/support/app.ts'], rules: { 'import/order': 'off' } },
  { files: ['scripts/start.mjs'], rules: { 'import/no-unresolved': 'off' } },
]);
