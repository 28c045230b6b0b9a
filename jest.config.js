const onPlatform = (platform) => {
  const { transformIgnorePatterns, moduleNameMapper } = require(
    `jest-expo/${platform}/jest-preset`,
  );
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/app'],
    setupFilesAfterEnv: ['<rootDir>/test/app/support/setup.js'],
    // Without this axios picks a stub `fetch`, and a request would succeed with no server.
    moduleNameMapper: {
      ...moduleNameMapper,
      '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@fortawesome/react-native-fontawesome|'),
    ),
  };
};

module.exports = {
  projects: [onPlatform('ios'), onPlatform('android')],
  testTimeout: 300_000,
  // Bugsnag's redelivery timer has no way to be stopped.
  forceExit: true,
};
