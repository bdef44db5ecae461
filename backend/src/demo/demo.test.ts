import { DAY, inDublin } from '@fitness/time';
import { expect, test } from 'vitest';
import { errorOf, tally } from '../../test/bookings';
import { openCentre } from '../../test/centre';
import { brokenInvariants } from '../../test/invariants';
import { sha256 } from '../lib/secrets';
import { sampleCentre, topUpSample } from '.';

async function signIn({ visitor, as }, id) {
  const identity = await visitor.post(`/demo/members/${id}/identity`, { nonceHash: sha256('n') });
  return as((await visitor.post('/auth/apple', { ...identity.body, nonce: 'n' })).body.token);
}

test('the sample always has 14 full days, each state of a class and its sample members', async () => {
  const centre = await openCentre({ now: '2027-03-20T22:30:00Z', ...(await sampleCentre()) });
  for (const daysLater of [0, 1, 7, 400]) {
    centre.clock.now += daysLater * DAY;
    await topUpSample.run(centre.context);

    const { sessions } = (await centre.visitor.get('/classes')).body;
    const perDay = Object.values(tally(sessions.map(({ startsAt }) => inDublin(startsAt).date)));
    expect(perDay).toHaveLength(14);
    expect(Math.min(...perDay)).toBeGreaterThanOrEqual(6);

    const open = sessions.filter(
      ({ opensAt, closesAt }) =>
        Date.parse(opensAt) <= centre.clock.now && centre.clock.now < Date.parse(closesAt),
    );
    const having = (left, waiting) =>
      open.find(
        (session) =>
          session.capacity - session.bookedCount === left && session.waitlistCount === waiting,
      );
    const book = async (id, session) =>
      (await signIn(centre, id)).post('/bookings', { sessionId: session.id });
    expect(errorOf(await book('at-limit', having(1, 0)))).toBe('409 booking_limit');
    expect(errorOf(await book('no-membership', having(0, 0)))).toBe('409 membership_required');
    expect(errorOf(await book('paid-up', having(0, 10)))).toBe('409 waitlist_full');
    expect(await brokenInvariants(centre.db, centre.clock.now)).toEqual([]);
  }
});

test('what a person did stays through a restart', async () => {
  const centre = await openCentre(await sampleCentre());
  await topUpSample.run(centre.context);
  const atLimit = await signIn(centre, 'at-limit');
  const booked = async () =>
    (await atLimit.get('/me/bookings')).body.bookings.filter(({ status }) => status === 'booked');
  await atLimit.delete(`/bookings/${(await booked())[0].id}`);
  await (await signIn(centre, 'also-paid-up')).delete('/me');
  const { id } = (await centre.visitor.get('/classes')).body.sessions.at(-1);
  await centre.db.deleteFrom('classSessions').where('id', '=', id).execute();
  const kept = await booked();

  await topUpSample.run(centre.context);

  expect(kept).toHaveLength(2);
  expect(await booked()).toEqual(kept);
  expect((await centre.staff.get('/admin/members?q=okafor')).body.members).toEqual([]);
  expect((await centre.visitor.get(`/classes/${id}`)).status).toBe(404);
});
