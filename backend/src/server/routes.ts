import {
  type Endpoint,
  errorBody,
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
  FastifySchema,
} from 'fastify';
import { z } from 'zod';
import type { Reader } from '../db/tables';
import { type CallerFor, identifier, type Member, type Staff } from './callers';
import type { Context } from './context';
import { PublicCache } from './public-cache';
import { rateLimiter } from './rate-limits';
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
  asked: RouteRequest<E> & Extra,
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
    handler: Handler<E, ReadAccess<E>>,
  ): void;
  /** The handler runs in a transaction, once per `Idempotency-Key`, and must say what to log. */
  staffWrite<E extends StaffWrite>(
    endpoint: E,
    handler: (
      input: RouteRequest<E> & StaffTransaction,
    ) => Promise<StaffWriteResult<ResponseOf<E>>>,
  ): void;
  /** A staff write whose body is a file. It is read only once the key has been accepted. */
  staffUpload<E extends StaffWrite & Required<Pick<Endpoint, 'upload'>>>(
    endpoint: E,
    handler: Handler<E, Upload<E>>,
  ): void;
  /** For the few routes that are not JSON. */
  api: FastifyInstance;
}

const ID = /^[\w-]{1,64}$/;

const FILE = z.any().meta({ type: 'string', format: 'binary' });

function schemaOf({
  path,
  summary,
  access,
  query,
  body,
  upload,
  response: answer,
}: Endpoint): FastifySchema {
  const names = [...path.matchAll(/:(\w+)/g)].map(([, name]) => [name, z.string()]);
  return {
    summary,
    tags: [access],
    security: {
      public: [],
      optional: [{}, { bearer: [] }],
      member: [{ bearer: [] }],
      staff: [{ bearer: [] }],
    }[access],
    ...(names.length > 0 && { params: z.object(Object.fromEntries(names)) }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && { consumes: ['application/octet-stream'], body: FILE }),
    response: { ...(answer ? { 200: answer } : { 204: z.undefined() }), default: errorBody },
  } as FastifySchema;
}

function routeRequest<E extends Endpoint>(request: FastifyRequest): RouteRequest<E> {
  const { params, query, body, caller } = request;
  if (!Object.values(params as Record<string, string>).every((id) => ID.test(id))) {
    throw new HttpError('not_found');
  }
  return { params, query, body, caller, request } as RouteRequest<E>;
}

/** How a request fails when its member's rows have gone since it was admitted. */
function mayBeErased(error: unknown): boolean {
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
  const limit = rateLimiter(api);
  api.decorateRequest('caller');

  function mount(
    endpoint: Endpoint,
    respond: (request: FastifyRequest, reply: FastifyReply) => Promise<unknown>,
    compresses: boolean,
    scope: FastifyInstance = api,
  ): void {
    const { method, access } = endpoint;
    const admit = async (request: FastifyRequest): Promise<void> => {
      if (access !== 'public')
        request.caller = await identify(endpoint, request.headers.authorization);
      await limit(endpoint, request);
    };
    scope.route({
      method,
      url: endpoint.path,
      schema: schemaOf(endpoint),
      onRequest: access === 'public' && method === 'GET' ? [] : admit,
      ...(!compresses && { compress: false }),
      handler: async (request, reply) => {
        if (!endpoint.response) reply.code(204);
        try {
          return reply.send((await respond(request, reply)) ?? undefined);
        } catch (error) {
          // A deleted account makes this a 401.
          if (access === 'member' && mayBeErased(error)) {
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
    return context.read((db, now) => handler({ ...input, db, now } as Input));
  }

  return {
    api,
    add: (endpoint, handler) =>
      mount(endpoint, (request) => handle(handler, request), endpoint.method === 'GET'),
    cached: (endpoint, handler) => {
      const cache = new PublicCache(context);
      mount(
        endpoint,
        (request, reply) => cache.send(request, reply, () => handle(handler, request)),
        false,
      );
    },
    staffWrite: (endpoint, handler) =>
      mount(
        endpoint,
        (request) =>
          writeAsStaff(context.writer, request, (transaction) =>
            handler({ ...routeRequest<typeof endpoint>(request), ...transaction }),
          ),
        false,
      ),
    staffUpload: (endpoint, handler) =>
      void api.register(async (scope) => {
        acceptFiles(scope, endpoint.upload.maxMegabytes);
        const respond = (request: FastifyRequest): Promise<unknown> =>
          handler({
            ...routeRequest<typeof endpoint>(request),
            file: Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0),
            write: (work) => writeAsStaff(context.writer, request, work),
          });
        mount(endpoint, respond, false, scope);
      }),
  };
}
