const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// The development client picks its own bundle, so a debug build is left to start with its window.
const START_JAVASCRIPT = `#if !DEBUG
    if application.applicationState == .background {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default())
    }
#endif`;

/**
 * With scenes, Expo starts React Native when a window connects. iOS launches the app for its
 * background task with no window, so the task would wait for JavaScript that never runs.
 * A window that comes later joins the runtime started here.
 */
module.exports = (config) =>
  withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      tag: 'background-launch',
      src: mod.modResults.contents,
      newSrc: START_JAVASCRIPT,
      anchor: /reactNativeFactory = factory/,
      offset: 1,
      comment: '//',
    }).contents;
    return mod;
  });
