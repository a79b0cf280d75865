const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Source layers from top to bottom. A layer imports only itself and the layers below it. */
const LAYERS = [
  ['src/bootstrap'],
  ['app'],
  ['src/components'],
  ['src/hooks', 'src/context', 'src/theme'],
  ['src/usecases'],
  ['src/db', 'src/services'],
  ['src/domain'],
];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench', 'scripts'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const restrictedZones = [
  ...LAYERS.map((target, index) => ({
    target,
    from: [...LAYERS.slice(0, index).flat(), ...TOOLING_DIRECTORIES],
  })),
  { target: 'src/db', from: 'src/services' },
  { target: 'src/services', from: 'src/db' },
  { target: 'index.tsx', from: TOOLING_DIRECTORIES },
];

const PREVIEW_BRANCH_MESSAGE = 'Inject a service from the dev entry point instead of branching.';
const previewBranchSelectors = [
  { selector: "Identifier[name='__DEV__']", message: PREVIEW_BRANCH_MESSAGE },
  { selector: "BinaryExpression > Literal[value='web']", message: PREVIEW_BRANCH_MESSAGE },
];

const CLOCK_MESSAGE = 'The domain layer takes the current time as a parameter.';
const clockSelectors = [
  { selector: "NewExpression[callee.name='Date'][arguments.length=0]", message: CLOCK_MESSAGE },
  { selector: "MemberExpression[object.name='Date'][property.name='now']", message: CLOCK_MESSAGE },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'test-results', 'playwright-report']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        // The type of a style factory is the shape of its literal.
        { allowExpressions: true, allowedNames: ['createStyles'] },
      ],
    },
  },
  {
    // TypeScript reports these, and the rules parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-syntax': ['error', ...previewBranchSelectors],
      'import/no-restricted-paths': ['error', { zones: restrictedZones }],
    },
  },
  {
    // Touchable requires a label and supplies a role, so no other file may make its own pressable.
    files: ['app/**', 'src/components/**'],
    ignores: ['src/components/ui/Touchable.tsx'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: [
            'Pressable',
            'TouchableOpacity',
            'TouchableHighlight',
            'TouchableWithoutFeedback',
            'Button',
            'Alert',
          ],
          message: 'Use Touchable, Button or Dialog from src/components/ui.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', ...previewBranchSelectors, ...clockSelectors],
      'no-restricted-imports': [
        'error',
        { patterns: ['react*', '@react*', 'expo*', '@expo*', 'node:*', 'axios', 'drizzle*'] },
      ],
    },
  },
  {
    // A `jest.mock` factory cannot use imports.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
