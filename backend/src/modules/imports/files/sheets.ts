import { type CellObject, read, SSF, type WorkSheet } from '@e965/xlsx';
import { HttpError, MEGABYTE, rowProblems } from '@fitness/contract';
import { unzipSync } from 'fflate';
import iconv from 'iconv-lite';
import { chardet } from 'jschardet';
import Papa from 'papaparse';

// A file's bytes as cells of text. A row's index is its number in a spreadsheet, less one.

export interface Sheet {
  /** A CSV file's one sheet has no name. */
  name?: string;
  rows: string[][];
}

/** What Excel saves on a computer set to English or Irish. */
const ENCODINGS = ['utf-8', 'utf-8-sig', 'utf-16', 'utf-16-le', 'cp1252'];
const MAX_UNZIPPED_MB = 100;
const MAX_COLUMNS = 200;

const unreadable = (message: string, row = 1): HttpError => rowProblems([{ row, message }]);
const NOT_A_SPREADSHEET =
  'The file cannot be read as a spreadsheet. Save it as .xlsx with no password, or as CSV';

/** Also undoes the two ways in which exports keep a leading zero: `="007"` and `'007`. */
const tidy = (cell: string): string =>
  cell
    .replace(/(?![\u200C\u200D])\p{Cf}/gu, '')
    .trim()
    .replace(/^="(.*)"$|^'(?=[\d+])/, '$1');

function readCsv(text: string, maxRows: number): Sheet {
  // A spreadsheet does not show or count the `sep=` line.
  const lines = text.replace(/\r\n?/g, '\n').replace(/^sep=.\n/, '');
  const { delimiter } = Papa.parse(lines, { preview: 1, skipEmptyLines: 'greedy' }).meta;
  const rows: string[][] = [];
  let filled = 0;
  Papa.parse<string[]>(lines, {
    delimiter,
    step({ data, errors }, parser) {
      if (errors.length > 0) {
        throw unreadable('A quotation mark here is not closed at its cell’s end', rows.length + 1);
      }
      const cells = data.slice(0, MAX_COLUMNS).map(tidy);
      const isFilled = cells.some(Boolean);
      rows.push(isFilled ? cells : []);
      if (isFilled && ++filled >= maxRows) parser.abort();
    },
  });
  return { rows };
}

/** A date or time comes out as ISO 8601, so that the workbook's locale does not matter. */
function cellText(cell: CellObject | undefined, date1904: boolean): string {
  if (cell?.t === 'e') return cell.w ?? '#N/A';
  if (typeof cell?.v !== 'number') return tidy(String(cell?.v ?? ''));
  const format = String(cell.z ?? 'General');
  if (SSF.is_date(format)) {
    const time = SSF.format('hh:mm', Math.round(cell.v * 1440) / 1440);
    if (cell.v < 1 || !/[dy]/i.test(format)) return time;
    const date = SSF.format('yyyy-mm-dd', cell.v, { date1904 });
    return time === '00:00' ? date : `${date} ${time}`;
  }
  // Any other format may hold leading zeros. These would round a long number, or split it.
  return /General|[,E@]/.test(format) ? String(cell.v) : tidy(SSF.format(format, cell.v));
}

function rowsOf(sheet: WorkSheet, date1904: boolean): string[][] {
  const rows = Array.from(sheet['!data'] ?? [], (cells = []) =>
    Array.from(cells.slice(0, MAX_COLUMNS), (cell) => cellText(cell, date1904)),
  );
  // A cell that is merged down several rows, as a timetable's day often is, belongs to each.
  for (const { s: first, e: last } of sheet['!merges'] ?? []) {
    if (first.c !== last.c) continue;
    for (const cells of rows.slice(first.r + 1, last.r + 1)) {
      if (cells.some(Boolean)) cells[first.c] = rows[first.r]?.[first.c] ?? '';
    }
  }
  return rows;
}

function readWorkbook(bytes: Uint8Array, sheetRows: number): Sheet[] {
  let size = 0;
  unzipSync(bytes, {
    filter: ({ originalSize }) => {
      size += originalSize;
      return false;
    },
  });
  if (size > MAX_UNZIPPED_MB * MEGABYTE) {
    const message = `The workbook unpacks to over ${MAX_UNZIPPED_MB} MB. Save the one sheet as CSV`;
    throw new HttpError('too_large', message);
  }
  const { SheetNames, Sheets, Workbook } = read(bytes, {
    dense: true,
    cellNF: true,
    cellText: false,
    cellHTML: false,
    cellFormula: false,
    sheetRows,
  });
  return SheetNames.filter((_, index) => !Workbook?.Sheets?.[index]?.Hidden).map((name) => ({
    name,
    rows: rowsOf(Sheets[name] ?? {}, !!Workbook?.WBProps?.date1904),
  }));
}

/** With `glance`, only the first `maxRows` are wanted. Without it, a CSV file stops there too. */
export function readSheets(bytes: Uint8Array, maxRows: number, glance = false): Sheet[] {
  const { encoding } = chardet.detect(bytes, {
    includeEncodings: ENCODINGS,
    maxBytes: bytes.length + 1,
  });
  if (encoding) return [readCsv(iconv.decode(bytes, encoding.replace('-SIG', '')), maxRows)];
  try {
    return readWorkbook(bytes, glance ? maxRows : 0);
  } catch (error) {
    throw error instanceof HttpError ? error : unreadable(NOT_A_SPREADSHEET);
  }
}
