import {
  type ClassSession,
  editClass,
  getClassEditOverlaps,
  getClassReach,
  getNewClassOverlaps,
  invalid,
  scheduleClasses,
} from '@fitness/contract';
import { editSessions, hasStarted } from '@fitness/rules';
import { pluralise } from '@fitness/text';
import { dayLabel, inDublin, momentLabel, WEEKDAYS, weekdayOf } from '@fitness/time';
import { found } from '../../lib/records';
import type { Routes } from '../../server/routes';
import { withLedger } from '../bookings/ledger-store';
import { classTypesOf } from '../class-types/queries';
import { classLogTarget } from '../classes/log';
import { sessionById, toSession } from '../classes/queries';
import { type Push, queuePushes } from '../push/outbox';
import { editAction } from './log';
import { overlapsWith } from './overlaps';
import { planEdit, planSeries } from './series';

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

export function classSchedulingRoutes(routes: Routes): void {
  routes.add(getNewClassOverlaps, ({ db, now, query }) => overlapsWith(db, planSeries(query, now)));

  routes.staffWrite(scheduleClasses, async ({ trx, now, body }) => {
    const [type] = await classTypesOf(trx, [body]);
    if (!type?.active) {
      throw invalid({ classTypeId: type ? 'This class type is withdrawn' : 'No such class type' });
    }
    const rows = await trx
      .insertInto('classSessions')
      .values(planSeries(body, now))
      .returningAll()
      .execute();
    const sessions = rows.map(toSession).sort((a, b) => a.startsAt.localeCompare(b.startsAt));
    const next = sessions.find((session) => !hasStarted(session, now));
    if (next) await queuePushes(trx, [announcement(type.name, next)], now);
    return {
      response: { sessions },
      log: {
        action: `Added ${pluralise(sessions.length, 'class')}`,
        ...(await classLogTarget(trx, found(sessions[0]))),
        after: body,
      },
    };
  });

  routes.add(getClassEditOverlaps, async ({ db, now, params, query: { scope, ...edit } }) => {
    const first = await sessionById(db, params.id);
    const plan = await planEdit(db, 'classSessions', first, { scope, edit }, now);
    return overlapsWith(
      db,
      plan.map((step) => ({ ...step.session, ...step.edit })),
    );
  });

  routes.add(getClassReach, async ({ db, now, params, query: { scope } }) => {
    const first = await sessionById(db, params.id);
    const plan = await planEdit(db, 'classSessions', first, { scope, edit: {} }, now);
    const { members } = await db
      .selectFrom('bookings')
      .select(({ fn }) => fn.count('userId').distinct().as('members'))
      .where(
        'sessionId',
        'in',
        plan.map(({ session }) => session.id),
      )
      .where('status', '<>', 'cancelled')
      .executeTakeFirstOrThrow();
    return { classes: plan.length, members: Number(members) };
  });

  routes.staffWrite(editClass, async ({ trx, now, params, query: { scope }, body, editable }) => {
    const first = editable(await sessionById(trx, params.id));
    const plan = await planEdit(trx, 'classSessions', first, { scope, edit: body }, now);
    const edits = plan.map(({ session, edit }) => ({ sessionId: session.id, edit }));
    const session = await withLedger(
      trx,
      now,
      { wholeSessions: edits.map(({ sessionId }) => sessionId) },
      (ledger) => {
        editSessions(ledger, edits);
        return ledger.session(first.id);
      },
    );
    return {
      response: { session },
      log: {
        action: editAction('class', plan.length, first, session),
        ...(await classLogTarget(trx, first)),
        before: first,
        after: session,
      },
    };
  });
}
