import type { ClassType } from '@fitness/contract';
import type { Reader } from '../../db/tables';
import { withActive } from '../../lib/records';

export async function classTypesOf(
  db: Reader,
  sessions: { classTypeId: string }[],
): Promise<ClassType[]> {
  if (sessions.length === 0) return [];
  const ids = [...new Set(sessions.map(({ classTypeId }) => classTypeId))];
  const rows = await db
    .selectFrom('classTypes')
    .selectAll()
    .where('id', 'in', ids)
    .orderBy('id')
    .execute();
  return rows.map(withActive);
}

/** Returns a function that gives the class name of any of these sessions. */
export async function classNameLookup(
  db: Reader,
  sessions: { classTypeId: string }[],
): Promise<(session: { classTypeId: string }) => string> {
  const names = new Map((await classTypesOf(db, sessions)).map(({ id, name }) => [id, name]));
  return ({ classTypeId }) => names.get(classTypeId) ?? '';
}
