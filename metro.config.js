const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(module.path);

// A module is run when it is first used, so the schedule does not wait for the calendar or the camera.
// One that must run at start-up is imported bare, as App.js does.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
