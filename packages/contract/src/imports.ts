import { z } from 'zod';
import { endpoint } from './endpoint';
import { rowMessage } from './errors';
import { date, errorText, id, line, oneOf } from './fields';

export const IMPORT_LIMITS = {
  megabytes: 20,
  rows: { members: 60_000, classes: 20_000 },
  /** The classes that one file's rows make, once weekly rows are repeated. */
  sessions: 20_000,
  /** The most problems, or warnings, that an answer lists. */
  messages: 1000,
} as const;

const importKind = oneOf(['members', 'classes']);
export type ImportKind = z.infer<typeof importKind>;

/** What each import reads from a row, with its label. */
export const IMPORT_FIELDS = {
  members: {
    studentNumber: 'Student number',
    name: 'Full name',
    firstName: 'First name',
    surname: 'Surname',
    email: 'E-mail',
    phone: 'Phone',
    dateOfBirth: 'Date of birth',
    membership: 'Membership type',
    endDate: 'End date',
  },
  classes: {
    day: 'Day',
    date: 'Date',
    start: 'Start',
    end: 'End',
    duration: 'Duration',
    className: 'Class',
    instructor: 'Instructor',
    room: 'Room',
    capacity: 'Capacity',
    category: 'Category',
  },
} as const;
export type ImportField<Kind extends ImportKind = ImportKind> = Kind extends unknown
  ? keyof (typeof IMPORT_FIELDS)[Kind]
  : never;

export function importFieldsOf<Kind extends ImportKind>(kind: Kind): [ImportField<Kind>, string][] {
  return Object.entries(IMPORT_FIELDS[kind]) as [ImportField<Kind>, string][];
}

/** A member's own details are never the same on every row, so only other fields take one value. */
export function takesOneValue(field: ImportField): boolean {
  return field === 'membership' || field === 'endDate' || field in IMPORT_FIELDS.classes;
}

const NOT_A_COLUMN = 'Must be a column’s letter, such as C, or "none"';
const NOT_A_ROW = 'Must be a row’s number, or 0 where there are no headings';

/** Where the table is in the file. What is left out is found by its headings. */
const tablePlace = z.object({
  sheet: line(100).optional(),
  headerRow: z.coerce
    .number<number>(errorText(NOT_A_ROW))
    .int(NOT_A_ROW)
    .min(0, NOT_A_ROW)
    .max(100, 'At most 100')
    .optional(),
});
export type TablePlace = z.infer<typeof tablePlace>;

/** `column.FIELD` names a field's column, and `value.FIELD` gives it one value for every row. */
export type FieldChoices = Partial<Record<`${'column' | 'value'}.${ImportField}`, string>>;

function importQuery(kind: ImportKind) {
  const column = z.string().regex(/^([A-Z]{1,3}|none)$/, NOT_A_COLUMN);
  const choices = importFieldsOf(kind).flatMap(([field]) => [
    [`column.${field}`, column.optional()],
    ...(takesOneValue(field) ? [[`value.${field}`, line(120).optional()]] : []),
  ]);
  // Strict, so that a mistyped `dryRun` cannot write.
  return z.strictObject({
    ...tablePlace.shape,
    ...(Object.fromEntries(choices) as Record<keyof FieldChoices, z.ZodOptional<z.ZodString>>),
    dryRun: z.stringbool(errorText('Must be true or false')).default(false),
    /** Any id of the caller's, to ask for this import's progress by. */
    progress: id.optional(),
  });
}

const upload = { maxMegabytes: IMPORT_LIMITS.megabytes };

const importLayout = z.object({
  /** A workbook's sheets, and the one that was read. A CSV file has none. */
  sheets: z.array(z.string()),
  sheet: z.string().optional(),
  headerRow: z.int(),
  columns: z.array(z.object({ letter: z.string(), heading: z.string(), example: z.string() })),
  /** The letter of the column that each field is read from. */
  taken: z.record(z.string(), z.string()),
});
export type ImportLayout = z.infer<typeof importLayout>;

export const readImportLayout = endpoint({
  method: 'POST',
  path: '/admin/imports/layout',
  summary: 'A file’s sheets and columns, and which column an import would take for what',
  access: 'staff',
  upload,
  query: tablePlace.extend({ kind: importKind }),
  response: importLayout,
});

/** The three counts are of rows. */
const importResult = z.object({
  added: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  /** The first few rows, as they were read. */
  sample: z.array(rowMessage),
  /** What staff should look at. None of it stops the import. */
  warnings: z.array(rowMessage),
  warningCount: z.int(),
});
export type ImportResult = z.infer<typeof importResult>;

export const importMembers = endpoint({
  method: 'POST',
  path: '/admin/imports/members',
  summary: 'Add and update members from a CSV or .xlsx file: every row, or none',
  access: 'staff',
  upload,
  query: importQuery('members'),
  response: importResult,
});

const classImportResult = importResult.extend({
  /** Classes that are added, and those that are skipped because the centre is closed. */
  sessions: z.int(),
  skipped: z.int(),
  newClassTypes: z.array(z.string()),
});
export type ClassImportResult = z.infer<typeof classImportResult>;

export const importClasses = endpoint({
  method: 'POST',
  path: '/admin/imports/classes',
  summary: 'Schedule classes from a CSV or .xlsx file. Weekly rows repeat between two dates',
  access: 'staff',
  upload,
  query: importQuery('classes').extend({
    from: date.optional(),
    to: date.optional(),
    announce: z.stringbool(errorText('Must be true or false')).default(true),
  }),
  response: classImportResult,
});

const importProgress = z.object({
  stage: z.enum(['waiting', 'reading', 'saving', 'finishing']),
  /** How much of this stage is done, from 0 to 1. */
  done: z.number(),
});
export type ImportProgress = z.infer<typeof importProgress>;

export const getImportProgress = endpoint({
  method: 'GET',
  path: '/admin/imports/progress/:id',
  summary: 'How far an import has got, or null if this process is not running it',
  access: 'staff',
  response: z.object({ progress: importProgress.nullable() }),
});
