import { nextPeriod, type PeriodDates, promoteMember } from '@fitness/rules';
import { dateLabel, inDublin } from '@fitness/time';
import type { Reader, Transaction } from '../../db/tables';
import { withLedger } from '../bookings/ledger-store';
import { notifyMembers } from '../notices/notify';
import { retireEndNotices } from './end-notice';
import { currentMembershipsOf, type MembershipRow, updateMembership } from './queries';

/** Call when memberships start or are extended: it promotes the members where they were passed over. */
export async function promoteMembers(
  trx: Transaction,
  now: number,
  members: string[],
): Promise<void> {
  await retireEndNotices(trx, now, members);
  await withLedger(trx, now, { members }, (ledger) => {
    for (const userId of members) promoteMember(ledger, userId);
  });
}

/** The dates that paying for a pending membership now would buy, if any. */
export async function periodBoughtBy(
  db: Reader,
  now: number,
  { userId, period, termEnd }: MembershipRow,
): Promise<PeriodDates | undefined> {
  if (!userId) return undefined;
  const held = await currentMembershipsOf(db, userId, now);
  return nextPeriod({ period, endDate: termEnd }, held, inDublin(now).date);
}

export async function activate(
  trx: Transaction,
  now: number,
  row: MembershipRow,
  dates: PeriodDates,
): Promise<void> {
  await updateMembership(trx, now, row, { status: 'active', ...dates });
  if (row.userId) await promoteMembers(trx, now, [row.userId]);
}

/** For a change that the member did not make themselves. A deleted account is told nothing. */
export async function notifyHolder(
  trx: Transaction,
  now: number,
  { userId }: MembershipRow,
  text: { title: string; body: string },
): Promise<void> {
  if (!userId) return;
  await notifyMembers(trx, [{ userId, kind: 'membership', path: '/memberships', ...text }], now);
}

/** Starts a membership that the member is not watching, and tells them before any promotion. */
export async function activateAndNotify(
  trx: Transaction,
  now: number,
  row: MembershipRow,
  dates: PeriodDates,
): Promise<void> {
  const startsLater = dates.startDate > inDublin(now).date;
  await notifyHolder(trx, now, row, {
    title: startsLater ? 'Your membership is renewed' : 'Your membership has started',
    body: `${row.name} runs from ${dateLabel(dates.startDate)} to ${dateLabel(dates.endDate)}.`,
  });
  await activate(trx, now, row, dates);
}
