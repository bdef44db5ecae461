import { CATEGORY_NAMES, type Category, classFields } from '@fitness/contract';
import { WEEKDAYS } from '@fitness/time';
import { z } from 'zod';
import { fold } from '../../../lib/fold';

// Readers for the cells that only a timetable has.

/** A schema from a function that gives nothing for text that it cannot read. */
function reader<T>(read: (text: string) => T | undefined, problem: string) {
  return z.string().transform((text, context): T => {
    const value = read(fold(text));
    if (value !== undefined) return value;
    context.addIssue(problem);
    return z.NEVER;
  });
}

const IRISH_WEEKDAYS = 'domhnach luan mairt ceadaoin deardaoin aoine satharn'.split(' ');
const DAY_GROUPS: [RegExp, string][] = [
  [/weekdays?/, 'mon-fri'],
  [/weekends?/, 'sat-sun'],
  [/daily|every ?day/, 'mon-sun'],
];

/** A name may be cut to two letters, or be a plural such as "Weds". */
function weekdayNamed(word: string): number {
  const stem = word.length > 2 ? word.replace(/s$/, '') : word;
  if (stem.length < 2) return -1;
  return WEEKDAYS.findIndex(
    (name, day) => fold(name).startsWith(stem) || IRISH_WEEKDAYS[day] === word,
  );
}

function readWeekdays(text: string): number[] | undefined {
  const ranges = DAY_GROUPS.reduce((days, [group, range]) => days.replace(group, range), text)
    .replace(/\./g, '')
    .replace(/\s*(\p{Pd}|\bto\b)\s*/gu, '-')
    .split(/\band\b|\bevery\b|[\s,;/&+]+/)
    .filter(Boolean)
    .map((range) => range.split('-').map(weekdayNamed));
  if (ranges.length === 0 || ranges.flat().includes(-1)) return undefined;
  const days = ranges.flatMap((named) => {
    const [first = 0, last = first] = named;
    // "Mon-Wed-Fri" is a list.
    if (named.length > 2) return named;
    return Array.from({ length: ((last - first + 7) % 7) + 1 }, (_, step) => (first + step) % 7);
  });
  return [...new Set(days)];
}

/** "Monday", "Mon/Wed", "Tues & Thurs", "Mon-Fri". 0 is Sunday. */
export const weekdaysCell = reader(readWeekdays, 'Must be weekdays, such as Monday or Mon/Wed');

const CLOCK_LENGTH = /^(\d\d?):([0-5]\d)(?::00)?$/;
const WORDED_LENGTH =
  /^(?:(\d+(?:[.,]\d+)?) ?(?:h|hrs?|hours?) ?)?(?:(\d+)(?:[.,]0+)? ?(?:m|mins?\.?|minutes?)?)?$/;
/** A bare number below this is more likely hours than minutes. */
const SHORTEST = 5;

function readMinutes(text: string): number | undefined {
  const [, hours = '0', minutes = '0'] = CLOCK_LENGTH.exec(text) ?? WORDED_LENGTH.exec(text) ?? [];
  const length = Math.round(Number(hours.replace(',', '.')) * 60) + Number(minutes);
  return length >= SHORTEST ? length : undefined;
}

export const durationCell = reader(
  readMinutes,
  'Must be a length, such as 45, 45 min or 1 hour',
).pipe(classFields.shape.durationMin);

export const capacityCell = z
  .string()
  .transform((text) => (/^\d+([.,]00?)?$/.test(text) ? Number.parseInt(text, 10) : Number.NaN))
  .pipe(classFields.shape.capacity);

const lettersOf = (text: string): string => fold(text).replace(/\band\b|[^a-z]/g, '');

export const categoryCell = reader(
  (text) =>
    (Object.keys(CATEGORY_NAMES) as Category[]).find((key) => lettersOf(key) === lettersOf(text)),
  `Must be one of: ${Object.values(CATEGORY_NAMES).join(', ')}`,
);
