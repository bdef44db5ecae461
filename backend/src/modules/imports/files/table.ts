import { utils } from '@e965/xlsx';
import {
  type FieldChoices,
  HttpError,
  IMPORT_LIMITS,
  type ImportField,
  type ImportKind,
  type ImportLayout,
  importFieldsOf,
  invalid,
  type RowMessage,
  rowProblems,
  type TablePlace,
} from '@fitness/contract';
import { columnsNamed } from './headings';
import { Row } from './row';
import { readSheets, type Sheet } from './sheets';

// Finds the table in a file, and which of its columns holds what.

/** The headings are looked for this far down. */
const TOP_ROWS = 100;
const EXAMPLE_LENGTH = 60;

interface Located extends Sheet {
  /** As a spreadsheet numbers it, so also the index of the first row of data. 0 is no headings. */
  headerRow: number;
  headings: string[];
  named: Map<ImportField, number[]>;
}

const filledCells = (cells: string[]): number => cells.filter(Boolean).length;

/** The first row that names the most fields, or else the first that has the most cells. */
function findHeaderRow(kind: ImportKind, rows: string[][]): number {
  const top = rows.slice(0, TOP_ROWS);
  const named = top.map((cells) => columnsNamed(kind, cells).size);
  const scores = Math.max(...named) >= 2 ? named : top.map(filledCells);
  return scores.indexOf(Math.max(...scores)) + 1;
}

/** The sheets that could hold the table, the likeliest first. */
function locate(kind: ImportKind, sheets: Sheet[], place: TablePlace): [Located, ...Located[]] {
  const allowed = sheets.filter(({ name }) => !place.sheet || name?.trim() === place.sheet);
  if (place.sheet && allowed.length === 0) throw invalid({ sheet: 'The file has no such sheet' });
  const [best, ...others] = allowed
    .filter(({ rows }) => rows.some(filledCells))
    .map((sheet) => {
      const headerRow = place.headerRow ?? findHeaderRow(kind, sheet.rows);
      const headings = Array.from(sheet.rows[headerRow - 1] ?? [], (heading = '') => heading);
      return { ...sheet, headerRow, headings, named: columnsNamed(kind, headings) };
    })
    .sort((a, b) => b.named.size - a.named.size);
  if (!best) throw rowProblems([{ row: 1, message: 'The file is empty' }]);
  return [best, ...others];
}

export function readLayout(kind: ImportKind, bytes: Uint8Array, place: TablePlace): ImportLayout {
  const sheets = readSheets(bytes, 2 * TOP_ROWS, true);
  const [{ name, rows, headerRow, headings, named }] = locate(kind, sheets, place);
  const data = rows.slice(headerRow, headerRow + TOP_ROWS);
  const width = Math.max(headings.length, ...data.map((cells) => cells.length));
  const columns = Array.from({ length: width }, (_, column) => ({
    letter: utils.encode_col(column),
    heading: headings[column]?.slice(0, EXAMPLE_LENGTH) ?? '',
    example: data.find((cells) => cells[column])?.[column]?.slice(0, EXAMPLE_LENGTH) ?? '',
  }));
  return {
    sheets: sheets.flatMap((sheet) => (sheet.rows.some(filledCells) && sheet.name) || []),
    sheet: name,
    headerRow,
    columns: columns.filter(({ heading, example }) => heading || example),
    taken: Object.fromEntries(
      [...named].map(([field, [column = 0]]) => [field, utils.encode_col(column)]),
    ),
  };
}

export interface Table {
  rows: Row[];
  /** Whether a field has a column, or one value for every row. */
  has(field: ImportField): boolean;
  /** Stops the import for a fault of the whole table. */
  refuse(message: string): never;
  warnings: RowMessage[];
}

/** Each field's column, or its one value. */
function sourcesOf(
  kind: ImportKind,
  { named, headings }: Located,
  choices: FieldChoices,
  refuse: Table['refuse'],
): Map<ImportField, number | string> {
  const sources = new Map<ImportField, number | string>();
  for (const [field, label] of importFieldsOf(kind)) {
    const [value, letter] = [choices[`value.${field}`], choices[`column.${field}`]];
    const [column, tie] = named.get(field) ?? [];
    if (value) sources.set(field, value);
    else if (letter === 'none') continue;
    else if (letter) sources.set(field, utils.decode_col(letter));
    else if (column !== undefined && tie !== undefined) {
      const both = `${utils.encode_col(column)} and ${utils.encode_col(tie)}`;
      refuse(`Columns ${both} are both headed “${headings[column]}”. Choose one for ${label}`);
    } else if (column !== undefined) sources.set(field, column);
  }
  return sources;
}

export function readTable(
  kind: ImportKind,
  bytes: Uint8Array,
  options: TablePlace & FieldChoices,
): Table {
  const limit = IMPORT_LIMITS.rows[kind];
  const [sheet, rival] = locate(kind, readSheets(bytes, limit + TOP_ROWS + 1), options);
  const { headerRow, headings } = sheet;
  const refuse = (message: string): never => {
    throw rowProblems([{ row: Math.max(1, headerRow), message }]);
  };
  if (rival && rival.named.size >= Math.max(3, sheet.named.size - 1)) {
    refuse(`Sheets “${sheet.name}” and “${rival.name}” both hold ${kind}. Choose one at a time`);
  }

  const filled = sheet.rows.flatMap((cells, index) => {
    const isHeadings = headerRow > 0 && headings.every((text, at) => text === (cells[at] ?? ''));
    return index < headerRow || isHeadings || !cells.some(Boolean) ? [] : { cells, index };
  });
  if (filled.length > limit) {
    const most = limit.toLocaleString('en-IE');
    throw new HttpError('too_large', `The file has over ${most} rows. Import it in parts`);
  }
  if (filled.length === 0) refuse('There are no rows under the headings');

  const sources = sourcesOf(kind, sheet, options, refuse);
  const used = new Set(sources.values());
  const unused = headings.filter((heading, column) => heading && !used.has(column));
  // In CSV, a cell past the last heading means that an unquoted separator has shifted the row.
  const width = sheet.name === undefined && headerRow > 0 ? headings.length : Infinity;
  const layout = { labels: new Map(importFieldsOf(kind)), sources, width };
  return {
    rows: filled.map(({ cells, index }) => new Row(index + 1, cells, layout)),
    has: (field) => sources.has(field),
    refuse,
    warnings:
      unused.length > 0
        ? [{ row: headerRow, message: `These columns are not used: ${unused.join(', ')}` }]
        : [],
  };
}
