import { z } from 'zod';
import { errorText } from './fields';

export interface TypedTime {
  /** `HH:MM`, from `00:00` to `24:00`. */
  time: string;
  /** Written like `5.30`: read as morning, though its writer may have meant the afternoon. */
  assumedMorning: boolean;
  /** Written like `5.30` or `10.00`, which can be read on either clock. */
  mayBeLater: boolean;
  /** Written as responses give it. */
  isStoredForm: boolean;
}

const WORDS = new Map([
  ['midnight', '00:00'],
  ['12 midnight', '00:00'],
  ['noon', '12:00'],
  ['12 noon', '12:00'],
  ['midday', '12:00'],
]);
const CLOCK = /^(\d{1,2})(?:[:.h]?([0-5]\d))?(?::00)? ?(?:([ap])\.? ?m\.?)?$/;
const NOT_A_TIME = 'Must be a time, such as 07:00, 7am or 19.30';

function parse(typed: string): TypedTime | { problem: string } {
  const text = typed.trim().toLowerCase().replace(/\s+/g, ' ');
  if (text === '') return { problem: 'Required' };
  const [, digits, minutes, half] = CLOCK.exec(WORDS.get(text) ?? text) ?? [];
  if (digits === undefined) return { problem: NOT_A_TIME };

  const written = Number(digits);
  const onTwelveHourClock = written >= 1 && written <= 12;
  if (half && !onTwelveHourClock) return { problem: NOT_A_TIME };
  if (!half && !minutes && onTwelveHourClock && !digits.startsWith('0')) {
    return { problem: `Say ${written}am or ${written}pm` };
  }
  const hour = half ? (written % 12) + (half === 'p' ? 12 : 0) : written;
  const time = `${String(hour).padStart(2, '0')}:${minutes ?? '00'}`;
  if (time > '24:00') return { problem: NOT_A_TIME };
  const mayBeLater = !half && onTwelveHourClock && !digits.startsWith('0') && !WORDS.has(text);
  return {
    time,
    mayBeLater,
    assumedMorning: mayBeLater && digits.length === 1,
    isStoredForm: text === time,
  };
}

/** Any time as staff type it: `7am`, `7.30`, `0700`, `19:00`, `midnight`, `24:00`. */
export const typedTime = z
  .string(errorText(NOT_A_TIME))
  .max(20, NOT_A_TIME)
  .transform((typed, context): TypedTime => {
    const parsed = parse(typed);
    if ('time' in parsed) return parsed;
    context.addIssue(parsed.problem);
    return z.NEVER;
  });

export const openingTime = typedTime.refine(
  ({ time }) => time !== '24:00',
  '24:00 ends a day. Start at 00:00 on the next',
);

/** The time at which something starts, as typed. It comes out as `HH:MM`. */
export const timeOfDay = openingTime.transform(({ time }) => time);

/** A session's start. No closing time stands beside it to settle `6.30`, so that is asked about. */
export const startTime = typedTime
  .transform(({ time, assumedMorning }, context) => {
    const written = time.slice(1).replace(':', '.');
    if (assumedMorning) context.addIssue(`Say ${written}am or ${written}pm`);
    return time;
  })
  .pipe(timeOfDay);
