import { checkPayment, joinMembership, recordPayment } from '@fitness/contract';
import { found } from '../../lib/records';
import type { Module } from '../../server/context';
import { idempotentRequestOf } from '../../server/idempotency';
import { join } from './join';
import { lookUp, pollPendingPayments } from './online-payment';
import { membershipById, toMembership, toMembershipWithPayment } from './queries';
import { settleAtReception } from './settle';
import { membershipTypeRoutes } from './type-routes';

export const memberships: Module = {
  routes(routes, context) {
    membershipTypeRoutes(routes);

    routes.add(joinMembership, ({ request, caller, body }) =>
      join(context, caller.id, body, idempotentRequestOf(request)),
    );

    routes.add(checkPayment, async ({ caller, params }) => {
      const row = await context.read((db) => membershipById(db, params.id));
      const own = found(row?.userId === caller.id ? row : undefined);
      return toMembershipWithPayment(await lookUp(context, own), context.clock());
    });

    routes.staffWrite(recordPayment, async ({ trx, now, params, body }) => {
      const before = found(await membershipById(trx, params.id));
      const row = await settleAtReception(trx, now, before, {
        paid: body.outcome === 'paid',
        paymentRef: body.paymentRef ?? null,
      });
      return {
        response: { membership: toMembership(row, now) },
        log: {
          action: body.outcome === 'paid' ? 'Recorded a payment' : 'Recorded a failed payment',
          target: row.name,
          userId: row.userId,
          before,
          after: row,
        },
      };
    });
  },
  jobs: [pollPendingPayments],
};
