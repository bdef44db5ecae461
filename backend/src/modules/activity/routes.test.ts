import { weekStartOf } from '@fitness/rules';
import { DAY } from '@fitness/time';
import { expect, test } from 'vitest';
import { openCentre } from '../../../test/centre';

const PATH = '/me/activity-weeks';
const week = (weekStart, activeMinutes = 160, workouts = 3) => ({
  weekStart,
  activeMinutes,
  workouts,
});

test('totals are stored with the badges that they earn, and nothing else is', async () => {
  const aoife = await (await openCentre()).member();
  await aoife.put(PATH, { weeks: [{ ...week('2027-01-11'), badges: ['Streak 4'], pulse: 61 }] });
  expect((await aoife.get(PATH)).body.weeks).toEqual([
    { ...week('2027-01-11'), goalMinutes: 150, badges: ['Goal met'] },
  ]);
});

test('a week read in part, or not at all, never lowers or removes a stored week', async () => {
  const aoife = await (await openCentre()).member();
  await aoife.put(PATH, {
    weeks: ['2026-12-21', '2026-12-28', '2027-01-04'].map((day) => week(day)),
  });
  await aoife.put(PATH, {
    weeks: [{ ...week('2027-01-04', 20, 1), partial: true }, week('2027-01-11', 40, 1)],
  });
  await aoife.put(PATH, { weeks: [] });
  const { body } = await aoife.put(PATH, { weeks: [week('2027-01-11', 150, 2)] });
  expect(body.weeks).toMatchObject([
    week('2026-12-21'),
    week('2026-12-28'),
    week('2027-01-04'),
    { ...week('2027-01-11', 150, 2), badges: ['Goal met', 'Streak 4'] },
  ]);
});

test('a week corrected from 600 minutes to 30 is 30, and loses its badge', async () => {
  const aoife = await (await openCentre()).member();
  await aoife.put(PATH, { weeks: [week('2027-01-11', 600, 1)] });
  await aoife.put(PATH, { weeks: [week('2027-01-11', 30, 1)] });
  expect((await aoife.get(PATH)).body.weeks).toMatchObject([
    { ...week('2027-01-11', 30, 1), badges: [] },
  ]);
});

test('a badge stays listed after a year of further weeks', async () => {
  const { member, clock } = await openCentre();
  const aoife = await member();
  const mondays = (count) => Array.from({ length: count }, (_, ago) => weekStartOf(clock.now, ago));
  await aoife.put(PATH, { weeks: mondays(53).map((day, ago) => week(day, ago > 48 ? 160 : 20)) });
  clock.now += 8 * 7 * DAY;
  const { body } = await aoife.put(PATH, { weeks: mondays(8).map((day) => week(day, 20)) });
  expect(body.weeks).toHaveLength(54);
  expect(body.weeks[0].badges).toEqual(['Goal met', 'Streak 4']);
  expect((await aoife.get(PATH)).body).toEqual(body);
});

test('deleted totals stay deleted until the member agrees again', async () => {
  const aoife = await (await openCentre()).member();
  const weeks = [week('2027-01-11')];
  await aoife.put(PATH, { weeks });
  await aoife.delete(PATH);
  for (const consent of [undefined, false]) {
    expect(await aoife.put(PATH, { weeks, consent })).toMatchObject({
      status: 409,
      body: { code: 'consent_withdrawn' },
    });
  }
  expect((await aoife.get(PATH)).body.weeks).toEqual([]);
  expect((await aoife.put(PATH, { weeks, consent: true })).body.weeks).toHaveLength(1);
  expect((await aoife.put(PATH, { weeks })).status).toBe(200);
});

test('withdrawing deletes that member’s weeks alone', async () => {
  const { members, visitor } = await openCentre();
  const [aoife, brian] = await members(2);
  for (const member of [aoife, brian]) await member.put(PATH, { weeks: [week('2027-01-11')] });
  expect((await aoife.delete(PATH)).status).toBe(204);
  expect((await aoife.get(PATH)).body.weeks).toEqual([]);
  expect((await brian.get(PATH)).body.weeks).toHaveLength(1);
  expect((await visitor.put(PATH, { weeks: [] })).status).toBe(401);
});

test.each([
  [week('2027-01-12'), 'weekStart', 'Must be a Monday'],
  [week('2027-01-18'), 'weekStart', 'Must be from 2026-01-12 to 2027-01-11'],
  [week('2026-01-05'), 'weekStart', 'Must be from 2026-01-12 to 2027-01-11'],
  [week('2027-01-11', -1), 'activeMinutes', 'Must be a whole number from 0 to 10080'],
])('a bad week stores nothing: %j', async (bad, field, problem) => {
  const aoife = await (await openCentre()).member();
  const { body } = await aoife.put(PATH, { weeks: [week('2027-01-04'), bad] });
  expect(body.fields).toEqual({ [`weeks.1.${field}`]: problem });
  expect((await aoife.get(PATH)).body.weeks).toEqual([]);
});
