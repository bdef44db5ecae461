import {
  copyFileSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openCentre } from '../../test/centre';
import { onPostgres, scratchDatabase } from '../../test/databases';
import { runProgram, startProgram } from '../../test/program';
import { crowd, expectKept, rush } from '../../test/rush';
import { sqlitePath } from '../db/database';

async function emptyDatabase() {
  const { url, drop } = await scratchDatabase();
  onTestFinished(drop);
  return { env: { DATABASE_URL: url } };
}

function emptyFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'fitness-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

test.skipIf(onPostgres)(
  'serve starts with no settings, says what is off, and has nothing of the demo',
  async () => {
    const cwd = emptyFolder();
    const server = await startProgram(['serve'], { cwd });
    expect(server.printed.stdout).toContain(
      'Sign in with Apple is off, so members use codes from staff: set APPLE_CLIENT_IDS',
    );
    expect(existsSync(join(cwd, 'data/centre.sqlite'))).toBe(true);
    expect((await server.send(null, 'GET', '/classes')).body).toEqual({
      sessions: [],
      classTypes: [],
    });
    expect((await server.send(null, 'GET', '/demo/members')).status).toBe(404);
  },
);

test('a staff key works until it is revoked, and is never stored, listed or logged', async () => {
  const options = await emptyDatabase();
  const key = (await runProgram(['staff-key', 'add', 'Síle at the desk'], options)).stdout
    .trim()
    .split('\n')
    .at(-1);
  const server = await startProgram(['serve'], options);
  const ask = async () => (await server.send(key, 'GET', '/admin/class-types')).status;
  expect(await ask()).toBe(200);
  expect(await runProgram(['staff-key', 'add', 'Síle at the desk'], options)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('already a key named "Síle at the desk"'),
  });

  const added = await runProgram(['staff-key', 'add', 'Niamh', '--role', 'instructor'], options);
  const instructorKey = added.stdout.trim().split('\n').at(-1);
  expect((await server.send(instructorKey, 'GET', '/admin/key')).status).toBe(200);
  expect((await server.send(instructorKey, 'GET', '/admin/class-types')).status).toBe(403);

  expect((await runProgram(['staff-key', 'revoke', 'Síle at the desk'], options)).code).toBe(0);
  expect(await ask()).toBe(401);
  const { stdout: list } = await runProgram(['staff-key', 'list'], options);
  expect(list).toMatch(
    /^Síle at the desk\tadded \S+\trevoked \S+\nNiamh\tadded \S+\tinstructor\n$/,
  );

  const { db } = await openCentre({ url: options.env.DATABASE_URL });
  const stored = JSON.stringify(await db.selectFrom('staffKeys').selectAll().execute());
  const { stdout: log } = await server.signal('SIGTERM');
  expect(log).toContain('GET /api/admin/class-types');
  expect(stored + log).not.toContain(key);
});

test('demo prints a working staff key; it and serve refuse each other’s database', async () => {
  const [sample, real] = [await emptyDatabase(), await emptyDatabase()];
  const demo = await startProgram(['demo'], sample);
  const key = await vi.waitUntil(() => /^Staff key +(\S+)/m.exec(demo.printed.stdout)?.[1]);
  expect((await demo.send(key, 'GET', '/admin/class-types')).status).toBe(200);
  await runProgram(['staff-key', 'add', 'desk'], real);

  expect(await runProgram(['serve'], sample)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('a demo’s database'),
  });
  expect(await runProgram(['demo'], real)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('a real centre’s database'),
  });
});

test.skipIf(onPostgres).each([
  [{ PORT: 'eighty' }, 'PORT: must be a whole number'],
  [{ DATABASE_URL: 'mysql://db' }, 'DATABASE_URL: must be file:PATH or postgres://'],
  [{ APPLE_JWKS_URL: 'http://keys.example.com/' }, 'APPLE_JWKS_URL: must be https'],
])('the setting %j is refused by name', async (env, message) => {
  const { code, stderr } = await runProgram(['serve'], { env, cwd: emptyFolder() });
  expect([code, stderr]).toEqual([1, expect.stringContaining(message)]);
});

test.skipIf(onPostgres)('a file that is not a database is refused untouched', async () => {
  const file = join(emptyFolder(), 'notes.txt');
  writeFileSync(file, 'These are notes, not a database.');
  const { code, stderr } = await runProgram(['serve'], { env: { DATABASE_URL: `file:${file}` } });
  expect([code, stderr]).toEqual([
    1,
    'fitness-booking: Cannot open the database. file is not a database\n',
  ]);
  expect(readFileSync(file, 'utf8')).toBe('These are notes, not a database.');
});

test('a database from a newer release is refused untouched', async () => {
  const options = await emptyDatabase();
  const url = options.env.DATABASE_URL;
  const centre = await openCentre({ url });
  await centre.db.updateTable('meta').set({ value: '999' }).where('key', '=', 'schema').execute();
  if (!onPostgres) await centre.close();
  const contents = () =>
    onPostgres
      ? centre.db.selectFrom('meta').selectAll().execute()
      : readFileSync(sqlitePath(url), 'hex');
  const before = await contents();

  expect(await runProgram(['serve'], options)).toMatchObject({
    code: 1,
    stderr: expect.stringContaining('from a newer release'),
  });
  expect(await contents()).toEqual(before);
});

test.skipIf(onPostgres)(
  'a backup made under load restores whole, and overwrites nothing',
  async () => {
    const centre = await openCentre({ now: Date.now() });
    const options = { env: { DATABASE_URL: centre.url } };
    const requests = await crowd(centre);
    const server = await startProgram(['serve'], options);
    const before = await rush(server, requests.slice(0, 20));
    const copy = join(emptyFolder(), 'nightly', 'copy.sqlite');

    let result;
    runProgram(['backup', copy], options).then((ended) => {
      result = ended;
    });
    for (let next = 20; !result; next = Math.min(next + 1, requests.length - 1)) {
      const { member, session } = requests[next];
      const { booking } = (
        await server.book(member, session, { 'idempotency-key': `${Math.random()}` })
      ).body;
      await server.send(member.token, 'DELETE', `/bookings/${booking.id}`);
    }
    expect(result.code).toBe(0);

    const restored = join(emptyFolder(), 'centre.sqlite');
    copyFileSync(copy, restored);
    await expectKept((await openCentre({ url: `file:${restored}` })).db, before);
    expect((await runProgram(['backup', copy], options)).stderr).toContain('already exists');
  },
);
