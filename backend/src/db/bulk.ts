import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Insertable, type Kysely, sql } from 'kysely';
import { chunks } from '../lib/chunks';
import type { Tables, Transaction } from './tables';

const ROWS_AT_ONCE = 2000;

/** Inserts many rows. One whose key is stored already is left alone, but for its `updated` columns. */
export async function upsertAll<Table extends keyof Tables>(
  trx: Transaction,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  updated: readonly (keyof Tables[Table] & string)[] = [],
): Promise<void> {
  // Kysely cannot type an insert into a table that is a type parameter.
  const db = trx as unknown as Kysely<Record<string, Record<string, unknown>>>;
  const changes = Object.fromEntries(updated.map((name) => [name, sql.id('excluded', name)]));
  for (const some of chunks(rows, ROWS_AT_ONCE)) {
    await db
      .insertInto(table as string)
      .values(some as Record<string, unknown>[])
      .onConflict((conflict) =>
        updated.length > 0 ? conflict.column('id').doUpdateSet(changes) : conflict.doNothing(),
      )
      .execute();
    // SQLite's driver is synchronous, so this is when other requests are answered.
    await nextTurn();
  }
}
