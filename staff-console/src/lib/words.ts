import { dayLabel, inDublin, type Slot, spanLabel } from '@fitness/rules';

export const NO_NAME = 'No name given';

/** "Tue 12 Jan 2027" */
export function datedDay(date: string): string {
  return `${dayLabel(date)} ${date.slice(0, 4)}`;
}

/** "Tue 12 Jan 2027, 18:00" */
export function datedMoment(instant: string): string {
  const { date, time } = inDublin(instant);
  return `${datedDay(date)}, ${time}`;
}

/** "Tue 12 Jan 2027, 18:00–18:45" */
export function datedSlot(slot: Slot): string {
  return `${datedDay(inDublin(slot.startsAt).date)}, ${spanLabel(slot)}`;
}

export function joined(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}
