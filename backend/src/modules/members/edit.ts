import { type editMember, invalid, type ParsedInput } from '@fitness/contract';
import { birthDateProblem } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import type { Insertable } from 'kysely';
import { recordChange } from '../../db/changes';
import type { Tables, Transaction } from '../../db/tables';
import { readPhone } from '../../lib/phone';
import { indexMembers } from '../member-index/terms';
import { emailKey, numberKey, storedEmailKey, storedNumberKey } from './identity';

type UserRow = Insertable<Tables['users']>;
type Details = ParsedInput<typeof editMember, 'body'>;

/** Refuses a number or an address by which an import could not tell this member from another. */
async function duplicateProblems(
  trx: Transaction,
  member: UserRow,
  details: Details,
): Promise<Record<string, string>> {
  const others = trx.selectFrom('users').select('name').where('id', '<>', member.id);
  const [number, email] = [numberKey(member) ?? '', emailKey(member) ?? ''];
  const sameNumber =
    details.studentNumber && (await others.where(storedNumberKey, '=', number).executeTakeFirst());
  const sameEmail =
    details.email &&
    (await others
      .where(storedEmailKey, '=', email)
      .$if(!!number, (query) => query.where('studentNumber', 'is', null))
      .executeTakeFirst());
  const holder = ({ name }: { name: string | null }): string => name ?? 'Another member';
  return {
    ...(sameNumber && { studentNumber: `${holder(sameNumber)} already has this number` }),
    ...(sameEmail && { email: `${holder(sameEmail)} already has this address` }),
  };
}

/** Stores a new or existing member with these details. One that is left out stays as it is. */
export async function saveMember(
  trx: Transaction,
  before: UserRow,
  details: Details,
  now: number,
): Promise<UserRow> {
  const phone = details.phone ? readPhone(details.phone) : undefined;
  const given = Object.entries({ ...details, ...(phone && 'phone' in phone && phone) });
  const member = { ...before, ...Object.fromEntries(given.filter(([, v]) => v !== undefined)) };
  const birth = details.dateOfBirth && birthDateProblem(details.dateOfBirth, inDublin(now).date);
  const problems = {
    ...(await duplicateProblems(trx, member, details)),
    ...(phone && 'problem' in phone && { phone: phone.problem }),
    ...(birth && { dateOfBirth: birth }),
  };
  if (Object.keys(problems).length > 0) throw invalid(problems);

  const saved = await trx
    .insertInto('users')
    .values(member)
    .onConflict((conflict) => conflict.column('id').doUpdateSet(member))
    .returningAll()
    .executeTakeFirstOrThrow();
  await indexMembers(trx, [saved]);
  await recordChange(trx, { account: [saved.id] }, now);
  return saved;
}
