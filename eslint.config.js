const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const SHARED = ['lib/rules', 'types'];
const TEXTS = ['lib/i18n', ...SHARED];
const STATE = ['store', 'lib/device', 'lib/theme', ...TEXTS];
const HOOKS = ['lib/hooks', 'lib/client', ...STATE];

/** What each folder may import besides itself. A request goes screen, hook, client, route, feature. */
const MAY_IMPORT = {
  app: ['components', ...HOOKS],
  components: HOOKS,
  'lib/hooks': HOOKS,
  'lib/client': STATE,
  store: STATE,
  'lib/device': ['lib/theme', ...SHARED],
  'lib/theme': ['store'],
  'lib/i18n': ['store', ...SHARED],
  'lib/rules': SHARED,
  types: SHARED,
  api: ['server/lib', ...SHARED],
  'server/lib': TEXTS,
};

const folders = Object.keys(MAY_IMPORT);
const zones = Object.entries(MAY_IMPORT).map(([target, allowed]) => ({
  target,
  from: [...folders, 'scripts', 'tests'].filter((folder) => folder !== target && !allowed.includes(folder)),
  message: `${target} may import only ${allowed.join(', ')}.`,
}));

module.exports = defineConfig([
  { ignores: ['dist', '.expo', 'android', 'ios', 'data', 'data-demo', 'test-results', 'expo-env.d.ts'] },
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
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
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
  { files: ['scripts/start.mjs'], rules: { 'import/no-unresolved': 'off' } },
]);
