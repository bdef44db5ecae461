// `stored/` holds a small centre as each release wrote it. Every later release must open them all.
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { Database, engineFor } from '../src/db/database';
import { MIGRATIONS } from '../src/db/migrate';
import { places } from './bookings';
import { openCentre } from './centre';
import { onPostgres, STORED_RELEASES, storedDatabase } from './databases';
import { brokenInvariants } from './invariants';

const ROWS = { '0.1.0': { writes: 8, pushes: 3 }, '0.2.0': { writes: 12, pushes: 5 } };

test.each(STORED_RELEASES)('%s opens whole, and can be used', async (release) => {
  const { url, drop } = await storedDatabase(release);
  onTestFinished(drop);
  const centre = await openCentre({ url });
  const [member, staff] = [centre.as('fbm_stored'), centre.as('fbs_stored')];
  const read = async (caller, path) => (await caller.get(path)).body;

  expect(await read(member, '/me')).toMatchObject({
    user: { name: 'Síle Ní Bhriain', dateOfBirth: '2005-04-03' },
    membership: { status: 'active', endDate: '2027-02-11', paymentRef: 'till 17' },
  });
  expect((await read(member, '/me/activity-weeks')).weeks).toMatchObject([{ activeMinutes: 160 }]);
  expect((await read(member, '/classes')).sessions).toHaveLength(2);
  expect((await read(member, '/swim')).sessions).toMatchObject([{ poolArea: 'Lanes' }]);
  expect((await read(member, '/news')).news).toMatchObject([{ title: 'New racks' }]);
  expect((await read(member, '/offers')).offers).toMatchObject([{ title: 'Bring a friend' }]);
  expect((await read(member, '/centre')).centre.name).toBe('Ashgrove Sports Centre');
  const { writes } = await read(staff, '/admin/writes');
  expect(writes).toHaveLength(ROWS[release].writes);
  expect(writes.map(({ action }) => action)).toContain('Added classes');
  expect(writes.filter(({ action, request }) => action === request)).toEqual([]);
  expect((await read(staff, '/admin/key')).role).toBe('desk');
  expect(await centre.queued()).toHaveLength(ROWS[release].pushes);
  expect(await centre.db.selectFrom('devices').select('news').execute()).toEqual([{ news: 1 }]);

  const [booking] = (await read(member, '/me/bookings')).bookings;
  const { members: waiting } = await read(staff, '/admin/members?q=tomas');
  expect(await places(centre, booking.session, waiting)).toEqual(['#1']);
  await member.delete(`/bookings/${booking.id}`);
  expect(await places(centre, booking.session, waiting)).toEqual(['booked']);

  const repeat = await member.post(
    '/bookings',
    { sessionId: booking.sessionId },
    { 'idempotency-key': 'first' },
  );
  expect(repeat.body.booking).toMatchObject({ id: booking.id, status: 'cancelled' });
  expect(await brokenInvariants(centre.db, centre.clock.now)).toEqual([]);
});

test('0.2.0’s import, code, notice, closure and calendar feed still work', async () => {
  const { url, drop } = await storedDatabase('0.2.0');
  onTestFinished(drop);
  const { as, visitor } = await openCentre({ url });
  const [code, feed] = onPostgres
    ? ['57KJ-Q3K4-P2ZY-YPGK', 'fbc_HWUKZdoZLyQDA4Jvd7kXyez-ObF6VFJjeuNlVGokEnA']
    : ['0SRD-JNQF-D4QN-JTNF', 'fbc_cQ1dpg2jF9P0HNwhA2lIrtargjmtFta5qd4RCPNkly0'];

  const { token } = (await visitor.post('/auth/code', { code })).body;
  expect((await as(token).get('/me')).body).toMatchObject({
    user: { name: 'Éadaoin Ní Shé', appleSub: null },
    membership: { status: 'active', endDate: '2027-08-31' },
  });
  const { notices } = (await as('fbm_stored').get('/me/notices')).body;
  expect(notices).toMatchObject([{ kind: 'message', body: 'Bring a towel' }]);
  const { exceptions } = (await visitor.get('/centre')).body.centre;
  expect(exceptions).toContainEqual(expect.objectContaining({ date: '2027-02-01', closed: true }));
  expect((await visitor.get(`/calendar/${feed}.ics`)).body).toContain('BEGIN:VEVENT');
});

async function allRows({ db }) {
  const rows = {};
  for (const { name } of await db.introspection.getTables()) {
    if (name !== 'meta') rows[name] = await db.selectFrom(name).selectAll().execute();
  }
  return rows;
}

/** Opens 0.1.0's database with one more migration. Returns its rows before, and how to upgrade it. */
async function withMigration(migration) {
  const { url, drop } = await storedDatabase('0.1.0');
  onTestFinished(drop);
  const current = await Database.open(engineFor(url));
  onTestFinished(() => current.close());
  const upgrade = () => Database.open(engineFor(url), 'centre', [...MIGRATIONS, migration]);
  return { current, before: await allRows(current), upgrade };
}

test.skipIf(onPostgres)('a migration that rebuilds a parent table loses nothing', async () => {
  const { before, upgrade } = await withMigration(async (db) => {
    const { rows } = await sql`select sql from sqlite_schema where name = 'users'`.execute(db);
    await sql.raw(rows[0].sql.replace('users', 'rebuilt')).execute(db);
    await sql`insert into rebuilt select * from users`.execute(db);
    await sql`drop table users`.execute(db);
    await sql`alter table rebuilt rename to users`.execute(db);
  });
  const upgraded = await upgrade();
  onTestFinished(() => upgraded.close());

  expect([before.bookings.length, before.signIns.length]).not.toContain(0);
  expect(await allRows(upgraded)).toEqual(before);
  // The keys are on again afterwards.
  await upgraded.transaction((trx) => trx.deleteFrom('users').execute());
  expect((await allRows(upgraded)).bookings).toEqual([]);
});

test.skipIf(onPostgres)('a migration that orphans rows is refused whole', async () => {
  const { current, before, upgrade } = await withMigration((db) =>
    sql`delete from users`.execute(db),
  );
  await expect(upgrade()).rejects.toThrow(/without their users, so nothing was changed/);
  expect(await allRows(current)).toEqual(before);
});
