import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';
import { announceNewClasses } from './new-classes';

async function setUp() {
  const centre = await openCentre();
  /** Runs the job twice at once, and returns every push so far. */
  const pushesAt = async (time) => {
    centre.clock.now = Date.parse(`2027-${time}:00Z`);
    await Promise.all([1, 2].map(() => announceNewClasses.run(centre.context)));
    return (await centre.queued()).map(({ title, body }) => `${title}. ${body}`);
  };
  return { ...centre, pushesAt };
}

test('40 series are one push, and a class added later that day waits for 09:00', async () => {
  const { addClass, pushesAt } = await setUp();
  for (let count = 0; count < 40; count++) await addClass({ repeatWeeklyUntil: '2027-03-01' });
  expect(await pushesAt('01-11T09:05')).toEqual([]);
  expect(await pushesAt('01-11T09:10')).toEqual(['40 new classes. Now on the timetable: Spin.']);

  await addClass({ startsAt: '2027-01-14T18:00:00Z' });
  expect(await pushesAt('01-11T15:00')).toHaveLength(1);
  expect(await pushesAt('01-12T08:59')).toHaveLength(1);
  expect((await pushesAt('01-12T09:00'))[1]).toBe(
    'New class: Spin. Thu 14 Jan 18:00, with Gráinne.',
  );
  expect(await pushesAt('02-01T09:00')).toHaveLength(2);
});

test('a series is pushed when it enters the timetable, unless cancelled or staff said not to', async () => {
  const { staff, addClass, pushesAt } = await setUp();
  await addClass({ startsAt: '2027-02-02T18:00:00Z', repeatWeeklyUntil: '2027-03-01' });
  await addClass({ announce: false });
  await staff.patch(`/admin/classes/${(await addClass()).id}`, { status: 'cancelled' });
  expect(await pushesAt('01-11T12:00')).toEqual([]);
  expect(await pushesAt('01-19T12:00')).toEqual([]);
  expect(await pushesAt('01-20T09:00')).toEqual([
    'New class: Spin. Tuesdays at 18:00, from Tue 2 Feb, with Gráinne.',
  ]);
});
