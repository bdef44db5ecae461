import type { ClassSession } from '@fitness/contract';
import { type BookingWindow, windowOf } from '@fitness/rules';
import type { Selectable } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Reader, Tables } from '../../db/tables';
import { found } from '../../lib/records';

/** By start. In a rush, every batch loads the same classes. */
const windows = new LRUCache<string, BookingWindow>({ max: 2000, memoMethod: windowOf });

export function toSession(row: Selectable<Tables['classSessions']>): ClassSession {
  return Object.assign(row, windows.memo(row.startsAt));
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
  range: { from: string; until: string },
): Promise<ClassSession[]> {
  const rows = await db
    .selectFrom('classSessions')
    .selectAll()
    .where('startsAt', '>=', range.from)
    .where('startsAt', '<', range.until)
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
  return rows.map(toSession);
}
