import type { Centre, HoursException, OpeningPeriod } from '@fitness/contract';
import { addDays, inDublin, weekdayOf } from '@fitness/time';

export type Hours = Pick<Centre, 'openingHours' | 'exceptions'>;
export type OpenSpan = Pick<OpeningPeriod, 'open' | 'close'>;

export interface DayHours {
  date: string;
  /** What holds on this date. Empty when closed. */
  spans: OpenSpan[];
  exception: HoursException | undefined;
}

export function hoursOn({ openingHours, exceptions }: Hours, date: string): DayHours {
  const exception = exceptions.find((each) => each.date === date);
  if (exception?.closed) return { date, exception, spans: [] };
  if (exception?.open && exception.close) {
    return { date, exception, spans: [{ open: exception.open, close: exception.close }] };
  }
  const day = weekdayOf(date);
  const spans = openingHours.filter((period) => period.day === day);
  return { date, exception, spans: spans.sort((a, b) => a.open.localeCompare(b.open)) };
}

interface ComingHours {
  /** Yesterday's period, while it is still running. */
  overnight: DayHours | undefined;
  /** Today and the next six days as they will really be. */
  week: DayHours[];
  /** Each exception after those. */
  later: DayHours[];
}

export function comingHours(hours: Hours, now: number): ComingHours {
  const { date: today, time } = inDublin(now);
  const yesterday = hoursOn(hours, addDays(today, -1));
  const running = yesterday.spans.filter((span) => endsNextDay(span) && time < span.close);
  const lastDay = addDays(today, 6);
  const laterDates = hours.exceptions.map(({ date }) => date).filter((date) => date > lastDay);
  return {
    overnight: running.length > 0 ? { ...yesterday, spans: running } : undefined,
    week: Array.from({ length: 7 }, (_, day) => hoursOn(hours, addDays(today, day))),
    later: laterDates.sort().map((date) => hoursOn(hours, date)),
  };
}

export function endsNextDay({ open, close }: OpenSpan): boolean {
  return close <= open;
}

export function closingLabel(close: string): string {
  return close === '00:00' ? 'midnight' : close;
}

/** "07:00–22:00", "07:00–midnight" or "07:00–01:00 next day" */
export function openSpanLabel(span: OpenSpan): string {
  if (span.open === '00:00' && span.close === '00:00') return 'Open 24 hours';
  const nextDay = endsNextDay(span) && span.close !== '00:00' ? ' next day' : '';
  return `${span.open}–${closingLabel(span.close)}${nextDay}`;
}
