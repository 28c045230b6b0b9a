// Expo never defers these, which must run whether or not anything is taken from them.
const RUN_AT_ONCE = ['expo', 'expo-asset', 'expo-task-manager'];

module.exports = {
  // A module runs when something of it is first used, so start-up runs only what it needs. One that
  // must run regardless is imported with no names, as in `import './i18n'`.
  presets: [['babel-preset-expo', { lazyImports: (name) => !RUN_AT_ONCE.includes(name) }]],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, where `import()` must become a `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
