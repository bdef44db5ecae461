import {
  HttpError,
  invalid,
  type JoinRequest,
  type MembershipChoice,
  type MembershipType,
  type MembershipWithPayment,
  type TestCard,
} from '@fitness/contract';
import { birthDateProblem, isOnSale, nextPeriod, priceLabel, renewalProblem } from '@fitness/rules';
import { dateLabel, inDublin } from '@fitness/time';
import { recordChange } from '../../db/changes';
import type { Transaction } from '../../db/tables';
import { newId } from '../../lib/ids';
import { readPhone } from '../../lib/phone';
import { found } from '../../lib/records';
import type { Context } from '../../server/context';
import { IdempotencyStore, type IdempotentRequest } from '../../server/idempotency';
import { indexMembers } from '../member-index/terms';
import { charge, lookUp, openOnlinePayment } from './online-payment';
import { membershipWithPayment } from './payment-status';
import {
  currentMembershipsOf,
  type MembershipRow,
  membershipById,
  membershipTypeById,
  updateMembership,
} from './queries';
import { activate, periodBoughtBy } from './settle';

type Details = Pick<JoinRequest, 'name' | 'dateOfBirth' | 'phone'>;

function validateDetails({ name, dateOfBirth, phone }: Details, today: string): Details {
  const parsed = readPhone(phone.normalize('NFKC'));
  const dateProblem = birthDateProblem(dateOfBirth, today);
  if ('phone' in parsed && !dateProblem) return { name, dateOfBirth, phone: parsed.phone };
  throw invalid({
    ...(dateProblem && { dateOfBirth: dateProblem }),
    ...('problem' in parsed && { phone: parsed.problem }),
  });
}

/** Stores a membership with the type's name, price and terms as they are now. */
export async function insertPending(
  trx: Transaction,
  userId: string,
  { id: membershipTypeId, name, priceCents, period, endDate: termEnd }: MembershipType,
  source: 'member' | 'desk',
): Promise<MembershipRow> {
  const id = newId();
  const terms = { membershipTypeId, name, priceCents, period, termEnd };
  await trx
    .insertInto('memberships')
    .values({ id, userId, ...terms, source, status: 'pending' })
    .execute();
  return found(await membershipById(trx, id));
}

/** The chosen type, if it is on sale and the payer would get what they were shown. */
async function typeAsShown(
  trx: Transaction,
  now: number,
  userId: string,
  choice: MembershipChoice,
): Promise<MembershipType> {
  const today = inDublin(now).date;
  const type = await membershipTypeById(trx, choice.membershipTypeId);
  if (!type || !isOnSale(type, today)) {
    throw new HttpError('not_found', 'This membership is no longer on sale');
  }
  if ((choice.priceCents ?? type.priceCents) !== type.priceCents) {
    const message = `The price is now ${priceLabel(type.priceCents)}. Nothing was charged`;
    throw new HttpError('edit_conflict', message);
  }
  const period = nextPeriod(type, await currentMembershipsOf(trx, userId, now), today);
  if (!period) {
    throw new HttpError(
      'renewal_not_allowed',
      `${type.name} would end no later than the membership already held`,
    );
  }
  if (period.endDate < (choice.endDate ?? '')) {
    const message = `It would now end on ${dateLabel(period.endDate)}. Nothing was charged`;
    throw new HttpError('edit_conflict', message);
  }
  return type;
}

/** Saves the member's details, and returns the type that they may join. */
export async function checkJoin(
  trx: Transaction,
  now: number,
  userId: string,
  request: JoinRequest,
): Promise<MembershipType> {
  const updated = await trx
    .updateTable('users')
    .set(validateDetails(request, inDublin(now).date))
    .where('id', '=', userId)
    .returningAll()
    .execute();
  await indexMembers(trx, updated);

  const { membership } = await currentMembershipsOf(trx, userId, now);
  if (membership?.status === 'pending') {
    throw new HttpError(
      'membership_exists',
      'You already have a membership waiting to be paid for',
    );
  }
  if (membership?.status === 'active') throw new HttpError('membership_exists');
  return typeAsShown(trx, now, userId, request);
}

/** Returns the type that the member may renew with. */
export async function checkRenewal(
  trx: Transaction,
  now: number,
  userId: string,
  choice: MembershipChoice,
): Promise<MembershipType> {
  const held = await currentMembershipsOf(trx, userId, now);
  const problem = renewalProblem(held, inDublin(now).date);
  if (problem) throw new HttpError('renewal_not_allowed', problem);
  return typeAsShown(trx, now, userId, choice);
}

interface Purchase {
  userId: string;
  idempotent: IdempotentRequest | undefined;
  testCard: TestCard | undefined;
  /** Throws unless the member may buy the type that it returns. */
  check(trx: Transaction, now: number): Promise<MembershipType>;
}

/** Commits the pending membership, charges outside the lock, then settles. A repeat charges nothing. */
export async function purchase(
  context: Context,
  { userId, idempotent, testCard, check }: Purchase,
): Promise<MembershipWithPayment> {
  const { id, isRepeat } = await context.writer.run(async (trx, now) => {
    const store = await IdempotencyStore.load<string>(trx, [idempotent]);
    const earlier = store.earlier(idempotent);
    if (earlier) return { id: earlier, isRepeat: true };

    const row = await insertPending(trx, userId, await check(trx, now), 'member');
    if (row.priceCents === 0) {
      await activate(trx, now, row, found(await periodBoughtBy(trx, now, row)));
    } else if (context.integrations.gateway) {
      await openOnlinePayment(trx, now, row);
    }
    await recordChange(trx, { account: [userId] }, now);
    store.record(idempotent, row.id);
    await store.save(trx, now);
    return { id: row.id, isRepeat: false };
  });
  await (isRepeat ? lookUp(context, id) : charge(context, id, testCard));
  return context.read((db, now) => membershipWithPayment(db, now, id));
}

/** An online payment that completes after this is listed as a refund due. */
export async function withdraw(context: Context, id: string): Promise<void> {
  await lookUp(context, id);
  await context.writer.run(async (trx, now) => {
    const row = found(await membershipById(trx, id));
    if (!['pending', 'failed', 'withdrawn'].includes(row.status)) {
      throw new HttpError('payment_settled', 'This membership has been paid for');
    }
    await updateMembership(trx, now, row, { status: 'withdrawn' });
  });
}
