module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // Jest runs CommonJS, where `import()` must become a `require`.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
