import { utils, write } from '@e965/xlsx';

/** Lines of text as a UTF-8 file. */
export const csv = (...lines) => Buffer.from(lines.join('\n'));

/** An .xlsx file from `{ sheetName: rows }`. A cell is a value, or `{ t, v, z }` with its format. */
export function xlsx(sheets, adjust = () => {}) {
  const book = utils.book_new();
  for (const [name, rows] of Object.entries(sheets)) {
    utils.book_append_sheet(book, utils.aoa_to_sheet(rows), name);
  }
  adjust(book);
  return write(book, { type: 'buffer', bookType: 'xlsx', compression: true, bookSST: true });
}

/** What an import throws, as "row: message" lines. */
export async function problemsOf(work) {
  try {
    await work();
  } catch (error) {
    if (!error.problems) throw error;
    return listed(error.problems);
  }
  throw new Error('It had no problem');
}

export const listed = (messages) => messages.map(({ row, message }) => `${row}: ${message}`);
