import { z } from 'zod';

/** The message of a failed check. A missing value always reads "Required". */
export function errorText(message: string): { error: (issue: { input?: unknown }) => string } {
  return { error: ({ input }) => (input === undefined ? 'Required' : message) };
}

// PostgreSQL cannot store NUL, and a lone surrogate has no UTF-8 form.
const UNSTORABLE = /(?![\t\n\r])[\p{Cc}\p{Cs}]/u;

function text(max: number, normalise: (typed: string) => string): z.ZodString {
  return z
    .string(errorText('Must be text'))
    .overwrite((typed) => normalise(typed.normalize()).trim())
    .max(max, `At most ${max} characters`)
    .refine((value) => !UNSTORABLE.test(value), 'Contains a control character');
}

/** One line of text, never empty. Runs of white space become one space. */
export function line(max: number): z.ZodString {
  return text(max, (typed) => typed.replace(/\s+/g, ' ')).min(1, 'Required');
}

/** Text with line breaks, which may be empty. */
export function multiline(max: number): z.ZodString {
  return text(max, (typed) => typed.replace(/\r\n?/g, '\n'));
}

export function integer(min: number, max: number): z.ZodInt {
  const range = `Must be a whole number from ${min} to ${max}`;
  return z.int(errorText(range)).min(min, range).max(max, range);
}

export function oneOf<const Values extends readonly [string, ...string[]]>(values: Values) {
  return z.enum(values, errorText(`Must be one of: ${values.join(', ')}`));
}

/** A value that can be left out, or cleared with `null` or an empty field. */
export function blankable<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(
    (value: z.input<Schema> | null | undefined) =>
      typeof value === 'string' && value.trim() === '' ? null : value,
    schema.nullish(),
  );
}

export const id = z.string(errorText('Must be an id')).regex(/^[\w-]{1,64}$/, 'Must be an id');

const SUPPORTED_YEAR = /^(19|20)\d\d-/;
const UNSUPPORTED_YEAR = 'The year must be from 1900 to 2099';

/** A Dublin calendar date, `YYYY-MM-DD`. */
export const date = z.iso
  .date({ ...errorText('Must be a real date, as YYYY-MM-DD'), abort: true })
  .refine((value) => SUPPORTED_YEAR.test(value), UNSUPPORTED_YEAR);

/** An instant in a request, with any offset. It comes out in UTC, the one form that is stored. */
export const instantInput = z.iso
  .datetime({
    ...errorText('Must be a date and time with its offset, such as 2027-03-01T18:00:00Z'),
    offset: true,
    abort: true,
  })
  .refine((value) => SUPPORTED_YEAR.test(value), UNSUPPORTED_YEAR)
  .transform((value) => new Date(value).toISOString());

/** An instant in a response. */
export const instant = z
  .string()
  .refine((value) => !Number.isNaN(Date.parse(value)))
  .meta({ format: 'date-time' });

export const httpsUrl = z
  .url({ ...errorText('Must be an https:// address'), protocol: /^https$/, normalize: true })
  .max(2000, 'At most 2000 characters');

/** Counts a record's staff edits. Send it as `If-Match` to refuse an edit to a stale copy. */
export const version = z.int();

const MAX_RANGE_DAYS = 92;
const DAY_MS = 86_400_000;

/** Inclusive dates. `from` defaults to today, and `to` to 13 days after `from`. */
export const dateRange = z
  .object({ from: date.optional(), to: date.optional() })
  .refine(({ from, to }) => !to || from, { path: ['from'], error: 'Required with "to"' })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    error: 'Must not be before "from"',
  })
  .refine(
    ({ from, to }) =>
      !from || !to || !(Date.parse(to) - Date.parse(from) >= MAX_RANGE_DAYS * DAY_MS),
    { path: ['to'], error: `At most ${MAX_RANGE_DAYS} days at a time` },
  );

/** For a session in a weekly series: edit it alone, or it and the later ones. */
export const seriesScope = z.object({ scope: oneOf(['one', 'following']).default('one') });

export const sessionStatus = oneOf(['scheduled', 'cancelled']);
