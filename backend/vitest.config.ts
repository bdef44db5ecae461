import { defineConfig } from 'vitest/config';

// A worker loads the server once for all of its files, so what a test replaces is put back after it.
const common = {
  isolate: false,
  restoreMocks: true,
  unstubEnvs: true,
  testTimeout: 60_000,
  hookTimeout: 60_000,
};

const sqlite = { test: { name: 'sqlite', ...common } };
const postgres = {
  test: {
    name: 'postgres',
    env: { TEST_ENGINE: 'postgres' },
    // These touch no database.
    exclude: ['**/node_modules/**', 'src/{lib,map,integrations}/**'],
    ...common,
  },
};

export default defineConfig({
  test: {
    globalSetup: 'test/global-setup.ts',
    projects: process.env.TEST_POSTGRES_URL ? [sqlite, postgres] : [sqlite],
  },
});
