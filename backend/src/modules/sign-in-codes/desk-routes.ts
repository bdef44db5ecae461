import { endSignIns, getSignIns, issueSignInCode } from '@fitness/contract';
import { toInstant } from '@fitness/time';
import type { Context } from '../../server/context';
import type { Routes } from '../../server/routes';
import { endAllSignIns } from '../accounts/tokens';
import { memberById } from '../member-index/lookup';
import { notifyMembers } from '../notices/notify';
import { issueCode, linkBase, unusedStaffCodes } from './codes';

export function deskSignInRoutes(routes: Routes, context: Context): void {
  routes.add(getSignIns, async ({ db, now, params }) => {
    const { id, appleSub, firstSignInAt } = await memberById(db, params.id);
    const signIns = await db
      .selectFrom('signIns')
      .select('expiresAt')
      .where('userId', '=', id)
      .where('expiresAt', '>', toInstant(now))
      .execute();
    const code = await unusedStaffCodes(db, now)
      .select('expiresAt')
      .where('userId', '=', id)
      .executeTakeFirst();
    const codeExpiresAt = code?.expiresAt ?? null;
    return { signIns: signIns.length, hasApple: appleSub !== null, firstSignInAt, codeExpiresAt };
  });

  routes.staffWrite(issueSignInCode, async ({ request, trx, now, params }) => {
    const { id: userId, firstSignInAt } = await memberById(trx, params.id);
    if (firstSignInAt) {
      const title = 'Reception issued a sign-in code for your account';
      const body = 'If you did not ask for one, tell reception, who can cancel it.';
      await notifyMembers(trx, [{ userId, kind: 'account', title, body }], now);
    }
    return {
      response: await issueCode({ trx, now, baseUrl: linkBase(context, request) }, userId, 'staff'),
      log: { action: 'Issued a sign-in code', userId },
      secret: true,
    };
  });

  routes.staffWrite(endSignIns, async ({ trx, now, params }) => {
    const { id: userId } = await memberById(trx, params.id);
    await endAllSignIns(trx, userId, now);
    return { response: undefined, log: { action: 'Ended all sign-ins', userId } };
  });
}
