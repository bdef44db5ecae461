import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';

const WORTH_COMPRESSING = 500;
const compress = promisify(gzip);

/** A JSON response that is serialised and compressed once, however many callers it goes to. */
export class Page {
  readonly plain: Buffer;
  private gzipped: Promise<Buffer> | undefined;

  constructor(response: unknown) {
    this.plain = Buffer.from(JSON.stringify(response));
  }

  /** Sets the reply's headers, and returns the body to send. */
  bodyFor(request: FastifyRequest, reply: FastifyReply): Buffer | Promise<Buffer> | undefined {
    reply.type('application/json; charset=utf-8');
    const takesGzip = /\bgzip\b(?!;\s*q=0(\.0*)?(,|$))/.test(
      request.headers['accept-encoding'] ?? '',
    );
    if (!takesGzip || this.plain.length < WORTH_COMPRESSING) return this.plain;
    reply.header('content-encoding', 'gzip');
    this.gzipped ??= compress(this.plain);
    return this.gzipped;
  }
}
