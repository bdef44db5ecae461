import { membershipTypeInput, scheduleSwims } from '@fitness/contract';
import { expect, test } from 'vitest';
import { changesBetween, merge } from './changes';
import { parseDraft, toDraft } from './draft';
import { errorsByInput } from './errors';
import type { Field } from './fields';

const TYPE: Field[] = [
  { name: 'name', kind: 'text', label: 'Name' },
  { name: 'priceCents', kind: 'euro', label: 'Price' },
  { name: 'period', kind: 'select', label: 'Lasts', options: [] },
  { name: 'endDate', kind: 'date', label: 'Last day', when: ({ period }) => period === 'term' },
  { name: 'benefits', kind: 'lines', label: 'Benefits' },
];
const term = {
  name: 'Spring',
  priceCents: 8050,
  period: 'term',
  endDate: '2027-05-07',
  benefits: ['Gym', 'Pool'],
};
const read = (typed: object) =>
  parseDraft(TYPE, membershipTypeInput, { ...toDraft(TYPE, term), ...typed });

test('a record shown in a form reads back as it was', () => {
  expect(toDraft(TYPE, term)).toMatchObject({ priceCents: '80.50', endDate: '07/05/2027' });
  expect(read({}).body).toEqual(term);
});

test('every field at fault is named at once, in the words of whichever check it failed', () => {
  const { body, errors } = read({
    name: ' ',
    priceCents: 'ten',
    endDate: '31/2/27',
    benefits: `Gym\n\n${'x'.repeat(201)}`,
  });
  expect(body).toBeUndefined();
  expect(Object.fromEntries(errorsByInput(TYPE, errors))).toEqual({
    name: 'Required',
    priceCents: 'Must be an amount in euro, such as 25 or 19.50',
    endDate: 'There is no such date',
    benefits: 'Entry 2: At most 200 characters',
  });
});

test('an optional date that cannot be read is refused, not left out', () => {
  expect(read({ endDate: '7/5' }).body).toBeUndefined();
});

test('a missing time is blamed on the time alone, and a missing start on both inputs', () => {
  const fields: Field[] = [
    { name: 'startsAt', kind: 'dateTime', label: 'Date', timeLabel: 'Time' },
  ];
  const schema = scheduleSwims.body.pick({ startsAt: true });
  const blamed = (date: string) =>
    errorsByInput(fields, parseDraft(fields, schema, { startsAt: { date, time: '' } }).errors).map(
      ([input]) => input,
    );
  expect(blamed('5/3/27')).toEqual(['startsAt.time']);
  expect(blamed('')).toEqual(['startsAt.date', 'startsAt.time']);
});

test('an edit holds what changed in value, and clears what is no longer shown', () => {
  const { body = {} } = read({ name: 'Spring ', priceCents: '€80,5', period: 'year' });
  expect(changesBetween(term, body)).toEqual({ period: 'year', endDate: null });
});

test('a merge keeps both people’s changes, and names those that disagree', () => {
  const base = { mine: 'a', theirs: 'a', both: 'a', agreed: 'a' };
  expect(
    merge(
      base,
      { ...base, mine: 'm', both: 'm', agreed: 'z' },
      { ...base, theirs: 't', both: 't', agreed: 'z' },
    ),
  ).toEqual({ draft: { mine: 'm', theirs: 't', both: 'm', agreed: 'z' }, conflicts: ['both'] });
});

test('two desks that each add a row keep both, and a row that both changed is a conflict', () => {
  const days = (...notes: string[]) => ({ days: notes.map((note) => ({ note })) });
  expect(merge(days('a', 'b'), days('a', 'b', 'mine'), days('b', 'theirs'))).toEqual({
    draft: days('b', 'theirs', 'mine'),
    conflicts: [],
  });
  expect(merge(days('a'), days('mine'), days('theirs'))).toEqual({
    draft: days('theirs', 'mine'),
    conflicts: ['days'],
  });
});
