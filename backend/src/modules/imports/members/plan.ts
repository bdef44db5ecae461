import type { ImportResult } from '@fitness/contract';
import { dateLabel, inDublin, toInstant } from '@fitness/time';
import type { Insertable } from 'kysely';
import { upsertAll } from '../../../db/bulk';
import type { Reader, Tables, Transaction } from '../../../db/tables';
import { fold } from '../../../lib/fold';
import { newId } from '../../../lib/ids';
import { displayPhone } from '../../../lib/phone';
import type { Parsed } from '../files/row';
import { Tally } from '../tally';
import { likelyMatches, type Match, matchMembers, type StoredMember } from './matching';
import { decidePeriod, type StoredPeriod } from './periods';
import type { MemberEntry } from './rows';
import { DETAILS, loadCandidates, loadEveryone, loadPeriods } from './stored';

export interface MemberPlan {
  result: ImportResult;
  users: Insertable<Tables['users']>[];
  periods: StoredPeriod[];
  followUps: Tables['importFollowUps'][];
}

/** A blank erases nothing, and a number keeps the leading zeros that a spreadsheet has dropped. */
function detailsAfter({ entry, member }: Match): Omit<StoredMember, 'id'> {
  const [stored, given] = [member?.studentNumber, entry.studentNumber];
  return {
    studentNumber: (given && given.length > (stored?.length ?? 0) ? given : stored) ?? null,
    name: (entry.isHalfName ? (member?.name ?? entry.name) : (entry.name ?? member?.name)) ?? null,
    email: entry.email ?? member?.email ?? null,
    phone: entry.phone ?? member?.phone ?? null,
    dateOfBirth: entry.dateOfBirth ?? member?.dateOfBirth ?? null,
  };
}

function describe(entry: MemberEntry): string {
  const { name, studentNumber, email, phone, dateOfBirth, membership, endDate } = entry;
  return [
    name,
    studentNumber,
    email,
    phone && displayPhone(phone),
    dateOfBirth && `born ${dateLabel(dateOfBirth)}`,
    [membership, endDate && `until ${dateLabel(endDate)}`].filter(Boolean).join(' '),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** What the file would do to the members as they are now. It throws if any row has a problem. */
export async function planMembers(
  db: Reader,
  parsed: Parsed<MemberEntry>,
  now: number,
  { isPreview }: { isPreview: boolean },
): Promise<MemberPlan> {
  const today = inDublin(now).date;
  const members = await loadCandidates(db, parsed.entries);
  const periodsOf = await loadPeriods(db, members);
  const types = await db.selectFrom('membershipTypes').selectAll().orderBy('active').execute();
  // Of two types with one name, the one on sale comes last, and is kept.
  const typeNamed = new Map(types.map((type) => [fold(type.name), type]));
  const known = types.length > 0 ? `There are: ${types.map(({ name }) => name).join(', ')}. ` : '';

  const tally = new Tally(parsed, describe);
  const { matches, problems } = matchMembers(parsed.entries, members);
  for (const { row, message } of problems) tally.problem(row, message);
  // Only staff read these, and comparing names would hold the write lock for longer.
  for (const { row, message } of isPreview ? likelyMatches(matches, await loadEveryone(db)) : []) {
    tally.warn(row, message);
  }

  const plan: Omit<MemberPlan, 'result'> = { users: [], periods: [], followUps: [] };
  const createdAt = toInstant(now);
  for (const match of matches) {
    const { entry, member } = match;
    const userId = member?.id ?? newId();
    const details = detailsAfter(match);
    if (!member && !details.name) tally.problem(entry.row, 'A new member needs a name');

    const type = entry.membership ? typeNamed.get(fold(entry.membership)) : undefined;
    if (entry.membership && !type) {
      const message = `Membership type “${entry.membership}”: There is no such type. ${known}Add it under Membership types`;
      tally.problem(entry.row, message);
      continue;
    }
    const wanted = { userId, type, endDate: entry.endDate };
    const { save, warning, problem } = decidePeriod(wanted, periodsOf.get(userId) ?? [], today);
    if (problem) tally.problem(entry.row, problem);
    if (warning) tally.warn(entry.row, warning);

    const hasNewDetails = DETAILS.some((key) => details[key] !== member?.[key]);
    if (hasNewDetails) {
      plan.users.push({ id: userId, ...details, createdAt });
      plan.followUps.push({ task: 'details', userId });
    }
    if (save) plan.periods.push(save);
    if (save && member) plan.followUps.push({ task: 'membership', userId });
    tally.count(!member ? 'added' : hasNewDetails || save ? 'updated' : 'unchanged');
  }
  return { ...plan, result: tally.result() };
}

export async function saveMembers(trx: Transaction, plan: MemberPlan): Promise<void> {
  await upsertAll(trx, 'users', plan.users, DETAILS);
  await upsertAll(trx, 'memberships', plan.periods, [
    'membershipTypeId',
    'name',
    'period',
    'startDate',
    'endDate',
  ]);
  await upsertAll(trx, 'importFollowUps', plan.followUps);
}
