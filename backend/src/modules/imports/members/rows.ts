import { dateInput, fields, memberFields } from '@fitness/contract';
import { birthDateProblem, farEndProblem } from '@fitness/rules';
import { readPhone } from '../../../lib/phone';
import { dateText, type Parsed, parseRows, type Row } from '../files/row';
import type { Table } from '../files/table';

/** One row of a members file. What is blank there is absent here. */
export interface MemberEntry {
  row: number;
  studentNumber?: string;
  name?: string;
  /** One of the first name and the surname is blank, so it must not replace a stored name. */
  isHalfName: boolean;
  email?: string;
  phone?: string;
  dateOfBirth?: string;
  membership?: string;
  endDate?: string;
}

const typeName = fields.line(120);
const SCIENTIFIC = /^\d[.,]\d+E\+\d+$/i;

/** A cell of digits, which a spreadsheet may have treated as a quantity. */
function digitsOf(row: Row, field: 'studentNumber' | 'phone'): string {
  const text = row.text(field);
  if (!SCIENTIFIC.test(text)) return text.replace(/^(\d+)\.0+$/, '$1');
  row.refuse(field, 'The spreadsheet has rounded it. Format the column as text, and export again');
  return '';
}

function phoneOf(row: Row): string | undefined {
  // A spreadsheet drops the 0 of 087…, and no local number is this long.
  const text = digitsOf(row, 'phone').replace(/^(?!18\d0)[1-9]\d{7,8}$/, '0$&');
  if (!text) return undefined;
  const read = readPhone(text.slice(0, 60));
  return 'phone' in read ? read.phone : row.refuse('phone', read.problem);
}

const DATES = {
  dateOfBirth: [memberFields.dateOfBirth, birthDateProblem],
  endDate: [dateInput, farEndProblem],
} as const;

function dateOf(row: Row, field: keyof typeof DATES, today: string): string | undefined {
  const [schema, problemOf] = DATES[field];
  const date = row.optional(field, schema, dateText(row.text(field)));
  const problem = date && problemOf(date, today);
  return problem ? row.refuse(field, problem) : date;
}

export function readMembers(
  table: Table,
  today: string,
  report: (done: number) => void,
): Parsed<MemberEntry> {
  if (!table.has('studentNumber') && !table.has('email')) {
    table.refuse('No column was found for Student number or E-mail. One is needed to match by');
  }
  return parseRows(
    table,
    (row) => {
      const parts = [row.text('firstName'), row.text('surname')];
      const entry: MemberEntry = {
        row: row.number,
        studentNumber: row.optional(
          'studentNumber',
          memberFields.studentNumber,
          digitsOf(row, 'studentNumber'),
        ),
        name: row.optional('name', memberFields.name, row.text('name') || parts.join(' ').trim()),
        isHalfName: !row.text('name') && !parts.every(Boolean),
        email: row.optional('email', memberFields.email),
        phone: phoneOf(row),
        dateOfBirth: dateOf(row, 'dateOfBirth', today),
        membership: row.optional('membership', typeName),
        endDate: dateOf(row, 'endDate', today),
      };
      if (entry.name && entry.isHalfName) row.warnings.push('It has only one of the two names');
      if (!row.text('studentNumber') && !row.text('email')) {
        row.problems.push('It has no student number and no e-mail address. One is needed');
      }
      return entry;
    },
    report,
  );
}
