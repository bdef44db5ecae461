import { z } from 'zod';
import { blankable, date, errorText, id, instant, integer, type seriesScope } from './fields';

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

export const MAX_SELECTED = 500;

export const sessionIds = z
  .array(id, errorText('Must be a list'))
  .min(1, 'Required')
  .max(MAX_SELECTED, `At most ${MAX_SELECTED} sessions at a time`);

/** The new last date of a series, inclusive. */
export const extension = z.object({ until: date });

export const extensionPreview = z.object({
  starts: z.array(instant),
  /** The starts at which the centre is closed. */
  skipped: z.array(instant),
});
