import type { ParsedInput, scheduleSwims } from '@fitness/contract';
import { movedStart, weeklyStarts } from '@fitness/rules';
import { toInstant } from '@fitness/time';
import type { Selectable } from 'kysely';
import type { Reader, Tables } from '../../db/tables';
import { newId } from '../../lib/ids';

// Weekly series, for classes and swim sessions alike. A write and its preview share these plans.

type SessionTable = 'classSessions' | 'swimSessions';
type SessionRow<Table extends SessionTable> = Table extends unknown
  ? Omit<Selectable<Tables[Table]>, 'seriesValues' | 'cancelReason'>
  : never;
type Repeating = Pick<ParsedInput<typeof scheduleSwims, 'body'>, 'startsAt' | 'repeatWeeklyUntil'>;

/** The rows of a new session or series, soonest first. */
export function planSeries<Input extends Repeating>(
  { repeatWeeklyUntil, ...details }: Input,
  now: number,
): (Omit<Input, 'repeatWeeklyUntil'> & { id: string; seriesId: string | null })[] {
  const starts = weeklyStarts(details.startsAt, repeatWeeklyUntil, now);
  const seriesId = starts.length > 1 ? newId() : null;
  return starts.map((startsAt) => ({ ...details, id: newId(), seriesId, startsAt }));
}

/** The later sessions of a series. Cancelled ones count only after a cancelled one, to restore them. */
async function following<Table extends SessionTable>(
  db: Reader,
  table: Table,
  first: SessionRow<SessionTable>,
  now: number,
): Promise<SessionRow<Table>[]> {
  if (!first.seriesId) return [];
  const rows = await db
    .selectFrom(table as SessionTable)
    .selectAll()
    .where('seriesId', '=', first.seriesId)
    .where('startsAt', '>', first.startsAt)
    .where('startsAt', '>', toInstant(now))
    .where('status', 'in', ['scheduled', table === 'swimSessions' ? first.status : 'scheduled'])
    .execute();
  return rows as unknown as SessionRow<Table>[];
}

/** What an edit does to its session and, with scope `following`, to each later one of the series. */
export async function planEdit<Table extends SessionTable, Edit extends { startsAt?: string }>(
  db: Reader,
  table: Table,
  first: SessionRow<Table> & SessionRow<SessionTable>,
  { scope, edit }: { scope: 'one' | 'following'; edit: Edit },
  now: number,
): Promise<{ session: SessionRow<Table>; edit: Edit }[]> {
  const later = scope === 'following' ? await following(db, table, first, now) : [];
  const to = edit.startsAt ?? first.startsAt;
  return [first, ...(later as (typeof first)[])].map((session) => ({
    session,
    edit: { ...edit, startsAt: movedStart(session.startsAt, first.startsAt, to, now) },
  }));
}
