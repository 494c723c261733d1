const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['tests/**', '**/*.test.{ts,tsx}'];
const NODE_FILES = ['*.config.{js,ts}', 'plugins/**', 'scripts/**', 'benchmarks/**'];

/** The project directories that each directory may import, besides itself. */
const RECORD_LAYERS = ['types', 'constants'];
const RULE_LAYERS = ['domain', ...RECORD_LAYERS];
const STORE_LAYERS = ['store', 'services', 'utils', 'assets', ...RULE_LAYERS];
const UI_LAYERS = ['components', 'hooks', 'theme', 'navigation', ...STORE_LAYERS];
const ALLOWED_IMPORTS = {
  types: RECORD_LAYERS,
  constants: RECORD_LAYERS,
  domain: RULE_LAYERS,
  theme: ['assets', ...RECORD_LAYERS],
  services: ['modules', ...RULE_LAYERS],
  utils: ['services', 'assets', 'theme', ...RULE_LAYERS],
  store: STORE_LAYERS,
  hooks: UI_LAYERS,
  components: UI_LAYERS,
  screens: UI_LAYERS,
  navigation: ['screens', ...UI_LAYERS],
};

const LAYER_ZONES = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./${directory}`,
  from: '.',
  except: [...new Set([directory, ...allowedDirectories, 'node_modules'])].map(
    (name) => `./${name}`,
  ),
  message: `${directory}/ may import only: ${allowedDirectories.join(', ')}.`,
}));

const ENTRY_ZONE = {
  target: ['./index.ts', './App.tsx', './modules'],
  from: ['./dev', './tests', './benchmarks'],
  message: 'Only tests and benchmarks may import dev/.',
};

const WHOLE_PACKAGE_IMPORTS = [
  { name: 'lodash', message: 'Import lodash/<name> to keep the bundle small.' },
  ...['lucide-react-native', 'lucide-react-native/icons'].map((name) => ({
    name,
    allowTypeImports: true,
    message: 'Import lucide-react-native/icons/<name> to keep the bundle small.',
  })),
];

const HERMES_PROPERTIES = [
  { property: 'toSorted', message: 'Hermes lacks it. Use lodash/sortBy.' },
  { object: 'Object', property: 'groupBy', message: 'Hermes lacks it. Use lodash/groupBy.' },
  { object: 'Map', property: 'groupBy', message: 'Hermes lacks it. Use lodash/groupBy.' },
  { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks it. Use i18next.' },
  { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks it. Use i18next.' },
  { property: 'toRelative', message: 'It needs Intl.RelativeTimeFormat, which Hermes lacks.' },
  { property: 'formatToParts', message: 'NumberFormat.formatToParts crashes Hermes on iOS.' },
];

const DEV_ONLY_SYNTAX = [
  {
    selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
    message: 'Only dev/ may branch on the browser. Pass a service from dev/index.ts.',
  },
  {
    selector: "CallExpression[callee.object.name='Platform'] Property[key.name='web']",
    message: 'Only dev/ may branch on the browser. Pass a service from dev/index.ts.',
  },
  { selector: "Identifier[name='__DEV__']", message: 'Development code belongs in dev/.' },
];

const CLOCK_SYNTAX = [
  "MemberExpression[object.name=/^(Date|DateTime|performance)$/][property.name='now']",
  "NewExpression[callee.name='Date'][arguments.length=0]",
  "CallExpression[callee.object.name='DateTime'][callee.property.name=/^(local|utc)$/][arguments.length=0]",
].map((selector) => ({ selector, message: 'domain/ reads no clock. Take nowMs as a parameter.' }));

const FRAMEWORK_IMPORTS = {
  regex: '^(@?react|@?expo|zustand|i18next)',
  message: 'domain/ is pure: it imports no React, Expo, store or translation library.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'coverage', 'test-results']),
  expoConfig,
  {
    // TypeScript checks imported names, so the import rules need not parse libraries.
    settings: { 'import/ignore': ['node_modules'] },
    rules: { 'import/namespace': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // No cycle passes through a test file, and the rule would walk the whole app from each one.
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, ...NODE_FILES],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...LAYER_ZONES, ENTRY_ZONE] },
      ],
      'no-restricted-imports': ['error', { paths: WHOLE_PACKAGE_IMPORTS }],
      'no-restricted-properties': ['error', ...HERMES_PROPERTIES],
      'no-restricted-syntax': ['error', ...DEV_ONLY_SYNTAX],
    },
  },
  {
    files: ['domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: WHOLE_PACKAGE_IMPORTS, patterns: [FRAMEWORK_IMPORTS] },
      ],
      'no-restricted-syntax': ['error', ...DEV_ONLY_SYNTAX, ...CLOCK_SYNTAX],
    },
  },
  { files: ['dev/**'], rules: { 'no-restricted-syntax': 'off' } },
  // TypeScript files need no globals, and the import rules parse the app again for each set of them.
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } } },
  {
    files: TEST_FILES,
    // A `jest.mock` factory cannot use the imports of its file.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
