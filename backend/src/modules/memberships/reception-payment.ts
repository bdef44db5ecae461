import { HttpError, invalid, type ParsedInput, type recordPayment } from '@fitness/contract';
import { dateLabel, inDublin } from '@fitness/time';
import { sql } from 'kysely';
import type { Reader, Transaction } from '../../db/tables';
import { newId } from '../../lib/ids';
import { type MembershipRow, updateMembership } from './queries';
import { activateAndNotify, notifyHolder, periodBoughtBy } from './settle';

type Recording = ParsedInput<typeof recordPayment, 'body'>;

async function warningsFor(db: Reader, row: MembershipRow, reference: string): Promise<string[]> {
  const earlier = await db
    .selectFrom('payments')
    .select('paidOn')
    .where(sql`lower(reference)`, '=', sql`lower(${reference})`)
    .where('status', '=', 'paid')
    .limit(1)
    .executeTakeFirst();
  const warnings: string[] = [];
  if (earlier?.paidOn) {
    warnings.push(`This reference was already used for a payment on ${dateLabel(earlier.paidOn)}.`);
  }
  if (row.payingOnline) {
    warnings.push('They began paying online. If that completes too, it will be a refund due.');
  }
  return warnings;
}

/** Stores what the till or the terminal did. With no reference, there is nothing to store. */
export async function storeReceptionPayment(
  trx: Transaction,
  now: number,
  row: MembershipRow,
  { outcome, paymentRef: reference, warn }: Recording,
): Promise<void> {
  if (!reference) return;
  const isPaid = outcome === 'paid';
  const warnings = isPaid && warn ? await warningsFor(trx, row, reference) : [];
  if (warnings.length > 0) throw new HttpError('payment_warning', warnings.join(' '));
  await trx
    .insertInto('payments')
    .values({
      id: newId(),
      membershipId: row.id,
      method: 'reception',
      status: isPaid ? 'paid' : 'declined',
      amountCents: row.priceCents,
      reference,
      paidOn: isPaid ? inDublin(now).date : null,
    })
    .execute();
}

function settledMessage({ status, paymentRef }: MembershipRow): string {
  if (status === 'withdrawn') return 'The member has withdrawn this choice';
  if (status === 'failed') return 'This payment has already been recorded as failed';
  return `This membership has already been paid for${paymentRef ? `, with reference ${paymentRef}` : ''}`;
}

/** A repeat is harmless. Contradicting a settled payment is refused. */
export async function settleAtReception(
  trx: Transaction,
  now: number,
  row: MembershipRow,
  recording: Recording,
): Promise<void> {
  const isPaid = recording.outcome === 'paid';
  if (row.status !== 'pending') {
    const isRepeat = isPaid
      ? row.status === 'active' && row.paymentRef === recording.paymentRef
      : row.status === 'failed';
    if (isRepeat) return;
    throw new HttpError('payment_settled', settledMessage(row));
  }
  if (!isPaid) {
    const declineReason = 'Reception recorded that the payment did not go through';
    await storeReceptionPayment(trx, now, row, recording);
    await updateMembership(trx, now, row, { status: 'failed', declineReason });
    const body = `${declineReason}, so ${row.name} has not started. You can try again.`;
    return notifyHolder(trx, now, row, { title: 'Your payment failed', body });
  }

  if (!recording.paymentRef && row.priceCents > 0) throw invalid({ paymentRef: 'Required' });
  const dates = await periodBoughtBy(trx, now, row);
  if (!dates) {
    throw new HttpError(
      'invalid',
      'This term has ended, or is already covered. Mark the payment failed, so that the member can choose again',
    );
  }
  if (dates.endDate < (recording.endDate ?? '')) {
    throw new HttpError('edit_conflict', `It would now end on ${dateLabel(dates.endDate)}`);
  }
  await storeReceptionPayment(trx, now, row, recording);
  await activateAndNotify(trx, now, row, dates);
}
