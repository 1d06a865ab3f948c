const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.fixtures.ts'];

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Production code must not import from dev/.' };
const ROUTE_IMPORTS = { group: ['@/app/**'], message: 'Only expo-router imports routes.' };
const FEATURE_IMPORTS = { group: ['@/features/**'], message: 'Shared code must not import a feature.' };
const API_IMPORTS = { group: ['@/api/**'], message: 'The design system must not import the API.' };

// Metro does not tree-shake, so each of these imports adds a whole library to the main web bundle.
const DATE_FNS_ROOT_IMPORTS = {
  regex: '^date-fns(/locale)?$',
  allowTypeImports: true,
  message: 'Import one function, such as date-fns/format.',
};
const DRAG_IMPORTS = {
  regex: '^(react-native-(gesture-handler|reanimated|reorderable-list)|@/features/ordering/order-(list|row|screen))$',
  message: 'Only features/ordering imports the drag libraries. Use LazyOrderScreen, or Animated from react-native.',
};
const SOURCE_RESTRICTIONS = [DEV_IMPORTS, ROUTE_IMPORTS, DATE_FNS_ROOT_IMPORTS];

function restrictImports(files, patterns) {
  return { files, ignores: TEST_FILES, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['server', 'dist', '**/.expo', '**/expo-env.d.ts', 'src/api/generated.ts']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'aria-label',
              'description',
              'eyebrow',
              'hint',
              'label',
              'message',
              'placeholder',
              'subtitle',
              'title',
            ],
          },
          callees: { exclude: ['t', 'format\\..*', 'render.*'] },
          words: { exclude: ['[^A-Za-z]+', 'Salto'] },
        },
      ],
    },
  },
  // A Playwright fixture must destructure its first parameter, even when it uses no other fixture.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  restrictImports(['src/**'], [...SOURCE_RESTRICTIONS, DRAG_IMPORTS]),
  restrictImports(['src/features/ordering/**'], SOURCE_RESTRICTIONS),
  restrictImports(
    ['src/{api,constants,hooks,i18n,lib,store}/**'],
    [...SOURCE_RESTRICTIONS, DRAG_IMPORTS, FEATURE_IMPORTS],
  ),
  restrictImports(['src/components/**'], [...SOURCE_RESTRICTIONS, DRAG_IMPORTS, FEATURE_IMPORTS, API_IMPORTS]),
]);
