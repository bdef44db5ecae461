import { HOUR, MINUTE, toInstant } from '@fitness/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';
import { brokenInvariants } from '../../../test/invariants';
import { promoteWaiters } from './jobs';

const MEMBERS = 14;
/** The first two are the most wanted: one is soon, and one is tomorrow. */
const HOURS_AWAY = [4, 22, 3, 6, 9, 14, 18];
const CLASSES = HOURS_AWAY.length;

const member = fc.oneof(fc.nat(3), fc.nat(MEMBERS - 1));
const session = fc.oneof(fc.nat(1), fc.nat(CLASSES - 1));
const weighted = (weight, kind, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

const command = fc.oneof(
  weighted(50, 'book', { member, session }),
  weighted(16, 'cancel', { booking: fc.nat(), leaving: fc.boolean() }),
  weighted(12, 'change', { booking: fc.nat(), session }),
  weighted(5, 'resize', { session, capacity: fc.integer({ min: 1, max: 6 }) }),
  weighted(3, 'move', { session, hours: fc.integer({ min: 1, max: 30 }) }),
  weighted(3, 'mark', { booking: fc.nat(), status: fc.constantFrom('attended', 'noShow') }),
  weighted(1, 'cancelClass', { session }),
);

const everyoneBooks = session.map((target) =>
  Array.from({ length: MEMBERS }, (_, index) => ({ kind: 'book', member: index, session: target })),
);

/** Some commands sent at once, and then the clock moves. */
const round = fc.record({
  commands: fc.oneof(
    { weight: 12, arbitrary: fc.array(command, { minLength: 1, maxLength: 12, size: 'max' }) },
    everyoneBooks,
  ),
  minutes: fc.constantFrom(0, 0, 0, 0, 1, 15, 30, 30, 60, 120),
});

async function play(rounds, seen) {
  const centre = await openCentre({ now: '2027-01-11T17:00:00Z' });
  const sessions = [];
  for (let index = 0; index < CLASSES; index += 1) {
    sessions.push(await centre.addClass({ capacity: 1 + (index % 3), inHours: HOURS_AWAY[index] }));
  }
  // One member's membership ends tonight, and one has none.
  const members = await centre.members(MEMBERS - 2);
  members.splice(1, 0, await centre.member({ days: 0 }));
  members.push(await centre.member({ paidUp: false }));
  const rows = () => centre.db.selectFrom('bookings').selectAll().orderBy('id').execute();

  function send(step, bookings, key) {
    const booking = bookings.at(-1 - (step.booking % Math.min(bookings.length, 30)));
    const owner = members.find(({ id }) => id === booking?.userId) ?? members[0];
    const sessionId = sessions[step.session]?.id;
    const edit = (body) => centre.staff.patch(`/admin/classes/${sessionId}`, body, key);
    return {
      book: () => members[step.member].book({ id: sessionId }, key),
      cancel: () =>
        owner.delete(`/bookings/${booking?.id}${step.leaving ? '?expect=waitlisted' : ''}`, key),
      change: () => owner.patch(`/bookings/${booking?.id}`, { sessionId }, key),
      resize: () => edit({ capacity: step.capacity }),
      move: () => edit({ startsAt: toInstant(centre.clock.now + step.hours * HOUR) }),
      mark: () =>
        centre.staff.patch(`/admin/bookings/${booking?.id}`, { status: step.status }, key),
      cancelClass: () => edit({ status: 'cancelled' }),
    }[step.kind]();
  }

  for (const [number, { commands, minutes }] of rounds.entries()) {
    const before = await rows();
    const sendAt = (index) =>
      send(commands[index], before, { 'idempotency-key': `${number}.${index}` });
    const responses = await Promise.all(commands.map((_, index) => sendAt(index)));
    const after = await rows();
    const pushes = await centre.queued();

    for (const { status, body } of responses) {
      expect([200, 404, 409]).toContain(status);
      seen.add(body.code ?? body.booking?.status);
    }
    for (const { title } of pushes) seen.add(title);
    expect(await brokenInvariants(centre.db, centre.clock.now)).toEqual([]);
    const revived = before.filter(
      (row, index) => row.status === 'cancelled' && after[index].status !== 'cancelled',
    );
    expect(revived).toEqual([]);
    if (responses.every(({ status }) => status !== 200)) expect(after).toEqual(before);

    await Promise.all(responses.map(({ status }, index) => status === 200 && sendAt(index)));
    expect([await rows(), await centre.queued()]).toEqual([after, pushes]);

    centre.clock.now += minutes * MINUTE;
    await promoteWaiters.run(centre.context);
    expect(await brokenInvariants(centre.db, centre.clock.now)).toEqual([]);
  }
  await centre.close();
}

test('the invariants hold over random commands and clock moves', { timeout: 600_000 }, async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(fc.array(round, { minLength: 20, maxLength: 40 }), (rounds) =>
      play(rounds, seen),
    ),
    { seed: 20_270_111, numRuns: 20, endOnFailure: true },
  );
  // The runs reached the states that matter.
  expect([...seen]).toEqual(
    expect.arrayContaining([
      'booking_limit',
      'waitlist_full',
      'session_full',
      'booking_changed',
      'capacity_below_booked',
      'membership_required',
      'attended',
      'You’re in: Spin',
      'A space is free: Spin',
    ]),
  );
});
