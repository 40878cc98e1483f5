/** Hermes refuses a bundle that holds `import()`. zip.js has one, for codecs that the app never adds. */
const withoutDynamicImport = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      if (path.get('callee').isImport()) {
        path.replaceWith(template.expression.ast`Promise.reject(new Error('No such codec'))`);
      }
    },
  },
});

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    { test: (file) => Boolean(file?.includes('@zip.js')), plugins: [withoutDynamicImport] },
  ],
  // Bundles only the Paper components that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
