// Runs every suite, or those named: `npm test -- server browser`. Suites run side by side, and each
// one's output is printed when it ends.
import { mkdir, open, readFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { succeeds } from './shell';
import { SUITES, type Suite } from './suites';

type Outcome = 'passed' | 'failed' | 'skipped';

const LOGS = 'node_modules/.cache/suites';
/** A suite keeps one or two cores busy, and spends some of its time waiting. */
const AT_ONCE = Math.max(2, availableParallelism() - 1);

// Babel, Vitest and Playwright make much short-lived garbage, for which Node leaves only 16 MB.
process.env.NODE_OPTIONS = `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}`;

const named = process.argv.slice(2);
for (const name of named) {
  if (!SUITES[name])
    throw new Error(`No suite is named ${name}. There are: ${Object.keys(SUITES).join(', ')}`);
}
const chosen = Object.entries(SUITES).filter(([name]) => !named.length || named.includes(name));
const outcomes = new Map<string, Outcome>();
const report: string[] = [];

const secondsSince = (start: number): string =>
  `${Math.round((performance.now() - start) / 1000)} s`;

async function runLogged(name: string, suite: Suite): Promise<boolean> {
  const path = `${LOGS}/${name}.log`;
  console.log(`Started ${name}; its output is in ${path}`);
  const log = await open(path, 'w');
  const passed = await suite
    .run((command, options) => succeeds(command, { ...options, output: log.fd }))
    .catch((error) => log.write(String(error)).then(() => false));
  await log.close();
  console.log(`\n=== ${name}\n${await readFile(path, 'utf8')}`);
  return passed;
}

async function run(name: string, suite: Suite): Promise<void> {
  const start = performance.now();
  const hasNoInput = suite.after && outcomes.get(suite.after) === 'failed';
  const reason = suite.wants || (hasNoInput && `${suite.after} failed`);
  const withoutRunning = process.env.CI === 'true' ? 'failed' : 'skipped';
  const outcome = reason ? withoutRunning : (await runLogged(name, suite)) ? 'passed' : 'failed';
  outcomes.set(name, outcome);
  report.push(`${name.padEnd(10)}${outcome.padEnd(8)}${reason || secondsSince(start).padStart(6)}`);
}

await mkdir(LOGS, { recursive: true });
const start = performance.now();
const waiting = new Map(chosen);
const running = new Map<string, Promise<unknown>>();
while (waiting.size + running.size > 0) {
  for (const [name, suite] of waiting) {
    const { after = '' } = suite;
    if (running.size >= AT_ONCE || waiting.has(after) || running.has(after)) continue;
    waiting.delete(name);
    running.set(
      name,
      run(name, suite).then(() => running.delete(name)),
    );
  }
  await Promise.race(running.values());
}

const count = (outcome: Outcome): number =>
  [...outcomes.values()].filter((each) => each === outcome).length;
console.log(`\n${report.join('\n')}\n${'in all'.padEnd(18)}${secondsSince(start).padStart(6)}`);
console.log(
  `suites: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`,
);
process.exitCode = count('failed') > 0 ? 1 : 0;
