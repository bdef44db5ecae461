import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Every open app calls the route every few seconds. */
    polled?: boolean;
  }
}

/** One line a request, with its route's pattern. Addresses and headers can carry names and secrets. */
export class AccessLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const { url = '*', config } = request.routeOptions;
    const level = config?.polled && reply.statusCode === 200 ? 'debug' : 'info';
    const line = { status: reply.statusCode, ms: Math.round(reply.elapsedTime) };
    request.log[level](line, `${request.method} ${url}`);
  }
}
