import { HttpError, IMPORT_LIMITS, invalid, rowProblems } from '@fitness/contract';
import { checkHorizon } from '@fitness/rules';
import { addDays, daysBetween, fromDublin, toInstant, weekdayOf } from '@fitness/time';
import type { ClassEntry } from './rows';

export interface DateRange {
  from?: string;
  to?: string;
}

/** Returns a function that gives the dates of a weekday in the range. */
function weeklyDates(
  first: ClassEntry,
  { from, to }: DateRange,
  now: number,
): (weekday: number) => string[] {
  if (!from || !to) {
    const message = 'Weekly rows need the first and last date to repeat between ("from" and "to")';
    throw rowProblems([{ row: first.row, message }]);
  }
  if (to < from) throw invalid({ to: 'Must not be before the first date' });
  checkHorizon('from', from, now);
  checkHorizon('to', to, now);
  const dates = Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => addDays(from, day));
  const byWeekday = Array.from({ length: 7 }, (_, weekday) =>
    dates.filter((date) => weekdayOf(date) === weekday),
  );
  return (weekday) => byWeekday[weekday] ?? [];
}

/** Each row with the starts of its series: one series for each weekday, or one of a single class. */
export function withStarts(
  entries: ClassEntry[],
  range: DateRange,
  now: number,
): { entry: ClassEntry; series: string[][] }[] {
  const firstWeekly = entries.find(({ when }) => 'weekdays' in when);
  const datesOf = firstWeekly ? weeklyDates(firstWeekly, range, now) : () => [];
  let count = 0;
  return entries.map((entry) => {
    const { when, time } = entry;
    const series = 'date' in when ? [[when.date]] : when.weekdays.map(datesOf);
    count += series.flat().length;
    if (count > IMPORT_LIMITS.sessions) {
      const most = IMPORT_LIMITS.sessions.toLocaleString('en-IE');
      throw new HttpError('too_large', `That makes over ${most} classes. Choose fewer weeks`);
    }
    return {
      entry,
      series: series.map((dates) => dates.map((date) => toInstant(fromDublin({ date, time })))),
    };
  });
}

/** Why nothing can be scheduled on this date, if that is so. */
export function dateProblem(date: string, now: number): string | undefined {
  try {
    checkHorizon('Date', date, now);
  } catch (error) {
    return (error as HttpError).message;
  }
}
