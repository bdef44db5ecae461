import { invalid } from '@fitness/contract';
import {
  addDays,
  addMonths,
  daysBetween,
  fromDublin,
  inDublin,
  shiftDays,
  toInstant,
  weekdayOf,
} from '@fitness/time';
import { type Closure, isClosedAt } from './centre/closures';
import type { Hours } from './centre/hours';

// Weekly series, for classes and swim sessions alike.

const YEARS_AHEAD = 3;
/** A series may begin a little in the past; further back is a mistyped year. */
const DAYS_BACK = 31;

/** Throws a 400 that names `field` if nothing can be scheduled on this date. */
export function checkHorizon(field: string, date: string, now: number): void {
  const today = inDublin(now).date;
  // A week's grace, so that "three years from next Monday" is accepted.
  if (date > addDays(addMonths(today, 12 * YEARS_AHEAD), 7)) {
    throw invalid({ [field]: `At most ${YEARS_AHEAD} years ahead` });
  }
  if (date < addDays(today, -DAYS_BACK)) {
    throw invalid({ [field]: `At most ${DAYS_BACK} days in the past` });
  }
}

/** Throws a 400 if the closure is over already, or its dates look mistyped. */
export function checkClosure({ from, to }: Closure, now: number): void {
  if (to < inDublin(now).date) throw invalid({ to: 'Must not be in the past' });
  checkHorizon('from', from, now);
  checkHorizon('to', to, now);
}

/** The start of each session of a series. Each keeps the first one's wall-clock time. */
export function weeklyStarts(
  startsAt: string,
  repeatWeeklyUntil: string | null | undefined,
  now: number,
): string[] {
  const first = inDublin(startsAt).date;
  checkHorizon('startsAt', first, now);
  if (!repeatWeeklyUntil) return [startsAt];
  if (repeatWeeklyUntil < first) {
    throw invalid({ repeatWeeklyUntil: 'Must not be before the first date' });
  }
  checkHorizon('repeatWeeklyUntil', repeatWeeklyUntil, now);
  const repeats = Math.floor(daysBetween(first, repeatWeeklyUntil) / 7);
  return [
    startsAt,
    ...Array.from({ length: repeats }, (_, week) => shiftDays(startsAt, 7 * (week + 1))),
  ];
}

export interface Repeat {
  startsAt: string;
  repeatWeeklyUntil?: string | null;
  /** Further weekdays, each a series of its own. 0 is Sunday. */
  alsoOn?: number[];
}

/**
 * The starts of each weekday's series, and those that are skipped because the centre is closed.
 * A single session is never skipped: staff may put one in closed time.
 */
export function seriesStarts(
  { startsAt, repeatWeeklyUntil, alsoOn = [] }: Repeat,
  hours: Hours | null | undefined,
  now: number,
): { series: string[][]; skipped: string[] } {
  const weekday = weekdayOf(inDublin(startsAt).date);
  const offsets = [...new Set([0, ...alsoOn.map((day) => (day - weekday + 7) % 7)])].sort();
  const planned = offsets
    .map((days) => shiftDays(startsAt, days))
    .filter(
      (first, index) => !index || !repeatWeeklyUntil || inDublin(first).date <= repeatWeeklyUntil,
    )
    .map((first) => weeklyStarts(first, repeatWeeklyUntil, now));
  if (!repeatWeeklyUntil && offsets.length === 1) return { series: planned, skipped: [] };

  const skipped = planned
    .flat()
    .filter((start) => isClosedAt(hours, start))
    .sort();
  const series = planned
    .map((starts) => starts.filter((start) => !skipped.includes(start)))
    .filter((starts) => starts.length > 0);
  if (series.length === 0) {
    throw invalid({
      startsAt:
        'The centre is closed at this time on every date of the series. See its opening hours',
    });
  }
  return { series, skipped };
}

/**
 * Where a session lands when `from` moves to `to`. A later session of the series moves by the same
 * number of days, and takes the new wall-clock time.
 */
export function movedStart(startsAt: string, from: string, to: string, now: number): string {
  if (from === to) return startsAt;
  if (Date.parse(to) <= now) throw invalid({ startsAt: 'Cannot be moved into the past' });
  const target = inDublin(to);
  checkHorizon('startsAt', target.date, now);
  if (startsAt === from) return to;
  const date = addDays(inDublin(startsAt).date, daysBetween(inDublin(from).date, target.date));
  return toInstant(fromDublin({ date, time: target.time }));
}

export const TIMETABLE_DAYS = 14;

/** Today and the next 13 days. */
export function timetableDates(now: number): string[] {
  const today = inDublin(now).date;
  return Array.from({ length: TIMETABLE_DAYS }, (_, day) => addDays(today, day));
}
