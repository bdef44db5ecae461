import { once } from 'node:events';
import { existsSync, openSync } from 'node:fs';
import { connect } from 'node:net';
import { registerDevice, signInWithApple } from '@fitness/contract';
import { addDays } from '@fitness/time';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { rateLimiter } from '../src/server/rate-limits';
import { tally } from './bookings';
import { openCentre } from './centre';
import { onPostgres } from './databases';
import { freePort } from './postgres-cluster';
import { launch, startProgram } from './program';

const EVENTUALLY = { timeout: 30_000, interval: 20 };

async function serve() {
  const { url } = await openCentre({ now: Date.now() });
  return startProgram(['serve'], { env: { DATABASE_URL: url } });
}

/** A connection that has sent this much, and then nothing. */
async function stall(server, text) {
  const socket = connect(new URL(server.api).port, '127.0.0.1').on('error', () => {});
  onTestFinished(() => void socket.destroy());
  await once(socket, 'connect');
  socket.write(text);
  await server.send(null, 'GET', '/health');
}

describe.skipIf(onPostgres)('the program', () => {
  test.runIf(existsSync('/dev/full'))('serves and stops while its log’s disk is full', async () => {
    const { url } = await openCentre({ now: Date.now() });
    const PORT = String(await freePort());
    const stdout = openSync('/dev/full', 'w');
    const { child, ended } = launch(['serve'], { env: { DATABASE_URL: url, PORT }, stdout });
    const health = async () => (await fetch(`http://127.0.0.1:${PORT}/api/health`)).status;

    await vi.waitFor(health, EVENTUALLY);
    for (let count = 0; count < 200; count += 1) expect(await health()).toBe(200);
    child.kill('SIGTERM');
    expect(await ended).toMatchObject({ code: 0, stderr: '' });
  });

  test('logs a refused poll, and not a quiet one', async () => {
    const server = await serve();
    await server.send(null, 'GET', '/live');
    await server.send('fbm_revoked', 'GET', '/live');
    const { stdout } = await server.signal('SIGTERM');
    const polls = stdout.split('\n').filter((line) => line.includes('GET /api/live'));
    expect(polls.map((line) => JSON.parse(line).status)).toEqual([401]);
  });

  test('stops cleanly though one connection is silent and another stalls in its body', async () => {
    const server = await serve();
    await stall(server, '');
    await stall(
      server,
      'POST /api/auth/apple HTTP/1.1\r\nhost: x\r\ncontent-type: application/json\r\ncontent-length: 99\r\n\r\n{',
    );
    // Running into the deadline would give another code.
    expect(await server.signal('SIGTERM')).toMatchObject({ code: 0, stderr: '' });
  });

  test('exits on a second signal without waiting', async () => {
    const server = await serve();
    await stall(server, 'GET /api/he');
    server.signal('SIGTERM');
    await vi.waitUntil(
      async () => (await server.send(null, 'GET', '/health')).status === 0,
      EVENTUALLY,
    );
    expect(await server.signal('SIGTERM')).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('second SIGTERM'),
    });
  });
});

test('a query that the route does not read shares the cached timetable', async () => {
  const centre = await openCentre();
  await centre.addClass();
  await centre.visitor.get('/classes');
  const select = vi.spyOn(centre.db, 'selectFrom');
  for (const count of [1, 2, 3]) await centre.visitor.get(`/classes?_=${count}`);
  expect(select).not.toHaveBeenCalled();
});

test('long date ranges wait their turn, behind a week and a booking, and the excess is refused', async () => {
  const centre = await openCentre();
  const [session, member] = [await centre.addClass(), await centre.member()];
  const order = [];
  const range = (day, days) => {
    const [from, to] = [day, day + days].map((offset) => addDays('2027-01-11', offset));
    return centre.visitor.get(`/classes?from=${from}&to=${to}`).finally(() => order.push(days));
  };

  const long = Array.from({ length: 150 }, (_, day) => range(day, 91));
  await Promise.race(long);
  expect((await range(0, 6)).status).toBe(200);
  expect((await member.book(session)).status).toBe(200);
  const statuses = tally((await Promise.all(long)).map(({ status }) => status));
  expect(Object.keys(statuses)).toEqual(['200', '503']);
  expect(order.at(-1)).toBe(91);
});

test('an address that uses up one route’s allowance can still use another', () => {
  const limit = rateLimiter();
  const visitor = { ip: '127.0.0.1' };
  for (let count = 0; count < 12_000; count += 1) limit(registerDevice, visitor);
  expect(() => limit(registerDevice, visitor)).toThrow('Too many requests');
  expect(() => limit(signInWithApple, visitor)).not.toThrow();
});
