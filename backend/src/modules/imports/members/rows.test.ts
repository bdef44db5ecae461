import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { csv, listed, problemsOf, xlsx } from '../../../../test/spreadsheets';
import { readLayout, readTable } from '../files/table';
import { readMembers } from './rows';

const read = (file, options = {}) =>
  readMembers(readTable('members', file, options), '2027-01-11', () => {});

const HEADINGS = [
  'Student number',
  'First name',
  'Surname',
  'Email',
  'Phone',
  'Date of birth',
  'Membership',
  'Valid until',
];
const CELLS = [
  '00712345',
  'Éadaoin',
  'Ó’Súilleabháin',
  'e@example.com',
  '087 123 4567',
  '04/03/2005',
  'Levy',
  '31/08/2027',
];
const EADAOIN = {
  studentNumber: '00712345',
  name: 'Éadaoin Ó’Súilleabháin',
  email: 'e@example.com',
  phone: '+353871234567',
  dateOfBirth: '2005-03-04',
  membership: 'Levy',
  endDate: '2027-08-31',
};
const table = (separator) => [HEADINGS, CELLS].map((row) => row.join(separator)).join('\r\n');
const withCells = (changes) => csv(HEADINGS.join(), Object.assign([...CELLS], changes).join());
const dateCell = (date, z) => ({ t: 'n', v: Date.parse(date) / 86_400_000 + 25_569, z });
const TYPED_CELLS = Object.assign([...CELLS], {
  0: { t: 'n', v: 712345, z: '00000000' },
  4: 871234567,
  5: dateCell('2005-03-04', 'm/d/yy'),
  7: dateCell('2027-08-31', 'dd-mmm-yy'),
});

test.each([
  ['UTF-8', 2, csv(table(','))],
  ['UTF-8 with a byte order mark', 2, csv(`\uFEFF${table(',')}`)],
  ['Excel’s plain CSV', 2, iconv.encode(table(','), 'windows-1252')],
  ['Excel’s Unicode text', 2, iconv.encode(table('\t'), 'utf-16')],
  ['semicolons', 2, csv('sep=;', table(';'))],
  ['a title and empty rows', 5, csv('Levy list, 2027', '', ';;;', table(';'), ';;;', '')],
  [
    'other headings',
    2,
    csv('ID,FORENAME,last_name,E-Mail Address,Mobile,D.O.B.,Type,Expiry', CELLS.join()),
  ],
  ['what Excel does to cells', 2, withCells({ 0: '="00712345"', 4: '871234567', 7: '31/08/27' })],
  ['times of midnight', 2, withCells({ 5: '2005-03-04T00:00:00', 7: '31-Aug-2027 00:00' })],
  [
    'a workbook',
    4,
    xlsx({ Notes: [['Read me']], Levy: [['Levy list'], [], HEADINGS, TYPED_CELLS] }),
  ],
])('%s gives the same member', (_, row, file) => {
  expect(read(file)).toMatchObject({ entries: [{ row, ...EADAOIN }], problems: [], warnings: [] });
});

test('a fada far down a long file is read in the file’s encoding', () => {
  const plain = Array.from({ length: 8000 }, (_, n) => `${n + 1},Mary Murphy,mary${n}@example.com`);
  const text = ['ID,Name,Email', ...plain, '0,Seán Byrne,'].join('\n');
  for (const encoding of ['utf-8', 'windows-1252']) {
    expect(read(iconv.encode(text, encoding)).entries.at(-1).name).toBe('Seán Byrne');
  }
});

test.each([
  [{ 0: '2.14E+07' }, /^2: Student number “2.14E\+07”: The spreadsheet has rounded it/],
  [{ 0: '', 3: 'N/A' }, /^2: It has no student number and no e-mail address/],
  [{ 3: 'e at example' }, /^2: E-mail “e at example”: Must be one e-mail address/],
  [{ 4: '123 4567' }, /^2: Phone “123 4567”: Start with the area code/],
  [{ 5: '04/03/05' }, /^2: Date of birth “04\/03\/05”: Write the year in full/],
  [{ 5: '04/03/2028' }, /^2: Date of birth “04\/03\/2028”: /],
  [{ 7: '31/08/2072' }, /^2: End date “31\/08\/2072”: At most 10 years ahead/],
  [{ 7: '08/31/2027' }, /^2: End date “08\/31\/2027”: There is no month 31/],
  [{ 2: 'Byrne, Jr' }, /^2: It has more cells than there are headings/],
])('the cells %j are a problem that names its cause', (changes, problem) => {
  const { entries, problems } = read(withCells(changes));
  expect(listed(problems)).toEqual([expect.stringMatching(problem)]);
  expect(entries).toEqual([]);
});

test('rows are numbered as in a spreadsheet, where a line break in a cell is not a row', () => {
  const file = csv(
    'ID,Name,Notes',
    '1,Ann,"two',
    'lines"',
    '',
    'ID,Name,Notes',
    'x,Bea,',
    '3,?ukasz,',
  );
  const { problems, warnings } = read(file);
  expect(problems).toMatchObject([{ row: 5 }]);
  expect(listed(warnings)).toEqual([
    '1: These columns are not used: Notes',
    expect.stringMatching(/^6: “\?ukasz” may have lost an accent/),
  ]);
});

test.each([
  [Buffer.alloc(0), /^1: The file is empty/],
  [csv('Title', 'ID,Name'), /^2: There are no rows/],
  [csv('Name,Phone', 'Ann,'), /^1: No column was found for Student number or E-mail/],
  [csv('Name,Email,E-mail', 'Ann,,'), /^1: Columns B and C are both headed “Email”/],
  [csv('ID,Name', '1,Ann', '2,"Bea', '3,Cat'), /^3: A quotation mark/],
  [Buffer.from('%PDF-1.4\n\0\0\0'), /^1: The file cannot be read as a spreadsheet/],
  [xlsx({ A: [HEADINGS, CELLS] }).subarray(0, 900), /^1: The file cannot be read/],
  [xlsx({ Old: [HEADINGS, CELLS], New: [HEADINGS, CELLS] }), /^1: Sheets “Old” and “New” both/],
])('a file that is no table is refused with the cause (%#)', async (file, problem) => {
  expect(await problemsOf(() => read(file))).toEqual([expect.stringMatching(problem)]);
});

test('staff can choose the sheet, the row of headings, a column, and a value', () => {
  const file = xlsx({ Old: [HEADINGS, CELLS], New: [['Ann Lee', 42, 'x@example.com']] });
  expect(readLayout('members', file, {})).toMatchObject({
    sheets: ['Old', 'New'],
    sheet: 'Old',
    headerRow: 1,
    columns: { 3: { letter: 'D', heading: 'Email', example: 'e@example.com' } },
    taken: { email: 'D', endDate: 'H' },
  });
  const choices = { 'column.name': 'A', 'column.studentNumber': 'B', 'value.endDate': '1/9/27' };
  expect(read(file, { sheet: 'New', headerRow: 0, ...choices }).entries).toMatchObject([
    { row: 1, name: 'Ann Lee', studentNumber: '42', email: undefined, endDate: '2027-09-01' },
  ]);
  expect(read(file, { sheet: 'Old', 'column.phone': 'none' }).entries[0].phone).toBeUndefined();
});

test('60,000 rows are the limit', () => {
  const rows = (count) => Buffer.from(`ID,Name\n${'1,Ann\n'.repeat(count)}`);
  expect(readTable('members', rows(60_000), {}).rows).toHaveLength(60_000);
  for (const count of [60_001, 900_000]) {
    expect(() => readTable('members', rows(count), {})).toThrow('over 60,000 rows');
  }
});
