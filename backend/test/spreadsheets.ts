import { utils, type WorkBook, write } from '@e965/xlsx';
import type { HttpError, RowMessage } from '@fitness/contract';

/** Lines of text as a UTF-8 file. */
export const csv = (...lines: string[]): Buffer => Buffer.from(lines.join('\n'));

/** Rows as a CSV file. No cell may hold a comma. */
export const csvOf = (rows: string[][]): Buffer => Buffer.from(rows.map(String).join('\r\n'));

/** An .xlsx file from `{ sheetName: rows }`. A cell is a value, or `{ t, v, z }` with its format. */
export function xlsx(
  sheets: Record<string, unknown[][]>,
  adjust?: (book: WorkBook) => void,
): Buffer {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  adjust?.(book);
  return write(book, { type: 'buffer', bookType: 'xlsx', compression: true, bookSST: true });
}

const FIRST_NAMES =
  'Aoife Seán Niamh Oisín Zofia Tadhg Chidi Méabh Ana Priya Cian Wei Róisín'.split(' ');
const SURNAMES =
  'Byrne|Ní Bhriain|O’Connor|Murphy|Mac Giolla|Okafor|Walsh|Ó Sé|Kumar|Doyle|Li'.split('|');

/** Made-up members under their headings, each with every detail. No two have the same name. */
export function levyList(count: number, membership: string, validUntil: string): string[][] {
  const rows = Array.from({ length: count }, (_, index) => {
    // Scattered, as real numbers and names are, and different for each of a million indexes.
    const scattered = String((index * 387_421) % 1_000_000).padStart(6, '0');
    const ending = scattered.replace(/\d/g, (digit) => 'aehilnorst'.charAt(Number(digit)));
    return [
      `02${scattered}`,
      FIRST_NAMES[index % FIRST_NAMES.length] ?? '',
      `${SURNAMES[index % SURNAMES.length]}${ending}`,
      `${ending}@example.com`,
      `087 2${scattered}`,
      `${1 + (index % 28)}/${1 + (index % 12)}/${1998 + (index % 9)}`,
      membership,
      validUntil,
    ];
  });
  const headings =
    'Student number,First name,Surname,Email,Phone,Date of birth,Membership,Valid until';
  return [headings.split(','), ...rows];
}

export const listed = (messages: RowMessage[]): string[] =>
  messages.map(({ row, message }) => `${row}: ${message}`);

/** What an import throws, as "row: message" lines. */
export async function problemsOf(work: () => unknown): Promise<string[]> {
  try {
    await work();
  } catch (error) {
    const { problems } = error as HttpError;
    if (!problems) throw error;
    return listed(problems);
  }
  throw new Error('It had no problem');
}
