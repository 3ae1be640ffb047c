import { defineConfig } from 'vitest/config';

// Generous, because a test may share its machine with a bundler.
const timeouts = { testTimeout: 60_000, hookTimeout: 120_000 };
const api = {
  include: ['api/src/**/*.test.ts', 'api/test/**/*.test.ts'],
  globalSetup: 'api/test/build-places.ts',
};

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/src/**/*.test.ts'], ...timeouts } },
      { test: { name: 'embedded', ...api, ...timeouts } },
      {
        test: { name: 'postgres', ...api, env: { TEST_ON_POSTGRES: '1' }, ...timeouts },
      },
    ],
  },
});
