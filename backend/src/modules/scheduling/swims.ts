import {
  deleteSwim,
  editSwim,
  editSwims,
  extendSwim,
  getSwimExtension,
  getSwimReach,
  type SwimSession,
  scheduleSwims,
} from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { momentLabel } from '@fitness/time';
import type { Insertable } from 'kysely';
import type { Tables, Transaction } from '../../db/tables';
import { newId } from '../../lib/ids';
import { found } from '../../lib/records';
import type { Routes } from '../../server/routes';
import { swimById } from '../swim/queries';
import { editAction, selectionLog } from './log';
import {
  changing,
  idsInScope,
  planExtension,
  planSelection,
  planSeries,
  planSeriesEdit,
  seriesIdFor,
  storedWhere,
} from './series';
import { applySwimSteps } from './steps';

const NOUN = 'swim session';

function swimLogTarget({ id, poolArea, startsAt }: SwimSession): { target: string; path: string } {
  return { target: `${poolArea}, ${momentLabel(startsAt)}`, path: `/swim/${id}` };
}

async function insertSwims(
  trx: Transaction,
  rows: Insertable<Tables['swimSessions']>[],
): Promise<SwimSession[]> {
  const stored = await trx.insertInto('swimSessions').values(rows).returningAll().execute();
  return stored.sort((a, b) => a.startsAt.localeCompare(b.startsAt));
}

export function swimSchedulingRoutes(routes: Routes): void {
  routes.staffWrite(scheduleSwims, async ({ trx, now, body }) => {
    const sessions = await insertSwims(trx, await planSeries(trx, body, now));
    return {
      response: { sessions },
      log: {
        action: `Added ${pluralise(sessions.length, NOUN)}`,
        ...swimLogTarget(found(sessions[0])),
        after: body,
      },
    };
  });

  routes.add(getSwimExtension, ({ db, now, params, query }) =>
    planExtension(db, 'swimSessions', { ...params, ...query }, now),
  );

  routes.staffWrite(extendSwim, async ({ trx, now, params, body }) => {
    const { last, starts } = await planExtension(trx, 'swimSessions', { ...params, ...body }, now);
    const { poolArea, note, durationMin } = last;
    const details = {
      seriesId: await seriesIdFor(trx, 'swimSessions', last),
      poolArea,
      note,
      durationMin,
    };
    const sessions = await insertSwims(
      trx,
      starts.map((startsAt) => ({ id: newId(), ...details, startsAt })),
    );
    return {
      response: { sessions },
      log: {
        action: `Extended a series by ${pluralise(sessions.length, NOUN)}`,
        ...swimLogTarget(found(sessions[0])),
        after: { repeatWeeklyUntil: body.until },
      },
    };
  });

  routes.add(getSwimReach, async ({ db, now, params, query: { scope, ...edit } }) => {
    const { steps, kept } = await planSeriesEdit(
      db,
      'swimSessions',
      { ...params, scope, edit },
      now,
    );
    return { swims: changing(steps).length, kept };
  });

  routes.staffWrite(editSwim, async ({ trx, now, params, query, body, editable }) => {
    const before = editable(await swimById(trx, params.id));
    const request = { ...params, ...query, edit: body };
    const { steps } = await planSeriesEdit(trx, 'swimSessions', request, now);
    await applySwimSteps(trx, steps);
    const after = await swimById(trx, params.id);
    return {
      response: { session: after },
      log: {
        action: editAction(NOUN, changing(steps).length, before, after),
        ...swimLogTarget(before),
        before,
        after,
      },
    };
  });

  routes.staffWrite(editSwims, async ({ trx, body: { ids, ...edit } }) => {
    const steps = await planSelection(trx, 'swimSessions', { ids, edit });
    await applySwimSteps(trx, steps);
    const before = steps.map(({ session }) => session);
    const after = await storedWhere(trx, 'swimSessions', 'id', ids);
    return {
      response: { sessions: after.filter(({ id }) => before.some((each) => each.id === id)) },
      log: selectionLog(NOUN, before, ({ poolArea }) => poolArea, edit),
    };
  });

  routes.staffWrite(deleteSwim, async ({ trx, params, query, editable }) => {
    const first = editable(await swimById(trx, params.id));
    const ids = await idsInScope(trx, 'swimSessions', first.id, query.scope);
    await trx.deleteFrom('swimSessions').where('id', 'in', ids).execute();
    const { target } = swimLogTarget(first);
    return {
      response: { deleted: ids.length },
      log: { action: `Deleted ${pluralise(ids.length, NOUN)}`, target, before: first },
    };
  });
}
