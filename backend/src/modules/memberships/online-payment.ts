import type { TestCard } from '@fitness/contract';
import { HOUR, MINUTE, toInstant } from '@fitness/time';
import type { Order, Outcome, PaymentGateway } from '../../integrations/payment';
import { found } from '../../lib/records';
import type { Context, Job } from '../../server/context';
import { type MembershipRow, membershipById, updateMembership } from './queries';
import { hasTermEnded, settle } from './settle';

/** Until then, a charge that the gateway has not heard of may still be on its way there. */
const CHARGE_GRACE_PERIOD = 2 * MINUTE;
const BATCH_SIZE = 20;

const UNKNOWN: Outcome = { status: 'pending' };
const NEVER_CHARGED: Outcome = {
  status: 'declined',
  reason: 'The payment could not be started, and nothing was charged',
};

const ageOf = ({ chargedAt }: MembershipRow, now: number): number =>
  now - Date.parse(chargedAt ?? '');

/** Often at first, while the member is likely to be on the payment page, and in the end hourly. */
export function nextCheckAt(now: number, age = 0): string {
  return toInstant(now + Math.min(Math.max(age / 10, MINUTE / 4), HOUR));
}

function saveOutcome(
  { writer, log }: Context,
  id: string,
  outcome: Outcome,
): Promise<MembershipRow> {
  return writer.run(async (trx, now) => {
    const row = found(await membershipById(trx, id));
    if (!row.checkAt) return row;
    const paymentRef = outcome.reference ?? row.paymentRef;
    const isAwaited = row.status === 'pending' && row.userId !== null;

    if (outcome.status === 'pending') {
      return updateMembership(trx, id, {
        checkAt: nextCheckAt(now, ageOf(row, now)),
        ...(isAwaited && { paymentRef, paymentUrl: outcome.url ?? row.paymentUrl }),
      });
    }
    const paid = outcome.status === 'paid';
    if (paid && (!isAwaited || hasTermEnded(row, now))) {
      log.error({ membershipId: id, paymentRef }, 'an online payment came too late: refund it');
    }
    const closed = await updateMembership(trx, id, { checkAt: null });
    if (row.status !== 'pending') return closed;
    const reason = !paid && isAwaited ? outcome.reason : null;
    return settle(trx, now, row, { paid, paymentRef, reason });
  });
}

/** Calls the gateway outside the lock, then stores the outcome. */
async function callGateway(
  context: Context,
  row: MembershipRow,
  call: (gateway: PaymentGateway, order: Order) => Promise<Outcome>,
): Promise<MembershipRow> {
  const { gateway } = context.integrations;
  if (!gateway || !row.checkAt) return row;
  const outcome = await call(gateway, {
    id: row.id,
    amountCents: row.priceCents,
    currency: 'EUR',
    description: row.name,
    returnUrl: `${context.publicUrl()}/memberships?after=payment`,
    reference: row.paymentRef,
  }).catch((error: unknown) => {
    context.log.error({ membershipId: row.id, cause: String(error) }, 'the payment gateway failed');
    return UNKNOWN;
  });
  return saveOutcome(context, row.id, outcome);
}

/** Only the request that made the membership calls this, so no order is charged twice. */
export function charge(
  context: Context,
  row: MembershipRow,
  testCard: TestCard | undefined,
): Promise<MembershipRow> {
  return callGateway(context, row, (gateway, order) =>
    gateway.charge(context.demo ? { ...order, testCard } : order),
  );
}

export function lookUp(context: Context, row: MembershipRow): Promise<MembershipRow> {
  const isOverdue = ageOf(row, context.clock()) >= CHARGE_GRACE_PERIOD;
  return callGateway(
    context,
    row,
    async (gateway, order) =>
      (await gateway.lookUp(order)) ?? (isOverdue ? NEVER_CHARGED : UNKNOWN),
  );
}

/** Settles what a closed browser tab, a gateway's outage or a crash left pending. */
export const pollPendingPayments: Job = {
  name: 'poll pending payments',
  everyMs: 5000,
  async run(context) {
    const due = await context.read((db, now) =>
      db
        .selectFrom('memberships')
        .selectAll()
        .where('checkAt', '<=', toInstant(now))
        .orderBy('checkAt')
        .limit(BATCH_SIZE)
        .execute(),
    );
    await Promise.all(due.map((row) => lookUp(context, row)));
  },
};
