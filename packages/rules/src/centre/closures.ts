import type { HoursException } from '@fitness/contract';
import { addDays, dayLabel, daysBetween, inDublin, type Moment } from '@fitness/time';
import { endsNextDay, type Hours, hoursOn, type OpenSpan, openSpanLabel } from './hours';

/** Inclusive dates that are closed or, with `open` and `close`, open only between those times. */
export interface Closure {
  from: string;
  to: string;
  reason: string;
  open: string | null;
  close: string | null;
}

/** Whether this moment is outside every opening period. Until a centre is saved, none is. */
export function isClosedAt(hours: Hours | null | undefined, moment: Moment): boolean {
  if (!hours) return false;
  const { date, time } = inDublin(moment);
  const today = hoursOn(hours, date).spans.some(
    (span) => time >= span.open && (endsNextDay(span) || time < span.close),
  );
  if (today) return false;
  const lastNight = hoursOn(hours, addDays(date, -1)).spans;
  return !lastNight.some((span) => endsNextDay(span) && time < span.close);
}

/** A closing time that sorts after the opening time of its span. */
const sortableClose = (span: OpenSpan): string => `${endsNextDay(span) ? 1 : 0}${span.close}`;

/** The part of `reduced` in which the day is open anyway: reduced hours never lengthen a day. */
function within(spans: OpenSpan[], reduced: OpenSpan): OpenSpan | undefined {
  const shared = spans.filter(
    (span) => `0${span.open}` < sortableClose(reduced) && `0${reduced.open}` < sortableClose(span),
  );
  const [first, last] = [shared[0], shared.at(-1)];
  if (!first || !last) return undefined;
  return {
    open: (first.open > reduced.open ? first : reduced).open,
    close: (sortableClose(last) < sortableClose(reduced) ? last : reduced).close,
  };
}

/** The centre's exceptions once the closure is added, by date. */
export function exceptionsWith(hours: Hours, closure: Closure): HoursException[] {
  const { from, to, reason: note, open, close } = closure;
  const byDate = new Map(hours.exceptions.map((exception) => [exception.date, exception]));
  for (let day = 0; day <= daysBetween(from, to); day++) {
    const date = addDays(from, day);
    const { spans } = hoursOn(hours, date);
    if (open && spans.length === 0) continue;
    // Reduced hours replace earlier reduced hours, so that a mistake can be corrected.
    const usual = hoursOn({ ...hours, exceptions: [] }, date).spans;
    const span = open && close ? within(usual.length > 0 ? usual : spans, { open, close }) : null;
    byDate.set(date, { date, note, closed: !span, open: null, close: null, ...span });
  }
  return [...byDate.values()].sort((a, b) => a.date.localeCompare(b.date));
}

/** The closures that touch these dates. Days in a row with the same hours and note are one. */
export function closuresBetween(
  hours: Hours | null | undefined,
  first: string,
  last: string,
): Closure[] {
  const closures: Closure[] = [];
  for (const { date, note, closed, open, close } of hours?.exceptions ?? []) {
    if (!closed && !open) continue;
    const run = closures.at(-1);
    const same = run?.reason === note && run.open === open && run.close === close;
    if (same && addDays(run.to, 1) === date) run.to = date;
    else closures.push({ from: date, to: date, reason: note, open, close });
  }
  return closures.filter(({ from, to }) => from <= last && to >= first);
}

/** "Centre closed today", or "Centre open 10:00–16:00, from Mon 1 Feb to Wed 3 Feb" */
export function closureLabel({ from, to, open, close }: Closure, now: number): string {
  const today = inDublin(now).date;
  const day = (date: string): string => (date === today ? 'today' : dayLabel(date));
  const dates = from === to ? day(from) : `from ${day(from)} to ${day(to)}`;
  if (!open || !close) return `Centre closed ${dates}`;
  return `Centre open ${openSpanLabel({ open, close }).replace('Open ', '')}, ${dates}`;
}
