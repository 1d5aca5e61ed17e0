const { readdirSync } = require('node:fs');
const path = require('node:path');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');
const { shippedRules, workletRules } = require('./scripts/phone/lint-rules');

const app = 'apps/mobile';
const src = `${app}/src`;
const tests = ['**/*.test.{ts,tsx}', 'test/**'];

/** Each layer may import only the ones after it. */
const layers = [
  `${app}/root.tsx`,
  `${app}/app`,
  `${src}/application`,
  `${src}/features`,
  `${src}/shared`,
  'packages',
];
const features = readdirSync(path.join(__dirname, src, 'features'));

const importZones = [
  ...layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) })),
  ...features.map((feature) => ({
    target: `${src}/features/${feature}`,
    from: `${src}/features`,
    except: [`./${feature}`],
  })),
  { target: `${src}/infrastructure`, from: layers.slice(0, -1) },
  {
    target: layers.filter((layer) => layer !== `${src}/application`),
    from: `${src}/infrastructure`,
  },
  {
    target: [`${src}/application/**`, `${src}/infrastructure/!(phone)/**`, 'dev/**'],
    from: `${src}/infrastructure/phone`,
  },
  { target: [app, 'packages'], from: ['dev', 'test', 'bench', 'scripts'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/public', `${app}/{ios,android}`, 'test-results']),
  expo,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.strict],
    // tsc makes these checks already, and much faster.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: [`${src}/infrastructure/**/*.ts`],
    ignores: [`${src}/infrastructure/phone/**`, ...tests],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react-native|@expo|@shopify/react-native-skia$)',
              allowTypeImports: true,
              message: 'This code also runs in Node, so it is handed what it needs.',
            },
          ],
        },
      ],
    },
  },
  { files: [`{${app},packages}/**/*.{ts,tsx}`], ignores: tests, rules: shippedRules },
  { files: ['**/*.worklet.ts'], rules: workletRules },
  {
    files: tests,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off' },
  },
]);
