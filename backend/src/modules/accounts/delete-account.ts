import { HttpError } from '@fitness/contract';
import { withdrawMember } from '@fitness/rules';
import { forgetChangesOf } from '../../db/changes';
import type { Transaction } from '../../db/tables';
import { requestVacuum } from '../../db/vacuum';
import { removeMemberFromLog } from '../../server/staff-log';
import { withLedger } from '../bookings/ledger-store';

/** Frees future spaces and promotes. Past classes lose the member's rows too, so their counts fall. */
async function cancelBookings(trx: Transaction, userId: string, now: number): Promise<void> {
  const held = await trx
    .selectFrom('bookings')
    .select('id')
    .where('userId', '=', userId)
    .where('status', '<>', 'cancelled')
    .execute();
  const scope = { leavers: [userId], bookings: held.map(({ id }) => id) };
  await withLedger(trx, now, scope, (ledger) => {
    withdrawMember(ledger, userId);
    for (const past of ledger.heldBy(userId)) ledger.setStatus(past, 'cancelled');
  });
}

/** A membership stays only for a payment that has a reference, or that the gateway may yet give one. */
async function anonymisePayments(trx: Transaction, userId: string): Promise<void> {
  const own = trx.selectFrom('memberships').select('id').where('userId', '=', userId);
  const kept = trx
    .selectFrom('payments')
    .select('membershipId')
    .where('membershipId', 'in', own)
    .where((eb) => eb('reference', 'is not', null).or('checkAt', 'is not', null));
  await trx
    .deleteFrom('memberships')
    .where('userId', '=', userId)
    .where('id', 'not in', kept)
    .execute();
  await trx.updateTable('payments').set({ url: null }).where('membershipId', 'in', own).execute();
  await trx
    .updateTable('memberships')
    .set({ userId: null, declineReason: null })
    .where('userId', '=', userId)
    .execute();
}

/** Responses stored for staff can name a member too, with no foreign key to say so. */
async function deleteStoredResponses(trx: Transaction, userId: string): Promise<void> {
  await trx
    .deleteFrom('idempotency')
    .where((eb) => eb('owner', '=', userId).or('answer', 'like', `%${userId}%`))
    .execute();
}

export async function deleteMember(trx: Transaction, userId: string, now: number): Promise<void> {
  await cancelBookings(trx, userId, now);
  await anonymisePayments(trx, userId);
  await deleteStoredResponses(trx, userId);
  await removeMemberFromLog(trx, userId);
  await forgetChangesOf(trx, userId);
  // The schema's foreign keys take everything else.
  const deleted = await trx.deleteFrom('users').where('id', '=', userId).executeTakeFirst();
  if (deleted.numDeletedRows === 0n) throw new HttpError('unauthorized');
  await requestVacuum(trx);
}
