import javascript from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const DEVELOPMENT_IMPORTS = {
  group: ['**/dev/**', '**/test/**', '@entretempo/dev', '@entretempo/test'],
  message: 'Release code must not import from dev/ or test/.',
};

const INFRASTRUCTURE_IMPORTS = {
  regex: '^(firebase|@firebase|expo-sqlite|@react-native-community/netinfo|@sentry)(/|$)',
  message: 'Only app/src/services may import Firebase, SQLite, NetInfo or Sentry.',
};

/** Each layer may import only the layers after it. */
const APP_LAYERS = ['screens', 'components', 'hooks', 'stores', 'services'];

function restrictImports(files, patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEVELOPMENT_IMPORTS, ...patterns] }] },
  };
}

function restrictLayer(layer, index) {
  const upperLayers = APP_LAYERS.slice(0, index).map((upperLayer) => ({
    group: [`**/${upperLayer}/**`],
    message: `${layer}/ must not import from ${upperLayer}/.`,
  }));
  return restrictImports(
    [`app/src/${layer}/**`],
    layer === 'services' ? upperLayers : [...upperLayers, INFRASTRUCTURE_IMPORTS],
  );
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/dist-native/',
    '**/lib/',
    '**/.cache/',
    '**/.expo/',
    'dev/.data/',
    'test/.output/',
  ]),
  javascript.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/no-invalid-void-type': 'off',
    },
  },
  {
    files: ['{app,dev}/*.js', '**/*.cjs', 'test/app/**'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{app,domain,functions,dev}/**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{app,domain,functions}/**/*.{ts,tsx}'],
    rules: { 'no-console': 'error', 'no-restricted-globals': ['error', '__DEV__'] },
  },
  // Tests are not type-checked, so undefined names are caught here.
  {
    files: ['test/**'],
    languageOptions: { globals: globals.browser },
    rules: { 'no-undef': 'error' },
  },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  { files: ['app/src/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports(['app/**/*.{ts,tsx}'], [INFRASTRUCTURE_IMPORTS]),
  restrictImports(['functions/**/*.{ts,tsx}'], []),
  restrictImports(
    ['domain/**/*.ts'],
    [
      {
        regex: '^(react|firebase|expo|node:)',
        message: 'domain/ must stay free of platform imports.',
      },
    ],
  ),
  APP_LAYERS.map(restrictLayer),
);
