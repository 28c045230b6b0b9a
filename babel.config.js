/* global __dirname */
const path = require('node:path');

// Expo never defers these, which must run whether or not anything is taken from them.
const RUN_AT_ONCE = ['expo', 'expo-asset', 'expo-task-manager'];

// A test keeps its fakes and its server while it restarts the app, so it must import them at once.
const isOfTests = (file = '') =>
  ['test', 'server'].some((folder) => file.startsWith(path.join(__dirname, folder, path.sep)));

module.exports = {
  // A module runs when something of it is first used, so start-up runs only what it needs. One that
  // must run regardless is imported with no names, as in `import './i18n'`.
  presets: [['babel-preset-expo', { lazyImports: (name) => !RUN_AT_ONCE.includes(name) }]],
  overrides: [{ test: isOfTests, presets: [['babel-preset-expo', { lazyImports: false }]] }],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, where `import()` must become a `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
