import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { packageManager } from '../package.json';

/** Turbo needs pnpm on its path, and a checkout is only promised npm. */
export const WITH_PNPM = `npx --yes --package=${packageManager} --`;

export interface RunOptions {
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  /** A file descriptor for what the command prints. The default is this terminal. */
  output?: number;
}

/** Runs a command line, and says whether it succeeded. */
export async function succeeds(
  command: string,
  { cwd, env, output }: RunOptions = {},
): Promise<boolean> {
  const child = spawn(command, {
    cwd,
    shell: true,
    stdio: ['ignore', output ?? 'inherit', output ?? 'inherit'],
    env: { ...process.env, TURBO_TELEMETRY_DISABLED: '1', ...env },
  });
  const [code] = await once(child, 'exit');
  return code === 0;
}
