import { getCentre, saveCentre } from '@fitness/contract';
import type { Module } from '../../server/context';
import { CENTRE_ID, toCentre, toDocument } from './document';

export const centre: Module = {
  routes(routes) {
    routes.cached(getCentre, async ({ db }) => {
      const row = await db.selectFrom('centre').selectAll().executeTakeFirst();
      return { centre: row ? toCentre(row) : null };
    });

    routes.staffWrite(saveCentre, async ({ trx, body, editable }) => {
      const current = await trx.selectFrom('centre').selectAll().executeTakeFirst();
      // Version 0 lets the first save, too, refuse to overwrite a colleague's.
      const { version } = editable(current ?? { version: 0 });
      const row = { document: toDocument(body), version: version + 1 };
      await trx
        .insertInto('centre')
        .values({ id: CENTRE_ID, ...row })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
        .execute();
      const after = toCentre(row);
      return {
        response: { centre: after },
        log: {
          action: 'Saved the centre’s details',
          path: '/centre',
          before: current && toCentre(current),
          after,
        },
      };
    });
  },
};
