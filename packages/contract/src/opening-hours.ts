import { z } from 'zod';
import { listOf } from './centre-fields';
import { blankable, date, errorText, integer, line } from './fields';
import { openingTime, type TypedTime, typedTime } from './time-of-day';

/** Day 0 is Sunday. A `close` at or before `open` is on the next morning. */
export const openingPeriod = z.object({ day: z.int(), open: z.string(), close: z.string() });
export type OpeningPeriod = z.infer<typeof openingPeriod>;

/** Closes its date, gives it its own hours or, with neither, adds a note to the usual hours. */
export const hoursException = z.object({
  date: z.string(),
  note: z.string(),
  closed: z.boolean(),
  open: z.string().nullable(),
  close: z.string().nullable(),
});
export type HoursException = z.infer<typeof hoursException>;

function addIssue(context: z.RefinementCtx, path: (string | number)[], message: string): void {
  context.addIssue({ code: 'custom', path, message });
}

/**
 * "9.00 to 5.30" and "2pm to 10.00" would otherwise be stored as open all night. Two times in the
 * stored form are taken as they are, so that what was read can be saved again.
 */
export function closingTime(open: TypedTime, close: TypedTime, context: z.RefinementCtx): string {
  const later = `${Number(close.time.slice(0, 2)) + 12}${close.time.slice(2)}`;
  const overnight = close.time <= open.time && later > open.time;
  if (overnight && close.mayBeLater && !(open.isStoredForm && close.isStoredForm)) {
    const asWritten = close.assumedMorning ? close.time : `${close.time}am`;
    const choices =
      close.time >= '12'
        ? `${close.time}am or ${close.time}pm`
        : `${later}, or ${asWritten} for the next morning`;
    addIssue(context, ['close'], `Say ${choices}`);
  }
  return close.time === '24:00' ? '00:00' : close.time;
}

function startsWithin(period: OpeningPeriod, other: OpeningPeriod): boolean {
  const untilMidnight = other.close <= other.open;
  return (
    period.day === other.day &&
    period.open >= other.open &&
    (untilMidnight || period.open < other.close)
  );
}

const periodInput = z
  .object(
    { day: integer(0, 6), open: openingTime, close: typedTime },
    errorText('Must be a period'),
  )
  .transform(
    ({ day, open, close }, context): OpeningPeriod => ({
      day,
      open: open.time,
      close: closingTime(open, close, context),
    }),
  );

export const openingHoursInput = listOf(periodInput, 70).transform((periods, context) => {
  periods.forEach((period, index) => {
    const other = periods.find((each) => each !== period && startsWithin(period, each));
    if (other) addIssue(context, [index, 'open'], `Overlaps ${other.open}–${other.close} that day`);
  });
  return [...periods].sort((a, b) => a.day - b.day || a.open.localeCompare(b.open));
});

const exceptionInput = z
  .object(
    {
      date,
      note: blankable(line(200)),
      closed: z.boolean(errorText('Must be true or false')),
      open: blankable(openingTime),
      close: blankable(typedTime),
    },
    errorText('Must be an exception'),
  )
  .transform(({ date, note, closed, open, close }, context): HoursException => {
    if (closed && (open || close)) {
      addIssue(context, [open ? 'open' : 'close'], 'A closed day has no hours');
    } else if (!open !== !close) {
      addIssue(context, [open ? 'close' : 'open'], 'Give both times, or neither');
    } else if (!closed && !open && !note) {
      addIssue(context, ['note'], 'Close the day, give its hours or write a note');
    }
    return {
      date,
      note: note ?? '',
      closed,
      open: open?.time ?? null,
      close: open && close ? closingTime(open, close, context) : null,
    };
  });

export const exceptionsInput = listOf(exceptionInput, 1000).transform((exceptions, context) => {
  const dates = exceptions.map((exception) => exception.date);
  dates.forEach((each, index) => {
    if (dates.indexOf(each) < index)
      addIssue(context, [index, 'date'], 'This date is listed twice');
  });
  return [...exceptions].sort((a, b) => a.date.localeCompare(b.date));
});
