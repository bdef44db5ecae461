import { getClassEditOverlaps, getNewClassOverlaps } from '@fitness/contract';
import { movedStart, weeklyStarts } from '@fitness/rules';
import type { Module } from '../../server/context';
import { sessionById, sessionsInScope } from '../classes/queries';
import { overlapsWith } from './overlaps';

export const scheduling: Module = {
  routes(routes) {
    routes.add(getNewClassOverlaps, ({ db, now, query }) =>
      overlapsWith(
        db,
        weeklyStarts(query.startsAt, query.repeatWeeklyUntil, now).map((startsAt) => ({
          ...query,
          startsAt,
        })),
      ),
    );

    routes.add(getClassEditOverlaps, async ({ db, now, params, query: { scope, ...edit } }) => {
      const first = await sessionById(db, params.id);
      const to = edit.startsAt ?? first.startsAt;
      const sessions = await sessionsInScope(db, first, scope, now);
      return overlapsWith(
        db,
        sessions.map((session) => ({
          ...session,
          ...edit,
          startsAt: movedStart(session.startsAt, first.startsAt, to, now),
        })),
      );
    });
  },
};
