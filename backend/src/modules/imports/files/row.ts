import type { ImportField, RowMessage } from '@fitness/contract';
import type { z } from 'zod';

interface RowLayout {
  labels: Map<ImportField, string>;
  /** Each field's column, or its one value. */
  sources: Map<ImportField, number | string>;
  width: number;
}

/** What exports and people put in a cell that has no value. */
const NO_VALUE = /^(NULL|#?[Nn]\/[Aa]|\p{Pd}+)$/u;
/** What is left of an accented letter after a save in the wrong encoding. */
const GARBLED = /[?\uFFFD‡]|Ã[\u0080-\u00BF]|\p{Ll}[—Ž]\p{Ll}/u;
const QUOTED_LENGTH = 40;

/** One row of a table. Reading a cell notes its problem, and gives nothing where there is one. */
export class Row {
  readonly number: number;
  readonly problems: string[] = [];
  readonly warnings: string[] = [];
  private readonly cells: string[];
  private readonly layout: RowLayout;

  constructor(number: number, cells: string[], layout: RowLayout) {
    this.number = number;
    this.cells = cells;
    this.layout = layout;
    if (cells.slice(layout.width).some(Boolean)) {
      this.problems.push(
        'It has more cells than there are headings. Put a cell that holds a comma in quotation marks',
      );
    }
  }

  text(field: ImportField): string {
    const source = this.layout.sources.get(field) ?? '';
    const text = typeof source === 'string' ? source : (this.cells[source] ?? '');
    return NO_VALUE.test(text) ? '' : text;
  }

  refuse(field: ImportField, problem: string): undefined {
    const text = this.text(field);
    const quoted = text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text;
    this.problems.push(`${this.layout.labels.get(field)}${text && ` “${quoted}”`}: ${problem}`);
  }

  optional<T>(field: ImportField, schema: z.ZodType<T>, text = this.text(field)): T | undefined {
    if (!text) return undefined;
    const { data, error } = schema.safeParse(text);
    if (error) return this.refuse(field, error.issues[0]?.message ?? 'Not valid');
    if (GARBLED.test(text)) {
      this.warnings.push(`“${text}” may have lost an accent. If so, save the file as .xlsx`);
    }
    return data;
  }

  required<T>(field: ImportField, schema: z.ZodType<T>, text = this.text(field)): T | undefined {
    return text ? this.optional(field, schema, text) : this.refuse(field, 'Required');
  }
}

/** The rows that could be read, and what is wrong with the others. */
export interface Parsed<Entry> {
  entries: Entry[];
  problems: RowMessage[];
  warnings: RowMessage[];
}

const REPORT_EVERY = 1000;

export function parseRows<Entry>(
  { rows, warnings }: { rows: Row[]; warnings: RowMessage[] },
  parse: (row: Row) => Entry | undefined,
  report: (done: number) => void,
): Parsed<Entry> {
  const parsed: Parsed<Entry> = { entries: [], problems: [], warnings: [...warnings] };
  rows.forEach((row, index) => {
    if (index % REPORT_EVERY === 0) report(index / rows.length);
    const entry = row.problems.length > 0 ? undefined : parse(row);
    if (entry && row.problems.length === 0) parsed.entries.push(entry);
    for (const message of row.problems) parsed.problems.push({ row: row.number, message });
    for (const message of row.warnings) parsed.warnings.push({ row: row.number, message });
  });
  return parsed;
}

/** A date cell without the weekday or the time of midnight that spreadsheets write with it. */
export const dateText = (text: string): string =>
  text
    .replace(/^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/i, '')
    .replace(/[ T](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? AM)$/, '');
