import { type FastifyReply, type FastifyRequest, LogController } from 'fastify';

/** One line a request, with its route's pattern. Addresses and headers can carry names and secrets. */
export class AccessLog extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(_error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const route = `${request.method} ${request.routeOptions.url ?? '*'}`;
    request.log.info({ status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, route);
  }
}
