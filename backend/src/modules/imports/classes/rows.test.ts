import { expect, test } from 'vitest';
import { csv, listed, problemsOf, xlsx } from '../../../../test/spreadsheets';
import { readTable } from '../files/table';
import { readClasses } from './rows';

const read = (file, options = {}) => readClasses(readTable('classes', file, options), () => {});
const rowsUnder = (headings, ...lines) =>
  read(
    csv(
      `${headings};Class;Instructor;Room;Capacity`,
      ...lines.map((line) => `${line};Spin;Ann;Hall;20`),
    ),
  );

test.each([
  ['Day;Start;End', 'Monday;6pm;7pm', { weekdays: [1] }, '18:00', 60],
  ['Day;Start;End', 'Tues & Thurs;1.10pm;1.40 PM', { weekdays: [2, 4] }, '13:10', 30],
  ['Days;Time', 'Mon-Wed, Sat;18:00–18:45', { weekdays: [1, 2, 3, 6] }, '18:00', 45],
  ['Day;Start;Length', 'Weekends;0930;1 hr 15 mins', { weekdays: [6, 0] }, '09:30', 75],
  ['Day;Start;End', 'Aoine;23:00;24:00', { weekdays: [5] }, '23:00', 60],
  ['Date;Time;Duration (min)', '5/4/27;07:30:00;45', { date: '2027-04-05' }, '07:30', 45],
  ['Date;Duration', 'Mon 5 April 2027 18:00;0:45', { date: '2027-04-05' }, '18:00', 45],
  ['Day;Date;Start;End', 'Mon;2027-04-05;noon;1pm', { date: '2027-04-05' }, '12:00', 60],
])('%s: %s', (headings, line, when, time, durationMin) => {
  expect(rowsUnder(headings, line)).toMatchObject({
    entries: [{ when, time, details: { durationMin, capacity: 20 } }],
    problems: [],
  });
});

test.each([
  ['Day;Start;End', 'Mon;6.30;7.30pm', 'Start “6.30”: Say 6.30am or 6.30pm'],
  [
    'Day;Start;End',
    'Mon;6pm;7am',
    'End “7am”: From 18:00 to 07:00 cannot be right. Check am and pm',
  ],
  ['Day;Start;End', 'T;6pm;7pm', 'Day “T”: Must be weekdays, such as Monday or Mon/Wed'],
  ['Day;Start;End', ';6pm;7pm', 'It needs a day or a date'],
  ['Day;Start;End', 'Mon;6pm;', 'It needs an end time or a duration'],
  ['Day;Start;Length', 'Mon;6pm;1', 'Duration “1”: Must be a length, such as 45, 45 min or 1 hour'],
  ['Day;Start;End;Length', 'Mon;6pm;7pm;45', 'Duration “45”: From 18:00 to 19:00 is 60 minutes'],
  [
    'Day;Date;Start;End',
    'Mon;04/05/2027;6pm;7pm',
    'Date “04/05/2027”: It is a Tuesday, but Day is Mon',
  ],
])('%s: %s is a problem', (headings, line, problem) => {
  expect(listed(rowsUnder(headings, line).problems)).toEqual([`2: ${problem}`]);
});

test('7:15 is the morning where the file is on the 24-hour clock', () => {
  const { entries } = rowsUnder('Day;Start;End', 'Mon;7:15;8:00', 'Mon;18:00;19:00');
  expect(entries.map(({ time }) => time)).toEqual(['07:15', '18:00']);
});

test('a workbook’s times and merged days are read, and a missing column takes a value', async () => {
  const at = (hours) => ({ t: 'n', v: hours / 24, z: 'h:mm' });
  const rows = [
    ['Day', 'Start', 'End', 'Class', 'Teacher'],
    ['Friday', at(7.25), at(8), 'Spin', 'Ann'],
    [null, at(9), at(9 + 2 / 3), 'Yoga', 'Bea'],
  ];
  const file = xlsx({ Term: rows }, ({ Sheets }) => {
    Sheets.Term['!merges'] = [{ s: { r: 1, c: 0 }, e: { r: 2, c: 0 } }];
  });
  expect(await problemsOf(() => read(file))).toEqual([
    '1: No column was found for Room, Capacity. Choose one, or give a value',
  ]);
  expect(read(file, { 'value.room': 'Hall', 'value.capacity': '12' }).entries).toMatchObject([
    { when: { weekdays: [5] }, time: '07:15', details: { durationMin: 45, room: 'Hall' } },
    { when: { weekdays: [5] }, time: '09:00', details: { durationMin: 40, capacity: 12 } },
  ]);
});
