import type { CurrentMemberships, Membership, MembershipType } from '@fitness/contract';
import { currentOf, membershipStatus } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import { type Selectable, sql, type Updateable } from 'kysely';
import { recordChange } from '../../db/changes';
import type { Reader, Tables, Transaction } from '../../db/tables';
import { chunks } from '../../lib/chunks';
import { found, withActive } from '../../lib/records';

export type MembershipRow = Selectable<Tables['memberships']> & {
  /** Of the payment that bought it, or else of an attempt. */
  paymentRef: string | null;
  /** Not null while an online payment for it is open. */
  payingOnline: string | null;
};

export function toMembershipType(row: Selectable<Tables['membershipTypes']>): MembershipType {
  return { ...withActive(row), currency: 'EUR', benefits: JSON.parse(row.benefits) };
}

const API_STATUS: Record<MembershipRow['status'], Membership['status']> = {
  pending: 'pending',
  active: 'active',
  failed: 'failed',
  withdrawn: 'failed',
  ended: 'expired',
  refunded: 'expired',
};

/** What is left of a deleted account's membership is not found. */
export function toMembership(row: MembershipRow, now: number): Membership {
  const { id, membershipTypeId, name, priceCents, paymentRef, period, status } = row;
  const endedAs = status === 'ended' || status === 'refunded' ? status : null;
  const earlier = (date: string | null): string | null =>
    date && row.endedOn && row.endedOn < date ? row.endedOn : date;
  const [startDate, endDate] = [earlier(row.startDate), earlier(row.endDate)];
  return {
    id,
    userId: found(row.userId ?? undefined),
    membershipTypeId,
    name,
    priceCents,
    status: membershipStatus({ status: API_STATUS[status], endDate }, inDublin(now).date),
    startDate,
    endDate,
    paymentRef,
    terms: status === 'pending' ? { period, endDate: row.termEnd } : null,
    endedAs,
    payingOnline: row.payingOnline !== null,
  };
}

function selectMemberships(db: Reader) {
  return db
    .selectFrom('memberships')
    .selectAll()
    .select(({ selectFrom }) => {
      const payments = selectFrom('payments').whereRef('membershipId', '=', 'memberships.id');
      return [
        payments
          .select('reference')
          .where('reference', 'is not', null)
          .where('refundReason', 'is', null)
          .orderBy(sql`payments.status = 'paid'`, 'desc')
          .limit(1)
          .as('paymentRef'),
        payments.select('checkAt').where('checkAt', 'is not', null).as('payingOnline'),
      ];
    });
}

export function membershipById(db: Reader, id: string): Promise<MembershipRow | undefined> {
  return selectMemberships(db).where('id', '=', id).executeTakeFirst();
}

/** Loads these members' memberships, and returns a function that gives what one of them holds. */
export async function loadCurrentMemberships(
  db: Reader,
  userIds: string[],
  now: number,
): Promise<(userId: string) => CurrentMemberships> {
  const byUser = new Map<string, Membership[]>(userIds.map((id) => [id, []]));
  for (const some of chunks([...byUser.keys()])) {
    const rows = await selectMemberships(db)
      .where('userId', 'in', some)
      .where('status', '<>', 'withdrawn')
      .orderBy('id')
      .execute();
    for (const row of rows) byUser.get(row.userId ?? '')?.push(toMembership(row, now));
  }
  const today = inDublin(now).date;
  return (userId) => currentOf(byUser.get(userId) ?? [], today);
}

export async function currentMembershipsOf(
  db: Reader,
  userId: string,
  now: number,
): Promise<CurrentMemberships> {
  return (await loadCurrentMemberships(db, [userId], now))(userId);
}

export async function updateMembership(
  trx: Transaction,
  now: number,
  { id, userId }: MembershipRow,
  change: Updateable<Tables['memberships']>,
): Promise<void> {
  await trx.updateTable('memberships').set(change).where('id', '=', id).execute();
  if (userId) await recordChange(trx, { account: [userId] }, now);
}

export async function membershipTypeById(
  db: Reader,
  id: string,
): Promise<MembershipType | undefined> {
  const row = await db
    .selectFrom('membershipTypes')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row && toMembershipType(row);
}
