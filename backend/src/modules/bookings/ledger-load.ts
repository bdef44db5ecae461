import type { Booking, ClassSession } from '@fitness/contract';
import {
  type DeskCommand,
  hasStarted,
  isPaidUp,
  Ledger,
  type MemberCommand,
  spacesLeft,
} from '@fitness/rules';
import { DAY, inDublin, toInstant } from '@fitness/time';
import type { Selectable } from 'kysely';
import type { Tables, Transaction } from '../../db/tables';
import { chunks } from '../../lib/chunks';
import { newId } from '../../lib/ids';
import { sessionsById } from '../classes/queries';
import { BOOKING_COLUMNS, toBooking } from './rows';

/** What some commands name. The rows that their promotions can reach are found from it. */
export interface LedgerScope {
  members?: string[];
  /** Classes to book or to promote in. */
  sessions?: string[];
  /** Bookings that may be given up. */
  bookings?: string[];
  /** Members who give up everything. */
  leavers?: string[];
  /** Classes that staff are editing. */
  wholeSessions?: string[];
}

type CommandScope = Required<Pick<LedgerScope, 'members' | 'sessions' | 'bookings'>>;

export function scopeOf(commands: (MemberCommand | DeskCommand)[]): CommandScope {
  const scope: CommandScope = { members: [], sessions: [], bookings: [] };
  for (const command of commands) {
    if ('userId' in command) scope.members.push(command.userId);
    if (command.kind !== 'cancel') scope.sessions.push(command.sessionId);
    if (command.kind !== 'book') scope.bookings.push(command.bookingId);
    else if (command.replacing) scope.bookings.push(command.replacing);
  }
  return scope;
}

type MembershipRow = Pick<
  Selectable<Tables['memberships']>,
  'userId' | 'status' | 'startDate' | 'endDate'
>;

class Loader {
  readonly sessions = new Map<string, ClassSession>();
  readonly bookings = new Map<string, Booking>();
  readonly memberships: MembershipRow[] = [];
  private readonly members = new Set<string>();
  private readonly trx: Transaction;
  /** No later than the ledger's time, so that every booking that is future then is loaded. */
  private readonly now: number;

  constructor(trx: Transaction, now: number) {
    this.trx = trx;
    this.now = now;
  }

  async addBookings(
    column: 'id' | 'sessionId' | 'userId',
    ids: string[],
    which: 'all' | 'waiting' | 'future',
  ): Promise<Booking[]> {
    const added: Booking[] = [];
    for (const some of chunks(ids)) {
      const rows = await this.trx
        .selectFrom('bookings')
        .select(BOOKING_COLUMNS)
        .where(column, 'in', some)
        .$if(which === 'waiting', (query) => query.where('status', '=', 'waitlisted'))
        .$if(which === 'future', (query) =>
          query
            .where('status', '<>', 'cancelled')
            // A link holds while its entry's class runs, and no class lasts more than a day.
            .where('startsAt', '>', toInstant(this.now - DAY))
            .where((eb) =>
              eb('startsAt', '>', toInstant(this.now)).or('replacing', 'is not', null),
            ),
        )
        .execute();
      added.push(...rows.map(toBooking));
    }
    for (const booking of added) this.bookings.set(booking.id, booking);
    return added;
  }

  /** Each member's eligibility: their future bookings and whether they are paid up. */
  async addMembers(ids: string[]): Promise<void> {
    const fresh = [...new Set(ids)].filter((id) => !this.members.has(id));
    for (const id of fresh) this.members.add(id);
    await Promise.all([this.addBookings('userId', fresh, 'future'), this.addMemberships(fresh)]);
  }

  private async addMemberships(userIds: string[]): Promise<void> {
    for (const some of chunks(userIds)) {
      const rows = await this.trx
        .selectFrom('memberships')
        .select(['userId', 'status', 'startDate', 'endDate'])
        .where('userId', 'in', some)
        .execute();
      this.memberships.push(...rows);
    }
  }

  /** These classes, and that of every booking so far. */
  async addSessions(ids: string[]): Promise<void> {
    const wanted = new Set(ids);
    for (const { sessionId } of this.bookings.values()) wanted.add(sessionId);
    const missing = [...wanted].filter((id) => !this.sessions.has(id));
    for (const session of await sessionsById(this.trx, missing)) {
      this.sessions.set(session.id, session);
    }
  }

  /**
   * Who waits for these classes, and then for each class that one of them would give up for it,
   * down every chain. Each waitlist is read once, so a cycle ends too.
   */
  async addWaitlists(sessionIds: string[]): Promise<void> {
    const read = new Set<string>();
    const isUnread = (id: string): boolean =>
      !read.has(id) && (this.sessions.get(id)?.waitlistCount ?? 0) > 0;
    let next = sessionIds.filter(isUnread);
    while (next.length > 0) {
      for (const id of next) read.add(id);
      const waiting = await this.addBookings('sessionId', next, 'waiting');
      await this.addMembers(waiting.map(({ userId }) => userId));
      await this.addSessions([]);
      const named = waiting.flatMap(({ replacing }) => this.bookings.get(replacing ?? '') ?? []);
      next = [...new Set(named.map(({ sessionId }) => sessionId))].filter(isUnread);
    }
  }
}

/**
 * Loads what the commands name, with those members' other bookings, and then who waits wherever a
 * space is or may come free. With nobody waiting, that second step reads nothing. The ledger's time
 * is `began`, or the `clock`'s once the first rows are in.
 */
export async function loadLedger(
  trx: Transaction,
  began: number,
  scope: LedgerScope,
  clock?: () => number,
): Promise<Ledger> {
  const { members = [], sessions = [], bookings = [], leavers = [], wholeSessions = [] } = scope;
  const loader = new Loader(trx, began);

  const [byId, bySession] = await Promise.all([
    loader.addBookings('id', bookings, 'all'),
    loader.addBookings('sessionId', wholeSessions, 'all'),
    loader.addMembers([...members, ...leavers]),
    loader.addSessions([...sessions, ...wholeSessions]),
  ]);
  const now = clock?.() ?? began;
  const named = [...byId, ...bySession];
  await loader.addMembers(named.map(({ userId }) => userId));
  await loader.addSessions([]);

  const leaving = [...loader.bookings.values()].filter(({ userId }) => leavers.includes(userId));
  const freeing = new Set([...named, ...leaving].map(({ sessionId }) => sessionId));
  const loaded = [...loader.sessions.values()];
  // The bookings of a class that has started are no future ones, and a no-show's space may go.
  const started = loaded.filter((each) => hasStarted(each, now) && sessions.includes(each.id));
  await loader.addBookings(
    'sessionId',
    started.map(({ id }) => id),
    'all',
  );
  const mayHaveSpace = loaded.filter(
    (each) => spacesLeft(each) > 0 || freeing.has(each.id) || started.includes(each),
  );
  await loader.addWaitlists(mayHaveSpace.map(({ id }) => id));

  const today = inDublin(now).date;
  const paidUp = new Set(
    loader.memberships.filter((row) => isPaidUp(row, today)).map((row) => row.userId as string),
  );
  return new Ledger(
    { sessions: loader.sessions.values(), bookings: loader.bookings.values(), paidUp },
    now,
    newId,
  );
}
