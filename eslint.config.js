const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'dev/ hands its stand-ins to App.' };
const API_IMPORTS = {
  group: ['**/api/client', 'axios'],
  message: 'A screen calls a hook, which calls the API.',
};
const KEYBOARD_IMPORT = {
  name: 'react-native',
  importNames: ['KeyboardAvoidingView'],
  message: 'App has the only one. A nested one measures from its parent, and pads by the wrong height.',
};

module.exports = defineConfig([
  globalIgnores(['server/', 'build/', 'dev/build/', 'src/api/generated/', '**/.expo/']),
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': ['error', { alphabetize: { order: 'asc' }, 'newlines-between': 'never' }],
      // These flag the documented use of axios, dayjs and i18next.
      'import/no-named-as-default-member': 'off',
      'import/no-named-as-default': 'off',
    },
  },
  {
    files: ['src/**', 'index.js'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
    },
  },
  {
    files: ['src/screens/**', 'src/components/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, API_IMPORTS], paths: [KEYBOARD_IMPORT] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}|rgba?\\(.*)$/i]',
          message: 'Take colours from the theme.',
        },
        {
          selector: "JSXElement[openingElement.name.name!='Text'] > JSXExpressionContainer > Literal",
          message: 'A string outside <Text> throws on a phone.',
        },
      ],
    },
  },
  { files: ['*.config.js', 'dev/**', 'test/**'], languageOptions: { globals: globals.node } },
  { files: ['test/app/**', 'test/support/**'], languageOptions: { globals: globals.jest } },
]);
