import { HttpError } from '@fitness/contract';
import { membershipEnd, promoteMember } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import type { Transaction } from '../../db/tables';
import { withLedger } from '../bookings/ledger-store';
import { type MembershipRow, updateMembership } from './queries';

type Settlement = { paid: boolean; paymentRef: string | null; reason?: string | null };

export function hasTermEnded({ termEnd }: MembershipRow, now: number): boolean {
  return termEnd !== null && termEnd < inDublin(now).date;
}

/** Call when memberships start or are extended: it promotes the members where they were passed over. */
export async function promoteMembers(
  trx: Transaction,
  now: number,
  members: string[],
): Promise<void> {
  await withLedger(trx, now, { members }, (ledger) => {
    for (const userId of members) promoteMember(ledger, userId);
  });
}

/** Ends a pending payment. */
export async function settle(
  trx: Transaction,
  now: number,
  { id, userId, period, termEnd }: MembershipRow,
  { paid, paymentRef, reason = null }: Settlement,
): Promise<MembershipRow> {
  const closed = { paymentRef, paymentUrl: null };
  if (!paid) {
    return updateMembership(trx, id, { ...closed, status: 'failed', declineReason: reason });
  }
  const startDate = inDublin(now).date;
  const endDate = membershipEnd({ period, endDate: termEnd }, startDate);
  const row = await updateMembership(trx, id, { ...closed, status: 'active', startDate, endDate });
  if (userId) await promoteMembers(trx, now, [userId]);
  return row;
}

/** A repeat is harmless. Contradicting a settled payment is refused. */
export async function settleAtReception(
  trx: Transaction,
  now: number,
  row: MembershipRow,
  { paid, paymentRef }: Settlement,
): Promise<MembershipRow> {
  if (row.status !== 'pending') {
    const agrees = paid
      ? row.status === 'active' && row.paymentRef === paymentRef
      : row.status === 'failed';
    if (agrees) return row;
    throw new HttpError('payment_settled');
  }
  if (paid && hasTermEnded(row, now)) {
    throw new HttpError(
      'invalid',
      'This term has ended. Mark the payment failed, so that the member can choose again',
    );
  }
  return settle(trx, now, row, {
    paid,
    paymentRef: paymentRef ?? row.paymentRef,
    reason: 'Reception recorded that the payment did not go through',
  });
}
