import { getSwimSession, getSwimTimes } from '@fitness/contract';
import { endOf } from '@fitness/rules';
import { DAY, toInstant } from '@fitness/time';
import { instantRange } from '../../lib/records';
import type { Module } from '../../server/module';
import { swimById, swimsBetween } from './queries';

export const swim: Module = {
  routes(routes) {
    routes.cached(getSwimTimes, async ({ db, now, query }) => {
      const { from, until } = instantRange(query, now);
      // No swim lasts more than a day.
      const earliest = query.from ? from : toInstant(Date.parse(from) - DAY);
      const sessions = await swimsBetween(db, { from: earliest, until });
      return { sessions: sessions.filter((session) => endOf(session) > Date.parse(from)) };
    });

    routes.add(getSwimSession, async ({ db, params }) => ({
      session: await swimById(db, params.id),
    }));
  },
};
