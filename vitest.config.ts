import { defineConfig } from 'vitest/config';

const server = { include: ['apps/server/src/**/*.test.ts'], testTimeout: 60_000, hookTimeout: 120_000 };

// Files named *.full.test.ts need programs beyond npm packages, so only `npm run test:full` runs them.
export default defineConfig({
  test: {
    projects: [
      { test: { name: 'packages', include: ['packages/{catalog,contract}/src/**/*.test.ts'], testTimeout: 60_000 } },
      { test: { ...server, name: 'data', include: ['checks/*.test.ts'] } },
      { test: { ...server, name: 'sqlite', exclude: ['**/*.full.test.ts'], env: { TEST_POSTGRES_URL: '' } } },
      { test: { ...server, name: 'postgres', globalSetup: 'apps/server/src/testing/postgres-setup.ts' } },
    ],
  },
});
