import Papa from 'papaparse';

/** How a cell starts that a spreadsheet would run as a formula. */
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r])/;

/** CSV for Excel. The byte-order mark keeps fadas, and no text can become a formula. */
export function toCsv(rows: (string | number | null)[][]): string {
  const quotes = (cell: unknown): boolean => typeof cell === 'string';
  return `\uFEFF${Papa.unparse(rows, { quotes, escapeFormulae: FORMULA })}\r\n`;
}
