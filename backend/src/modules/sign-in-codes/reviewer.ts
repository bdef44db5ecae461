import { getReviewer, issueReviewerCode, revokeReviewer } from '@fitness/contract';
import { blocksJoining } from '@fitness/rules';
import { addMonths, inDublin, toInstant } from '@fitness/time';
import type { Reader, Transaction } from '../../db/tables';
import { newId } from '../../lib/ids';
import type { Context } from '../../server/context';
import type { Routes } from '../../server/routes';
import { deleteMember } from '../accounts/delete-account';
import { indexMembers } from '../member-index/terms';
import { grant } from '../memberships/desk-commands';
import { currentMembershipsOf } from '../memberships/queries';
import { issueCode, linkBase } from './codes';

// The app stores' reviewers need a code that works again and again. Only this one account has one.

async function reviewerId(db: Reader): Promise<string | undefined> {
  const code = await db
    .selectFrom('signInCodes')
    .select('userId')
    .where('kind', '=', 'reviewer')
    .executeTakeFirst();
  return code?.userId;
}

async function createReviewer(trx: Transaction, now: number): Promise<string> {
  const createdAt = toInstant(now);
  const user = await trx
    .insertInto('users')
    // It counts as signed in, which keeps it out of the links file.
    .values({ id: newId(), name: 'Store reviewer', createdAt, firstSignInAt: createdAt })
    .returningAll()
    .executeTakeFirstOrThrow();
  await indexMembers(trx, [user]);
  return user.id;
}

/** A year of the cheapest type, so that a reviewer can book. */
async function ensureMembership(trx: Transaction, now: number, userId: string): Promise<void> {
  const today = inDublin(now).date;
  const { membership } = await currentMembershipsOf(trx, userId, now);
  const type = await trx
    .selectFrom('membershipTypes')
    .select('id')
    .orderBy('active', 'desc')
    .orderBy('priceCents')
    .executeTakeFirst();
  if (!type || blocksJoining(membership, today)) return;
  await grant(trx, now, userId, { membershipTypeId: type.id, endDate: addMonths(today, 12) });
}

export function reviewerRoutes(routes: Routes, context: Context): void {
  routes.add(getReviewer, async ({ db }) => ({ userId: (await reviewerId(db)) ?? null }));

  routes.staffWrite(issueReviewerCode, async ({ request, trx, now }) => {
    const userId = (await reviewerId(trx)) ?? (await createReviewer(trx, now));
    await ensureMembership(trx, now, userId);
    return {
      response: await issueCode(
        { trx, now, baseUrl: linkBase(context, request) },
        userId,
        'reviewer',
      ),
      log: { action: 'Issued the store reviewers’ code' },
      secret: true,
    };
  });

  routes.staffWrite(revokeReviewer, async ({ trx, now }) => {
    const userId = await reviewerId(trx);
    if (userId) await deleteMember(trx, userId, now);
    return { response: undefined, log: { action: 'Revoked the store reviewers’ account' } };
  });
}
