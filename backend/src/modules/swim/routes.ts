import { getSwimSession, getSwimTimes } from '@fitness/contract';
import { instantRange } from '../../lib/records';
import type { Module } from '../../server/context';
import { swimById, swimsBetween } from './queries';

export const swim: Module = {
  routes(routes) {
    routes.cached(getSwimTimes, async ({ db, now, query }) => ({
      sessions: await swimsBetween(db, instantRange(query, now)),
    }));

    routes.add(getSwimSession, async ({ db, params }) => ({
      session: await swimById(db, params.id),
    }));
  },
};
