const path = require('node:path');

const SOURCE = path.join(__dirname, 'src');

/** Hermes refuses a bundle that holds `import()`. zip.js has one, for codecs that the app never adds. */
const withoutDynamicImport = ({ template }) => ({
  visitor: {
    CallExpression(call) {
      if (call.get('callee').isImport()) {
        call.replaceWith(template.expression.ast`Promise.reject(new Error('No such codec'))`);
      }
    },
  },
});

module.exports = {
  presets: ['babel-preset-expo'],
  overrides: [
    // Memoises the interface, so that a tap renders only what it changes. Tests run the same output.
    { test: (file) => Boolean(file?.startsWith(SOURCE)), plugins: ['react-compiler'] },
    { test: (file) => Boolean(file?.includes('@zip.js')), plugins: [withoutDynamicImport] },
  ],
  // Bundles only the Paper components that are imported.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
