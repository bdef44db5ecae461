import {
  type ClassSession,
  deleteClass,
  extendClass,
  getClassExtension,
  getNewClassOverlaps,
  HttpError,
  invalid,
  scheduleClasses,
} from '@fitness/contract';
import { pluralise } from '@fitness/text';
import { momentLabel } from '@fitness/time';
import type { Insertable } from 'kysely';
import type { Reader, Tables, Transaction } from '../../db/tables';
import { newId } from '../../lib/ids';
import { found } from '../../lib/records';
import type { Routes } from '../../server/routes';
import { classTypesOf } from '../class-types/queries';
import { classLogTarget } from '../classes/log';
import { sessionById, toSession } from '../classes/queries';
import { recallPushes } from '../push/outbox';
import { markNew } from './new-classes';
import { overlapsWith } from './overlaps';
import { idsInScope, planExtension, planSeries, seriesIdFor } from './series';

async function checkType(db: Reader, classTypeId: string, field: string): Promise<void> {
  const [type] = await classTypesOf(db, [{ classTypeId }]);
  if (type?.active) return;
  throw invalid({ [field]: type ? 'This class type is withdrawn' : 'No such class type' });
}

async function insertClasses(
  trx: Transaction,
  rows: Insertable<Tables['classSessions']>[],
): Promise<ClassSession[]> {
  const stored = await trx.insertInto('classSessions').values(rows).returningAll().execute();
  return stored.map(toSession).sort((a, b) => a.startsAt.localeCompare(b.startsAt));
}

/** Putting classes on the timetable, and taking off those that should never have been there. */
export function classSchedulingRoutes(routes: Routes): void {
  routes.add(getNewClassOverlaps, async ({ db, now, query }) =>
    overlapsWith(db, await planSeries(db, query, now)),
  );

  routes.staffWrite(scheduleClasses, async ({ trx, now, body: { announce, ...body } }) => {
    await checkType(trx, body.classTypeId, 'classTypeId');
    const sessions = await insertClasses(trx, await planSeries(trx, body, now));
    if (announce !== false)
      await markNew(
        trx,
        sessions.map(({ id }) => id),
        now,
      );
    return {
      response: { sessions },
      log: {
        action: `Added ${pluralise(sessions.length, 'class')}`,
        ...(await classLogTarget(trx, found(sessions[0]))),
        after: body,
      },
    };
  });

  routes.add(getClassExtension, async ({ db, now, params, query }) => {
    const { last, starts, skipped } = await planExtension(
      db,
      'classSessions',
      { ...params, ...query },
      now,
    );
    await checkType(db, last.classTypeId, 'until');
    const { room, durationMin } = last;
    const placements = starts.map((startsAt) => ({ id: newId(), room, durationMin, startsAt }));
    return { starts, skipped, overlaps: await overlapsWith(db, placements) };
  });

  routes.staffWrite(extendClass, async ({ trx, now, params, body }) => {
    const { last, starts } = await planExtension(trx, 'classSessions', { ...params, ...body }, now);
    const { classTypeId, instructorName, room, durationMin, capacity } = last;
    await checkType(trx, classTypeId, 'until');
    const seriesId = await seriesIdFor(trx, 'classSessions', last);
    const details = { classTypeId, seriesId, instructorName, room, durationMin, capacity };
    const sessions = await insertClasses(
      trx,
      starts.map((startsAt) => ({ id: newId(), ...details, startsAt })),
    );
    return {
      response: { sessions },
      log: {
        action: `Extended a series by ${pluralise(sessions.length, 'class')}`,
        ...(await classLogTarget(trx, found(sessions[0]))),
        after: { repeatWeeklyUntil: body.until },
      },
    };
  });

  routes.staffWrite(deleteClass, async ({ trx, params, query, editable }) => {
    const first = editable(await sessionById(trx, params.id));
    const ids = await idsInScope(trx, 'classSessions', first.id, query.scope);
    const booked = await trx
      .selectFrom('bookings')
      .select('startsAt')
      .where('sessionId', 'in', ids)
      .orderBy('startsAt')
      .limit(1)
      .executeTakeFirst();
    if (booked) {
      throw new HttpError(
        'session_booked',
        `The class on ${momentLabel(booked.startsAt)} has had a booking, so it cannot be deleted`,
      );
    }
    const { target } = await classLogTarget(trx, first);
    await trx.deleteFrom('classSessions').where('id', 'in', ids).execute();
    await recallPushes(trx, ids);
    return {
      response: { deleted: ids.length },
      log: { action: `Deleted ${pluralise(ids.length, 'class')}`, target, before: first },
    };
  });
}
