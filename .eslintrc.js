const fs = require('node:fs');
const path = require('node:path');

const { dependencies } = require('./package.json');

/** Each layer may import only those after it. `notebook` and `device` do not import each other. */
const LAYERS = ['App.js', 'navigation', 'screens', 'components', 'notebook', 'device'];
const screens = fs.readdirSync(path.join(__dirname, 'src/screens'));

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
    message: 'Imports run downward: navigation, screens, components, then notebook and device.',
  })),
  { target: 'src/notebook', from: 'src/device', message: 'The notebook is handed its device.' },
  ...screens.map((screen) => ({
    target: `src/screens/${screen}`,
    from: screens.filter((other) => other !== screen).map((other) => `src/screens/${other}`),
    message: 'No screen imports another. Share it from src/components.',
  })),
];

/** Every dependency that brings native code, as the phones' linkers would find it. */
const NATIVE_LIBRARIES = Object.keys(dependencies).filter(
  (name) =>
    name !== 'react-native' &&
    fs
      .readdirSync(path.join(__dirname, 'node_modules', name))
      .some((entry) => /^(android|ios|expo-module\.config\.json|.*\.podspec)$/.test(entry)),
);

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  // Hermes has the first, and Expo adds the others.
  globals: {
    TextEncoder: 'readonly',
    TextDecoder: 'readonly',
    ReadableStream: 'readonly',
    WritableStream: 'readonly',
  },
  ignorePatterns: ['dist', 'build', 'test-results', '*.d.ts'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'react/react-in-jsx-scope': 'off',
    'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
        'newlines-between': 'always',
        alphabetize: { order: 'asc', caseInsensitive: true },
      },
    ],
  },
  overrides: [
    {
      files: ['src/**'],
      excludedFiles: ['src/device/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {
            paths: [{ name: 'react-native', importNames: ['Platform', 'NativeModules'] }],
            patterns: [{ group: NATIVE_LIBRARIES, message: 'Go through src/device.' }],
          },
        ],
      },
    },
    {
      files: ['src/screens/**', 'src/components/**', 'src/navigation/**'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector:
              ':function :function MemberExpression[optional=false][object.property.raw=/^[0-9]+$/]',
            message: 'React Compiler may read this while rendering, from an empty list. Use `?.`.',
          },
        ],
      },
    },
    {
      files: ['src/notebook/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          { paths: ['react', 'react-native'], patterns: [...NATIVE_LIBRARIES, '@react-*/*'] },
        ],
      },
    },
    { files: ['*.web.js', 'tests/browser/**', 'bench/**'], env: { browser: true } },
    { files: ['*.config.js', 'scripts/**', 'tests/**', 'bench/**'], env: { node: true } },
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest', sourceType: 'module' } },
    {
      files: ['tests/**'],
      excludedFiles: ['tests/browser/**'],
      env: { jest: true },
      rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
    },
  ],
};
