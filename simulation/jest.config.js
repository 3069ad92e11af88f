const ONE_HOUR_MS = 60 * 60 * 1000;

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/simulation'],
  testEnvironment: 'node',
  testTimeout: ONE_HOUR_MS,
  // @noble/hashes ships only ES modules.
  transformIgnorePatterns: ['/node_modules/(?!@noble/)'],
};
