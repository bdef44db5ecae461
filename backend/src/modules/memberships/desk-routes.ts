import {
  endMembership,
  extendMembership,
  grantMembership,
  listRefundsDue,
  type Membership,
  REFUNDS_LISTED,
  recordPayment,
  recordRefund,
  renewAtDesk,
} from '@fitness/contract';
import { priceLabel } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { found } from '../../lib/records';
import type { Routes } from '../../server/routes';
import type { StaffTransaction, StaffWriteResult } from '../../server/staff-write';
import { memberById } from '../member-index/lookup';
import { end, extend, grant } from './desk-commands';
import { checkRenewal, insertPending } from './purchase';
import { type MembershipRow, membershipById, toMembership } from './queries';
import { settleAtReception } from './reception-payment';

/** The response and log entry for a change to one membership. */
async function changed(
  { trx, now }: StaffTransaction,
  action: string,
  id: string,
  before?: MembershipRow,
): Promise<StaffWriteResult<{ membership: Membership }>> {
  const after = found(await membershipById(trx, id));
  return {
    response: { membership: toMembership(after, now) },
    log: { action, target: after.name, userId: after.userId, before, after },
  };
}

/** What is left of a deleted account's membership is not found. */
async function heldMembership(db: Reader, id: string): Promise<MembershipRow> {
  const row = await membershipById(db, id);
  return found(row?.userId ? row : undefined, 'There is no such membership');
}

function refundsOf(db: Reader) {
  return db
    .selectFrom('payments')
    .innerJoin('memberships', 'memberships.id', 'membershipId')
    .leftJoin('users', 'users.id', 'userId')
    .select(['payments.id', 'amountCents', 'reference', 'paidOn', 'refundedOn', 'userId'])
    .select(['memberships.name as membershipName', 'users.name', 'refundReason as reason'])
    .where('refundReason', 'is not', null)
    .$narrowType<{ reason: string }>();
}

export function deskMembershipRoutes(routes: Routes): void {
  routes.staffWrite(recordPayment, async (write) => {
    const { trx, now, params, body } = write;
    const row = await heldMembership(trx, params.id);
    await settleAtReception(trx, now, row, body);
    const action = body.outcome === 'paid' ? 'Recorded a payment' : 'Recorded a failed payment';
    return changed(write, action, row.id, row);
  });

  routes.staffWrite(renewAtDesk, async (write) => {
    const { trx, now, params, body } = write;
    const { id } = await memberById(trx, params.id);
    const row = await insertPending(trx, id, await checkRenewal(trx, now, id, body), 'desk');
    await settleAtReception(trx, now, row, { ...body, outcome: 'paid' });
    return changed(write, 'Renewed a membership', row.id);
  });

  routes.staffWrite(grantMembership, async (write) => {
    const { trx, now, params, body } = write;
    const { id } = await memberById(trx, params.id);
    return changed(write, 'Granted a membership', await grant(trx, now, id, body));
  });

  routes.staffWrite(extendMembership, async (write) => {
    const { trx, now, params, body } = write;
    const row = await heldMembership(trx, params.id);
    await extend(trx, now, row, body.endDate);
    return changed(write, 'Extended a membership', row.id, row);
  });

  routes.staffWrite(endMembership, async (write) => {
    const { trx, now, params, body } = write;
    const row = await heldMembership(trx, params.id);
    await end(trx, now, row, body.refunded ? 'refunded' : 'ended');
    const action = body.refunded ? 'Marked a membership refunded' : 'Ended a membership';
    return changed(write, action, row.id, row);
  });

  routes.add(listRefundsDue, async ({ db }) => {
    const rows = await refundsOf(db)
      .where('refundedOn', 'is', null)
      .orderBy('payments.id')
      .limit(REFUNDS_LISTED)
      .execute();
    return {
      refunds: rows.map(({ userId, name, ...refund }) => ({
        ...refund,
        member: userId ? { id: userId, name } : null,
      })),
    };
  });

  routes.staffWrite(recordRefund, async ({ trx, now, params }) => {
    const refund = found(
      await refundsOf(trx).where('payments.id', '=', params.id).executeTakeFirst(),
      'No refund is due for this payment',
    );
    const refundedOn = refund.refundedOn ?? inDublin(now).date;
    await trx.updateTable('payments').set({ refundedOn }).where('id', '=', refund.id).execute();
    return {
      response: undefined,
      log: {
        action: 'Recorded a refund',
        target: `${priceLabel(refund.amountCents)} for ${refund.membershipName}`,
        userId: refund.userId,
        after: { paymentRef: refund.reference },
      },
    };
  });
}
