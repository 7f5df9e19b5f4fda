const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const hermes = require('./eslint.hermes');

const TESTS = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

const FOUNDATIONS = ['arabic', 'content', 'device', 'notices', 'storage', 'time'];

const ROUTER_ONLY = {
  group: ['expo-constants', 'expo-linking', 'expo-symbols'],
  message: 'Installed for expo-router only.',
};
const STORAGE_ONLY = { group: ['@react-native-async-storage/*'], message: 'Only lib/storage persists.' };
const DEVICE_ONLY = {
  group: [
    '@react-native-community/netinfo',
    'react-native-view-shot',
    ...'asset audio clipboard document-picker file-system font haptics keep-awake location notifications sensors sharing video'
      .split(' ')
      .map((name) => `expo-${name}`),
  ],
  message: 'Only lib/device touches device services.',
};
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = defineConfig([
  { ignores: ['.cache', '.expo', 'android', 'ios', 'dist', 'coverage', 'test-results', 'expo-env.d.ts'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: { 'import/no-unresolved': ['error', { ignore: ['^@test/'] }] },
  },
  {
    files: ['*.js', 'plugins/**', 'scripts/**', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
  {
    files: ['{src,scripts}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-base-to-string': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unnecessary-type-assertion': 'error',
      '@typescript-eslint/require-array-sort-compare': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      ...forbidImports(ROUTER_ONLY, STORAGE_ONLY, DEVICE_ONLY),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: 'src', from: ['scripts', 'test', 'e2e'] },
            { target: ['src/components', 'src/lib', 'src/strings', 'src/theme'], from: 'src/app' },
            { target: ['src/lib', 'src/strings', 'src/theme'], from: 'src/components' },
            { target: 'src/components/ui', from: 'src/components', except: ['./ui'] },
            {
              target: ['src/components/ui', ...FOUNDATIONS.map((name) => `src/lib/${name}`)],
              from: 'src/lib',
              except: [...FOUNDATIONS, 'settings'].map((name) => `./${name}`),
            },
          ],
        },
      ],
    },
  },
  { files: ['src/**/*.{ts,tsx}'], ignores: [...TESTS, '**/*.web.*'], rules: hermes },
  { files: ['src/lib/device/**'], ignores: TESTS, rules: forbidImports(ROUTER_ONLY, STORAGE_ONLY) },
  { files: ['src/lib/storage/**'], ignores: TESTS, rules: forbidImports(ROUTER_ONLY, DEVICE_ONLY) },
]);
