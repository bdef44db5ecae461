import type { MembershipWithPayment, Payment } from '@fitness/contract';
import { priceLabel } from '@fitness/rules';
import type { Reader } from '../../db/tables';
import { found } from '../../lib/records';
import { type MembershipRow, membershipById, toMembership } from './queries';

async function pendingPayment(db: Reader, row: MembershipRow): Promise<Omit<Payment, 'status'>> {
  const online = await db
    .selectFrom('payments')
    .select(['url', 'confirmed'])
    .where('id', '=', row.id)
    .executeTakeFirst();
  if (!online) {
    return {
      message: `Pay ${priceLabel(row.priceCents)} by card at reception to start it`,
      url: null,
    };
  }
  const { url, confirmed } = online;
  if (!confirmed) {
    const message =
      'The card payment service has not answered, so we can’t tell yet whether you were charged. Reception can help, and can take your payment instead';
    return { message, url };
  }
  const message = url
    ? 'Finish paying on the card payment page'
    : 'Your payment is being confirmed. There is no need to pay again';
  return { message, url };
}

async function paymentOf(db: Reader, row: MembershipRow): Promise<Payment> {
  switch (row.status) {
    case 'pending':
      return { status: 'pending', ...(await pendingPayment(db, row)) };
    case 'failed':
      return {
        status: 'declined',
        message: row.declineReason ?? 'The payment was declined',
        url: null,
      };
    case 'withdrawn':
      return { status: 'declined', message: 'You withdrew this choice', url: null };
    default:
      return { status: 'paid', message: 'Your membership is paid for', url: null };
  }
}

/** A membership, and how its payment stands, in words for its member. */
export async function membershipWithPayment(
  db: Reader,
  now: number,
  id: string,
): Promise<MembershipWithPayment> {
  const row = found(await membershipById(db, id));
  return { membership: toMembership(row, now), payment: await paymentOf(db, row) };
}
