import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const DEV_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|benchmarks)/|^@tune-tracker/(dev-server|preview)',
  message: 'Production code must not import from dev/, test/ or benchmarks/.',
};
const SERVER_IMPORTS = {
  regex: '^@tune-tracker/server|/server/src/',
  message: 'Only dev/, test/ and benchmarks/ may import apps/server.',
};
const MOBILE_IMPORTS = {
  regex: '^@tune-tracker/mobile|/mobile/src/',
  message: 'Only dev/, test/ and benchmarks/ may import apps/mobile.',
};
const NODE_IMPORTS = { regex: '^node:', message: 'Hermes has no Node.js modules.' };
const ICON_BARREL_IMPORT = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the barrel bundles every icon.',
};
const TIME_ZONE_IMPORTS = {
  regex: '^luxon$|^@tune-tracker/core$|^@tune-tracker/core/schedule/',
  allowTypeImports: true,
  message:
    'IANA zone arithmetic is unreliable on Hermes; use the occurrences that the server sends.',
};

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    ...[
      'WebAssembly',
      'Temporal',
      'SharedArrayBuffer',
      'Buffer',
      'crypto',
      'window',
      'document',
      'localStorage',
    ].map((name) => ({ name, message: HERMES_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
    ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'supportedValuesOf'].map(
      (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
    ),
  ],
};

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo']),
  javascript.configs.recommended,
  typescript.configs.strictTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['apps/mobile/**', 'dev/preview/**'], extends: [reactHooks.configs.flat.recommended] },
  {
    files: ['packages/core/**'],
    ignores: TEST_FILES,
    rules: {
      ...HERMES_RULES,
      ...restrictImports(DEV_IMPORTS, SERVER_IMPORTS, MOBILE_IMPORTS, NODE_IMPORTS),
    },
  },
  {
    files: ['apps/mobile/**'],
    ignores: TEST_FILES,
    rules: {
      ...HERMES_RULES,
      ...restrictImports(
        DEV_IMPORTS,
        SERVER_IMPORTS,
        NODE_IMPORTS,
        ICON_BARREL_IMPORT,
        TIME_ZONE_IMPORTS,
      ),
    },
  },
  {
    files: ['apps/server/**'],
    ignores: TEST_FILES,
    rules: restrictImports(DEV_IMPORTS, MOBILE_IMPORTS),
  },
  {
    // Signal-processing loops index typed arrays within bounds that the type checker cannot prove.
    files: ['packages/core/src/{recognition,playback}/**'],
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
  {
    files: [...TEST_FILES, '**/*.{js,cjs}'],
    extends: [typescript.configs.disableTypeChecked],
    rules: {
      'no-undef': 'off',
      '@typescript-eslint/explicit-module-boundary-types': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['**/*.test.{ts,tsx}'],
    extends: [jest.configs['flat/recommended']],
    rules: {
      'jest/expect-expect': 'error',
      'jest/no-disabled-tests': 'error',
      'jest/prefer-importing-jest-globals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "ExpressionStatement > :matches([callee.name='assert'], [callee.property.name='assert'])",
          message: "fast-check's assert returns a promise, which the test must await.",
        },
      ],
    },
  },
);
