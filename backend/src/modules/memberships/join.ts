import { type Application, HttpError, invalid, type Joining } from '@fitness/contract';
import {
  birthDateProblem,
  blocksJoining,
  inDublin,
  isOnSale,
  priceLabel,
  toInstant,
} from '@fitness/rules';
import type { Transaction } from '../../db/tables';
import { newId } from '../../lib/ids';
import { readPhone } from '../../lib/phone';
import { found } from '../../lib/records';
import type { Context } from '../../server/context';
import { IdempotencyStore, type IdempotentRequest } from '../../server/idempotency';
import { indexMembers } from '../member-index/terms';
import { charge, lookUp, nextCheck } from './online-payment';
import { type MembershipRow, membershipById, toJoining } from './rows';
import { settle } from './settle';
import { membershipTypeById } from './types';

type Details = Pick<Application, 'name' | 'dateOfBirth' | 'phone'>;

function detailsOf({ name, dateOfBirth, phone }: Application, today: string): Details {
  const reading = readPhone(phone.normalize('NFKC'));
  const unborn = birthDateProblem(dateOfBirth, today);
  if ('phone' in reading && !unborn) return { name, dateOfBirth, phone: reading.phone };
  throw invalid({
    ...(unborn && { dateOfBirth: unborn }),
    ...('problem' in reading && { phone: reading.problem }),
  });
}

async function refuseDuplicate(trx: Transaction, userId: string, today: string): Promise<void> {
  const held = await trx
    .selectFrom('memberships')
    .select(['status', 'endDate'])
    .where('userId', '=', userId)
    .execute();
  const blocker = held.find((membership) => blocksJoining(membership, today));
  if (blocker?.status === 'pending') {
    throw new HttpError(
      'membership_exists',
      'You already have a membership waiting to be paid for',
    );
  }
  if (blocker) throw new HttpError('membership_exists');
}

async function enrol(
  trx: Transaction,
  now: number,
  userId: string,
  application: Application,
  hasGateway: boolean,
): Promise<MembershipRow> {
  const today = inDublin(now).date;
  const updated = await trx
    .updateTable('users')
    .set(detailsOf(application, today))
    .where('id', '=', userId)
    .returningAll()
    .execute();
  await indexMembers(trx, updated);
  await refuseDuplicate(trx, userId, today);

  const type = await membershipTypeById(trx, application.membershipTypeId);
  if (!type || !isOnSale(type, today)) {
    throw new HttpError('not_found', 'This membership is no longer on sale');
  }
  const { priceCents } = type;
  if ((application.priceCents ?? priceCents) !== priceCents) {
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
      ...(hasGateway && priceCents > 0 && { chargedAt: toInstant(now), checkAt: nextCheck(now) }),
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  return priceCents > 0 ? row : settle(trx, now, row, { paid: true, paymentRef: null });
}

/** Commits the pending membership, charges outside the lock, then settles. A repeat only looks. */
export async function join(
  context: Context,
  userId: string,
  application: Application,
  intent: IdempotentRequest | undefined,
): Promise<Joining> {
  const { row, isRepeat } = await context.writer.run(async (trx, now) => {
    const answers = await IdempotencyStore.load<string>(trx, [intent]);
    const earlier = answers.earlier(intent);
    if (earlier) return { row: found(await membershipById(trx, earlier)), isRepeat: true };

    const row = await enrol(
      trx,
      now,
      userId,
      application,
      context.integrations.gateway !== undefined,
    );
    answers.record(intent, row.id);
    await answers.save(trx, now);
    return { row, isRepeat: false };
  });
  const latest = await (isRepeat
    ? lookUp(context, row)
    : charge(context, row, application.testCard));
  return toJoining(latest, context.clock());
}
