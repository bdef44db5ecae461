import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Reader } from '../../../db/tables';
import { chunks } from '../../../lib/chunks';
import { groupBy } from '../../../lib/group-by';
import { emailKey, numberKey, storedEmailKey, storedNumberKey } from '../../members/identity';
import type { StoredMember } from './matching';
import { PERIOD_COLUMNS, type StoredPeriod } from './periods';
import type { MemberEntry } from './rows';

// What is stored of a file's members. It is read in pieces, and other requests are answered between.

export const DETAILS = ['studentNumber', 'name', 'email', 'phone', 'dateOfBirth'] as const;
const AT_ONCE = 2000;

const selectMembers = (db: Reader) => db.selectFrom('users').select(['id', ...DETAILS]);

/** Those who have the student number or the e-mail address of any row. */
export async function loadCandidates(db: Reader, entries: MemberEntry[]): Promise<StoredMember[]> {
  const byId = new Map<string, StoredMember>();
  const load = async (
    stored: typeof storedEmailKey,
    keys: (string | undefined)[],
  ): Promise<void> => {
    for (const some of chunks(
      keys.filter((key) => key !== undefined),
      AT_ONCE,
    )) {
      for (const member of await selectMembers(db).where(stored, 'in', some).execute()) {
        byId.set(member.id, member);
      }
      await nextTurn();
    }
  };
  await load(storedNumberKey, entries.map(numberKey));
  // A row that its number has matched needs no more.
  const numbers = new Set([...byId.values()].map(numberKey));
  await load(
    storedEmailKey,
    entries.filter((entry) => !numbers.has(numberKey(entry))).map(emailKey),
  );
  return [...byId.values()];
}

export async function loadEveryone(db: Reader): Promise<StoredMember[]> {
  const members: StoredMember[] = [];
  for (;;) {
    const after = members.at(-1)?.id ?? '';
    const some = await selectMembers(db)
      .where('id', '>', after)
      .orderBy('id')
      .limit(AT_ONCE)
      .execute();
    members.push(...some);
    if (some.length < AT_ONCE) return members;
    await nextTurn();
  }
}

export async function loadPeriods(
  db: Reader,
  members: StoredMember[],
): Promise<Map<string | null, StoredPeriod[]>> {
  const periods: StoredPeriod[] = [];
  for (const some of chunks(
    members.map(({ id }) => id),
    AT_ONCE,
  )) {
    periods.push(
      ...(await db
        .selectFrom('memberships')
        .select(PERIOD_COLUMNS)
        .where('userId', 'in', some)
        .execute()),
    );
    await nextTurn();
  }
  return groupBy(periods, ({ userId }) => userId);
}
