const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const APP = './apps/mobile';
const FEATURES = `${APP}/src/features`;

const importZones = [
  ...readdirSync(`${__dirname}/${FEATURES}`).map((feature) => ({
    target: `${FEATURES}/${feature}`,
    from: FEATURES,
    except: [`./${feature}`],
    message: 'A feature must not import another feature.',
  })),
  {
    target: [`${APP}/src/components`, `${APP}/src/state`, `${APP}/src/lib`],
    from: FEATURES,
    message: 'Shared code must not import a feature.',
  },
];

const productionZone = {
  target: [`${APP}/src`, `${APP}/modules`, `${APP}/index.ts`, './packages/domain/src'],
  from: [`${APP}/dev`, `${APP}/test`, './packages/domain/test'],
  message: 'Production code must not import from dev/ or test/.',
};

const TEST_FILES = ['**/*.test.*'];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'apps/mobile/ios', 'apps/mobile/android']),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
      // TypeScript reports these, and the rules are slow.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@plinth/' },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_' }],
      // `async` without `await` turns a synchronous throw into the rejection that callers expect.
      '@typescript-eslint/require-await': 'off',
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    files: [
      'apps/mobile/{src,modules}/**/*.{ts,tsx}',
      'apps/mobile/index.ts',
      'packages/*/src/**/*.ts',
    ],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...importZones, productionZone] }],
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: '__DEV__', message: 'Pass stand-ins in from a dev entry point.' },
      ],
      'no-restricted-properties': [
        'error',
        ...[
          ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
            object: 'Intl',
            property,
          })),
          { property: 'formatRange' },
          { property: 'toSorted' },
        ].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' })),
      ],
    },
  },
  {
    files: ['packages/domain/**/*.ts'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*', '@expo*'] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Domain code takes the time as a parameter.',
        },
      ],
    },
  },
);
