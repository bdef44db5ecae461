import { postgresPrograms, startPostgres } from '../backend/test/postgres-cluster';
import { findChromium } from '../e2e/support/chromium';
import { type RunOptions, WITH_PNPM } from './shell';

type Shell = (command: string, options?: RunOptions) => Promise<boolean>;

export interface Suite {
  run(shell: Shell): Promise<boolean>;
  /** A suite that must pass first, if it is run at all. */
  after?: string;
  /** Set where the suite cannot run here: how to get what it needs. */
  wants?: string | false;
}

const SERVER_TESTS = 'vitest run --project';

async function serverOnPostgres(shell: Shell): Promise<boolean> {
  // A test that crashes PostgreSQL starts one of its own.
  const cluster = process.env.TEST_POSTGRES_URL ? undefined : await startPostgres('-c fsync=off');
  const env = cluster && { TEST_POSTGRES_URL: cluster.url };
  return shell(`${SERVER_TESTS} postgres`, { cwd: 'backend', env }).finally(cluster?.remove);
}

/** They start in this order, the longest first, so that no core idles at the end. */
export const SUITES: Record<string, Suite> = {
  build: { run: (shell) => shell('tsx scripts/build.ts') },
  screens: { run: (shell) => shell('jest', { cwd: 'member-app' }) },
  browser: {
    run: (shell) => shell('playwright test', { cwd: 'e2e' }),
    after: 'build',
    wants:
      !findChromium() && 'install Chromium (apt install chromium), or set CHROMIUM to its path',
  },
  native: { run: (shell) => shell('npm run test:native', { cwd: 'member-app' }) },
  postgres: {
    run: serverOnPostgres,
    wants:
      !postgresPrograms &&
      !process.env.TEST_POSTGRES_URL &&
      'install PostgreSQL (apt install postgresql), or set TEST_POSTGRES_URL',
  },
  server: { run: (shell) => shell(`${SERVER_TESTS} sqlite`, { cwd: 'backend' }) },
  install: { run: (shell) => shell('tsx scripts/check-install.ts'), after: 'build' },
  packages: {
    run: (shell) =>
      shell(
        `${WITH_PNPM} pnpm --filter "./packages/*" --filter staff-console --workspace-concurrency 1 --no-bail run --if-present test --no-isolate --maxWorkers 1`,
      ),
  },
  types: {
    run: (shell) => shell(`tsc -p scripts && ${WITH_PNPM} turbo run types --concurrency 2`),
  },
  imports: { run: (shell) => shell('npm run check:imports') },
  unused: { run: (shell) => shell('npm run check:unused') },
  lint: { run: (shell) => shell('biome check --error-on-warnings .') },
};
