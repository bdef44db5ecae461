import type { Module } from '../../server/context';
import { classSchedulingRoutes } from './classes';
import { swimSchedulingRoutes } from './swims';

/** Staff's changes to the timetable. */
export const scheduling: Module = {
  routes(routes) {
    classSchedulingRoutes(routes);
    swimSchedulingRoutes(routes);
  },
};
