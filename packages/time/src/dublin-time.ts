export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds since the epoch, or an ISO 8601 instant. */
export type Moment = number | string;

export interface WallClock {
  /** `YYYY-MM-DD` */
  date: string;
  /** `HH:MM` */
  time: string;
}

/** 01:00 UTC on the last Sunday of a month that has 31 days. */
function clockChange(year: number, month: number): number {
  const lastDay = Date.UTC(year, month - 1, 31, 1);
  return lastDay - new Date(lastDay).getUTCDay() * DAY;
}

/**
 * Ireland's rule since 1996, written out because Hermes's `Intl` cannot be relied on for time zones.
 * A test compares it with Node's, and so fails if the law changes.
 */
function offsetAt(ms: number): number {
  const year = new Date(ms).getUTCFullYear();
  return ms >= clockChange(year, 3) && ms < clockChange(year, 10) ? HOUR : 0;
}

/** The date and time that a clock in Dublin shows, whatever this device's zone. */
export function inDublin(moment: Moment): WallClock {
  const ms = typeof moment === 'string' ? Date.parse(moment) : moment;
  const shifted = new Date(ms + offsetAt(ms)).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/**
 * The instant at which a Dublin clock shows this. A time that the spring change skips lands an
 * hour later; one that the autumn change repeats is the first.
 */
export function fromDublin({ date, time }: WallClock): number {
  const winter = Date.parse(`${date}T${time}:00Z`);
  return offsetAt(winter - HOUR) === HOUR ? winter - HOUR : winter;
}

export function toInstant(ms: number): string {
  return new Date(ms).toISOString();
}

export function addDays(date: string, days: number): string {
  return toInstant(Date.parse(date) + days * DAY).slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY;
}

/** Calendar months, clamped: 31 January plus one is the last day of February. */
export function addMonths(date: string, months: number): string {
  const start = new Date(date);
  const onDay = (extraMonths: number, day: number): number =>
    Date.UTC(start.getUTCFullYear(), start.getUTCMonth() + months + extraMonths, day);
  return toInstant(Math.min(onDay(0, start.getUTCDate()), onDay(1, 0))).slice(0, 10);
}

/** 0 is Sunday. */
export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay();
}

export function mondayOf(date: string): string {
  return addDays(date, -((weekdayOf(date) + 6) % 7));
}

/** The same Dublin wall-clock time, some days away. */
export function shiftDays(instant: string, days: number): string {
  const ms = Date.parse(instant);
  const { date, time } = inDublin(ms);
  return toInstant(fromDublin({ date: addDays(date, days), time }) + (ms % MINUTE));
}

export function startOfDay(date: string): string {
  return toInstant(fromDublin({ date, time: '00:00' }));
}
