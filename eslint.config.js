import expoConfig from 'eslint-config-expo/flat.js';
import i18next from 'eslint-plugin-i18next';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'bench/**'];
const UI_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'theme'];
const TEXT_PROPS = ['label', 'title', 'hint', 'message', 'placeholder', 'submitLabel', 'aria-label'];

const listLayerPaths = (layers) => layers.map((layer) => `frontend/src/${layer}`);
const forbidLayerImports = (targets, sources) => ({ target: listLayerPaths(targets), from: listLayerPaths(sources) });
const forbidPackages = (...regexes) => ({
  'no-restricted-imports': ['error', { patterns: regexes.map((regex) => ({ regex })) }],
});

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'frontend/{android,ios}']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: {} }, 'import/ignore': ['node_modules'] },
    rules: { 'no-empty': 'error', 'no-nested-ternary': 'error', eqeqeq: 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
    },
  },
  {
    files: ['{core,frontend,backend,dev,scripts}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: {
      parser: typescript.parser,
      parserOptions: { project: ['frontend/tsconfig.json', 'tsconfig.json', 'dev/tsconfig.json'] },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': ['error', { checkThenables: true }],
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unsafe-assignment': 'error',
      '@typescript-eslint/no-unsafe-return': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    // Imports run one way: screen → hook or store → service → db, api or device → core; route → service → entity.
    files: ['{core,frontend,backend}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['core', 'frontend', 'backend'], from: ['dev', 'test', 'bench', 'scripts'] },
            { target: ['core', 'backend'], from: 'frontend' },
            { target: ['core', 'frontend'], from: 'backend' },
            forbidLayerImports(['components'], ['screens']),
            forbidLayerImports(['hooks', 'store'], ['screens', 'components']),
            forbidLayerImports(['services'], UI_LAYERS),
            forbidLayerImports(['db', 'api', 'i18n', 'utils'], [...UI_LAYERS, 'services']),
            forbidLayerImports([...UI_LAYERS, 'services', 'db', 'api'], ['device/expo']),
            { target: 'backend/src/services', from: ['backend/src/routes', 'backend/src/pages'] },
            { target: 'backend/src/entities', from: ['backend/src/routes', 'backend/src/services'] },
          ],
        },
      ],
    },
  },
  {
    files: ['core/**/*.ts', 'frontend/src/{services,db,api}/**/*.ts'],
    ignores: TEST_FILES,
    rules: forbidPackages('^@?react', '^@?expo', '^node:'),
  },
  {
    files: ['frontend/src/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: `:matches(JSXAttribute[name.name=/^(${TEXT_PROPS.join('|')})$/], Property[key.name=/^(${TEXT_PROPS.join('|')})$/]) > Literal[value=/[A-Za-z]/]`,
          message: 'Text that users see must come from t().',
        },
      ],
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright reads a fixture's dependencies from its destructured parameter, which may be empty.
  { files: ['test/browser/support/fixtures.ts'], rules: { 'no-empty-pattern': 'off' } },
);
