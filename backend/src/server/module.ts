import type { FastifyInstance } from 'fastify';
import type { Context, Job } from './context';
import type { Routes } from './routes';

/** One domain's part of the server. */
export interface Module {
  routes?(routes: Routes, context: Context): void;
  /** For addresses that others fix, outside `/api`. */
  rootRoutes?(root: FastifyInstance, context: Context): void;
  jobs?: Job[];
}
