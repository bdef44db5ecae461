import { PostgresDialect } from 'kysely';
import pg from 'pg';
import { codeOf, type Engine } from './engine';

const LOCK_NOT_AVAILABLE = '55P03';
/** Connection, resource, operator and I/O faults, a read-only standby, and socket errors. */
const OUTAGE_CODE = /^(08|53|57|58|25006|25P03|55P03|E[A-Z_]+$)/;
/** pg gives these no code. */
const OUTAGE_MESSAGE = /^(Connection terminated|timeout|Query read timeout|Client has encountered)/;

export function postgresEngine(url: string): Engine {
  const pool = new pg.Pool({
    connectionString: url,
    connectionTimeoutMillis: 3000,
    lock_timeout: 1000,
    query_timeout: 30_000,
    idle_in_transaction_session_timeout: 15_000,
    keepAlive: true,
  });
  // A dropped connection fails its own query. Unheard, the event would end the process.
  const ignore = (): void => {};
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return {
    dialect: new PostgresDialect({ pool }),
    begin:
      "begin isolation level read committed; select pg_advisory_xact_lock(hashtext('fitness-booking'), hashtext(current_schema()))",
    isBusy: (error) => codeOf(error) === LOCK_NOT_AVAILABLE,
    isOutage: (error) =>
      OUTAGE_CODE.test(codeOf(error)) ||
      (error instanceof Error && OUTAGE_MESSAGE.test(error.message)),
  };
}
