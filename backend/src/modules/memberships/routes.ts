import {
  checkPayment,
  joinMembership,
  renewMembership,
  withdrawMembership,
} from '@fitness/contract';
import { found } from '../../lib/records';
import { idempotentRequestOf } from '../../server/idempotency';
import type { Module } from '../../server/module';
import { deskMembershipRoutes } from './desk-routes';
import { notifyOfEndings } from './end-notice';
import { lookUp, pollPendingPayments } from './online-payment';
import { membershipWithPayment } from './payment-status';
import { checkJoin, checkRenewal, purchase, withdraw } from './purchase';
import { membershipById } from './queries';
import { membershipTypeRoutes } from './type-routes';

export const memberships: Module = {
  routes(routes, context) {
    membershipTypeRoutes(routes);
    deskMembershipRoutes(routes);

    async function assertOwn(id: string, userId: string): Promise<void> {
      const row = await context.read((db) => membershipById(db, id));
      found(row?.userId === userId ? row : undefined);
    }

    routes.add(joinMembership, ({ request, caller: { id: userId }, body }) =>
      purchase(context, {
        userId,
        idempotent: idempotentRequestOf(request),
        testCard: body.testCard,
        check: (trx, now) => checkJoin(trx, now, userId, body),
      }),
    );

    routes.add(renewMembership, ({ request, caller: { id: userId }, body }) =>
      purchase(context, {
        userId,
        idempotent: idempotentRequestOf(request),
        testCard: body.testCard,
        check: (trx, now) => checkRenewal(trx, now, userId, body),
      }),
    );

    routes.add(checkPayment, async ({ caller, params: { id } }) => {
      await assertOwn(id, caller.id);
      await lookUp(context, id);
      return context.read((db, now) => membershipWithPayment(db, now, id));
    });

    routes.add(withdrawMembership, async ({ caller, params: { id } }) => {
      await assertOwn(id, caller.id);
      await withdraw(context, id);
    });
  },
  jobs: [pollPendingPayments, notifyOfEndings],
};
