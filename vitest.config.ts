import { defineConfig } from 'vitest/config';

const shared = {
  // Generous, because a test may share its machine with a bundler.
  testTimeout: 60_000,
  hookTimeout: 120_000,
  // A worker loads the server once for all its files. So undo each spy, and mock no module.
  isolate: false,
};
const api = {
  ...shared,
  include: ['api/src/**/*.test.ts', 'api/test/**/*.test.ts'],
  globalSetup: 'api/test/build-data.ts',
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/src/**/*.test.ts'], ...shared } },
      { test: { name: 'embedded', ...api } },
      { test: { name: 'postgres', ...api, env: { TEST_ON_POSTGRES: '1' } } },
    ],
  },
});
