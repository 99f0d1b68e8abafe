import eslint from '@eslint/js';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const UNIT_TESTS = ['**/*.test.{ts,tsx}'];

const NO_STAND_INS = {
  regex: '(^|/)(dev|test)/',
  message: 'Only the dev entry and tests pass stand-ins to the app.',
};
const NO_DEVICE = { group: ['@device/*'], message: 'Only entries import device adapters.' };
const NO_FEATURES = { group: ['@features/*'], message: 'Only routes import features.' };
const NO_REACT = {
  group: ['react', 'react-native*', 'expo*', 'jotai', '@shell/*'],
  message: 'link and motion do not depend on React or on the shell.',
};

function restrictImports(directoryGlob, patterns) {
  return {
    files: [`apps/mobile/${directoryGlob}`],
    ignores: UNIT_TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [NO_STAND_INS, ...patterns] }] },
  };
}

export default defineConfig(
  { ignores: ['**/dist', '**/.expo', '.cache', 'test-results', 'apps/mobile/{ios,android}'] },
  eslint.configs.recommended,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    plugins: { 'react-hooks': reactHooks },
    rules: {
      complexity: ['error', 20],
      curly: 'error',
      eqeqeq: 'error',
      'max-depth': ['error', 4],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  restrictImports('**/*.{ts,tsx}', []),
  restrictImports('src/app/**', [NO_DEVICE]),
  restrictImports('src/{features,shell,shared}/**', [NO_DEVICE, NO_FEATURES]),
  restrictImports('src/{link,motion}/**', [NO_DEVICE, NO_FEATURES, NO_REACT]),
  {
    // Tests need no type annotations.
    files: [...UNIT_TESTS, 'test/**/*.{ts,tsx}', 'contracts/**/*.ts'],
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: UNIT_TESTS,
    plugins: { jest },
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
      'jest/no-focused-tests': 'error',
      'jest/no-identical-title': 'error',
      'jest/valid-expect': 'error',
    },
  },
);
