import { serverNow } from '@fitness/client/react';
import { movedStart, weeklyStarts } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import type { Field } from '@/forms/fields';

// What the forms for classes and for swim sessions share.

export interface Series {
  startsAt: string;
  durationMin: number;
  repeatWeeklyUntil?: string | null;
}

export const START: Field = {
  name: 'startsAt',
  kind: 'dateTime',
  label: 'Date',
  timeLabel: 'Start time',
};

export const DURATION: Field = {
  name: 'durationMin',
  kind: 'integer',
  label: 'Length in minutes',
  width: 'half',
};

export const REPEAT: Field = {
  name: 'repeatWeeklyUntil',
  kind: 'date',
  label: 'Repeat weekly until',
  hint: 'The last date, included. Leave it empty for a single session',
};

/** The start of each session. It throws the server's own error for bad dates. */
export function startsOf({ startsAt, repeatWeeklyUntil }: Series): string[] {
  return weeklyStarts(startsAt, repeatWeeklyUntil, serverNow());
}

/** Throws on a bad move, as the server would. */
export function checkMove(from: string, to: string | undefined): void {
  movedStart(from, from, to ?? from, serverNow());
}

/** The page of the week that holds this start. */
export function weekOf(path: string, startsAt: string): string {
  return `${path}?date=${inDublin(startsAt).date}`;
}
