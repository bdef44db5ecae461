import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { nodeArguments, type ServerName } from './servers.cjs';

export interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/**
 * Starts the server on an in-memory database and a free port. `fake-server` is the demo with faults
 * that can be forced; `real-server` has no demo part, and local stand-ins for Apple and payment.
 */
export async function launchServer(name: ServerName = 'fake-server'): Promise<RunningServer> {
  const child = spawn(process.execPath, [...nodeArguments(name), '--empty'], {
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
