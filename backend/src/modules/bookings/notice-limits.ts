import { isOpenToFirstComer, type Ledger, type LedgerEvent } from '@fitness/rules';
import { MINUTE } from '@fitness/time';
import { recordChange } from '../../db/changes';
import type { Reader, Transaction } from '../../db/tables';
import { chunks } from '../../lib/chunks';
import { recallPushes } from '../push/outbox';

// Being passed over and a free space can each happen again and again, so their notices are limited.

const SPACE_NOTICE_GAP = 10 * MINUTE;
const LIMITED = ['passed-over', 'space-free'] as const;

interface Earlier {
  createdAt: string;
  outdated: number;
}

const isLimited = ({ kind }: LedgerEvent): boolean => LIMITED.some((each) => each === kind);
const keyOf = (kind: string, userId: string, sessionId: string | null): string =>
  `${kind} ${userId} ${sessionId}`;

/** The latest notice of each limited kind, for each member of these classes. */
async function latestNotices(db: Reader, sessionIds: string[]): Promise<Map<string, Earlier>> {
  const latest = new Map<string, Earlier>();
  for (const some of chunks([...new Set(sessionIds)])) {
    const rows = await db
      .selectFrom('notices')
      .select(['kind', 'userId', 'sessionId', 'createdAt', 'outdated'])
      .where('sessionId', 'in', some)
      .where('kind', 'in', LIMITED)
      .orderBy('createdAt')
      .execute();
    for (const row of rows) latest.set(keyOf(row.kind, row.userId, row.sessionId), row);
  }
  return latest;
}

function isDue(event: LedgerEvent, earlier: Earlier | undefined, now: number): boolean {
  if (event.kind !== 'space-free') return !earlier;
  if (earlier && now - Date.parse(earlier.createdAt) < SPACE_NOTICE_GAP) return false;
  // A space that came free during the ten minutes is told when they end, if it is still free.
  return event.justFreed || earlier?.outdated === 1;
}

/** The ledger's events that become notices. */
export async function eventsToTell(db: Reader, ledger: Ledger): Promise<LedgerEvent[]> {
  const events = ledger.events();
  const latest = await latestNotices(
    db,
    events.filter(isLimited).map(({ session }) => session.id),
  );
  const told = new Set<string>();
  return events.filter((event) => {
    if (!isLimited(event)) return true;
    const key = keyOf(event.kind, event.userId, event.session.id);
    return !told.has(key) && isDue(event, latest.get(key), ledger.now) && told.add(key);
  });
}

/** Marks the notices of a free space as outdated once it has gone, and recalls their unsent pushes. */
export async function recallSpaceNotices(trx: Transaction, ledger: Ledger): Promise<void> {
  for (const session of ledger.openToFirstComer) {
    if (!ledger.changedSessions.has(session)) continue;
    const stillOffered = isOpenToFirstComer(session, ledger.now) ? ledger.waitlist(session) : [];
    const outdated = await trx
      .updateTable('notices')
      .set({ outdated: 1 })
      .where('sessionId', '=', session.id)
      .where('kind', '=', 'space-free')
      .where('outdated', '=', 0)
      .$if(stillOffered.length > 0, (query) =>
        query.where(
          'userId',
          'not in',
          stillOffered.map(({ userId }) => userId),
        ),
      )
      .returning(['id', 'userId'])
      .execute();
    if (outdated.length === 0) continue;
    await recordChange(trx, { notices: outdated.map(({ userId }) => userId) }, ledger.now);
    await recallPushes(
      trx,
      outdated.map(({ id }) => id),
    );
  }
}
