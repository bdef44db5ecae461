import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** Starts the real server on an in-memory database and a free port. `root` is the checkout. */
export async function launchFakeServer(
  root: string,
  script = 'backend/test/fake-server.ts',
): Promise<RunningServer> {
  const child = spawn(process.execPath, ['--import', 'tsx', script], {
    cwd: root,
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).once('line', resolve);
    exited.then(([code]) => reject(new Error(`The fake server exited with ${code}`)), reject);
  });
  return {
    url,
    stop: async () => {
      child.stdin.end();
      await exited;
    },
  };
}
