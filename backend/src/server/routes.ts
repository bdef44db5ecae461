import {
  type Endpoint,
  fileTooLarge,
  HttpError,
  MEGABYTE,
  type ParamsOf,
  type ParsedInput,
  type ResponseOf,
} from '@fitness/contract';
import type {
  FastifyError,
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  RouteShorthandOptions,
} from 'fastify';
import type { Reader, Transaction } from '../db/tables';
import { found } from '../lib/records';
import { type CallerFor, identifier, type Member, type Staff } from './callers';
import type { Context } from './context';
import type { Page } from './page';
import { type PollHandler, pollResponder } from './poll';
import { type DateRange, PublicCache } from './public-cache';
import { rateLimiter } from './rate-limits';
import { schemaOf } from './route-schema';
import { type StaffTransaction, type StaffWriteResult, writeAsStaff } from './staff-write';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Member | Staff | undefined;
  }
}

export interface RouteRequest<E extends Endpoint> {
  params: ParamsOf<E>;
  query: ParsedInput<E, 'query'>;
  body: ParsedInput<E, 'body'>;
  caller: CallerFor<E['access']>;
  request: FastifyRequest;
}

type Handler<E extends Endpoint, Extra = unknown> = (
  input: RouteRequest<E> & Extra,
) => Promise<ResponseOf<E>>;

/** Only a GET handler is given `db`, so none is in scope where a write's transaction runs. */
type ReadAccess<E extends Endpoint> = E['method'] extends 'GET'
  ? { db: Reader; now: number }
  : unknown;

type StaffWrite = Endpoint & { access: 'staff'; method: Exclude<Endpoint['method'], 'GET'> };

interface Upload<E extends Endpoint> {
  file: Buffer;
  /** Runs as a `staffWrite` handler does. Do the slow work before it, since it holds the lock. */
  write(
    work: (transaction: StaffTransaction) => Promise<StaffWriteResult<ResponseOf<E>>>,
  ): Promise<ResponseOf<E>>;
}

type NotStaffWrite = Endpoint & ({ method: 'GET' } | { access: 'public' | 'optional' | 'member' });

/** Serves the contract's endpoints: access, limits, validation and OpenAPI all follow from each. */
export interface Routes {
  add<E extends NotStaffWrite>(endpoint: E, handler: Handler<E, ReadAccess<E>>): void;
  /** A read that is the same for everyone: served from memory, never more than a second old. */
  cached<E extends Endpoint & { access: 'public'; method: 'GET' }>(
    endpoint: E,
    handler: (input: Pick<RouteRequest<E>, 'query'> & ReadAccess<E>) => Promise<ResponseOf<E>>,
  ): void;
  /** What a cached route now returns for a request with no query. */
  cachedPage(endpoint: Endpoint): Promise<Page>;
  /** A read that every open app repeats: it costs no database work while nothing is personal. */
  polled<E extends Endpoint & { access: 'optional'; method: 'GET' }>(
    endpoint: E,
    handler: PollHandler<E>,
  ): void;
  /** The handler runs in a transaction, once per `Idempotency-Key`, and must say what to log. */
  staffWrite<E extends StaffWrite>(
    endpoint: E,
    handler: (
      input: RouteRequest<E> & StaffTransaction,
    ) => Promise<StaffWriteResult<ResponseOf<E>>>,
  ): void;
  /** A staff write too long for one transaction. The handler makes its own, and logs in the first. */
  staffBulkWrite<E extends StaffWrite>(endpoint: E, handler: Handler<E>): void;
  /** A staff write whose body is a file. It is read only once the key has been accepted. */
  staffUpload<E extends StaffWrite & Required<Pick<Endpoint, 'upload'>>>(
    endpoint: E,
    handler: Handler<E, Upload<E>>,
  ): void;
  /** Says what a staff write would do. It holds the lock, to see one state, and must store nothing. */
  staffPreview<E extends Endpoint & { access: 'staff' }>(
    endpoint: E,
    handler: Handler<E, { trx: Transaction; now: number }>,
  ): void;
  /** For the few routes that are not JSON. */
  api: FastifyInstance;
}

const ID = /^[\w-]{1,64}$/;

function routeRequest<E extends Endpoint>(request: FastifyRequest): RouteRequest<E> {
  const { params, query, body, caller } = request;
  if (!Object.values(params as Record<string, string>).every((id) => ID.test(id))) {
    throw new HttpError('not_found');
  }
  return { params, query, body, caller, request } as RouteRequest<E>;
}

/** How a request fails when its member's rows have gone since it was admitted. */
function mayBeDeleted(error: unknown): boolean {
  return !(error instanceof HttpError) || ['not_found', 'membership_required'].includes(error.code);
}

/** Takes any content type as a file's bytes, since browsers and curl each label a file their own way. */
function acceptFiles(scope: FastifyInstance, maxMegabytes: number): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser(
    '*',
    { parseAs: 'buffer', bodyLimit: maxMegabytes * MEGABYTE },
    (_request, bytes, done) => done(null, bytes),
  );
  scope.setErrorHandler((error: FastifyError) => {
    throw error.code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? fileTooLarge(maxMegabytes) : error;
  });
}

export function routesOn(api: FastifyInstance, context: Context): Routes {
  const identify = identifier(context);
  const limit = rateLimiter();
  const cache = new PublicCache(context);
  const usualPages = new Map<Endpoint, () => Promise<Page>>();
  api.decorateRequest('caller');

  function mount(
    endpoint: Endpoint,
    respond: (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>,
    options: RouteShorthandOptions = {},
    scope: FastifyInstance = api,
  ): void {
    const { method, access } = endpoint;
    const admit = async (request: FastifyRequest): Promise<void> => {
      if (access !== 'public')
        request.caller = await identify(endpoint, request.headers.authorization);
      limit(endpoint, request);
    };
    scope.route({
      method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      onRequest: access === 'public' && method === 'GET' ? [] : admit,
      compress: false,
      ...options,
      handler: async (request, reply) => {
        if (!endpoint.response) reply.code(204);
        try {
          return reply.send((await respond(request, reply)) ?? undefined);
        } catch (error) {
          // A deleted account makes this a 401.
          if (access === 'member' && mayBeDeleted(error)) {
            await identify(endpoint, request.headers.authorization);
          }
          throw error;
        }
      },
    });
  }

  function handle<E extends Endpoint>(
    handler: Handler<E, ReadAccess<E>>,
    request: FastifyRequest,
  ): Promise<ResponseOf<E>> {
    type Input = Parameters<typeof handler>[0];
    const input = routeRequest<E>(request);
    if (request.method !== 'GET' && request.method !== 'HEAD') return handler(input as Input);
    return context.read((db, now) => handler({ db, now, ...input } as Input));
  }

  return {
    api,
    add: (endpoint, handler) =>
      mount(
        endpoint,
        (request) => handle(handler, request),
        endpoint.method === 'GET' ? { compress: undefined } : {},
      ),
    cached: (endpoint, handler) => {
      const pageFor = (query: DateRange): Promise<Page> =>
        cache.page(endpoint.path, query, () =>
          context.read(async (db, now) => {
            const body = await handler({ db, now, query } as unknown as Parameters<
              typeof handler
            >[0]);
            // As for any other route, the schema drops the columns that are not part of the API.
            return endpoint.response?.parse(body);
          }),
        );
      usualPages.set(endpoint, () => pageFor({}));
      mount(endpoint, async (request, reply) => {
        const page = await pageFor(endpoint.query ? (request.query as DateRange) : {});
        return page.bodyFor(request, reply);
      });
    },
    cachedPage: (endpoint) => found(usualPages.get(endpoint))(),
    polled: (endpoint, handler) =>
      mount(endpoint, pollResponder(endpoint, identify, handler), {
        onRequest: [],
        config: { polled: true },
      }),
    staffPreview: (endpoint, handler) =>
      mount(endpoint, (request) => {
        const input = routeRequest<typeof endpoint>(request);
        return context.writer.run((trx, now) => handler({ ...input, trx, now }));
      }),
    staffWrite: (endpoint, handler) =>
      mount(endpoint, (request) =>
        writeAsStaff(context.writer, request, (transaction) =>
          handler({ ...routeRequest<typeof endpoint>(request), ...transaction }),
        ),
      ),
    staffBulkWrite: (endpoint, handler) =>
      mount(endpoint, (request) => handler(routeRequest(request))),
    staffUpload: (endpoint, handler) =>
      void api.register(async (scope) => {
        acceptFiles(scope, endpoint.upload.maxMegabytes);
        const respond = (request: FastifyRequest): Promise<unknown> =>
          handler({
            ...routeRequest<typeof endpoint>(request),
            file: Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0),
            write: (work) => writeAsStaff(context.writer, request, work),
          });
        mount(endpoint, respond, {}, scope);
      }),
  };
}
