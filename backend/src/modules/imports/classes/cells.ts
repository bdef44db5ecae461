import { CATEGORY_NAMES, type Category, classFields } from '@fitness/contract';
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
