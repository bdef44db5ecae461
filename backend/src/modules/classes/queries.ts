import type { ClassSession } from '@fitness/contract';
import { toInstant, windowOf } from '@fitness/rules';
import type { Selectable } from 'kysely';
import type { Reader, Tables } from '../../db/tables';
import { found } from '../../lib/records';

export function toSession(row: Selectable<Tables['classSessions']>): ClassSession {
  return Object.assign(row, windowOf(row.startsAt));
}

export async function sessionsById(db: Reader, ids: string[]): Promise<ClassSession[]> {
  if (ids.length === 0) return [];
  const rows = await db.selectFrom('classSessions').selectAll().where('id', 'in', ids).execute();
  return rows.map(toSession);
}

export async function sessionById(db: Reader, id: string): Promise<ClassSession> {
  return found((await sessionsById(db, [id]))[0], 'This class is no longer on the timetable');
}

export async function sessionsBetween(
  db: Reader,
  span: { from: string; until: string },
): Promise<ClassSession[]> {
  const rows = await db
    .selectFrom('classSessions')
    .selectAll()
    .where('startsAt', '>=', span.from)
    .where('startsAt', '<', span.until)
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  return rows.map(toSession);
}

/** The class, then with scope `following` the later ones of its series that are still to run. */
export async function sessionsInScope(
  db: Reader,
  first: ClassSession,
  scope: 'one' | 'following',
  now: number,
): Promise<ClassSession[]> {
  if (scope === 'one' || !first.seriesId) return [first];
  const later = await db
    .selectFrom('classSessions')
    .selectAll()
    .where('seriesId', '=', first.seriesId)
    .where('startsAt', '>', first.startsAt)
    .where('startsAt', '>', toInstant(now))
    .where('status', '=', 'scheduled')
    .execute();
  return [first, ...later.map(toSession)];
}
