const fs = require('node:fs');
const path = require('node:path');

const { dependencies } = require('./package.json');

/** Each layer may import only those after it. `notebook` and `device` do not import each other. */
const LAYERS = ['App.js', 'navigation', 'screens', 'components', 'notebook', 'device'];
const screens = fs.readdirSync(path.join(__dirname, 'src/screens'));

/** Within a layer, each folder may import only those after it, so no two import each other. */
const FOLDERS = {
  components:
    'backup drafts items names subscription images sheets layout controls data hooks language',
  notebook: `backup deleting merging print drafts stats subscription settings lists items erasing images
             models exchange review names pages geometry storage schedule text`,
  device: 'capture exchange drawing billing models reminders views system storage',
};

const folderZones = Object.entries(FOLDERS).flatMap(([layer, names]) => {
  const ordered = names.split(/\s+/);
  const unlisted = fs
    .readdirSync(path.join(__dirname, 'src', layer), { withFileTypes: true })
    .find((entry) => entry.isDirectory() && !ordered.includes(entry.name));
  if (unlisted) {
    throw new Error(`Give src/${layer}/${unlisted.name} its place in FOLDERS, in .eslintrc.js.`);
  }
  return ordered.slice(1).map((folder, index) => ({
    target: `src/${layer}/${folder}`,
    from: ordered.slice(0, index + 1).map((above) => `src/${layer}/${above}`),
    message: 'This would make two folders import each other. See FOLDERS in .eslintrc.js.',
  }));
});

const zones = [
  ...folderZones,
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
