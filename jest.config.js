const onPlatform = (platform) => {
  const { transformIgnorePatterns, moduleNameMapper } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
    // The build that a phone gets, which goes through React Native's XMLHttpRequest.
    moduleNameMapper: {
      ...moduleNameMapper,
      '^axios$': '<rootDir>/node_modules/axios/dist/browser/axios.cjs',
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@fortawesome/react-native-fontawesome|p-limit|yocto-queue|'),
    ),
  };
};

module.exports = {
  projects: [onPlatform('ios'), onPlatform('android')],
  // Each worker compiles the app for itself, so more than one for each platform only adds work.
  maxWorkers: 2,
  testTimeout: 300_000,
  // Bugsnag's redelivery timer has no way to be stopped.
  forceExit: true,
};
