import { fakeApple } from '../../backend/test/fake-apple';
import { runProgram, startProgram } from '../../bench/src/program';
import { test as base } from './fixtures';

interface Program {
  origin: string;
  /** Runs another of its commands on the same database, and returns the last line printed. */
  run: (...args: string[]) => Promise<string>;
}

/** The built `fitness-booking serve` on an empty database. `withApple` adds a stand-in for Apple. */
export const test = base.extend<{ program: Program; withApple: boolean }>({
  withApple: [false, { option: true }],
  program: async ({ withApple }, use, info) => {
    const apple = withApple ? await fakeApple(Date.now) : undefined;
    const env = { ...apple?.env, DATABASE_URL: `file:${info.outputPath('centre.sqlite')}` };
    const { origin, stop } = await startProgram('serve', env, info.outputPath('serve.log'));
    await use({
      origin,
      run: async (...args) => (await runProgram(args, env)).trim().replace(/.*\n/s, ''),
    });
    await stop();
    apple?.close();
  },
  baseURL: ({ program }, use) => use(program.origin),
});
