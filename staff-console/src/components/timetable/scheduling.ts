import { serverNow } from '@fitness/client/react';
import { fields, weekdayList } from '@fitness/contract';
import { movedStart } from '@fitness/rules';
import { inDublin, WEEKDAYS, weekdayOf } from '@fitness/time';
import type { Field } from '@/forms/fields';
import { formatDay } from '@/lib/format';

// What the forms for classes and for swim sessions share.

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

export const REPEAT: Field[] = [
  {
    name: 'repeatWeeklyUntil',
    kind: 'date',
    label: 'Repeat weekly until',
    hint: 'The last date, included. Empty for one week only',
    width: 'half',
  },
  {
    name: 'alsoOn',
    kind: 'text',
    label: 'Also on',
    hint: 'Other weekdays, such as Wed, Fri or Mon-Fri',
    width: 'half',
  },
];

/** The form has as text what the request has as a list. */
export const ALSO_ON = { alsoOn: fields.blankable(weekdayList).transform((days) => days ?? []) };

/** "Tuesdays, 18:00–18:45, from Tue 12 Jan 2027 to Tue 2 Feb 2027" */
export function seriesLabel(starts: string[], time: string): string {
  const [first = '', last = first] = [starts[0], starts.at(-1)].map(
    (start) => inDublin(start ?? 0).date,
  );
  if (first === last) return `${formatDay(first)}, ${time}`;
  return `${WEEKDAYS[weekdayOf(first)]}s, ${time}, from ${formatDay(first)} to ${formatDay(last)}`;
}

/** Throws on a bad move, as the server would. */
export function checkMove(from: string, to: string | undefined): void {
  movedStart(from, from, to ?? from, serverNow());
}

/** The page of the week that holds this start. */
export function weekOf(path: string, startsAt: string): string {
  return `${path}?date=${inDublin(startsAt).date}`;
}
