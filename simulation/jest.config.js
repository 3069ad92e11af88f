const { projects } = require('../jest.config');

const ONE_HOUR_MS = 60 * 60 * 1000;

const { transform, transformIgnorePatterns } = projects.find(
  (project) => project.displayName === 'node',
);

module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/simulation'],
  maxWorkers: 1,
  testEnvironment: 'node',
  testTimeout: ONE_HOUR_MS,
  transform,
  transformIgnorePatterns,
};
