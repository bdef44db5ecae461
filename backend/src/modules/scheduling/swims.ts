import { editSwim, scheduleSwims } from '@fitness/contract';
import type { Routes } from '../../server/routes';
import { swimById } from '../swim/queries';
import { planEdit, planSeries } from './series';

export function swimSchedulingRoutes(routes: Routes): void {
  routes.staffWrite(scheduleSwims, async ({ trx, now, body }) => {
    const sessions = await trx
      .insertInto('swimSessions')
      .values(planSeries(body, now))
      .returningAll()
      .execute();
    return { sessions: sessions.sort((a, b) => a.startsAt.localeCompare(b.startsAt)) };
  });

  routes.staffWrite(editSwim, async ({ trx, now, params, query: { scope }, body, editable }) => {
    const first = editable(await swimById(trx, params.id));
    const plan = await planEdit(trx, 'swimSessions', first, { scope, edit: body }, now);
    for (const { session, edit } of plan) {
      await trx
        .updateTable('swimSessions')
        .set({ ...edit, version: session.version + 1 })
        .where('id', '=', session.id)
        .execute();
    }
    return { session: await swimById(trx, first.id) };
  });
}
