import {
  type ClassSession,
  editClass,
  getClass,
  getClassReach,
  getTimetable,
  invalid,
  scheduleClasses,
} from '@fitness/contract';
import {
  dayLabel,
  editSessions,
  hasStarted,
  inDublin,
  momentLabel,
  movedStart,
  WEEKDAYS,
  weekdayOf,
  weeklyStarts,
} from '@fitness/rules';
import { newId } from '../../lib/ids';
import { found, instantRange } from '../../lib/records';
import type { Module } from '../../server/context';
import { withLedger } from '../bookings/ledger-store';
import { classTypesOf } from '../class-types/queries';
import { type Push, queuePushes } from '../push/outbox';
import { sessionById, sessionsBetween, sessionsInScope, toSession } from './queries';

function announcement(name: string, first: ClassSession): Push {
  const { date, time } = inDublin(first.startsAt);
  const when = first.seriesId
    ? `${WEEKDAYS[weekdayOf(date)]}s at ${time}, from ${dayLabel(date)}`
    : momentLabel(first.startsAt);
  return {
    topic: 'news',
    title: `New class: ${name}`,
    body: `${when}, with ${first.instructorName}.`,
    path: `/class/${first.id}`,
    expiresAt: first.startsAt,
  };
}

export const classes: Module = {
  routes(routes) {
    routes.cached(getTimetable, async ({ db, now, query }) => {
      const sessions = await sessionsBetween(db, instantRange(query, now));
      return { sessions, classTypes: await classTypesOf(db, sessions) };
    });

    routes.add(getClass, async ({ db, params }) => {
      const session = await sessionById(db, params.id);
      return { session, classType: found((await classTypesOf(db, [session]))[0]) };
    });

    routes.add(getClassReach, async ({ db, now, params, query }) => {
      const sessions = await sessionsInScope(
        db,
        await sessionById(db, params.id),
        query.scope,
        now,
      );
      const { members } = await db
        .selectFrom('bookings')
        .select(({ fn }) => fn.count('userId').distinct().as('members'))
        .where(
          'sessionId',
          'in',
          sessions.map(({ id }) => id),
        )
        .where('status', '<>', 'cancelled')
        .executeTakeFirstOrThrow();
      return { classes: sessions.length, members: Number(members) };
    });

    routes.staffWrite(scheduleClasses, async ({ trx, now, body }) => {
      const { repeatWeeklyUntil, ...details } = body;
      const [type] = await classTypesOf(trx, [details]);
      if (!type?.active) {
        throw invalid({
          classTypeId: type ? 'This class type is withdrawn' : 'No such class type',
        });
      }
      const starts = weeklyStarts(details.startsAt, repeatWeeklyUntil, now);
      const seriesId = starts.length > 1 ? newId() : null;
      const rows = await trx
        .insertInto('classSessions')
        .values(starts.map((startsAt) => ({ id: newId(), seriesId, ...details, startsAt })))
        .returningAll()
        .execute();
      const sessions = rows.map(toSession).sort((a, b) => a.startsAt.localeCompare(b.startsAt));
      const next = sessions.find((session) => !hasStarted(session, now));
      if (next) await queuePushes(trx, [announcement(type.name, next)], now);
      return { sessions };
    });

    routes.staffWrite(editClass, async ({ trx, now, params, query, body, editable }) => {
      const first = editable(await sessionById(trx, params.id));
      const to = body.startsAt ?? first.startsAt;
      const edits = (await sessionsInScope(trx, first, query.scope, now)).map(
        ({ id, startsAt }) => ({
          sessionId: id,
          edit: { ...body, startsAt: movedStart(startsAt, first.startsAt, to, now) },
        }),
      );
      const scope = { wholeSessions: edits.map(({ sessionId }) => sessionId) };
      return withLedger(trx, now, scope, (ledger) => {
        editSessions(ledger, edits);
        return { session: ledger.session(first.id) };
      });
    });
  },
};
