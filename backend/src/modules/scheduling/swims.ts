import { editSwim, type SwimSession, scheduleSwims } from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { momentLabel } from '@fitness/time';
import { found } from '../../lib/records';
import type { Routes } from '../../server/routes';
import { swimById } from '../swim/queries';
import { editAction } from './log';
import { planEdit, planSeries } from './series';

function swimLogTarget({ id, poolArea, startsAt }: SwimSession): { target: string; path: string } {
  return { target: `${poolArea}, ${momentLabel(startsAt)}`, path: `/swim/${id}` };
}

export function swimSchedulingRoutes(routes: Routes): void {
  routes.staffWrite(scheduleSwims, async ({ trx, now, body }) => {
    const sessions = await trx
      .insertInto('swimSessions')
      .values(planSeries(body, now))
      .returningAll()
      .execute();
    sessions.sort((a, b) => a.startsAt.localeCompare(b.startsAt));
    return {
      response: { sessions },
      log: {
        action: `Added ${pluralise(sessions.length, 'swim session')}`,
        ...swimLogTarget(found(sessions[0])),
        after: body,
      },
    };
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
    const after = await swimById(trx, first.id);
    return {
      response: { session: after },
      log: {
        action: editAction('swim session', plan.length, first, after),
        ...swimLogTarget(first),
        before: first,
        after,
      },
    };
  });
}
