const path = require('node:path');

function project(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const { watchPlugins, ...shared } = preset;
  const [, babel] = preset.transform['\\.[jt]sx?$'];
  return {
    ...shared,
    rootDir: __dirname,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': [
        'babel-jest',
        { ...babel, configFile: path.join(__dirname, 'babel.config.js') },
      ],
    },
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/mocks/nothing.ts',
      '^@/(.*)$': '<rootDir>/src/$1',
      // The Node build, which reaches the real server.
      '^axios$': require.resolve('axios'),
    },
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/test/build-data.js',
  testTimeout: 120_000,
};
