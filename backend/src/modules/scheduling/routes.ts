import type { Module } from '../../server/module';
import { classEditRoutes } from './class-edits';
import { classSchedulingRoutes } from './classes';
import { closureRoutes } from './closures';
import { announceNewClasses } from './new-classes';
import { swimSchedulingRoutes } from './swims';

/** Staff's changes to the timetable, and to the opening hours that it must fit. */
export const scheduling: Module = {
  routes(routes, context) {
    classSchedulingRoutes(routes);
    classEditRoutes(routes, context);
    swimSchedulingRoutes(routes);
    closureRoutes(routes, context);
  },
  jobs: [announceNewClasses],
};
