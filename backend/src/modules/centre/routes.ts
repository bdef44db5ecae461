import { getCentre } from '@fitness/contract';
import type { Module } from '../../server/module';
import { loadCentre } from './queries';

/** Saving the centre can cancel sessions, so that route is in `scheduling`. */
export const centre: Module = {
  routes(routes) {
    routes.cached(getCentre, async ({ db }) => ({ centre: await loadCentre(db) }));
  },
};
