import { promisify } from 'node:util';
import { gzip, gzipSync } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';

const WORTH_COMPRESSING = 500;
/** Below this, a trip to another thread costs more than the work, and holds 256 KB meanwhile. */
export const WORTH_A_THREAD = 32_000;

function compress(plain: Buffer): Buffer | Promise<Buffer> {
  return plain.length < WORTH_A_THREAD ? gzipSync(plain) : promisify(gzip)(plain);
}

/** A JSON response that is serialised and compressed once, however many callers it goes to. */
export class Page {
  readonly plain: Buffer;
  private gzipped: Buffer | Promise<Buffer> | undefined;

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
