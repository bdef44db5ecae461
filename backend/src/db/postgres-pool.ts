import type { PostgresPool, PostgresPoolClient } from 'kysely';
import pg from 'pg';

/** How long PostgreSQL may stay silent. It ends a transaction that is idle for as long. */
export const SILENCE_LIMIT_MS = 15_000;

/** A pool that gives up its connections when the database stops answering on one, as in a failover. */
export class ConnectionPool implements PostgresPool {
  /** Off while migrating, when one statement can rightly take minutes. */
  timesOut = true;

  private readonly pool: pg.Pool;
  private readonly timeoutMs: number;
  /** Those opened since the last time-out. Any other is probably as dead as the one that timed out. */
  private trusted = new WeakSet<pg.PoolClient>();

  constructor(url: string, timeoutMs: number = SILENCE_LIMIT_MS) {
    this.timeoutMs = timeoutMs;
    this.pool = new pg.Pool({
      connectionString: url,
      connectionTimeoutMillis: 3000,
      keepAlive: true,
      pipeline: true,
    });
    // A dropped connection fails its own query. Unheard, the event would end the process.
    const ignore = (): void => {};
    this.pool.on('error', ignore).on('connect', (client) => {
      client.on('error', ignore);
      this.trusted.add(client);
    });
  }

  async connect(): Promise<PostgresPoolClient> {
    const client = await this.pool.connect();
    if (!this.trusted.has(client)) {
      client.release(true);
      return this.connect();
    }
    let timeout: Error | undefined;
    const query = async (text: string, values: unknown[]): Promise<pg.QueryResult> => {
      // A rollback would only wait as long again.
      if (timeout) throw timeout;
      const config = { text, values, query_timeout: this.timesOut ? this.timeoutMs : 0 };
      return client.query(config).catch((error: Error) => {
        if (error.message === 'Query read timeout') {
          timeout = error;
          this.trusted = new WeakSet();
        }
        throw error;
      });
    };
    // Kysely's type also has cursors, which nothing here uses.
    return { query, release: () => client.release(timeout) } as unknown as PostgresPoolClient;
  }

  end(): Promise<void> {
    return this.pool.end();
  }
}
