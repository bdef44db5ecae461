import type { Slot } from '@fitness/rules';
import { dayLabel, inDublin, spanLabel } from '@fitness/time';

export const NO_NAME = 'No name given';

/** "Tue 12 Jan 2027" */
export function formatDay(date: string): string {
  return `${dayLabel(date)} ${date.slice(0, 4)}`;
}

/** "Tue 12 Jan 2027, 18:00" */
export function formatDateTime(instant: string): string {
  const { date, time } = inDublin(instant);
  return `${formatDay(date)}, ${time}`;
}

/** "Tue 12 Jan 2027, 18:00–18:45" */
export function formatSlot(slot: Slot): string {
  return `${formatDay(inDublin(slot.startsAt).date)}, ${spanLabel(slot)}`;
}

export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
