const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.fixtures.ts'];

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Production code must not import from dev/.' };
const ROUTE_IMPORTS = { group: ['@/app/**'], message: 'Only expo-router imports routes.' };
const FEATURE_IMPORTS = { group: ['@/features/**'], message: 'Shared code must not import a feature.' };
const API_IMPORTS = { group: ['@/api/**'], message: 'The design system must not import the API.' };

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
          'jsx-attributes': { include: ['aria-label', 'description', 'eyebrow', 'hint', 'label', 'message', 'placeholder', 'subtitle', 'title'] },
          callees: { exclude: ['t', 'format\\..*'] },
          words: { exclude: ['[^A-Za-z]+', 'Salto'] },
        },
      ],
    },
  },
  restrictImports(['src/**'], [DEV_IMPORTS, ROUTE_IMPORTS]),
  restrictImports(['src/{api,constants,hooks,i18n,lib,store}/**'], [DEV_IMPORTS, ROUTE_IMPORTS, FEATURE_IMPORTS]),
  restrictImports(['src/components/**'], [DEV_IMPORTS, ROUTE_IMPORTS, FEATURE_IMPORTS, API_IMPORTS]),
]);
