import type { AddressInfo } from 'node:net';
import { HttpError } from '@fitness/contract';
import fastify, { type FastifyInstance } from 'fastify';
import type { Database } from './db/database';
import { vacuumIfRequested } from './db/vacuum';
import { Writer } from './db/writer';
import type { Integrations } from './integrations';
import { centreModules } from './modules';
import { AccessLog } from './server/access-log';
import { mountApi } from './server/api';
import type { Context, Job } from './server/context';
import { BODY_LIMIT_KB, failureHandler } from './server/failures';
import { LogStream } from './server/log-stream';
import type { Module } from './server/module';
import { mountWebApp, type WebRoots } from './server/web';
import type { Settings } from './settings';

/** Longer than a write waits for the lock. A connection still open by then is getting nowhere. */
const STALLED_AFTER_MS = 5000;

export interface ServerParts {
  database: Database;
  settings: Settings;
  integrations: Integrations;
  /** The sample centre's own routes and jobs. A real centre has none. */
  demo?: Module;
  web?: WebRoots;
  clock?: () => number;
}

export interface Server {
  app: FastifyInstance;
  context: Context;
  jobs: Job[];
  /** Finishes the requests and writes in flight, and any `jobsStopped`, then closes the database. */
  close(jobsStopped?: Promise<void>): Promise<void>;
}

export function localUrl(app: FastifyInstance, { HOST, PORT }: Settings): string {
  const host = HOST === '0.0.0.0' || HOST === '::' ? 'localhost' : HOST;
  const port = (app.server.address() as AddressInfo | null)?.port ?? PORT;
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
}

export async function buildServer(parts: ServerParts): Promise<Server> {
  const { database, settings, integrations, demo, web, clock = Date.now } = parts;
  const handleFailure = failureHandler(database.engine);
  const logStream = new LogStream(process.stdout.fd);
  const app = fastify({
    logger: { level: settings.LOG_LEVEL ?? (demo ? 'warn' : 'info'), stream: logStream },
    logController: new AccessLog(),
    bodyLimit: BODY_LIMIT_KB * 1024,
    // Long enough for a large map export on a slow link.
    requestTimeout: 120_000,
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    frameworkErrors: handleFailure,
    return503OnClosing: false,
  });
  app.setErrorHandler(handleFailure).setNotFoundHandler(() => {
    throw new HttpError('not_found', 'There is nothing at this address');
  });

  const writer = new Writer(database, clock, {
    batchSize: settings.WRITE_BATCH_SIZE,
    queueSize: settings.WRITE_QUEUE_SIZE,
  });
  const context: Context = {
    read: (work) => {
      writer.refuseReentry('read');
      return work(database.db, clock());
    },
    writer,
    clock,
    settings,
    publicUrl: () => settings.PUBLIC_URL ?? localUrl(app, settings),
    demo: demo !== undefined,
    integrations,
    log: app.log,
  };
  // A busy or full database must not keep the server from starting or stopping. The request stays.
  const vacuum = (): Promise<void> =>
    vacuumIfRequested(database.db, database.engine).catch((error: Error) =>
      app.log.warn({ cause: error.message }, 'could not vacuum the database'),
    );
  await vacuum();
  const modules = demo ? [...centreModules, demo] : centreModules;

  await app.register((api) => mountApi(api, context, modules), { prefix: '/api' });
  for (const module of modules) module.rootRoutes?.(app, context);
  if (web) {
    await app.register((site) => mountWebApp(site, web.staff), { prefix: '/staff' });
    await app.register((site) => mountWebApp(site, web.member));
  }

  return {
    app,
    context,
    jobs: modules.flatMap((module) => module.jobs ?? []),
    close: async (jobsStopped) => {
      // A kept-alive connection that is busy now must go once it has its response.
      const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
      const cutOff = setTimeout(() => app.server.closeAllConnections(), STALLED_AFTER_MS);
      await Promise.all([app.close(), jobsStopped]).finally(() => {
        clearInterval(sweep);
        clearTimeout(cutOff);
      });
      for (const sender of Object.values(integrations.push ?? {})) sender.close?.();
      await context.writer.idle();
      await vacuum();
      await database.close();
      await logStream.idle();
    },
  };
}
