import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmodSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { onTestFinished } from 'vitest';
import { findProgram } from './find-program';
import { freePort } from './postgres-cluster';

export const pgbouncerProgram = findProgram('pgbouncer');

/** PgBouncer in transaction mode, otherwise as it comes, in front of this database. Returns its URL. */
export async function startPgbouncer(databaseUrl) {
  const { hostname, port, pathname, username, password } = new URL(databaseUrl);
  const listenPort = await freePort();
  const folder = mkdtempSync(join(tmpdir(), 'fitness-pgbouncer-'));
  chmodSync(folder, 0o755);
  const login = `user=${username} ${password && `password=${password}`}`;
  const settings = `[databases]
centre = host=${hostname} port=${port} dbname=${pathname.slice(1)} ${login}
[pgbouncer]
listen_addr = 127.0.0.1
listen_port = ${listenPort}
unix_socket_dir =
auth_type = any
pool_mode = transaction
default_pool_size = 3`;
  writeFileSync(join(folder, 'pgbouncer.ini'), settings);
  // It refuses to run as root.
  const asUser = process.getuid?.() === 0 ? ['-u', 'nobody'] : [];
  const child = spawn(pgbouncerProgram, [...asUser, join(folder, 'pgbouncer.ini')]);
  const exited = once(child, 'exit');
  onTestFinished(async () => {
    child.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true });
  });
  for await (const line of createInterface(child.stderr)) if (line.includes('process up')) break;
  child.stderr.resume();
  return `postgres://${username}@127.0.0.1:${listenPort}/centre`;
}
