import { setImmediate as nextTurn } from 'node:timers/promises';
import { type Insertable, SqliteAdapter, sql } from 'kysely';
import { chunks } from '../lib/chunks';
import type { Tables, Transaction } from './tables';

const ROWS_AT_ONCE = 2000;

/**
 * Inserts many rows, which all have the same columns. One whose key is stored already is left alone,
 * but for its `updated` columns. The rows go as one JSON value, since binding each field takes
 * several times as long under the write lock.
 */
export async function upsertAll<Table extends keyof Tables>(
  trx: Transaction,
  table: Table,
  rows: Insertable<Tables[Table]>[],
  updated: readonly (keyof Tables[Table] & string)[] = [],
): Promise<void> {
  if (rows.length === 0) return;
  const names = Object.keys(rows[0] as object);
  const columns = sql.join(names.map((name) => sql.id(name)));
  const fromJson = sql.join(names.map((name) => sql`value ->> ${sql.lit(name)}`));
  const onSqlite = trx.getExecutor().adapter instanceof SqliteAdapter;
  const changes = updated.map((name) => sql`${sql.id(name)} = ${sql.id('excluded', name)}`);
  const onConflict =
    changes.length > 0 ? sql`(id) do update set ${sql.join(changes)}` : sql`do nothing`;

  for (const some of chunks(rows, ROWS_AT_ONCE)) {
    const json = JSON.stringify(some);
    // Without a `where`, SQLite takes `on conflict` for part of a join.
    const select = onSqlite
      ? sql`select ${fromJson} from json_each(${json}) where true`
      : sql`select ${columns} from json_populate_recordset(null::${sql.id(table)}, ${json})`;
    await sql`insert into ${sql.id(table)} (${columns}) ${select} on conflict ${onConflict}`.execute(
      trx,
    );
    // SQLite's driver is synchronous, so this is when other requests are answered.
    await nextTurn();
  }
}
