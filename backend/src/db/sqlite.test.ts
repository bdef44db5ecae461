import { chmodSync, mkdirSync, readdirSync, readFileSync, statSync, watch } from 'node:fs';
import { dirname, join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openCentre } from '../../test/centre';
import { onPostgres, storedDatabase } from '../../test/databases';
import { runProgram, startProgram } from '../../test/program';
import { sqlitePath } from './database';

async function stored() {
  const { url, drop } = await storedDatabase('0.1.0');
  onTestFinished(drop);
  return { url, file: sqlitePath(url), folder: dirname(sqlitePath(url)) };
}

const modesIn = (folder) =>
  Object.fromEntries(
    readdirSync(folder).map((name) => [name, statSync(join(folder, name)).mode & 0o777]),
  );

describe.skipIf(onPostgres)('a SQLite file', () => {
  test('is its owner’s alone, with its -wal and -shm, even if it was not before', async () => {
    const { url, file, folder } = await stored();
    chmodSync(file, 0o644);
    await openCentre({ url });
    expect(modesIn(folder)).toEqual({
      'centre.sqlite': 0o600,
      'centre.sqlite-shm': 0o600,
      'centre.sqlite-wal': 0o600,
    });
  });

  test('holds nothing of a deleted member once the server has stopped', async () => {
    const { url, file, folder } = await stored();
    const details = ['sile@example.ie', '+353209177777', '1999-12-24'];
    new Sqlite(file)
      .exec(
        `update users set (email, phone, dateOfBirth) = ('${details.join("','")}') where name like 'Síle%'`,
      )
      .close();
    details.push('Síle Ní Bhriain', 'bhriain');
    const server = await startProgram(['serve'], { env: { DATABASE_URL: url } });
    const readable = () => {
      const bytes = Buffer.concat(
        readdirSync(folder).map((name) => readFileSync(join(folder, name))),
      );
      return details.filter((detail) => bytes.includes(detail));
    };
    expect(readable()).toEqual(details);

    expect((await server.send('fbm_stored', 'DELETE', '/me')).status).toBe(204);
    await server.signal('SIGTERM');
    expect(readable()).toEqual([]);
    // A vacuum leaves no free page.
    expect(readFileSync(file).readUInt32BE(36)).toBe(0);
  });

  test('an interrupted backup leaves nothing partial, and clears up after a killed one', async () => {
    const centre = await openCentre();
    await sql`create table ballast as select randomblob(40000000)`.execute(centre.db);
    const folder = join(dirname(sqlitePath(centre.url)), 'backups');
    mkdirSync(folder);
    const backUp = (name, signal) => {
      const watcher = watch(folder, (_, made) => {
        watcher.close();
        if (signal) process.kill(Number(made.split('-').at(-1)), signal);
      });
      return runProgram(['backup', join(folder, name)], { env: { DATABASE_URL: centre.url } });
    };

    await backUp('killed', 'SIGKILL');
    expect(Object.values(modesIn(folder))).toEqual([0o700]);
    await backUp('after');
    await backUp('interrupted', 'SIGINT');
    expect(modesIn(folder)).toEqual({ after: 0o600, interrupted: 0o600 });
  });
});
