import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import type { FastifyInstance, FastifySerializerCompiler } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../../package.json';
import type { Context } from './context';
import type { Module } from './module';
import { WORTH_A_THREAD } from './page';
import { routesOn } from './routes';

/** Checks a response and strips what its schema does not name. Each schema is compiled when first used. */
const serializerCompiler: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  let compiled: z.ZodType | undefined;
  return (response) => {
    compiled ??= z.compile(schema);
    return JSON.stringify(compiled.parse(response));
  };
};

/** Everything under `/api`. */
export async function mountApi(
  api: FastifyInstance,
  context: Context,
  modules: Module[],
): Promise<void> {
  api.setValidatorCompiler(validatorCompiler).setSerializerCompiler(serializerCompiler);
  await api.register(compress, {
    encodings: ['gzip'],
    globalDecompression: false,
    syncThreshold: WORTH_A_THREAD,
  });
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'University Fitness Booking', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  // Clients that label every request as JSON send DELETE with an empty body.
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => (text === '' ? done(null, undefined) : parseJson(request, text, done)),
  );

  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  // Without this, the member app's page would answer for a mistyped route.
  api.get('/*', { schema: { hide: true } }, (_request, reply) => reply.callNotFound());
  api.get('/openapi.json', { schema: { hide: true } }, async () => api.swagger());

  const routes = routesOn(api, context);
  for (const module of modules) module.routes?.(routes, context);
}
