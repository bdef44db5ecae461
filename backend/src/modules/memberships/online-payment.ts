import type { TestCard } from '@fitness/contract';
import { priceLabel } from '@fitness/rules';
import { HOUR, inDublin, MINUTE, toInstant } from '@fitness/time';
import type { Selectable, Updateable } from 'kysely';
import { recordChange } from '../../db/changes';
import { flag, type Reader, type Tables, type Transaction } from '../../db/tables';
import type { Order, Outcome, PaymentGateway } from '../../integrations/payment';
import { found } from '../../lib/records';
import type { Context, Job } from '../../server/context';
import { type MembershipRow, membershipById, updateMembership } from './queries';
import { activate, activateAndNotify, notifyHolder, periodBoughtBy } from './settle';

// A membership has at most one online payment. Both have the same id, which is the order's too.

type PaymentRow = Selectable<Tables['payments']>;

/** Until then, a charge that the gateway has not heard of may still be on its way there. */
const CHARGE_GRACE_PERIOD = 2 * MINUTE;
const BATCH_SIZE = 20;

const NEVER_CHARGED: Outcome = {
  status: 'declined',
  reason: 'The payment could not be started, and nothing was charged',
};

const ageOf = ({ chargedAt }: PaymentRow, now: number): number => now - Date.parse(chargedAt ?? '');

/** Often at first, while the member is likely to be on the payment page, and in the end hourly. */
function nextCheckAt(now: number, age = 0): string {
  return toInstant(now + Math.min(Math.max(age / 10, MINUTE / 4), HOUR));
}

export async function openOnlinePayment(
  trx: Transaction,
  now: number,
  { id, priceCents }: MembershipRow,
): Promise<void> {
  await trx
    .insertInto('payments')
    .values({
      id,
      membershipId: id,
      method: 'online',
      status: 'pending',
      amountCents: priceCents,
      chargedAt: toInstant(now),
      checkAt: nextCheckAt(now),
    })
    .execute();
}

function openPayment(db: Reader, id: string): Promise<(PaymentRow & { name: string }) | undefined> {
  return db
    .selectFrom('payments')
    .innerJoin('memberships', 'memberships.id', 'membershipId')
    .selectAll('payments')
    .select('memberships.name')
    .where('payments.id', '=', id)
    .where('checkAt', 'is not', null)
    .executeTakeFirst();
}

function whyItBoughtNothing({ userId, status }: MembershipRow): string {
  if (!userId) return 'The account had been deleted';
  if (status === 'pending') return 'The term had ended, or was already covered';
  if (status === 'withdrawn') return 'The member had withdrawn this choice';
  return status === 'failed'
    ? 'Reception had recorded it as failed'
    : 'It had been paid for at reception';
}

/** Starts the membership, or returns why the money must go back. */
async function applyPayment(
  trx: Transaction,
  now: number,
  row: MembershipRow,
  isWatched: boolean,
): Promise<string | null> {
  const dates = row.status === 'pending' && (await periodBoughtBy(trx, now, row));
  if (dates) {
    await (isWatched ? activate : activateAndNotify)(trx, now, row, dates);
    return null;
  }
  const body = `Your card payment of ${priceLabel(row.priceCents)} for ${row.name} arrived when it could no longer be used. Reception will refund it.`;
  if (row.status === 'pending') {
    await updateMembership(trx, now, row, { status: 'failed', declineReason: body });
  }
  await notifyHolder(trx, now, row, { title: 'A refund is due to you', body });
  return whyItBoughtNothing(row);
}

/** With no outcome, the gateway has said nothing of the order. */
async function saveOutcome(
  trx: Transaction,
  now: number,
  id: string,
  outcome: Outcome | undefined,
  isWatched: boolean,
): Promise<void> {
  const payment = await openPayment(trx, id);
  if (!payment) return;
  const row = found(await membershipById(trx, id));
  const reference = outcome?.reference ?? payment.reference;
  const change: Updateable<Tables['payments']> = {
    status: outcome?.status,
    confirmed: flag(!!outcome),
    reference,
    checkAt: null,
    url: null,
  };

  if (!outcome || outcome.status === 'pending') {
    change.checkAt = nextCheckAt(now, ageOf(payment, now));
    if (row.userId) {
      change.url = outcome?.url ?? payment.url;
      const isNews = change.url !== payment.url || change.confirmed !== payment.confirmed;
      if (isNews) await recordChange(trx, { account: [row.userId] }, now);
    }
  } else if (outcome.status === 'paid') {
    change.paidOn = inDublin(now).date;
    change.refundReason = await applyPayment(trx, now, row, isWatched);
  } else if (row.status === 'pending') {
    const declineReason = row.userId ? outcome.reason : null;
    await updateMembership(trx, now, row, { status: 'failed', declineReason });
    const body = `${row.name} has not started. You can try again.`;
    if (!isWatched) await notifyHolder(trx, now, row, { title: 'Your payment failed', body });
  }
  await trx.updateTable('payments').set(change).where('id', '=', id).execute();
}

type GatewayCall = (
  gateway: PaymentGateway,
  order: Order,
  payment: PaymentRow,
) => Promise<Outcome | undefined>;

/** Calls the gateway outside the lock, if the payment is still open, then stores the outcome. */
async function callGateway(
  context: Context,
  id: string,
  isWatched: boolean,
  call: GatewayCall,
): Promise<void> {
  const { gateway } = context.integrations;
  const payment = gateway && (await context.read((db) => openPayment(db, id)));
  if (!gateway || !payment) return;
  const order: Order = {
    id,
    amountCents: payment.amountCents,
    currency: 'EUR',
    description: payment.name,
    returnUrl: `${context.publicUrl()}/memberships?after=payment`,
    reference: payment.reference,
  };
  const outcome = await call(gateway, order, payment).catch((error: unknown) => {
    context.log.error({ membershipId: id, cause: String(error) }, 'the payment gateway failed');
    return undefined;
  });
  await context.writer.run((trx, now) => saveOutcome(trx, now, id, outcome, isWatched));
}

/** Only the request that made the membership calls this, so no order is charged twice. */
export function charge(context: Context, id: string, testCard?: TestCard): Promise<void> {
  return callGateway(context, id, true, (gateway, order) =>
    gateway.charge(context.demo ? { ...order, testCard } : order),
  );
}

/** `isWatched` means that the member's app is asking, and will show the result without a notice. */
export function lookUp(context: Context, id: string, isWatched = true): Promise<void> {
  return callGateway(context, id, isWatched, async (gateway, order, payment) => {
    const isOverdue = ageOf(payment, context.clock()) >= CHARGE_GRACE_PERIOD;
    return (await gateway.lookUp(order)) ?? (isOverdue ? NEVER_CHARGED : undefined);
  });
}

/** Settles what a closed browser tab, a gateway's outage or a crash left pending. */
export const pollPendingPayments: Job = {
  name: 'poll pending payments',
  everyMs: 5000,
  async run(context) {
    const due = await context.read((db, now) =>
      db
        .selectFrom('payments')
        .select('id')
        .where('checkAt', '<=', toInstant(now))
        .orderBy('checkAt')
        .limit(BATCH_SIZE)
        .execute(),
    );
    await Promise.all(due.map(({ id }) => lookUp(context, id, false)));
  },
};
