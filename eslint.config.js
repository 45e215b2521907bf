const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const DEV = {
  group: ['@mantel/dev-*', '**/dev/**'],
  message: 'Release code must not import from dev/.',
};
const PHONE = {
  group: ['@mantel/phone', '**/phone/**'],
  message: 'Only dev/ may import from phone/.',
};
const TV = { group: ['@mantel/tv', '**/tv/**'], message: 'Only dev/ may import from tv/.' };
const FIREBASE_SDK = {
  regex: '^@?firebase(/|$)',
  message: 'Only common/firebase/ may import the Firebase SDK.',
};
// Metro bundles every module that a package's index exports.
const PACKAGE_INDEX = {
  regex: '^(zod|date-fns|@expo/vector-icons|@expo-google-fonts/inter)$',
  message: 'Import a subpath, such as zod/v3 or date-fns/addDays, to keep the bundle small.',
};

function restrictImports(directory, patterns) {
  return {
    files: [`${directory}/**/*.{ts,tsx}`],
    ignores: ['**/__tests__/**', '**/*.d.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV, PACKAGE_INDEX, ...patterns] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', '**/expo-env.d.ts', 'test-results/']),
  expoConfig,
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['{phone,tv}/tsconfig.json', 'dev/*/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
    },
    rules: {
      curly: ['error', 'multi-line'],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          pathGroups: [
            { pattern: '@mantel/**', group: 'internal', position: 'before' },
            { pattern: '@/**', group: 'internal' },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'never',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc makes the same checks.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
    },
  },
  restrictImports('phone', [TV, FIREBASE_SDK]),
  restrictImports('tv', [PHONE, FIREBASE_SDK]),
  restrictImports('common', [PHONE, TV, FIREBASE_SDK]),
  restrictImports('common/firebase', [PHONE, TV]),
]);
