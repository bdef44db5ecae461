import { MINUTE } from '@fitness/time';
import { expect, test } from 'vitest';
import { errorOf, told } from '../../../test/bookings';
import { openCentre } from '../../../test/centre';
import { sendOpeningReminders } from './job';

/** The class is on Tuesday 30 March at 18:00, so a clock change falls between it and its opening. */
async function reminded() {
  const centre = await openCentre({ now: '2027-03-22T09:00:00Z' });
  const session = await centre.addClass({ startsAt: '2027-03-30T18:00:00+01:00' });
  const member = await centre.member();
  const path = `/me/opening-reminders/${session.id}`;
  await member.put(path);
  const pushesAt = async (instant) => {
    centre.clock.now = Date.parse(instant);
    await Promise.all([1, 2].map(() => sendOpeningReminders.run(centre.context)));
    return (await told(centre, [member]))[0];
  };
  const edit = (body) => centre.staff.patch(`/admin/classes/${session.id}`, body);
  return { centre, session, member, path, pushesAt, edit };
}

test('one push goes five minutes before booking opens, however often it is asked for', async () => {
  const { centre, session, member, path, pushesAt } = await reminded();
  await member.put(path);
  expect((await member.get('/me/opening-reminders')).body.sessionIds).toEqual([session.id]);

  expect(await pushesAt('2027-03-23T17:54:59Z')).toEqual([]);
  expect(await pushesAt('2027-03-23T17:55:00Z')).toEqual(['Booking opens at 18:00: Spin']);
  centre.clock.now += MINUTE;
  expect(errorOf(await member.put(path))).toBe('409 reminder_too_late');
  expect(await pushesAt('2027-03-23T18:01:00Z')).toHaveLength(1);
  expect((await member.get('/me/opening-reminders')).body.sessionIds).toEqual([]);
});

test('it follows a class that is moved', async () => {
  const { pushesAt, edit } = await reminded();
  await edit({ startsAt: '2027-03-31T18:00:00+01:00' });
  expect(await pushesAt('2027-03-23T17:55:00Z')).toEqual([]);
  await edit({ startsAt: '2027-03-26T18:00:00Z' });
  expect(await pushesAt('2027-03-23T17:56:00Z')).toEqual(['Booking is open: Spin']);
});

test('none goes once it is withdrawn', async () => {
  const { member, path, pushesAt } = await reminded();
  await member.delete(path);
  expect(await pushesAt('2027-03-23T17:55:00Z')).toEqual([]);
});

test('none goes for a cancelled class', async () => {
  const { member, path, pushesAt, edit } = await reminded();
  await edit({ status: 'cancelled' });
  expect(errorOf(await member.put(path))).toBe('409 session_cancelled');
  expect(await pushesAt('2027-03-23T17:55:00Z')).toEqual([]);
});
