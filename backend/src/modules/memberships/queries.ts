import type { Membership, MembershipType, MembershipWithPayment, Payment } from '@fitness/contract';
import { membershipStatus, priceLabel } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import type { Selectable } from 'kysely';
import type { Reader, Tables, Transaction } from '../../db/tables';
import { found, withActive } from '../../lib/records';

export type MembershipRow = Selectable<Tables['memberships']>;

export function toMembershipType(row: Selectable<Tables['membershipTypes']>): MembershipType {
  return { ...withActive(row), currency: 'EUR', benefits: JSON.parse(row.benefits) };
}

/** What is left of a deleted account's membership is not found. */
export function toMembership(row: MembershipRow, now: number): Membership {
  const { id, membershipTypeId, name, priceCents, startDate, endDate, paymentRef } = row;
  return {
    id,
    userId: found(row.userId ?? undefined),
    membershipTypeId,
    name,
    priceCents,
    status: membershipStatus(row, inDublin(now).date),
    startDate,
    endDate,
    paymentRef,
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

export function latestMembership(db: Reader, userId: string): Promise<MembershipRow | undefined> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where('userId', '=', userId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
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
