const moduleNameMapper = { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' };

const libProject = {
  displayName: 'lib',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/src/lib/**/*.test.ts', '<rootDir>/src/*.test.ts', '<rootDir>/dev/**/*.test.ts'],
  // These need exported bundles; `npm run test:release` runs them.
  testPathIgnorePatterns: ['<rootDir>/dev/release-checks/'],
  transformIgnorePatterns: ['/node_modules/(?!@exodus/bytes/)'],
  moduleNameMapper,
};

const createPlatformProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/test/**/*.test.ts?(x)', '<rootDir>/src/{components,services,state}/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: require(`jest-expo/${platform}/jest-preset`).transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@exodus/bytes|'),
  ),
  moduleNameMapper,
});

module.exports = {
  testTimeout: 120_000,
  projects: [libProject, createPlatformProject('ios'), createPlatformProject('android')],
};
