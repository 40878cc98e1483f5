const preset = require('@react-native/jest-preset');

/** The phone app's own JavaScript, on real SQLite and real Skia, with the native edge doubled. */
const onPhone = (platform, folders) => ({
  ...preset,
  displayName: platform,
  resolver: 'react-native-worklets/jest/resolver.js',
  haste: { ...preset.haste, defaultPlatform: platform },
  roots: ['<rootDir>/src', '<rootDir>/tests'],
  testMatch: folders.map((folder) => `<rootDir>/tests/${folder}/*.test.js`),
  testEnvironment: '<rootDir>/tests/support/environment.mjs',
  transform: {
    ...preset.transform,
    '^.+\\.(js|ts|tsx)$|node_modules.+\\.mjs$': [
      'babel-jest',
      { caller: { name: 'metro', platform } },
    ],
  },
  transformIgnorePatterns: [
    'node_modules/(?!react-native|@react-native|@react-navigation|@shopify|@op-engineering|expo|image-meta)',
  ],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    onPhone('ios', ['notebook', 'device', 'components', 'screens', 'app']),
    onPhone('android', ['device', 'app']),
  ],
};
