const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'e2e/**', 'test/**'];

const NO_TOOLING = {
  regex: '(^|/)(dev|tools|test|bench)/|^node:',
  message: 'The app must work with its tooling deleted.',
};
const NO_DEVICE_PACKAGES = {
  regex:
    '^(expo-(asset|audio|constants|crypto|document-picker|file-system|haptics|image-manipulator|keep-awake|linking|' +
    'localization|network|screen-orientation|sharing|splash-screen|sqlite|system-ui|video)|expo/fetch|' +
    'react-native-(audio-api|nitro-modules)|@react-native-async-storage|@/native)(/|$)',
  message: 'Only src/native/ may use a package that needs a device. Go through a service.',
};
const NO_COMPONENTS = {
  regex: '(^@|\\.\\.)/(components|app)/',
  message: 'Only routes and components may import components.',
};

function restrictImports(files, ignores, patterns) {
  return {
    files,
    ignores: [...ignores, ...TEST_FILES],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const MISSING_ON_HERMES = 'Hermes does not have it, although Node and the preview do.';

module.exports = defineConfig([
  globalIgnores(['**/build/', '**/dist/', '**/generated/', '**/.expo/', 'dev/public/', 'android/', 'ios/']),
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // TypeScript checks these, and far faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(json|smxd)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  restrictImports(['src/**'], [], [NO_TOOLING, NO_DEVICE_PACKAGES, NO_COMPONENTS]),
  restrictImports(
    ['src/app/**', 'src/components/**', 'src/register-app.tsx'],
    [],
    [NO_TOOLING, NO_DEVICE_PACKAGES],
  ),
  restrictImports(['src/native/**'], [], [NO_TOOLING, NO_COMPONENTS]),
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      // Both faults show only on a phone.
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.name=/^use(AnimatedStyle|DerivedValue)$/] CallExpression[callee.property.name='get'][callee.object.type='MemberExpression']",
          message: 'A worklet copies the whole object that it refers to. Destructure the shared value first.',
        },
        {
          selector:
            "JSXOpeningElement[name.name='View']:has(JSXAttribute[name.name='aria-hidden'] > JSXExpressionContainer):not(:has(JSXAttribute[name.name='collapsable']))",
          message: 'A change of aria-hidden re-parents the children on Fabric. Set collapsable={false}.',
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['WebAssembly', 'SharedArrayBuffer', 'crypto', 'Buffer', 'window', 'document'].map((name) => ({
          name,
          message: MISSING_ON_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          { property: 'toSorted' },
          { property: 'throwIfAborted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
          ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
            object: 'Intl',
            property,
          })),
        ].map((restriction) => ({ ...restriction, message: MISSING_ON_HERMES })),
      ],
    },
  },
  {
    files: ['src/app/**/*.tsx', 'src/components/**/*.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'message',
              'footer',
              'placeholder',
              'confirmLabel',
              'aria-label',
              'accessibilityLabel',
              'accessibilityHint',
            ],
          },
        },
      ],
    },
  },
]);
