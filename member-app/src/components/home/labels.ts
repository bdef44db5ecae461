import type { NewsItem, Offer } from '@fitness/contract';
import { dayLabel, inDublin } from '@fitness/time';

export function isPastEvent({ eventDate }: NewsItem, now: number): boolean {
  return !!eventDate && eventDate < inDublin(now).date;
}

/** "Event · Sat 16 Jan", or "Past event · Sat 19 Dec 2026". */
export function eventLabel(event: NewsItem, now: number): string {
  const kind = isPastEvent(event, now) ? 'Past event' : 'Event';
  return event.eventDate ? `${kind} · ${dayLabel(event.eventDate, inDublin(now).date)}` : kind;
}

/** "Until Wed 5 Jan 2028" */
export function untilLabel({ validTo }: Offer, now: number): string {
  return `Until ${dayLabel(validTo, inDublin(now).date)}`;
}
