import { expect, test } from 'vitest';
import { movedStart, weeklyStarts } from './schedule';

const now = Date.parse('2027-03-01T09:00:00Z');

test('a weekly series keeps its wall-clock time, through an inclusive last date', () => {
  expect(weeklyStarts('2027-03-16T18:00:00.000Z', '2027-03-30', now)).toEqual([
    '2027-03-16T18:00:00.000Z',
    '2027-03-23T18:00:00.000Z',
    '2027-03-30T17:00:00.000Z',
  ]);
  expect(weeklyStarts('2027-03-16T18:00:00.000Z', '2027-03-29', now)).toHaveLength(2);
});

test('a later class of a moved series takes the new day and wall-clock time', () => {
  const [from, to] = ['2027-03-23T18:00:00.000Z', '2027-03-24T19:30:00.000Z'];
  expect(movedStart('2027-03-30T17:00:00.000Z', from, to, now)).toBe('2027-03-31T18:30:00.000Z');
});
