import {
  HttpError,
  invalid,
  type JoinRequest,
  type MembershipWithPayment,
} from '@fitness/contract';
import { birthDateProblem, isOnSale, priceLabel } from '@fitness/rules';
import { inDublin, toInstant } from '@fitness/time';
import type { Transaction } from '../../db/tables';
import { newId } from '../../lib/ids';
import { readPhone } from '../../lib/phone';
import { found } from '../../lib/records';
import type { Context } from '../../server/context';
import { IdempotencyStore, type IdempotentRequest } from '../../server/idempotency';
import { indexMembers } from '../member-index/terms';
import { charge, lookUp, nextCheckAt } from './online-payment';
import {
  currentMembershipsOf,
  type MembershipRow,
  membershipById,
  membershipTypeById,
  toMembershipWithPayment,
} from './queries';
import { settle } from './settle';

type Details = Pick<JoinRequest, 'name' | 'dateOfBirth' | 'phone'>;

function validateDetails({ name, dateOfBirth, phone }: JoinRequest, today: string): Details {
  const parsed = readPhone(phone.normalize('NFKC'));
  const dateProblem = birthDateProblem(dateOfBirth, today);
  if ('phone' in parsed && !dateProblem) return { name, dateOfBirth, phone: parsed.phone };
  throw invalid({
    ...(dateProblem && { dateOfBirth: dateProblem }),
    ...('problem' in parsed && { phone: parsed.problem }),
  });
}

async function assertCanJoin(trx: Transaction, userId: string, now: number): Promise<void> {
  const { membership } = await currentMembershipsOf(trx, userId, now);
  if (membership?.status === 'pending') {
    throw new HttpError(
      'membership_exists',
      'You already have a membership waiting to be paid for',
    );
  }
  if (membership?.status === 'active') throw new HttpError('membership_exists');
}

async function createMembership(
  trx: Transaction,
  now: number,
  userId: string,
  request: JoinRequest,
  hasGateway: boolean,
): Promise<MembershipRow> {
  const today = inDublin(now).date;
  const updated = await trx
    .updateTable('users')
    .set(validateDetails(request, today))
    .where('id', '=', userId)
    .returningAll()
    .execute();
  await indexMembers(trx, updated);
  await assertCanJoin(trx, userId, now);

  const type = await membershipTypeById(trx, request.membershipTypeId);
  if (!type || !isOnSale(type, today)) {
    throw new HttpError('not_found', 'This membership is no longer on sale');
  }
  const { priceCents } = type;
  if ((request.priceCents ?? priceCents) !== priceCents) {
    const message = `The price is now ${priceLabel(priceCents)}. Nothing was charged`;
    throw new HttpError('edit_conflict', message);
  }

  const row = await trx
    .insertInto('memberships')
    .values({
      id: newId(),
      userId,
      membershipTypeId: type.id,
      name: type.name,
      priceCents,
      period: type.period,
      termEnd: type.endDate,
      status: 'pending',
      ...(hasGateway && priceCents > 0 && { chargedAt: toInstant(now), checkAt: nextCheckAt(now) }),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return priceCents > 0 ? row : settle(trx, now, row, { paid: true, paymentRef: null });
}

/** Commits the pending membership, charges outside the lock, then settles. A repeat charges nothing. */
export async function join(
  context: Context,
  userId: string,
  request: JoinRequest,
  idempotent: IdempotentRequest | undefined,
): Promise<MembershipWithPayment> {
  const { row, isRepeat } = await context.writer.run(async (trx, now) => {
    const store = await IdempotencyStore.load<string>(trx, [idempotent]);
    const earlier = store.earlier(idempotent);
    if (earlier) return { row: found(await membershipById(trx, earlier)), isRepeat: true };

    const row = await createMembership(
      trx,
      now,
      userId,
      request,
      context.integrations.gateway !== undefined,
    );
    store.record(idempotent, row.id);
    await store.save(trx, now);
    return { row, isRepeat: false };
  });
  const latest = await (isRepeat ? lookUp(context, row) : charge(context, row, request.testCard));
  return toMembershipWithPayment(latest, context.clock());
}
