// `stored/` holds a small centre as each release wrote it. Every later release must open them all.
import { copyFileSync, readdirSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { sqlitePath } from '../src/db/database';
import { places } from './bookings';
import { openCentre } from './centre';
import { onPostgres, scratchDatabase } from './databases';
import { brokenInvariants } from './invariants';

const STORED = new URL('stored/', import.meta.url);

test.skipIf(onPostgres).each(readdirSync(STORED))(
  '%s opens whole, and can be used',
  async (name) => {
    const { url, drop } = await scratchDatabase();
    onTestFinished(drop);
    copyFileSync(new URL(name, STORED), sqlitePath(url));
    const centre = await openCentre({ url });
    const [member, staff] = [centre.as('fbm_stored'), centre.as('fbs_stored')];
    const read = async (caller, path) => (await caller.get(path)).body;

    expect(await read(member, '/me')).toMatchObject({
      user: { name: 'Síle Ní Bhriain', dateOfBirth: '2005-04-03' },
      membership: { status: 'active', endDate: '2027-02-11', paymentRef: 'till 17' },
    });
    expect((await read(member, '/me/activity-weeks')).weeks).toMatchObject([
      { activeMinutes: 160 },
    ]);
    expect((await read(member, '/classes')).sessions).toHaveLength(2);
    expect((await read(member, '/swim')).sessions).toMatchObject([{ poolArea: 'Lanes' }]);
    expect((await read(member, '/news')).news).toMatchObject([{ title: 'New racks' }]);
    expect((await read(member, '/offers')).offers).toMatchObject([{ title: 'Bring a friend' }]);
    expect((await read(member, '/centre')).centre.name).toBe('Ashgrove Sports Centre');
    expect((await read(staff, '/admin/writes')).writes).toHaveLength(8);
    expect(await centre.queued()).toHaveLength(3);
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
  },
);
