import { type Endpoint, errorBody } from '@fitness/contract';
import type { FastifySchema } from 'fastify';
import { z } from 'zod';

const FILE = z.any().meta({ type: 'string', format: 'binary' });

/** What Fastify validates an endpoint by, and describes it with in the OpenAPI document. */
export function schemaOf({
  path,
  summary,
  access,
  query,
  body,
  upload,
  response,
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
    response: { ...(response ? { 200: response } : { 204: z.undefined() }), default: errorBody },
  } as FastifySchema;
}
