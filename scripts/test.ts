// Runs every suite, or those named: `npm test -- server browser`.
import { postgresPrograms, startPostgres } from '../backend/test/postgres-cluster';
import { findChromium } from '../e2e/support/chromium';
import { succeeds, WITH_PNPM } from './shell';

interface Suite {
  run(): Promise<boolean>;
  /** Set where the suite cannot run here: how to get what it needs. */
  wants?: string | false;
}

const pnpm = (args: string, env?: NodeJS.ProcessEnv): Promise<boolean> =>
  succeeds(`${WITH_PNPM} pnpm ${args}`, env);

async function serverOnPostgres(): Promise<boolean> {
  const cluster = process.env.TEST_POSTGRES_URL ? undefined : await startPostgres();
  const env = cluster && { TEST_POSTGRES_URL: cluster.url };
  return pnpm('--dir backend test --project postgres', env).finally(cluster?.remove);
}

const SUITES: Record<string, Suite> = {
  lint: { run: () => succeeds('biome check --error-on-warnings .') },
  types: {
    run: async () =>
      (await succeeds('tsc -p scripts')) &&
      succeeds(`${WITH_PNPM} turbo run types --concurrency 2`),
  },
  packages: {
    run: () =>
      pnpm('--filter "./packages/*" --filter staff-console --no-bail run --if-present test'),
  },
  server: { run: () => pnpm('--dir backend test --project sqlite') },
  postgres: {
    run: serverOnPostgres,
    wants:
      !postgresPrograms &&
      !process.env.TEST_POSTGRES_URL &&
      'install PostgreSQL (apt install postgresql), or set TEST_POSTGRES_URL',
  },
  screens: { run: () => pnpm('--dir member-app test') },
  native: { run: () => pnpm('--dir member-app test:native') },
  build: { run: () => succeeds('tsx scripts/build.ts') },
  install: { run: () => succeeds('tsx scripts/check-install.ts') },
  browser: {
    run: () => pnpm('--dir e2e test'),
    wants:
      !findChromium() && 'install Chromium (apt install chromium), or set CHROMIUM to its path',
  },
};

const chosen = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
const count = { passed: 0, failed: 0, skipped: 0 };
const report: string[] = [];

for (const name of chosen) {
  const suite = SUITES[name];
  if (!suite)
    throw new Error(`No suite is named ${name}. There are: ${Object.keys(SUITES).join(', ')}`);
  console.log(`\n=== ${name}`);
  const withoutRunning = process.env.CI === 'true' ? 'failed' : 'skipped';
  const outcome = suite.wants ? withoutRunning : (await suite.run()) ? 'passed' : 'failed';
  count[outcome] += 1;
  report.push(`${name.padEnd(10)}${outcome}${suite.wants ? `: ${suite.wants}` : ''}`);
}

console.log(`\n${report.join('\n')}`);
console.log(`suites: ${count.passed} passed, ${count.failed} failed, ${count.skipped} skipped`);
process.exitCode = count.failed > 0 ? 1 : 0;
