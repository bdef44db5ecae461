import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Database, engineFor } from '../src/db/database';
import { errorOf, places, tally, told } from './bookings';
import { openCentre } from './centre';
import { onPostgres } from './databases';
import { brokenInvariants } from './invariants';
import { postgresPrograms, startPostgres } from './postgres-cluster';
import { startProgram } from './program';
import { crowd, expectKept, rush } from './rush';

/** Takes the centre's lock as another process would. Returns how to let go. */
async function holdLock(url) {
  const other = await Database.open(engineFor(url));
  const gate = {};
  let held;
  await new Promise((taken) => {
    held = other.transaction(
      () => new Promise((release) => taken(Object.assign(gate, { release }))),
    );
  });
  return async () => {
    gate.release();
    await held;
    await other.close();
  };
}

test('while the database is locked, writes get a 503 and reads go on; then it recovers', async () => {
  const centre = await openCentre();
  const session = await centre.addClass();
  const member = await centre.member();
  const release = await holdLock(centre.url);

  const order = [];
  const note = (name) => (answer) => order.push(name) && answer;
  const [booking, edit, read] = await Promise.all([
    member.book(session).then(note('write')),
    centre.staff.patch(`/admin/classes/${session.id}`, { capacity: 5 }).then(note('write')),
    member.get('/me/bookings').then(note('read')),
  ]);
  expect([booking, edit].map(errorOf)).toEqual(['503 unavailable', '503 unavailable']);
  expect(booking.headers['retry-after']).toBe('2');
  expect([read.status, order[0]]).toEqual([200, 'read']);

  await release();
  expect((await member.book(session)).body.sessions).toMatchObject([
    { bookedCount: 1, capacity: 10 },
  ]);
});

/** Makes every insert into the outbox fail as on a full disk. Returns how to make room. */
async function fillDisk(db) {
  if (onPostgres) {
    await sql`create function no_room() returns trigger language plpgsql as $$ begin raise disk_full; end $$`.execute(
      db,
    );
    await sql`create trigger no_room before insert on outbox execute function no_room()`.execute(
      db,
    );
    return () => sql`drop trigger no_room on outbox`.execute(db);
  }
  await sql`create table ballast (bytes blob)`.execute(db);
  await sql`create trigger no_room before insert on outbox begin insert into ballast values (zeroblob(1000000)); end`.execute(
    db,
  );
  await sql`pragma max_page_count = 1`.execute(db);
  return () => sql`pragma max_page_count = 100000`.execute(db);
}

test('a disk that fills up in mid-write leaves nothing half-written, and needs no restart', async () => {
  const centre = await openCentre();
  const session = await centre.addClass({ capacity: 1 });
  const members = await centre.members(2);
  const { booking } = (await members[0].book(session)).body;
  await members[1].book(session);
  const makeRoom = await fillDisk(centre.db);

  expect(errorOf(await members[0].delete(`/bookings/${booking.id}`))).toBe('503 unavailable');
  expect(await places(centre, session, members)).toEqual(['booked', '#1']);

  await makeRoom();
  expect((await members[0].delete(`/bookings/${booking.id}`)).status).toBe(200);
  expect(await told(centre, members)).toEqual([[], ['You’re in: Spin']]);
});

test('a command that breaks its batch fails alone', async () => {
  const centre = await openCentre();
  const [sound, damaged] = [await centre.addClass(), await centre.addClass()];
  await centre.db
    .updateTable('classSessions')
    .set({ waitlistCount: 1 })
    .where('id', '=', damaged.id)
    .execute();
  const members = await centre.members(5);
  const answers = await Promise.all(
    members.map((member, index) => member.book(index === 2 ? damaged : sound)),
  );
  expect(answers.map(({ status }) => status)).toEqual([200, 200, 500, 200, 200]);
  expect(answers[2].body).toEqual({
    code: 'internal',
    message: 'Something went wrong on our side. Try again',
  });
});

test('past the queue’s bound the answer is a 503 at once, and those in the queue are served', async () => {
  const centre = await openCentre({ env: { WRITE_QUEUE_SIZE: '5' } });
  const session = await centre.addClass({ capacity: 50 });
  const members = [];
  for (let index = 0; index < 30; index += 1) members.push(await centre.member());
  const release = await holdLock(centre.url);

  const answers = [];
  const sent = members.map((member) => member.book(session).then((answer) => answers.push(answer)));
  await vi.waitUntil(() => answers.length >= 20, { timeout: 30_000, interval: 5 });
  expect(answers[0]).toMatchObject({ status: 503, headers: { 'retry-after': '2' } });
  await release();
  await Promise.all(sent);

  const served = tally(answers.map(({ status }) => status))[200];
  expect(served).toBeGreaterThanOrEqual(5);
  expect((await centre.visitor.get(`/classes/${session.id}`)).body.session.bookedCount).toBe(
    served,
  );
  expect(await brokenInvariants(centre.db, centre.clock.now)).toEqual([]);
});

test('SIGTERM finishes the writes in flight, then exits cleanly', async () => {
  const centre = await openCentre({ now: Date.now() });
  const session = await centre.addClass();
  const members = await centre.members(2);
  const server = await startProgram(['serve'], { env: { DATABASE_URL: centre.url } });
  await server.book(members[0], session);
  const release = await holdLock(centre.url);

  const inFlight = server.book(members[1], session);
  // Two round trips later, the booking above has been read and is waiting for the lock.
  for (const _ of [1, 2]) await server.send(members[0].token, 'GET', '/me');
  const ended = server.signal('SIGTERM');
  await vi.waitUntil(async () => (await server.send(null, 'GET', '/health')).status === 0, {
    timeout: 30_000,
    interval: 10,
  });
  await release();

  expect((await inFlight).body.booking.status).toBe('booked');
  expect(await ended).toMatchObject({ code: 0, stderr: '' });
});

test.runIf(onPostgres && postgresPrograms)(
  'PostgreSQL crashing under load loses nothing, and the server recovers',
  async () => {
    const cluster = await startPostgres();
    onTestFinished(cluster.remove);
    const centre = await openCentre({ now: Date.now(), url: cluster.url });
    const requests = await crowd(centre);
    const server = await startProgram(['serve'], { env: { DATABASE_URL: cluster.url } });

    let crashed;
    const during = await rush(server, requests.slice(0, -10), (count) => {
      if (count === 30) crashed = cluster.crash();
    });
    await crashed;
    const after = await rush(server, requests.slice(-10));
    expect(tally(after.map(errorOf))).toEqual({ '503 unavailable': 10 });
    expect(during.filter(({ status }) => status !== 200 && status !== 503)).toEqual([]);
    expect((await server.send(null, 'GET', '/health')).status).toBe(200);

    await cluster.start();
    await expectKept(centre.db, during);
    const retried = await rush(server, requests);
    expect(tally(retried.map(({ body }) => body.booking?.status))).toEqual({
      booked: 180,
      waitlisted: 120,
    });
    await expectKept(centre.db, retried);
  },
);
