import { type Coordinates, coordinatePair } from '@fitness/contract';
import { inDublin } from '@fitness/rules';
import { z } from 'zod';
import { type Draft, type Field, shownIn, type Values } from './fields';
import { dayFirst, typedDate, typedEuro, typedMoment } from './typed';

/** What is wrong, by dotted path, as the server's 400s have it. */
export type Problems = Record<string, string>;

function textOf(kind: Field['kind'], value: unknown): string {
  if (value === undefined || value === null) return '';
  switch (kind) {
    case 'lines':
      return (value as string[]).join('\n');
    case 'euro':
      return ((value as number) / 100).toFixed(2);
    case 'date':
      return dayFirst(value as string);
    case 'coordinates':
      return `${(value as Coordinates).lat}, ${(value as Coordinates).lng}`;
    default:
      return String(value);
  }
}

function typedForm(field: Field, value: unknown): unknown {
  if (field.kind === 'switch') return value === true;
  if (field.kind === 'rows') {
    return ((value ?? []) as Values[]).map((row) => draftOf(field.fields, row));
  }
  if (field.kind !== 'moment') return textOf(field.kind, value);
  // A new session can come with its day alone.
  const { date, time = '' } = (
    typeof value === 'string' ? inDublin(value) : (value ?? {})
  ) as Draft;
  return { date: textOf('date', date), time };
}

/** A record as staff would have typed it. */
export function draftOf(fields: Field[], record: Values): Draft {
  return Object.fromEntries(
    fields.map((field) => [field.name, typedForm(field, record[field.name])]),
  );
}

// What is not a number is passed on as it is, for the contract to say which numbers it takes.
const typedWhole = z.string().transform((typed) => (/^\s*\d+\s*$/.test(typed) ? +typed : typed));

/** Each turns typed text into the request’s form. With none, the text goes as it is. */
const READERS: Record<Exclude<Field['kind'], 'rows'>, z.ZodType | undefined> = {
  line: undefined,
  prose: undefined,
  switch: undefined,
  lines: z.string().transform((typed) => typed.split('\n').filter((line) => line.trim())),
  choice: z.string(),
  numberChoice: typedWhole,
  whole: typedWhole,
  euro: typedEuro,
  date: typedDate,
  moment: typedMoment,
  coordinates: coordinatePair,
};

function isBlank(typed: string | Record<string, string>): boolean {
  return Object.values(typed).join('').trim() === '';
}

function note(problems: Problems, at: PropertyKey[], error: z.ZodError | undefined): void {
  for (const { path, message } of error?.issues ?? []) {
    problems[[...at, ...path].join('.')] ??= message;
  }
}

function readFields(fields: Field[], draft: Draft, at: PropertyKey[], problems: Problems): Values {
  const read = (field: Field): unknown => {
    const typed = draft[field.name];
    const path = [...at, field.name];
    if (field.kind === 'rows') {
      return typed.map((row: Draft, index: number) =>
        readFields(field.fields, row, [...path, index], problems),
      );
    }
    const reader = READERS[field.kind];
    if (!reader) return typed;
    if (field.kind !== 'lines' && isBlank(typed)) return undefined;
    const { data, error } = reader.safeParse(typed);
    note(problems, path, error);
    return data;
  };
  return Object.fromEntries(shownIn(draft, fields).map((field) => [field.name, read(field)]));
}

/** Reads a draft and checks it against the contract. There is a body only if there is no problem. */
export function readDraft<Body>(
  fields: Field[],
  schema: z.ZodType<Body>,
  draft: Draft,
): { body?: Body; problems: Problems } {
  const problems: Problems = {};
  const { data, error } = schema.safeParse(readFields(fields, draft, [], problems));
  const unread = Object.keys(problems).map((path) => path.replace(/\.(date|time)$/, ''));
  // What could not be read is missing from the request, which is no second problem.
  const checked: Problems = {};
  note(checked, [], error);
  for (const path of unread) delete checked[path];
  const all = { ...checked, ...problems };
  return { body: Object.keys(all).length === 0 ? data : undefined, problems: all };
}
