import { hash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { HttpError } from '@fitness/contract';
import { TIMETABLE_DAYS } from '@fitness/rules';
import { daysBetween } from '@fitness/time';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';
import type { Context } from './context';
import { Page } from './page';
import { Recent } from './recent';

const RANGES_KEPT = 20;
const RANGES_WAITING = 100;
/** After building a chosen range, the queue rests this many times as long. */
const REST = 4;

export interface DateRange {
  from?: string;
  to?: string;
}

class TaggedPage extends Page {
  private readonly digest = `"${hash('sha1', this.plain, 'base64url')}"`;

  override bodyFor(
    request: FastifyRequest,
    reply: FastifyReply,
  ): Buffer | Promise<Buffer> | undefined {
    reply.headers({
      etag: `W/${this.digest}`,
      'cache-control': 'no-cache',
      vary: 'accept-encoding',
    });
    if (!request.headers['if-none-match']?.includes(this.digest))
      return super.bodyFor(request, reply);
    reply.code(304);
    return undefined;
  }
}

/** Holds the responses that are the same for everyone, by their path and dates. */
export class PublicCache {
  private readonly context: Context;
  private readonly usual = new Map<string, Recent<TaggedPage>>();
  private readonly ranges = new LRUCache<string, Recent<TaggedPage>>({ max: RANGES_KEPT });
  private readonly queue = new PQueue({ concurrency: 1 });

  constructor(context: Context) {
    this.context = context;
  }

  page(path: string, { from, to }: DateRange, read: () => Promise<unknown>): Promise<Page> {
    const isUsual = !from && !to;
    const [pages, key] = isUsual ? [this.usual, path] : [this.ranges, `${path} ${from} ${to}`];
    let page = pages.get(key);
    if (!page) {
      const { clock, writer } = this.context;
      const build = async (): Promise<TaggedPage> => new TaggedPage(await read());
      const isLong = !!from && !!to && daysBetween(from, to) > TIMETABLE_DAYS;
      const load = isUsual ? build : () => this.inTurn(build, isLong ? 0 : 1);
      page = new Recent(clock, () => writer.commits, load);
      pages.set(key, page);
    }
    return page.get();
  }

  /** Anyone can ask for endless distinct ranges, so together they get a fifth of the server's time. */
  private async inTurn(build: () => Promise<TaggedPage>, priority: number): Promise<TaggedPage> {
    if (this.queue.sizeBy({ priority }) >= RANGES_WAITING) throw new HttpError('unavailable');
    return new Promise((resolve, reject) => {
      const buildAndRest = async (): Promise<void> => {
        const before = performance.eventLoopUtilization();
        await build().then(resolve, reject);
        await sleep(performance.eventLoopUtilization(before).active * REST, null, { ref: false });
      };
      void this.queue.add(buildAndRest, { priority });
    });
  }
}
