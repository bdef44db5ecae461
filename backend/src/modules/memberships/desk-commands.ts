import { type grantMembership, HttpError, invalid, type ParsedInput } from '@fitness/contract';
import { farEndProblem, nextPeriod, paidUntil } from '@fitness/rules';
import { dateLabel, inDublin } from '@fitness/time';
import type { Transaction } from '../../db/tables';
import { found } from '../../lib/records';
import { retireEndNotices } from './end-notice';
import { insertPending } from './purchase';
import {
  currentMembershipsOf,
  type MembershipRow,
  membershipTypeById,
  updateMembership,
} from './queries';
import { storeReceptionPayment } from './reception-payment';
import { activateAndNotify, notifyHolder, promoteMembers } from './settle';

function checkEndDate(endDate: string, today: string): void {
  if (endDate < today) throw invalid({ endDate: 'Must not be in the past' });
  const problem = farEndProblem(endDate, today);
  if (problem) throw invalid({ endDate: problem });
}

/** Gives a member a period of any type, after what they hold. Returns its id. */
export async function grant(
  trx: Transaction,
  now: number,
  userId: string,
  request: ParsedInput<typeof grantMembership, 'body'>,
): Promise<string> {
  const today = inDublin(now).date;
  const { membershipTypeId, endDate, paymentRef, warn } = request;
  const type = found(await membershipTypeById(trx, membershipTypeId), 'There is no such type');
  const held = await currentMembershipsOf(trx, userId, now);
  if ([held.membership, held.renewal].some((each) => each?.status === 'pending')) {
    throw new HttpError(
      'membership_exists',
      'A payment is pending. Record it as paid or failed first',
    );
  }
  if (held.renewal?.status === 'active') {
    throw new HttpError('membership_exists', 'A renewal already follows. Extend that one instead');
  }

  if (endDate) checkEndDate(endDate, today);
  const dates = nextPeriod(endDate ? { period: 'term', endDate } : type, held, today);
  if (!dates) {
    const lastDay = paidUntil(held, today);
    throw invalid({
      endDate: lastDay
        ? `Give a day after ${dateLabel(lastDay)}, which is already covered`
        : 'Required, since this type’s term has ended',
    });
  }
  const priceCents = paymentRef ? type.priceCents : 0;
  const row = await insertPending(trx, userId, { ...type, priceCents }, 'desk');
  await storeReceptionPayment(trx, now, row, { outcome: 'paid', paymentRef, warn });
  await activateAndNotify(trx, now, row, dates);
  return row.id;
}

/** One that has expired is revived. The desk's date outranks any later import's. */
export async function extend(
  trx: Transaction,
  now: number,
  row: MembershipRow,
  endDate: string,
): Promise<void> {
  const today = inDublin(now).date;
  const userId = found(row.userId ?? undefined);
  if (row.status !== 'active' || !row.endDate) {
    throw new HttpError('edit_conflict', 'This membership has been ended, or never started');
  }
  if (endDate === row.endDate) return;
  if (endDate < row.endDate) throw invalid({ endDate: `Must be after ${dateLabel(row.endDate)}` });
  checkEndDate(endDate, today);
  if ((paidUntil(await currentMembershipsOf(trx, userId, now), today) ?? '') > row.endDate) {
    throw new HttpError('membership_exists', 'Another membership follows. Extend that one instead');
  }
  await updateMembership(trx, now, row, { endDate, source: 'desk' });
  const body = `${row.name} now runs until ${dateLabel(endDate)}.`;
  await notifyHolder(trx, now, row, { title: 'Your membership is extended', body });
  await promoteMembers(trx, now, [userId]);
}

/** It stops covering at once. Bookings already made stay, as when a membership expires. */
export async function end(
  trx: Transaction,
  now: number,
  row: MembershipRow,
  status: 'ended' | 'refunded',
): Promise<void> {
  if (row.status === status || row.status === 'refunded') return;
  if (row.status !== 'active' && row.status !== 'ended') {
    throw new HttpError('edit_conflict', 'This membership never started');
  }
  const today = inDublin(now).date;
  await updateMembership(trx, now, row, { status, endedOn: row.endedOn ?? today });
  if (status === 'refunded') {
    await trx
      .updateTable('payments')
      .set({ refundedOn: today })
      .where('membershipId', '=', row.id)
      .where('status', '=', 'paid')
      .where('refundReason', 'is', null)
      .execute();
  }
  const userId = found(row.userId ?? undefined);
  await retireEndNotices(trx, now, [userId]);
  const lastDay = paidUntil(await currentMembershipsOf(trx, userId, now), today);
  const after = lastDay
    ? `Your other membership runs until ${dateLabel(lastDay)}.`
    : 'Classes that you have booked are kept, but you need a membership to book more.';
  await notifyHolder(trx, now, row, {
    title: `Reception ${status} your membership`,
    body: `${row.name} has ended. ${after}`,
  });
}
