import {
  type getLive,
  MEMBER_RESOURCES,
  PUBLIC_RESOURCES,
  type ResponseOf,
} from '@fitness/contract';
import { LRUCache } from 'lru-cache';
import type { Context } from '../../server/context';
import { Recent } from '../../server/recent';
import { ChangeFeed, type Position } from './change-feed';

type Live = ResponseOf<typeof getLive>;

/** A cursor is a position in the change log, then the public resources' versions. */
function parseCursor(cursor: string): { position: Position; versions: string[] } {
  const [seq, tag = '', ...versions] = cursor.split('.');
  return { position: { seq: Number(seq), tag }, versions };
}

/** Answers `GET /live` from memory, which it refreshes only while phones are asking. */
export class LiveState {
  private readonly feed = new ChangeFeed();
  private readonly log: Recent<void>;
  private readonly versions: Recent<string[]>;
  /** What phones with the same cursor are all told, by their cursor and the new one. */
  private readonly shared = new LRUCache<string, Live>({ max: 200 });

  constructor({ read, writer, clock }: Context, readVersions: () => Promise<string[]>) {
    this.log = new Recent(
      clock,
      () => writer.commits,
      () => read((db) => this.feed.catchUp(db)),
    );
    this.versions = new Recent(clock, () => writer.runs, readVersions);
  }

  /** `isPersonal` is false for a response that visitors could be given too. */
  async since(cursor: string, userId?: string): Promise<{ response: Live; isPersonal: boolean }> {
    const { position, versions } = parseCursor(cursor);
    const current = await this.versions.get();
    // Another process may have given the cursor a moment ago.
    await (position.seq > this.feed.head.seq ? this.log.next() : this.log.get());

    const { seq, tag } = this.feed.head;
    const next = [seq, tag, ...current].join('.');
    const isKnown = this.feed.knows(position);
    let response = this.shared.get(`${cursor} ${next}`);
    if (!response) {
      const stale = PUBLIC_RESOURCES.filter(
        (resource, index) =>
          versions[index] !== current[index] || (resource === 'timetable' && !isKnown),
      );
      response = {
        cursor: next,
        counts: isKnown ? this.feed.countsSince(position) : undefined,
        stale: isKnown ? nonEmpty(stale) : [...stale, ...MEMBER_RESOURCES],
      };
      this.shared.set(`${cursor} ${next}`, response);
    }

    const own = userId && isKnown ? this.feed.memberChangesSince(position, userId) : [];
    if (own.length === 0) return { response, isPersonal: false };
    const stale = new Set(response.stale);
    const stamps = new Map<string, string>();
    for (const change of own) {
      if ('stale' in change) stale.add(change.stale);
      else stamps.set(change.bookingId, change.stamp);
    }
    return {
      response: {
        ...response,
        stale: nonEmpty([...stale]),
        bookings: nonEmpty([...stamps.values()]),
      },
      isPersonal: true,
    };
  }
}

function nonEmpty<Item>(items: Item[]): Item[] | undefined {
  return items.length > 0 ? items : undefined;
}
