import { HOUR, MINUTE, toInstant } from '@fitness/time';
import { expect, test } from 'vitest';
import { bookAll } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';
import { sendReminders } from './jobs';

async function booked() {
  const centre = await openCentre();
  const session = await centre.addClass({ capacity: 1 });
  const [member, waiter] = await centre.members(2);
  const [booking] = await bookAll([member, waiter], session);
  const setClock = (before) => {
    centre.clock.now = Date.parse(session.startsAt) - before;
  };
  const reminders = async () => {
    await sendReminders.run(centre.context);
    return (await centre.queued()).filter(({ topic }) => topic === 'reminders');
  };
  return { centre, session, member, booking, setClock, reminders };
}

test('one reminder goes out at 60 minutes, though the job runs twice at once and the server restarts', async () => {
  const { centre, session, member, setClock, reminders } = await booked();
  setClock(HOUR + 1);
  expect(await reminders()).toEqual([]);

  setClock(HOUR);
  await Promise.all([reminders(), reminders()]);
  const restarted = await openCentre({ url: centre.url, now: centre.clock.now });
  await sendReminders.run(restarted.context);
  expect(await reminders()).toMatchObject([
    {
      userId: member.id,
      title: 'Spin at 09:00',
      path: `/class/${session.id}`,
      expiresAt: session.startsAt,
    },
  ]);
});

test.each(['cancelled', 'changed'])(
  '%s 90 minutes before: no reminder for the old class',
  async (how) => {
    const { centre, member, booking, setClock, reminders } = await booked();
    const later = await centre.addClass({ inHours: 48 });
    setClock(90 * MINUTE);
    const path = `/bookings/${booking.id}`;
    const response = await (how === 'changed'
      ? member.patch(path, { sessionId: later.id })
      : member.delete(path));
    expect(response.status).toBe(200);
    setClock(HOUR);
    expect(await reminders()).toEqual([]);
  },
);

test('moving a class recalls its unsent reminder, and arms a new one', async () => {
  const { centre, session, setClock, reminders } = await booked();
  setClock(HOUR);
  expect(await reminders()).toHaveLength(1);

  await centre.staff.patch(`/admin/classes/${session.id}`, {
    startsAt: toInstant(centre.clock.now + 4 * HOUR),
  });
  expect(await reminders()).toEqual([]);
  centre.clock.now += 3 * HOUR;
  expect(await reminders()).toMatchObject([{ title: 'Spin at 12:00' }]);
});
