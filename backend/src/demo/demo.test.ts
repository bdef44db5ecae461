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
