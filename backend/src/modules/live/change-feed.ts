import type { LiveResource, SessionCounts } from '@fitness/contract';
import { sql } from 'kysely';
import type { Change } from '../../db/changes';
import type { Reader } from '../../db/tables';

/** A row of the change log. The tag tells it from one with the same number in a restored database. */
export interface Position {
  seq: number;
  tag: string;
}

type MemberChange = { seq: number } & (
  | { stale: LiveResource }
  | { bookingId: string; stamp: string }
);

/** This process's copy of the change log, indexed by class and by member. */
export class ChangeFeed {
  head: Position = { seq: -1, tag: '' };

  private readonly tags = new Map<number, string>();
  private readonly counts = new Map<string, { seq: number; counts: SessionCounts }>();
  private readonly members = new Map<string, MemberChange[]>();

  /** Reads the rows after `head`. Calls must not overlap. */
  async catchUp(db: Reader): Promise<void> {
    const { seq, tag } = this.head;
    const rows = await db
      .selectFrom('changes')
      .select(['seq', 'tag', sql<number>`(select min(seq) from changes)`.as('oldest')])
      .select(sql<string>`case when seq > ${seq} then body else '{}' end`.as('body'))
      .where('seq', '>=', seq)
      .orderBy('seq')
      .execute();
    const [first] = rows;
    if (seq >= 0 && first?.tag !== tag) {
      // The log was pruned past what this process has read, or the database was restored.
      this.forgetBefore(Number.POSITIVE_INFINITY);
      this.head = { seq: -1, tag: '' };
      return this.catchUp(db);
    }
    for (const { seq, tag, body } of rows) this.add({ seq, tag }, JSON.parse(body));
    if (first && this.tags.has(first.oldest - 1)) this.forgetBefore(first.oldest);
  }

  /** Every change since this position is in memory. */
  knows({ seq, tag }: Position): boolean {
    return this.tags.get(seq) === tag;
  }

  countsSince({ seq }: Position): Record<string, SessionCounts> | undefined {
    const changed = [...this.counts].filter(([, latest]) => latest.seq > seq);
    if (changed.length === 0) return undefined;
    return Object.fromEntries(changed.map(([id, { counts }]) => [id, counts]));
  }

  memberChangesSince({ seq }: Position, userId: string): MemberChange[] {
    return this.members.get(userId)?.filter((change) => change.seq > seq) ?? [];
  }

  private add(position: Position, change: Change): void {
    const { seq, tag } = position;
    const note = (userId: string, entry: MemberChange): void => {
      const entries = this.members.get(userId);
      if (entries) entries.push(entry);
      else this.members.set(userId, [entry]);
    };
    for (const [id, counts] of Object.entries(change.counts ?? {})) {
      this.counts.set(id, { seq, counts });
    }
    for (const [userId, stamp] of change.bookings ?? []) {
      note(userId, { seq, bookingId: stamp.slice(0, stamp.indexOf(' ')), stamp });
    }
    for (const stale of ['account', 'notices'] as const) {
      for (const userId of change[stale] ?? []) note(userId, { seq, stale });
    }
    this.tags.set(seq, tag);
    this.head = position;
  }

  private forgetBefore(oldest: number): void {
    for (const seq of this.tags.keys()) if (seq < oldest) this.tags.delete(seq);
    for (const [id, { seq }] of this.counts) if (seq < oldest) this.counts.delete(id);
    for (const [userId, entries] of this.members) {
      const kept = entries.filter(({ seq }) => seq >= oldest);
      if (kept.length > 0) this.members.set(userId, kept);
      else this.members.delete(userId);
    }
  }
}
