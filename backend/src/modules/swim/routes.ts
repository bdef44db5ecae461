import {
  editSwim,
  getSwimSession,
  getSwimTimes,
  type SwimSession,
  scheduleSwims,
} from '@fitness/contract';
import { movedStart, toInstant, weeklyStarts } from '@fitness/rules';
import type { Reader } from '../../db/tables';
import { newId } from '../../lib/ids';
import { found, instantRange } from '../../lib/records';
import type { Module } from '../../server/context';

async function swimById(db: Reader, id: string): Promise<SwimSession> {
  return found(
    await db.selectFrom('swimSessions').selectAll().where('id', '=', id).executeTakeFirst(),
    'This swim session is no longer on the timetable',
  );
}

/** The later sessions of a series. Cancelled ones count only after a cancelled one, to restore them. */
async function following(db: Reader, first: SwimSession, now: number): Promise<SwimSession[]> {
  if (!first.seriesId) return [];
  return db
    .selectFrom('swimSessions')
    .selectAll()
    .where('seriesId', '=', first.seriesId)
    .where('startsAt', '>', first.startsAt)
    .where('startsAt', '>', toInstant(now))
    .where('status', 'in', ['scheduled', first.status])
    .execute();
}

export const swim: Module = {
  routes(routes) {
    routes.cached(getSwimTimes, async ({ db, now, query }) => {
      const { from, until } = instantRange(query, now);
      const sessions = await db
        .selectFrom('swimSessions')
        .selectAll()
        .where('startsAt', '>=', from)
        .where('startsAt', '<', until)
        .orderBy('startsAt')
        .orderBy('id')
        .execute();
      return { sessions };
    });

    routes.add(getSwimSession, async ({ db, params }) => ({
      session: await swimById(db, params.id),
    }));

    routes.staffWrite(scheduleSwims, async ({ trx, now, body }) => {
      const { repeatWeeklyUntil, ...details } = body;
      const starts = weeklyStarts(details.startsAt, repeatWeeklyUntil, now);
      const seriesId = starts.length > 1 ? newId() : null;
      const sessions = await trx
        .insertInto('swimSessions')
        .values(starts.map((startsAt) => ({ id: newId(), seriesId, ...details, startsAt })))
        .returningAll()
        .execute();
      return { sessions: sessions.sort((a, b) => a.startsAt.localeCompare(b.startsAt)) };
    });

    routes.staffWrite(editSwim, async ({ trx, now, params, query, body, editable }) => {
      const first = editable(await swimById(trx, params.id));
      const later = query.scope === 'following' ? await following(trx, first, now) : [];
      const to = body.startsAt ?? first.startsAt;
      for (const { id, startsAt, version } of [first, ...later]) {
        await trx
          .updateTable('swimSessions')
          .set({
            ...body,
            startsAt: movedStart(startsAt, first.startsAt, to, now),
            version: version + 1,
          })
          .where('id', '=', id)
          .execute();
      }
      return { session: await swimById(trx, first.id) };
    });
  },
};
