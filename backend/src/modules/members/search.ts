import {
  type findMembers,
  MAX_SEARCH_RESULTS,
  type MemberDetails,
  type ResponseOf,
} from '@fitness/contract';
import { sql } from 'kysely';
import type { Reader } from '../../db/tables';
import { displayPhone } from '../../lib/phone';
import { abbreviationOf, prefixesOf } from '../member-index/terms';
import { loadCurrentMemberships } from '../memberships/queries';

/** One member can match by several terms, so more are read than members are shown. */
const TERMS_READ = MAX_SEARCH_RESULTS * 6;
/** An abbreviation is tried on this many of those whom its longest word finds. */
const NAMES_TRIED = 5000;

function withPrefix(db: Reader, prefix: Buffer) {
  return (
    db
      .selectFrom('memberTerms')
      .select('userId')
      .where('term', '>=', prefix)
      // No UTF-8 text holds this byte, so it sorts after everything that begins with the prefix.
      .where('term', '<', Buffer.concat([prefix, Buffer.of(0xff)]))
      .orderBy('term')
  );
}

interface Matches {
  ids: string[];
  /** A limit was reached, so others may match too. */
  isCut: boolean;
}

async function matching(db: Reader, typed: string): Promise<Matches> {
  const matches: Matches = { ids: [], isCut: false };
  for (const prefix of prefixesOf(typed)) {
    const rows = await withPrefix(db, prefix).limit(TERMS_READ).execute();
    matches.ids.push(...rows.map(({ userId }) => userId));
    matches.isCut ||= rows.length === TERMS_READ;
  }
  const abbreviation = abbreviationOf(typed);
  if (!abbreviation || matches.isCut) return matches;
  const rows = await withPrefix(db, abbreviation.prefix)
    .innerJoin('users', 'users.id', 'userId')
    .select('name')
    .limit(NAMES_TRIED)
    .execute();
  const fitting = rows.filter(({ name }) => abbreviation.fits(name ?? ''));
  return {
    ids: [...matches.ids, ...fitting.map(({ userId }) => userId)],
    isCut: rows.length === NAMES_TRIED,
  };
}

/** The latest to join come first: they are the likeliest to be at the desk. */
async function withPaymentPending(db: Reader): Promise<string[]> {
  const rows = await db
    .selectFrom('memberships')
    .select('userId')
    .where('status', '=', sql.lit('pending'))
    .where('userId', 'is not', null)
    .orderBy('id', 'desc')
    .limit(MAX_SEARCH_RESULTS + 1)
    .execute();
  return rows.flatMap(({ userId }) => userId ?? []);
}

/** In the order of `ids`. */
export async function membersById(
  db: Reader,
  ids: string[],
  now: number,
): Promise<MemberDetails[]> {
  if (ids.length === 0) return [];
  const [users, membershipsOf] = await Promise.all([
    db.selectFrom('users').selectAll().where('id', 'in', ids).execute(),
    loadCurrentMemberships(db, ids, now),
  ]);
  return users
    .sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))
    .map(({ appleSub: _, ...user }) => ({
      ...user,
      phoneDisplay: user.phone && displayPhone(user.phone),
      ...membershipsOf(user.id),
    }));
}

export async function searchMembers(
  db: Reader,
  typed: string | null | undefined,
  now: number,
): Promise<ResponseOf<typeof findMembers>> {
  const matches = typed
    ? await matching(db, typed)
    : { ids: await withPaymentPending(db), isCut: false };
  const ids = [...new Set(matches.ids)];
  return {
    members: await membersById(db, ids.slice(0, MAX_SEARCH_RESULTS), now),
    more: ids.length > MAX_SEARCH_RESULTS || matches.isCut,
  };
}
