import { sql } from 'kysely';
import { fold } from '../../lib/fold';

// How two records are told to be of one person.

interface Person {
  studentNumber?: string | null;
  name?: string | null;
  email?: string | null;
}

/** Without leading zeros, which spreadsheets drop. The mark keeps the key of 000 from being empty. */
export const numberKey = ({ studentNumber }: Person): string | undefined =>
  studentNumber ? `${studentNumber}#`.replace(/^0+/, '') : undefined;

export const emailKey = ({ email }: Person): string | undefined => email?.toLowerCase();

/** The same two keys of a stored member. Each has an index. */
export const storedNumberKey = sql<string>`ltrim("studentNumber" || '#', '0')`;
export const storedEmailKey = sql<string>`lower(email)`;

/** The same for "Seán O’Brien" and "OBrien, Sean". */
export const nameKey = ({ name }: Person): string | undefined =>
  name
    ? fold(name)
        .replace(/['’]/g, '')
        .split(/[\s,.-]+/)
        .sort()
        .join('')
    : undefined;
