import { daysBetween, inDublin, MINUTE, type Moment, weekdayOf } from './dublin-time';

export const WEEKDAYS = 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' ');
const MONTHS =
  'January February March April May June July August September October November December'.split(
    ' ',
  );

function namesOf(date: string): { weekday: string; day: number; month: string } {
  return {
    weekday: WEEKDAYS[weekdayOf(date)] ?? '',
    day: Number(date.slice(8)),
    month: MONTHS[Number(date.slice(5, 7)) - 1] ?? '',
  };
}

/** "Tue" */
export function weekdayLabel(date: string): string {
  return namesOf(date).weekday.slice(0, 3);
}

/** "January" */
export function monthLabel(date: string): string {
  return namesOf(date).month;
}

function yearSuffix(date: string, today: string): string {
  const year = date.slice(0, 4);
  return today.startsWith(year) ? '' : ` ${year}`;
}

/** "Tue 12 Jan". Given today's date, it adds the year where that differs. */
export function dayLabel(date: string, today: string = date): string {
  const { day, month } = namesOf(date);
  return `${weekdayLabel(date)} ${day} ${month.slice(0, 3)}${yearSuffix(date, today)}`;
}

/** "Tuesday 12 January". Given today's date, it adds the year where that differs. */
export function fullDayLabel(date: string, today: string = date): string {
  const { weekday, day, month } = namesOf(date);
  return `${weekday} ${day} ${month}${yearSuffix(date, today)}`;
}

/** "12 January 2027" */
export function dateLabel(date: string): string {
  const { day, month } = namesOf(date);
  return `${day} ${month} ${date.slice(0, 4)}`;
}

/** "Today", "Tomorrow", "Tue 12 Jan" or "Wed 5 Jan 2028" */
export function nearDayLabel(date: string, now: number): string {
  const today = inDublin(now).date;
  return ['Today', 'Tomorrow'][daysBetween(today, date)] ?? dayLabel(date, today);
}

/** "Tue 12 Jan 18:00" */
export function momentLabel(moment: Moment): string {
  const { date, time } = inDublin(moment);
  return `${dayLabel(date)} ${time}`;
}

/** "18:00–18:45" */
export function spanLabel(slot: { startsAt: string; durationMin: number }): string {
  const start = Date.parse(slot.startsAt);
  return `${inDublin(start).time}–${inDublin(start + slot.durationMin * MINUTE).time}`;
}
