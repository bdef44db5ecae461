import { getClassMessageReach, sendClassMessage } from '@fitness/contract';
import { endOf } from '@fitness/rules';
import { DAY, toInstant } from '@fitness/time';
import type { Reader } from '../../db/tables';
import type { Module } from '../../server/module';
import { classLogTarget } from '../classes/log';
import { sessionById } from '../classes/queries';
import { notifyMembers } from '../notices/notify';
import { memberReachOf } from '../push/member-reach';

async function recipientsOf(db: Reader, sessionId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('bookings')
    .select('userId')
    .distinct()
    .where('sessionId', '=', sessionId)
    .where((eb) => eb('status', '<>', 'cancelled').or('cancelledFrom', 'is not', null))
    .execute();
  return rows.map(({ userId }) => userId);
}

export const classMessages: Module = {
  routes(routes, { integrations }) {
    routes.add(getClassMessageReach, async ({ db, params }) => {
      const { id } = await sessionById(db, params.id);
      return { reach: await memberReachOf(db, await recipientsOf(db, id), integrations) };
    });

    routes.staffWrite(sendClassMessage, async ({ trx, now, params, body }) => {
      const session = await sessionById(trx, params.id);
      const userIds = await recipientsOf(trx, session.id);
      const logTarget = await classLogTarget(trx, session);
      const notice = {
        kind: 'message',
        title: logTarget.target,
        body: body.body,
        sessionId: session.id,
        expiresAt: toInstant(Math.max(endOf(session), now + DAY)),
      } as const;
      await notifyMembers(
        trx,
        userIds.map((userId) => ({ ...notice, userId })),
        now,
      );
      return {
        response: { reach: await memberReachOf(trx, userIds, integrations) },
        log: { action: 'Messaged a class', ...logTarget, after: body },
      };
    });
  },
};
