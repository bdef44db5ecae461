import {
  findMembers,
  getClassEditOverlaps,
  getMember,
  getNewClassOverlaps,
  getStaffKey,
  listStaffWrites,
  STAFF_WRITES_A_PAGE,
} from '@fitness/contract';
import { movedStart, weeklyStarts } from '@fitness/rules';
import { found } from '../../lib/records';
import type { Module } from '../../server/context';
import { sessionById, sessionsInScope } from '../classes/queries';
import { membersById, searchMembers } from './members';
import { overlapsWith } from './overlaps';

export const staff: Module = {
  routes(routes) {
    routes.add(getStaffKey, async ({ caller }) => ({ name: caller.name }));

    routes.add(listStaffWrites, async ({ db, query: { before } }) => {
      const newestFirst = db.selectFrom('staffWrites').selectAll().orderBy('id', 'desc');
      const rows = await (before ? newestFirst.where('id', '<', before) : newestFirst)
        .limit(STAFF_WRITES_A_PAGE + 1)
        .execute();
      const writes = rows.slice(0, STAFF_WRITES_A_PAGE);
      return { writes, next: (rows.length > writes.length && writes.at(-1)?.id) || null };
    });

    routes.add(findMembers, ({ db, now, query }) => searchMembers(db, query.q, now));

    routes.add(getMember, async ({ db, now, params }) => ({
      member: found((await membersById(db, [params.id], now))[0], 'There is no such member'),
    }));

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
