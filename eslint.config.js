import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const HERMES_MESSAGE = 'Hermes lacks this on at least one phone platform.';
const BROWSER_MESSAGE =
  'This exists only in browsers. Use a port, with an adapter for each platform.';

// From Hermes's doc/IntlAPIs.md and its release notes. The ES2022 `lib` in the tsconfig files
// already rejects newer built-ins, such as toSorted, Object.groupBy and the iterator helpers.
const MISSING_INTL_MEMBERS = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'supportedValuesOf',
];
const MISSING_METHODS = [
  'formatRange',
  'formatRangeToParts',
  'isWellFormed',
  'toSorted',
  'toWellFormed',
  'withResolvers',
];
const MISSING_INTL_OPTIONS = [
  'compactDisplay',
  'dayPeriod',
  'formatMatcher',
  'fractionalSecondDigits',
  'notation',
  'numberingSystem',
  'signDisplay',
];
const MISSING_GLOBALS = [
  'Atomics',
  'FinalizationRegistry',
  'Iterator',
  'TextDecoder',
  'WebAssembly',
  'structuredClone',
];
const BROWSER_GLOBALS = [
  'BroadcastChannel',
  'crypto',
  'document',
  'history',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'window',
];

const hermesRules = {
  'no-restricted-globals': [
    'error',
    ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
    ...BROWSER_GLOBALS.map((name) => ({ name, message: BROWSER_MESSAGE })),
  ],
  'no-restricted-properties': [
    'error',
    ...MISSING_INTL_MEMBERS.map((property) => ({
      object: 'Intl',
      property,
      message: HERMES_MESSAGE,
    })),
    ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `Property[key.name=/^(${MISSING_INTL_OPTIONS.join('|')})$/]`,
      message: HERMES_MESSAGE,
    },
    ...['JSXText[value=/\\S/]', 'JSXExpressionContainer > Literal'].map((text) => ({
      selector: `JSXElement:not([openingElement.name.name=/Text$/]) > ${text}`,
      message: 'On phones, a string must be inside a Text component.',
    })),
    { selector: 'ForOfStatement[await=true]', message: HERMES_MESSAGE },
    { selector: ':function[async=true][generator=true]', message: HERMES_MESSAGE },
    {
      selector:
        'CallExpression[callee.property.name="formatToParts"]:not([arguments.0.name=/date|instant|now/i])',
      message:
        'Hermes on iOS has formatToParts for dates only. Name a Date argument date, instant or now.',
    },
  ],
};

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/build',
    '**/*.local.ts',
    'app/android',
    'app/ios',
    'app/vendor',
    'test-results',
  ]),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['domain/src/**', 'app/src/**', 'app/index.ts'],
    ignores: ['app/src/adapters/browser/**'],
    rules: hermesRules,
  },
);
