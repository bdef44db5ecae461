import { HOUR, MINUTE, toInstant } from '@fitness/time';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';
import { brokenInvariants, brokenSwaps } from '../../../test/invariants';
import { promoteWaiters } from './jobs';

const MEMBERS = 14;
/** The first two are the most wanted: one is soon, and one is tomorrow. */
const HOURS_AWAY = [4, 22, 3, 6, 9, 14, 18];
const CLASSES = HOURS_AWAY.length;
const capacityOf = (index) => 1 + (index % 3);

const member = fc.oneof(fc.nat(3), fc.nat(MEMBERS - 1));
const session = fc.oneof(fc.nat(1), fc.nat(CLASSES - 1));
const weighted = (weight, kind, fields) => ({
  weight,
  arbitrary: fc.record({ kind: fc.constant(kind), ...fields }),
});

const command = fc.oneof(
  weighted(50, 'book', { member, session }),
  weighted(35, 'swap', { space: fc.nat(), session }),
  weighted(3, 'unlink', { booking: fc.nat() }),
  weighted(5, 'deskBook', { member, session }),
  weighted(3, 'deskCancel', { booking: fc.nat(), late: fc.boolean() }),
  weighted(16, 'cancel', { booking: fc.nat(), leaving: fc.boolean() }),
  weighted(12, 'change', { booking: fc.nat(), session }),
  weighted(5, 'resize', { session, capacity: fc.integer({ min: 1, max: 6 }) }),
  weighted(3, 'move', { session, hours: fc.integer({ min: 1, max: 30 }) }),
  weighted(5, 'mark', { space: fc.nat(), status: fc.constantFrom('attended', 'noShow', 'booked') }),
  weighted(1, 'cancelClass', { session }),
);

const everyoneBooks = session.map((target) =>
  Array.from({ length: MEMBERS }, (_, index) => ({ kind: 'book', member: index, session: target })),
);

/** Everyone with a space waits for another class in its place, which makes chains and cycles. */
const everyoneSwaps = fc
  .array(fc.nat(CLASSES - 1), { minLength: 12, maxLength: 12 })
  .map((targets) => targets.map((target, space) => ({ kind: 'swap', space, session: target })));

/** Alone in its round, so that every other change to a booking is a step of its chain. */
const oneCancels = fc.nat().map((space) => [{ kind: 'cancel', space }]);

/** Every space goes to a member of its own. */
const fillClasses = HOURS_AWAY.flatMap((_, target) => Array(capacityOf(target)).fill(target)).map(
  (target, index) => ({ kind: 'book', member: index, session: target }),
);

/** Nobody turns up to whatever has started, and the desk books a walk-in into each class. */
const walkIns = member.map((walkIn) => [
  ...Array.from({ length: 12 }, (_, space) => ({ kind: 'mark', space, status: 'noShow' })),
  ...HOURS_AWAY.map((_, target) => ({ kind: 'deskBook', member: walkIn, session: target })),
]);

/** Some commands sent at once, and then the clock moves. */
const round = fc.record({
  commands: fc.oneof(
    { weight: 12, arbitrary: fc.array(command, { minLength: 1, maxLength: 12, size: 'max' }) },
    everyoneBooks,
    walkIns,
    { weight: 3, arbitrary: oneCancels },
    { weight: 2, arbitrary: everyoneSwaps },
  ),
  minutes: fc.constantFrom(0, 0, 0, 0, 1, 15, 30, 30, 60, 120),
});

/** Half of the runs open with full classes whose members all wait for one another's. */
const opening = fc.oneof(
  fc.constant([]),
  fc
    .tuple(fc.constant(fillClasses), everyoneSwaps, oneCancels)
    .map((lists) => lists.map((commands) => ({ commands, minutes: 0 }))),
);

/** Commands sent at once land in any order, so one run reaches the rarest states a step at a time. */
const RARE_STATES = [
  ...[0, 3, 6, 1].map((target, index) => ({ kind: 'book', member: 2 + index, session: target })),
  ...[0, 3, 6].map((target, index) => ({ kind: 'swap', space: 1 + index, session: target })),
  { kind: 'cancel', space: 0, minutes: 245 },
  { kind: 'mark', space: 0, status: 'noShow' },
  { kind: 'deskBook', member: 0, session: 0 },
].map(({ minutes = 0, ...step }) => ({ commands: [step], minutes }));

async function play(rounds, seen) {
  const centre = await openCentre({ now: '2027-01-11T17:00:00Z' });
  const sessions = [];
  for (let index = 0; index < CLASSES; index += 1) {
    sessions.push(
      await centre.addClass({ capacity: capacityOf(index), inHours: HOURS_AWAY[index] }),
    );
  }
  // One member's membership ends tonight, and one has none.
  const members = await centre.members(MEMBERS - 2);
  members.splice(1, 0, await centre.member({ days: 0 }));
  members.push(await centre.member({ paidUp: false }));
  const rows = () => centre.db.selectFrom('bookings').selectAll().orderBy('id').execute();

  /** The booking that a step is about: a recent one, or one that holds a space. */
  function bookingFor(step, bookings) {
    const spaces = bookings.filter(({ status }) => !['waitlisted', 'cancelled'].includes(status));
    if ('space' in step) return spaces[step.space % spaces.length];
    return bookings.at(-1 - (step.booking % Math.min(bookings.length, 30)));
  }
  const memberFor = (step, booking) =>
    members[step.member] ?? members.find(({ id }) => id === booking?.userId) ?? members[0];

  function send(step, bookings, key) {
    const booking = bookingFor(step, bookings);
    const owner = memberFor(step, booking);
    const sessionId = sessions[step.session]?.id;
    const edit = (body) => centre.staff.patch(`/admin/classes/${sessionId}`, body, key);
    return {
      book: () => owner.book({ id: sessionId }, key),
      swap: () => owner.post('/bookings', { sessionId, replacing: booking?.id }, key),
      unlink: () =>
        owner.post('/bookings', { sessionId: booking?.sessionId ?? 'none', replacing: null }, key),
      deskBook: () => centre.staff.post('/admin/bookings', { userId: owner.id, sessionId }, key),
      deskCancel: () =>
        centre.staff.delete(`/admin/bookings/${booking?.id}?late=${step.late}`, key),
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

  let lastPush = '';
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

    if (!commands.some(({ kind }) => ['move', 'cancelClass'].includes(kind))) {
      const actors = commands.map((step) => memberFor(step, bookingFor(step, before)).id);
      const bystanders = before.filter(({ userId }) => !actors.includes(userId));
      expect(brokenSwaps(bystanders, after, centre.clock.now)).toEqual([]);
    }
    for (const [index, { body }] of responses.entries()) {
      const step = commands[index];
      if (step.kind !== 'swap' || !body.related?.some(({ status }) => status === 'cancelled'))
        continue;
      // Another entry's link follows to the new booking, and its turn can come in the same request.
      expect([body.booking, ...body.related].map(({ status }) => status)).toContain('booked');
      expect(body.related[0]).toMatchObject({ id: bookingFor(step, before).id });
      seen.add('swapped at once');
    }
    const swapsTold = pushes.filter(
      ({ id, body }) => id > lastPush && body.includes('As you asked'),
    );
    if (commands.length === 1 && swapsTold.length > 2) seen.add('a chain of three');
    lastPush = pushes.at(-1)?.id ?? lastPush;

    await Promise.all(responses.map(({ status }, index) => status === 200 && sendAt(index)));
    expect([await rows(), await centre.queued()]).toEqual([after, pushes]);

    centre.clock.now += minutes * MINUTE;
    await promoteWaiters.run(centre.context);
    expect(brokenSwaps(after, await rows(), centre.clock.now)).toEqual([]);
    expect(await brokenInvariants(centre.db, centre.clock.now)).toEqual([]);
  }
  await centre.close();
}

test('the invariants hold over random commands and clock moves', { timeout: 600_000 }, async () => {
  const seen = new Set();
  await play(RARE_STATES, seen);
  expect([...seen]).toEqual(expect.arrayContaining(['a chain of three', 'Space given away: Spin']));
  await fc.assert(
    fc.asyncProperty(opening, fc.array(round, { minLength: 20, maxLength: 40 }), (first, rounds) =>
      play([...first, ...rounds], seen),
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
      'Passed over: Spin',
      'You’ve moved to Spin',
      'swapped at once',
    ]),
  );
});
