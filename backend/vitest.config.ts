import { defineConfig } from 'vitest/config';

const timeouts = { testTimeout: 60_000, hookTimeout: 60_000 };

const sqlite = { test: { name: 'sqlite', ...timeouts } };
const postgres = {
  test: {
    name: 'postgres',
    env: { TEST_ENGINE: 'postgres' },
    // These touch no database.
    exclude: ['**/node_modules/**', 'src/{lib,map,integrations}/**'],
    ...timeouts,
  },
};

export default defineConfig({
  test: { projects: process.env.TEST_POSTGRES_URL ? [sqlite, postgres] : [sqlite] },
});
