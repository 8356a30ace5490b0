const { projects, testTimeout } = require('../../jest.config');

const libProject = projects.find(({ displayName }) => displayName === 'lib');

module.exports = {
  ...libProject,
  displayName: 'release',
  rootDir: '../..',
  testMatch: ['<rootDir>/dev/release-checks/*.test.ts'],
  testPathIgnorePatterns: [],
  testTimeout,
};
