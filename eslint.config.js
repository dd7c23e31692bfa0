const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const boundaries = require('eslint-plugin-boundaries');
const globals = require('globals');

const TESTS = ['test/**', '**/*.test.{ts,tsx}'];
const BELOW_SHARED = ['diary', 'services', 'domain', 'i18n'];
const ALL_OF_SRC = ['root', 'feature', 'shared', 'adapters', ...BELOW_SHARED];

/** Each layer, and the others that it may import. docs/architecture.md gives the reasons. */
const LAYERS = {
  test: {
    pattern: [...TESTS, 'bench/**'],
    imports: ['dev', 'server', 'modules', 'build', ...ALL_OF_SRC],
  },
  entry: { pattern: 'index.ts', imports: ['root', 'adapters'] },
  root: { pattern: 'src/root/**', imports: ['feature', 'shared', ...BELOW_SHARED] },
  routes: { pattern: 'app/**', imports: ['feature', 'shared'] },
  feature: {
    pattern: 'src/features/*/**',
    capture: ['name'],
    imports: ['shared', ...BELOW_SHARED],
  },
  shared: { pattern: 'src/shared/**', imports: BELOW_SHARED },
  diary: { pattern: 'src/diary/**', imports: ['services', 'domain'] },
  services: { pattern: 'src/services/**', imports: ['domain'] },
  adapters: { pattern: 'src/adapters/**', imports: ['services', 'domain', 'modules'] },
  domain: { pattern: 'src/domain/**', imports: [] },
  i18n: { pattern: 'src/i18n/**', imports: ['domain'] },
  dev: { pattern: 'dev/**', imports: ALL_OF_SRC },
  server: { pattern: 'server/**', imports: ['domain'] },
  modules: { pattern: 'modules/**', imports: [] },
  build: { pattern: ['plugins/**', 'targets/**', 'scripts/**'], imports: ['shared', 'domain'] },
};

const ITS_OWN_FEATURE = { name: '{{ from.captured.name }}' };

module.exports = defineConfig([
  globalIgnores(['dist', 'ios', 'android', '**/.expo', '**/expo-env.d.ts']),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { boundaries },
    settings: {
      'import/resolver': { typescript: { extensions: ['.ts', '.tsx', '.d.ts', '.js', '.json'] } },
      'boundaries/elements': Object.entries(LAYERS).map(([type, { imports, ...files }]) => ({
        type,
        mode: 'full',
        ...files,
      })),
    },
    rules: {
      'boundaries/dependencies': [
        'error',
        {
          default: 'disallow',
          rules: Object.entries(LAYERS).map(([type, { imports }]) => ({
            from: { type },
            allow: [
              { to: type === 'feature' ? { type, captured: ITS_OWN_FEATURE } : { type } },
              ...imports.map((other) => ({ to: { type: other } })),
            ],
          })),
        },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'max-lines': ['error', 250],
      // The type check covers these, and they parse every imported package to do it.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'max-lines-per-function': ['error', { max: 80, skipBlankLines: true, skipComments: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|drizzle-orm)', message: 'The rules are pure functions.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TESTS, languageOptions: { globals: globals.jest } },
]);
