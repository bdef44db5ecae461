import { addClassType, editClassType, listClassTypes } from '@fitness/contract';
import { flag } from '../../db/tables';
import { newId } from '../../lib/ids';
import { withActive } from '../../lib/records';
import type { Module } from '../../server/context';

export const classTypes: Module = {
  routes(routes) {
    routes.add(listClassTypes, async ({ db }) => {
      const rows = await db.selectFrom('classTypes').selectAll().execute();
      return {
        classTypes: rows.map(withActive).sort((a, b) => a.name.localeCompare(b.name, 'en-IE')),
      };
    });

    routes.staffWrite(addClassType, async ({ trx, body }) => {
      const row = await trx
        .insertInto('classTypes')
        .values({ id: newId(), ...body, active: flag(body.active) })
        .returningAll()
        .executeTakeFirstOrThrow();
      return { classType: withActive(row) };
    });

    routes.staffWrite(editClassType, async ({ trx, params, body, editable }) => {
      const { id, version } = editable(
        await trx
          .selectFrom('classTypes')
          .selectAll()
          .where('id', '=', params.id)
          .executeTakeFirst(),
      );
      const row = await trx
        .updateTable('classTypes')
        .set({ ...body, active: flag(body.active), version: version + 1 })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
      return { classType: withActive(row) };
    });
  },
};
