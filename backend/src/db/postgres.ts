import { type Kysely, PostgresDialect, sql } from 'kysely';
import { codeOf, type Engine } from './engine';
import { PostgresCompiler } from './json-lists';
import { ConnectionPool, SILENCE_LIMIT_MS } from './postgres-pool';

const LOCK_NOT_AVAILABLE = '55P03';
/** Connection, resource, operator and I/O faults, a read-only standby, and socket errors. */
const OUTAGE_CODE = /^(08|53|57|58|25006|25P03|55P03|E[A-Z_]+$)/;
/** pg gives these no code. */
const OUTAGE_MESSAGE = /^(Connection terminated|timeout|Query read timeout|Client has encountered)/;

// The time-outs are set for each transaction, since PgBouncer refuses them at start-up.
const BEGIN = `begin isolation level read committed;
  set local lock_timeout = 1000;
  set local idle_in_transaction_session_timeout = ${SILENCE_LIMIT_MS};
  select pg_advisory_xact_lock(hashtext('fitness-booking'), hashtext(current_schema()))`;

async function checkEncoding(db: Kysely<unknown>): Promise<void> {
  const show = sql<{ server_encoding: string }>`show server_encoding`;
  const encoding = (await show.execute(db)).rows[0]?.server_encoding;
  // SQL_ASCII keeps whatever bytes it is given.
  if (encoding === 'UTF8' || encoding === 'SQL_ASCII') return;
  throw new Error(
    `Its encoding is ${encoding}, which cannot hold all text. Use one made with: createdb --encoding=UTF8 --template=template0`,
  );
}

/** Ids and instants must sort byte by byte, as on SQLite. In Danish, "AA" would come after "Z". */
async function collateByBytes(trx: Kysely<unknown>): Promise<void> {
  const locale = sql<{ bytewise: boolean }>`
    select datcollate = 'C' and coalesce(to_jsonb(d) ->> 'datlocprovider', 'c') = 'c' as bytewise
    from pg_database d where datname = current_database()`;
  if ((await locale.execute(trx)).rows[0]?.bytewise) return;

  const { rows } = await sql<{ name: string; columns: string[] }>`
    select table_name as name, array_agg(column_name::text) as columns
    from information_schema.columns
    where table_schema = current_schema() and data_type = 'text' and collation_name is null
      and table_name in (
        select tablename from pg_tables
        where schemaname = current_schema() and pg_has_role(tableowner, 'usage')
      )
    group by table_name`.execute(trx);
  for (const { name, columns } of rows) {
    const changes = columns.map((column) => sql`alter ${sql.id(column)} type text collate "C"`);
    await sql`alter table ${sql.id(name)} ${sql.join(changes)}`.execute(trx);
  }
}

export function postgresEngine(url: string, queryTimeoutMs?: number): Engine {
  const pool = new ConnectionPool(url, queryTimeoutMs);
  return {
    name: 'postgres',
    dialect: Object.assign(new PostgresDialect({ pool }), {
      createQueryCompiler: () => new PostgresCompiler(),
    }),
    pipelines: true,
    begin: BEGIN,
    isBusy: (error) => codeOf(error) === LOCK_NOT_AVAILABLE,
    isOutage: (error) =>
      OUTAGE_CODE.test(codeOf(error)) ||
      (error instanceof Error && OUTAGE_MESSAGE.test(error.message)),
    async aroundMigration(db, migrate) {
      await checkEncoding(db);
      pool.timesOut = false;
      return migrate().finally(() => {
        pool.timesOut = true;
      });
    },
    finishMigration: collateByBytes,
  };
}
