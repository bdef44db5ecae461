import { addDays, MINUTE } from '@fitness/time';
import { expect, test } from 'vitest';
import { reportedWeeks, weeklyTotals, withBadges } from './activity';

function workout(startsAt, minutes, movingMinutes) {
  const start = Date.parse(startsAt);
  return {
    start,
    end: start + minutes * MINUTE,
    duration: movingMinutes && movingMinutes * MINUTE,
  };
}
const at = (time, ...lengths) => workout(`2027-01-12T${time}Z`, ...lengths);

test.each([
  ['separate workouts add up', [at('07:00', 100), at('18:00', 60)], 160, 2],
  ['back to back is two workouts', [at('07:00', 30), at('07:30', 30)], 60, 2],
  ['a watch and a phone count once', [at('07:00', 45), at('07:02', 45)], 47, 1],
  ['one inside another adds nothing', [at('07:00', 60), at('07:10', 5), at('07:30', 5)], 60, 1],
  ['a chain of overlaps is one', [at('07:00', 30), at('07:20', 30), at('07:40', 30)], 70, 1],
  ['pauses are left out', [at('07:00', 60, 40)], 40, 1],
  ['a paused copy takes nothing away', [at('07:00', 60, 20), at('07:05', 50)], 50, 1],
  ['seconds add up before rounding down', [at('07:00', 74.6), at('18:00', 75.3)], 149, 2],
  ['a record with no length is ignored', [at('07:00', 0), at('x', 5), at('09:00', 5)], 5, 1],
  ['a watch left running fills one week at most', [at('07:00', 20_000)], 10_080, 1],
])('%s', (_, workouts, activeMinutes, count) => {
  const expected = [{ weekStart: '2027-01-11', activeMinutes, workouts: count, goalMinutes: 150 }];
  expect(weeklyTotals(workouts)).toEqual(expected);
  expect(weeklyTotals(workouts.toReversed())).toEqual(expected);
});

test('the week turns at Dublin’s midnight, on the night that the clocks go forward', () => {
  const weeks = weeklyTotals([
    workout('2027-03-28T22:50:00Z', 15),
    workout('2027-03-28T23:10:00Z', 20),
  ]);
  expect(weeks).toMatchObject([
    { weekStart: '2027-03-22', activeMinutes: 15 },
    { weekStart: '2027-03-29', activeMinutes: 20 },
  ]);
});

const week = (index, activeMinutes, workouts = 3) => ({
  weekStart: addDays('2027-01-04', 7 * index),
  activeMinutes,
  workouts,
  goalMinutes: 150,
});

test.each([
  ['one minute short', [week(0, 149, 9)], []],
  ['exactly the goal', [week(0, 150)], ['Goal met']],
  ['ten short workouts', [week(0, 50, 10)], ['10 workouts']],
  ['three goal weeks', [0, 1, 2].map((n) => week(n, 150)), ['Goal met']],
  ['four in a row', [0, 1, 2, 3].map((n) => week(n, 150)), ['Goal met', 'Streak 4']],
  ['four with a gap', [0, 1, 3, 4].map((n) => week(n, 150)), ['Goal met']],
  ['four with one short', [week(0, 149), ...[1, 2, 3].map((n) => week(n, 150))], ['Goal met']],
])('badges after %s', (_, weeks, badges) => {
  expect(withBadges(weeks).at(-1).badges).toEqual(badges);
});

const report = (workouts, more = {}) =>
  reportedWeeks({
    workouts,
    firstWeek: '2027-01-04',
    readableFrom: -Infinity,
    uploaded: [],
    ...more,
  }).map(({ weekStart, activeMinutes, partial }) => [weekStart, activeMinutes, !!partial]);

test('an empty week is reported only by the phone that once saw workouts in it', () => {
  const runs = [workout('2027-01-05T09:00:00Z', 30), workout('2027-01-26T09:00:00Z', 40)];
  expect(report(runs, { uploaded: ['2026-12-28', '2027-01-11'] })).toEqual([
    ['2027-01-04', 30, false],
    ['2027-01-11', 0, false],
    ['2027-01-25', 40, false],
  ]);
  expect(report([], { uploaded: ['2027-01-11'] })).toEqual([]);
});

test('a week that may reach past the readable history is partial', () => {
  const runs = [workout('2027-01-14T09:00:00Z', 30), workout('2027-01-19T09:00:00Z', 40)];
  const readableFrom = Date.parse('2027-02-01T09:00:00Z');
  expect(report(runs, { readableFrom, uploaded: ['2027-01-04'] })).toEqual([
    ['2027-01-04', 0, true],
    ['2027-01-11', 30, true],
    ['2027-01-18', 40, false],
  ]);
});
