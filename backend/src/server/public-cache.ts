import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from './context';

/** Under a second, with room for the answer's own journey. */
const MAX_AGE_MS = 900;
/** A quiet server shows each of its own writes at once. In a rush, this bounds the cost. */
const REBUILDS_PER_MAX_AGE = 8;
const MAX_ENTRIES = 50;

const compress = promisify(gzip);

interface Page {
  etag: string;
  plain: Buffer;
  gzipped: Buffer;
}

interface Entry {
  page: Promise<Page>;
  builtAt: number;
  commits: number;
}

async function render(answer: Promise<unknown>): Promise<Page> {
  const plain = Buffer.from(JSON.stringify(await answer));
  return { etag: `W/"${hash('sha1', plain, 'base64url')}"`, plain, gzipped: await compress(plain) };
}

/** Holds one route's answers, which are the same for everyone, compressed and tagged. */
export class PublicCache {
  private readonly context: Context;
  private readonly entries = new Map<string, Entry>();
  private spell = { from: 0, rebuilds: 0 };

  constructor(context: Context) {
    this.context = context;
  }

  async send(
    request: FastifyRequest,
    reply: FastifyReply,
    build: () => Promise<unknown>,
  ): Promise<Buffer | undefined> {
    const { etag, plain, gzipped } = await this.page(request.url, build);
    reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });
    if (request.headers['if-none-match']?.includes(etag.slice(2))) {
      reply.code(304);
      return undefined;
    }
    reply.type('application/json; charset=utf-8');
    if (!/\bgzip\b(?!;\s*q=0(\.0*)?(,|$))/.test(request.headers['accept-encoding'] ?? ''))
      return plain;
    reply.header('content-encoding', 'gzip');
    return gzipped;
  }

  private page(url: string, build: () => Promise<unknown>): Promise<Page> {
    const now = this.context.clock();
    const { commits } = this.context.writer;
    const isRecent = (time: number): boolean => now >= time && now - time < MAX_AGE_MS;
    if (!isRecent(this.spell.from)) this.spell = { from: now, rebuilds: 0 };

    const held = this.entries.get(url);
    if (held && isRecent(held.builtAt)) {
      if (held.commits === commits || this.spell.rebuilds >= REBUILDS_PER_MAX_AGE) return held.page;
      this.spell.rebuilds += 1;
    }
    if (this.entries.size >= MAX_ENTRIES) this.entries.clear();
    const page = render(build());
    this.entries.set(url, { page, builtAt: now, commits });
    return page;
  }
}
