import { z } from 'zod';
import {
  blankable,
  date,
  errorText,
  id,
  instant,
  integer,
  line,
  oneOf,
  type seriesScope,
} from './fields';

// What the routes for classes and for swim sessions share.

export type SeriesScope = z.infer<typeof seriesScope>['scope'];

export const repeatFields = {
  repeatWeeklyUntil: blankable(date),
  /** Further weekdays, each a series of its own. 0 is Sunday. */
  alsoOn: z.array(integer(0, 6), errorText('Must be a list')).max(7, 'At most 7 days').optional(),
};

/** A later session that "this and the following" leaves as it is, in these fields. */
export const keptSession = z.object({
  id: z.string(),
  startsAt: instant,
  /** The fields were set on it alone, it is cancelled, or the centre would be closed. */
  reason: z.enum(['own', 'cancelled', 'closed']),
  fields: z.array(z.string()),
});
export type KeptSession = z.infer<typeof keptSession>;

const MAX_SELECTED = 500;

const sessionIds = z
  .array(id, errorText('Must be a list'))
  .min(1, 'Required')
  .max(MAX_SELECTED, `At most ${MAX_SELECTED} sessions at a time`);

export const cancelReason = blankable(line(200));

/** Selected sessions, to be cancelled or given the other `fields`. */
export function selectionEdit<Fields extends z.ZodRawShape>(fields: Fields) {
  const changes = ['status', ...Object.keys(fields)];
  return z
    .object(fields)
    .partial()
    .extend({ ids: sessionIds, status: oneOf(['cancelled']).optional(), cancelReason })
    .refine((body) => changes.some((name) => name in body), `Give one of: ${changes.join(', ')}`);
}

/** A number in a query, which arrives as text. */
export function queryNumber(schema: z.ZodInt): z.ZodPipe<z.ZodCoercedNumber<number>, z.ZodInt> {
  return z.coerce.number<number>().pipe(schema);
}

export const deleted = z.object({ deleted: z.int() });

export const overlaps = z.object({
  total: z.int(),
  /** The soonest few. */
  classes: z.array(
    z.object({ id: z.string(), name: z.string(), startsAt: instant, durationMin: z.int() }),
  ),
});
export type Overlaps = z.infer<typeof overlaps>;

/** The new last date of a series, inclusive. */
export const extension = z.object({ until: date });

export const extensionPreview = z.object({
  starts: z.array(instant),
  /** The starts at which the centre is closed. */
  skipped: z.array(instant),
});

/** How many attended and no-show marks a cancellation would remove. */
export const marksLost = z.int();
