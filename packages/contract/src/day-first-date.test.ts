import { expect, test } from 'vitest';
import { dayFirstDate } from './day-first-date';

test.each([
  '04/03/2005',
  '4/3/2005',
  '4-3-2005',
  '04.03.2005',
  '4. 3. 2005.',
  '4 3 2005',
  '04032005',
  '4 March 2005',
  '4th of March, 2005',
  '04-MAR-2005',
  '4mar2005',
  'March 4th, 2005',
  '4ú Márta 2005',
  '2005-03-04',
  '2005/3/4',
  '20050304',
  '2005年3月4日',
  '０４／０３／２００５',
  '\u200e04/\u200e03/\u200e2005',
])('%s is 4 March 2005', (typed) => {
  expect(dayFirstDate.parse(typed)).toBe('2005-03-04');
});

test.each([
  ['29/2/2004', '2004-02-29'],
  ['25/12/98', '1998-12-25'],
  ['251298', '1998-12-25'],
  ['20121999', '1999-12-20'],
  ['19991220', '1999-12-20'],
  ['1 Sept 2001', '2001-09-01'],
  ['21 August 2001', '2001-08-21'],
  ['1 Deireadh Fómhair 2001', '2001-10-01'],
])('%s is %s', (typed, date) => {
  expect(dayFirstDate.parse(typed)).toBe(date);
});

test.each([
  ['', 'Required'],
  ['04/03/05', 'Write the year in full, such as 2005'],
  ['040305', 'Write the year in full, such as 2005'],
  ['03/25/2005', 'There is no month 25. Put the day before the month'],
  ['2005-25-03', 'There is no month 25'],
  ['29/02/2005', 'There is no such date'],
  ['0/3/2005', 'There is no such date'],
  ['4/3/2548', 'Check the year'],
  ['4/3/0098', 'Check the year'],
  ['4/3/205', 'Write the day, month and year, such as 25/03/2005'],
  ['1122005', 'Write the day, month and year, such as 25/03/2005'],
  ['March 2005', 'Write the day, month and year, such as 25/03/2005'],
  ['4 Ju 2005', 'Write the day, month and year, such as 25/03/2005'],
  ['4/3/2005/6', 'Write the day, month and year, such as 25/03/2005'],
])('%j is refused: %s', (typed, problem) => {
  expect(dayFirstDate.safeParse(typed).error?.issues.map(({ message }) => message)).toEqual([
    problem,
  ]);
});
