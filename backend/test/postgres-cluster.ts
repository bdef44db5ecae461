import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { promisify } from 'node:util';
import { findProgram } from './find-program';

const DEBIAN = '/usr/lib/postgresql';
const debianFolders = existsSync(DEBIAN)
  ? readdirSync(DEBIAN).map((version) => join(DEBIAN, version, 'bin'))
  : [];

const initdb = findProgram('initdb', debianFolders);
/** The folder of PostgreSQL's server programs, if they are installed. */
export const postgresPrograms = initdb && dirname(initdb);

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throw-away PostgreSQL on loopback, with its default durability unless `settings` change it. */
export async function startPostgres(settings = '') {
  const folder = mkdtempSync(join(tmpdir(), 'fitness-postgres-'));
  const data = join(folder, 'data');
  const port = await freePort();
  // PostgreSQL refuses to run as root.
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
  const user = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : {};
  if (user.uid && user.gid) chownSync(folder, user.uid, user.gid);

  const run = (program: string, ...args: string[]) =>
    promisify(execFile)(join(postgresPrograms ?? '', program), ['-D', data, ...args], {
      cwd: folder,
      ...user,
    });
  const options = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200 ${settings}`;
  const start = () => run('pg_ctl', '-l', join(folder, 'log'), '-o', options, 'start');
  const crash = () => run('pg_ctl', '-m', 'immediate', 'stop');

  await run('initdb', '-A', 'trust', '-U', 'postgres', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    crash,
    remove: () => crash().finally(() => rmSync(folder, { recursive: true, force: true })),
  };
}
