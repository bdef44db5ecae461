import type {
  CurrentMemberships,
  Membership,
  MembershipType,
  MembershipWithPayment,
  Payment,
} from '@fitness/contract';
import { currentOf, membershipStatus, priceLabel } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import type { Selectable } from 'kysely';
import type { Reader, Tables, Transaction } from '../../db/tables';
import { chunks } from '../../lib/chunks';
import { found, withActive } from '../../lib/records';

export type MembershipRow = Selectable<Tables['memberships']>;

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
  };
}

function pendingMessage({ chargedAt, paymentUrl, priceCents }: MembershipRow): string {
  if (!chargedAt) return `Pay ${priceLabel(priceCents)} by card at reception to start it`;
  return paymentUrl
    ? 'Finish paying on the card payment page'
    : 'Your payment is being confirmed. There is no need to pay again';
}

function toPayment(row: MembershipRow): Payment {
  if (row.status === 'pending') {
    return { status: 'pending', message: pendingMessage(row), url: row.paymentUrl };
  }
  return row.status === 'active'
    ? { status: 'paid', message: 'Your membership is paid for', url: null }
    : { status: 'declined', message: row.declineReason ?? 'The payment was declined', url: null };
}

export function toMembershipWithPayment(row: MembershipRow, now: number): MembershipWithPayment {
  return { membership: toMembership(row, now), payment: toPayment(row) };
}

export function membershipById(db: Reader, id: string): Promise<MembershipRow | undefined> {
  return db.selectFrom('memberships').selectAll().where('id', '=', id).executeTakeFirst();
}

/** Loads these members' memberships, and returns a function that gives what one of them holds. */
export async function loadCurrentMemberships(
  db: Reader,
  userIds: string[],
  now: number,
): Promise<(userId: string) => CurrentMemberships> {
  const byUser = new Map<string, Membership[]>(userIds.map((id) => [id, []]));
  for (const some of chunks([...byUser.keys()])) {
    const rows = await db
      .selectFrom('memberships')
      .selectAll()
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

export function updateMembership(
  trx: Transaction,
  id: string,
  change: Partial<MembershipRow>,
): Promise<MembershipRow> {
  return trx
    .updateTable('memberships')
    .set(change)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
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
