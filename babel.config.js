/* global __dirname */
const path = require('node:path');

// Expo never defers these, which must run whether or not anything is taken from them.
const RUN_AT_ONCE = ['expo', 'expo-asset', 'expo-task-manager'];

const isIn =
  (folders) =>
  (file = '') =>
    folders.some((folder) => file.startsWith(path.join(__dirname, folder, path.sep)));

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === 'web');
  // A test keeps its fakes and its server while it restarts the app. On a phone, a library's own
  // modules may set up native code as they run, so they keep their order.
  const eager = ['test', 'server', ...(isWeb ? [] : ['node_modules'])];
  return {
    // A module runs when something of it is first used, so start-up runs only what it needs. One that
    // must run regardless is imported with no names, as in `import './i18n'`.
    presets: [['babel-preset-expo', { lazyImports: (name) => !RUN_AT_ONCE.includes(name) }]],
    overrides: [{ test: isIn(eager), presets: [['babel-preset-expo', {}]] }],
    env: {
      production: { plugins: ['react-native-paper/babel'] },
      // Jest runs CommonJS, where `import()` must become a `require`.
      test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
    },
  };
};
