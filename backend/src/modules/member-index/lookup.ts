import type { Selectable } from 'kysely';
import type { Reader, Tables } from '../../db/tables';
import { found } from '../../lib/records';

/** 404 if there is no such member. */
export async function memberById(db: Reader, id: string): Promise<Selectable<Tables['users']>> {
  const row = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
  return found(row, 'There is no such member');
}
