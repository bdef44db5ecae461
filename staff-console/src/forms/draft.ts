import { type Coordinates, coordinatePair, dateInput } from '@fitness/contract';
import { inDublin } from '@fitness/time';
import { z } from 'zod';
import { type Draft, type Field, type Values, visibleFields } from './fields';
import { dateTimeInput, euroInput, formatDayFirst } from './parsers';

/** What is wrong, by dotted path, as the server's 400s have it. */
export type ErrorsByPath = Record<string, string>;

function toText(kind: Field['kind'], value: unknown): string {
  if (value === undefined || value === null) return '';
  switch (kind) {
    case 'lines':
      return (value as string[]).join('\n');
    case 'euro':
      return ((value as number) / 100).toFixed(2);
    case 'date':
      return formatDayFirst(value as string);
    case 'coordinates':
      return `${(value as Coordinates).lat}, ${(value as Coordinates).lng}`;
    default:
      return String(value);
  }
}

function toInputValue(field: Field, value: unknown): unknown {
  if (field.kind === 'switch') return value === true;
  if (field.kind === 'rows') {
    return ((value ?? []) as Values[]).map((row) => toDraft(field.fields, row));
  }
  if (field.kind !== 'dateTime') return toText(field.kind, value);
  // A new session can come with its day alone.
  const { date, time = '' } = (
    typeof value === 'string' ? inDublin(value) : (value ?? {})
  ) as Draft;
  return { date: toText('date', date), time };
}

/** A record as staff would have typed it. */
export function toDraft(fields: Field[], record: Values): Draft {
  return Object.fromEntries(
    fields.map((field) => [field.name, toInputValue(field, record[field.name])]),
  );
}

// What is not a number is passed on as it is, for the contract to say which numbers it takes.
const integerInput = z.string().transform((typed) => (/^\s*\d+\s*$/.test(typed) ? +typed : typed));

/** Each turns typed text into the request’s form. With none, the text goes as it is. */
const PARSERS: Record<Exclude<Field['kind'], 'rows'>, z.ZodType | undefined> = {
  text: undefined,
  multiline: undefined,
  switch: undefined,
  lines: z.string().transform((typed) => typed.split('\n').filter((line) => line.trim())),
  select: z.string(),
  numberSelect: integerInput,
  integer: integerInput,
  euro: euroInput,
  date: dateInput,
  dateTime: dateTimeInput,
  coordinates: coordinatePair,
};

function isBlank(typed: string | Record<string, string>): boolean {
  return Object.values(typed).join('').trim() === '';
}

function collectErrors(
  errors: ErrorsByPath,
  at: PropertyKey[],
  error: z.ZodError | undefined,
): void {
  for (const { path, message } of error?.issues ?? []) {
    errors[[...at, ...path].join('.')] ??= message;
  }
}

function parseFields(
  fields: Field[],
  draft: Draft,
  at: PropertyKey[],
  errors: ErrorsByPath,
): Values {
  const parse = (field: Field): unknown => {
    const typed = draft[field.name];
    const path = [...at, field.name];
    if (field.kind === 'rows') {
      return typed.map((row: Draft, index: number) =>
        parseFields(field.fields, row, [...path, index], errors),
      );
    }
    const parser = PARSERS[field.kind];
    if (!parser) return typed;
    if (field.kind !== 'lines' && isBlank(typed)) return undefined;
    const { data, error } = parser.safeParse(typed);
    collectErrors(errors, path, error);
    return data;
  };
  return Object.fromEntries(
    visibleFields(draft, fields).map((field) => [field.name, parse(field)]),
  );
}

/** Parses a draft and checks it against the contract. There is a body only if there is no error. */
export function parseDraft<Body>(
  fields: Field[],
  schema: z.ZodType<Body>,
  draft: Draft,
): { body?: Body; errors: ErrorsByPath } {
  const errors: ErrorsByPath = {};
  const { data, error } = schema.safeParse(parseFields(fields, draft, [], errors));
  const unparsed = Object.keys(errors).map((path) => path.replace(/\.(date|time)$/, ''));
  // A field that did not parse is missing from the request. It gets no second error for that.
  const checked: ErrorsByPath = {};
  collectErrors(checked, [], error);
  for (const path of unparsed) delete checked[path];
  const all = { ...checked, ...errors };
  return { body: Object.keys(all).length === 0 ? data : undefined, errors: all };
}
