import { editSessions } from '@fitness/rules';
import { HOUR, MINUTE } from '@fitness/time';
import { describe, expect, test } from 'vitest';
import { bookAll, noticesOf, places, reachLimit, told } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';
import { promoteWaiters } from './jobs';
import { previewLedger, withLedger } from './ledger-store';

/** A class for one, with its holder and two who wait. */
async function fullClass(details) {
  const centre = await openCentre();
  const session = await centre.addClass({ capacity: 1, ...details });
  const members = await centre.members(3);
  const bookings = await bookAll(members, session);
  return {
    ...{ centre, session, members, bookings },
    cancel: (index) => members[index].delete(`/bookings/${bookings[index].id}`),
    edit: (body) => centre.staff.patch(`/admin/classes/${session.id}`, body),
  };
}

const kindsOf = async (member) => (await noticesOf(member)).map(({ kind }) => kind);

test('a promotion is stored for a member with no device, and its push is a copy', async () => {
  const { centre, session, members, cancel } = await fullClass();
  await cancel(0);
  const [notice] = await noticesOf(members[1]);
  expect(notice).toMatchObject({ kind: 'promoted', sessionId: session.id, read: false });
  const { title, body, path } = notice;
  expect((await centre.queued()).at(-1)).toMatchObject({
    title,
    body,
    path,
    collapseKey: session.id,
  });
  expect([await noticesOf(members[0]), await noticesOf(members[2])]).toEqual([[], []]);
});

test.each([
  [{ room: 'Hall' }, 'New room: Spin', 'Tue 12 Jan 09:00. It is now in Hall, not Studio 1.'],
  [
    { instructorName: 'Dami', durationMin: 30 },
    'Changes: Spin',
    'Tue 12 Jan 09:00. It is now with Dami, not Gráinne. It now lasts 30 minutes, not 45.',
  ],
  [
    { startsAt: '2027-01-12T10:00:00Z', room: 'Hall' },
    'New time: Spin',
    'Now Tue 12 Jan 10:00, not Tue 12 Jan 09:00. It is now in Hall, not Studio 1. You keep your place, and cancelling will not count as late.',
  ],
  [
    { status: 'cancelled', cancelReason: 'Storm' },
    'Cancelled: Spin',
    'Tue 12 Jan 09:00 will not go ahead. Reason: Storm',
  ],
])('the edit %j is one notice to each member, booked or waiting', async (change, title, body) => {
  const { members, edit } = await fullClass();
  await edit(change);
  for (const member of members) expect(await noticesOf(member)).toMatchObject([{ title, body }]);
});

test('an edit that changes nothing, is refused, or corrects a past class tells nobody', async () => {
  const { centre, members, edit } = await fullClass();
  await edit({ room: 'Studio 1' });
  expect((await edit({ room: 'Hall', startsAt: '2027-01-01T09:00:00Z' })).status).toBe(400);
  centre.clock.now += 25 * HOUR;
  expect((await edit({ room: 'Hall' })).status).toBe(200);
  expect(await noticesOf(members[0])).toEqual([]);
});

test('classes cancelled together are one notice, and nobody is promoted into one of them', async () => {
  const { centre, session, members, cancel } = await fullClass({ inHours: 160 });
  const held = await reachLimit(centre, members[1]);
  await cancel(2);
  await cancel(0);
  const ids = [held[0].sessionId, held[1].sessionId, session.id];
  const edit = { status: 'cancelled', cancelReason: 'Storm' } as const;
  const close = (ledger) =>
    editSessions(
      ledger,
      ids.map((sessionId) => ({ sessionId, edit })),
    );
  await centre.context.writer.run((trx, now) =>
    withLedger(trx, now, { wholeSessions: ids }, close),
  );

  expect(await noticesOf(members[1])).toMatchObject([
    { kind: 'passed-over' },
    {
      title: '3 of your classes are cancelled',
      body: 'Spin on Thu 14 Jan 09:00, Spin on Fri 15 Jan 09:00 and Spin on Mon 18 Jan 01:00 will not go ahead. Reason: Storm',
      path: '/bookings',
    },
  ]);
});

test('a preview names those whom an edit would promote, and changes nothing', async () => {
  const { centre, session, members } = await fullClass();
  const preview = await centre.context.writer.run((trx, now) =>
    previewLedger(trx, now, { wholeSessions: [session.id] }, (ledger) =>
      editSessions(ledger, [{ sessionId: session.id, edit: { capacity: 2 } }]),
    ),
  );
  expect(preview.told).toEqual([members[1].id]);
  expect(await places(centre, session, members)).toEqual(['booked', '#1', '#2']);
});

describe('a member who is passed over', () => {
  test('at the limit is told why, once for the class', async () => {
    const { centre, session, members, cancel, edit } = await fullClass();
    await reachLimit(centre, members[1]);
    await cancel(0);
    await edit({ capacity: 2 });
    await promoteWaiters.run(centre.context);
    await members[0].book(session);
    expect(await noticesOf(members[1])).toMatchObject([
      { kind: 'passed-over', body: expect.stringContaining('you already hold 3 bookings') },
    ]);
  });

  test('with no membership is told so', async () => {
    const centre = await openCentre();
    const session = await centre.addClass({ capacity: 1, inHours: 72 });
    const [holder, lapsing] = [await centre.member(), await centre.member({ days: 0 })];
    const [held] = await bookAll([holder, lapsing], session);
    centre.clock.now += 24 * HOUR;
    await holder.delete(`/bookings/${held.id}`);
    expect((await noticesOf(lapsing))[0].body).toContain('you have no active membership');
  });

  test('is not told if the space went to someone ahead of them', async () => {
    const { centre, members, cancel } = await fullClass();
    await reachLimit(centre, members[2]);
    await cancel(0);
    expect(await kindsOf(members[2])).toEqual([]);
  });
});

describe('a space inside two hours', () => {
  async function shortNotice() {
    const setup = await fullClass({ inHours: 1.9 });
    const [looper] = setup.members;
    let held = setup.bookings[0];
    return {
      ...setup,
      free: () => looper.delete(`/bookings/${held.id}`),
      retake: async () => {
        held = (await looper.book(setup.session)).body.booking;
      },
    };
  }

  test('is told at most once in ten minutes, however often it comes and goes', async () => {
    const { centre, members, free, retake } = await shortNotice();
    for (let minute = 0; minute <= 20; minute += 1) {
      await free();
      await retake();
      centre.clock.now += MINUTE;
    }
    expect((await noticesOf(members[1])).map(({ createdAt }) => createdAt.slice(11, 16))).toEqual([
      '09:00',
      '09:10',
      '09:20',
    ]);
  });

  test('has its unsent pushes recalled, and its notices marked, when it goes', async () => {
    const { centre, members, free, retake } = await shortNotice();
    await free();
    expect((await told(centre, members)).flat()).toHaveLength(2);
    await retake();
    expect((await told(centre, members)).flat()).toEqual([]);
    expect(await noticesOf(members[1])).toMatchObject([{ kind: 'space-free', outdated: true }]);
  });

  test('stays on offer to the others while a second space is left', async () => {
    const { centre, session, members, edit } = await shortNotice();
    await edit({ capacity: 3 });
    await members[1].book(session);
    expect(await told(centre, members)).toEqual([[], [], ['A space is free: Spin']]);
  });

  test('that comes during the ten minutes is told when they end, once', async () => {
    const { centre, members, free, retake } = await shortNotice();
    await free();
    await retake();
    await free();
    const countAfter = async (minutes) => {
      centre.clock.now += minutes * MINUTE;
      await promoteWaiters.run(centre.context);
      return (await kindsOf(members[1])).length;
    };
    expect([await countAfter(9), await countAfter(1), await countAfter(30)]).toEqual([1, 2, 2]);
  });
});
