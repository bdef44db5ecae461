import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { packageManager } from '../package.json';

/** Turbo needs pnpm on its path, and a checkout is only promised npm. */
export const WITH_PNPM = `npx --yes --package=${packageManager} --`;

/** Runs a command line in this terminal, and says whether it succeeded. */
export async function succeeds(command: string, env: NodeJS.ProcessEnv = {}): Promise<boolean> {
  const child = spawn(command, {
    shell: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: { ...process.env, TURBO_TELEMETRY_DISABLED: '1', ...env },
  });
  const [code] = await once(child, 'exit');
  return code === 0;
}
