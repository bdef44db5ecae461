import {
  addDays,
  DAY,
  dayLabel,
  daysBetween,
  fromDublin,
  inDublin,
  MINUTE,
  type WallClock,
  weekdayLabel,
} from '@fitness/time';
import { closingLabel, endsNextDay, type Hours, hoursOn } from './hours';

export interface OpeningStatus {
  state: 'open' | 'closing' | 'closed';
  /** "Open until 22:00", "Closes in 20 min" or "Closed · opens Mon 07:00" */
  label: string;
  /** The instant at which it next opens or closes, if one is in sight. */
  changesAt: number | null;
  /** While it is closed, when it opens: "Mon 07:00". */
  opens?: string;
  /** Today's exception. */
  note: string | null;
}

const CLOSING_SOON_MIN = 30;
/** Long enough to see past a year's closure for building work. */
const DAYS_IN_SIGHT = 400;

interface Edge extends WallClock {
  at: number;
}

/** A time that the spring change skips is passed at the moment the clocks jump. */
function edge(date: string, time: string): Edge {
  const at = fromDublin({ date, time });
  const skipped = inDublin(at).time !== time;
  return { date, time, at: skipped ? fromDublin({ date, time: '02:00' }) : at };
}

/** Each opening that is not yet over, in order. Yesterday's may run past midnight. */
function* openings(hours: Hours, now: number): Generator<{ from: Edge; to: Edge }> {
  const today = inDublin(now).date;
  for (let day = -1; day <= DAYS_IN_SIGHT; day++) {
    const date = addDays(today, day);
    for (const span of hoursOn(hours, date).spans) {
      const from = edge(date, span.open);
      const to = edge(endsNextDay(span) ? addDays(date, 1) : date, span.close);
      if (to.at > now && to.at > from.at) yield { from, to };
    }
  }
}

function closedStatus(hours: Hours, opens: Edge, now: number): Omit<OpeningStatus, 'note'> {
  const today = inDublin(now).date;
  // After a closure, a bare "Mon" would leave people unsure which Monday.
  const afterClosure = hours.exceptions.some(
    ({ date, closed }) => closed && date >= today && date < opens.date,
  );
  const dated = afterClosure || daysBetween(today, opens.date) >= 7;
  const day = opens.date === today ? 'today' : (dated ? dayLabel : weekdayLabel)(opens.date);
  const when = `${day} ${opens.time}`;
  return { state: 'closed', label: `Closed · opens ${when}`, opens: when, changesAt: opens.at };
}

function openStatus(closes: Edge, now: number): Omit<OpeningStatus, 'note'> {
  const minutes = Math.ceil((closes.at - now) / MINUTE);
  if (minutes < CLOSING_SOON_MIN) {
    return { state: 'closing', label: `Closes in ${minutes} min`, changesAt: closes.at };
  }
  const closingDay = closes.time === '00:00' ? addDays(closes.date, -1) : closes.date;
  const soon = closingDay === inDublin(now).date || closes.at - now < DAY;
  const day = soon ? '' : `${weekdayLabel(closingDay)} `;
  const label = `Open until ${day}${closingLabel(closes.time)}`;
  return { state: 'open', label, changesAt: closes.at };
}

function statusAt(hours: Hours, now: number): Omit<OpeningStatus, 'note'> {
  let closes: Edge | undefined;
  for (const { from, to } of openings(hours, now)) {
    // Periods that touch or overlap are one opening: nobody is put out between them.
    if (from.at > (closes?.at ?? now)) {
      return closes ? openStatus(closes, now) : closedStatus(hours, from, now);
    }
    if (!closes || to.at > closes.at) closes = to;
    if (closes.at - now > 6 * DAY)
      return { state: 'open', label: 'Open 24 hours', changesAt: null };
  }
  return closes ? openStatus(closes, now) : { state: 'closed', label: 'Closed', changesAt: null };
}

export function openingStatus(hours: Hours, now: number): OpeningStatus {
  const note = hoursOn(hours, inDublin(now).date).exception?.note || null;
  return { ...statusAt(hours, now), note };
}
