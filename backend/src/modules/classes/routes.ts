import { getClass, getTimetable } from '@fitness/contract';
import { found, instantRange } from '../../lib/records';
import type { Module } from '../../server/module';
import { classTypesOf } from '../class-types/queries';
import { sessionById, sessionsBetween } from './queries';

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
  },
};
