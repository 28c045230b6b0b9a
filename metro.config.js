const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The browser build's fonts.
config.resolver.assetExts.push('woff2');
// Leaves imports to Babel, which makes them lazy. Metro's `inlineRequires` would miss default imports.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: false, inlineRequires: false },
});

module.exports = config;
