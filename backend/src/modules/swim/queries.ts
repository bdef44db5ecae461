import type { SwimSession } from '@fitness/contract';
import type { Reader } from '../../db/tables';
import { found } from '../../lib/records';

export async function swimById(db: Reader, id: string): Promise<SwimSession> {
  return found(
    await db.selectFrom('swimSessions').selectAll().where('id', '=', id).executeTakeFirst(),
    'This swim session is no longer on the timetable',
  );
}

export function swimsBetween(
  db: Reader,
  range: { from: string; until: string },
): Promise<SwimSession[]> {
  return db
    .selectFrom('swimSessions')
    .selectAll()
    .where('startsAt', '>=', range.from)
    .where('startsAt', '<', range.until)
    .orderBy('startsAt')
    .orderBy('id')
    .execute();
}
