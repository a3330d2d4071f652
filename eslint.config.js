const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const accessibilityPlugin = require('eslint-plugin-react-native-a11y');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/*.{ts,tsx}', 'test/setup/**', 'e2e/**'];

// The directories of src that each directory may import.
const ALLOWED_IMPORTS = {
  root: ['features', 'store', 'domain', 'content', 'services', 'ui'],
  features: ['store', 'domain', 'content', 'services', 'ui'],
  store: ['domain', 'content', 'services'],
  content: ['domain'],
  device: ['domain', 'services'],
  domain: [],
  services: [],
  ui: [],
};

const importZones = [
  { target: './src', from: ['./dev', './test', './e2e', './scripts'] },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [directory, ...allowedDirectories].map((name) => `./${name}`),
  })),
];

// Node and Chromium have these, so no test detects their use.
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const MISSING_STATIC_MEMBERS = {
  Object: ['groupBy'],
  Map: ['groupBy'],
  Array: ['fromAsync'],
  Intl: ['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames'],
};
const MISSING_METHODS = ['toSorted', 'formatRange'];
const MISSING_GLOBALS = ['Temporal', 'FinalizationRegistry', 'Iterator', 'crypto'];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[property.name=/^(map|filter|reduce|find|some|every|flatMap|forEach|take|drop|toArray)$/]' +
  '[object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([object.callee.object.name="Object"])';

const BROWSER_GLOBALS = ['window', 'document', 'localStorage', 'navigator', 'location'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

const WHOLE_PACKAGE_IMPORTS = ['lucide-react-native', 'date-fns'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import each member from its own path: Metro bundles the whole index.',
}));

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // These parse every imported package, and tsc already checks the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': ['error', { alphabetize: { order: 'asc' } }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['types/**'], rules: { '@typescript-eslint/no-empty-object-type': 'off' } },
  { files: ['test/setup/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'react-native-a11y': accessibilityPlugin },
    rules: {
      ...accessibilityPlugin.configs.all.rules,
      'react-native-a11y/has-accessibility-hint': 'off',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-console': 'error',
      'no-restricted-imports': ['error', { paths: WHOLE_PACKAGE_IMPORTS }],
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        ...BROWSER_GLOBALS.map((name) => ({ name, message: 'Browser APIs belong in dev/.' })),
        ...NETWORK_GLOBALS.map((name) => ({ name, message: 'The app makes no network request.' })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...Object.entries(MISSING_STATIC_MEMBERS).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser work-arounds belong in dev/.',
        },
      ],
    },
  },
  {
    files: ['src/{features,root}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...WHOLE_PACKAGE_IMPORTS,
            {
              name: 'react-native',
              importNames: ['Text', 'TextInput', 'Pressable', 'Alert'],
              allowTypeImports: true,
              message: 'Use the themed component in src/ui.',
            },
          ],
        },
      ],
    },
  },
]);
