import type { Kysely } from 'kysely';
import type { Engine } from './engine';
import type { Tables, Transaction } from './tables';

const KEY = 'vacuumDue';

/**
 * SQLite overwrites what is deleted, but a page that it once rearranged can keep a stray copy. Only
 * rewriting the file removes those. That holds up everything, so it waits for a start or a stop.
 */
export async function requestVacuum(trx: Transaction): Promise<void> {
  await trx
    .insertInto('meta')
    .values({ key: KEY, value: '' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function vacuumIfRequested(db: Kysely<Tables>, engine: Engine): Promise<void> {
  if (!engine.vacuum) return;
  if (!(await db.selectFrom('meta').select('key').where('key', '=', KEY).executeTakeFirst()))
    return;
  engine.vacuum();
  await db.deleteFrom('meta').where('key', '=', KEY).execute();
}
