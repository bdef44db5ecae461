import { setTimeout as sleep } from 'node:timers/promises';
import { CompiledQuery, Kysely } from 'kysely';
import { codeOf, type Engine } from './engine';
import { type DatabaseKind, MIGRATIONS, type Migration, migrate } from './migrate';
import { postgresEngine } from './postgres';
import { sqliteEngine } from './sqlite';
import type { Tables, Transaction } from './tables';
import { transactionOn } from './transaction';

const LOCK_WAIT_MS = 3000;
const START_UP_LOCK_WAIT_MS = 60_000;

/** The file that a `file:PATH` address names, or nothing for PostgreSQL's. */
export function sqlitePath(url: string): string | undefined {
  return /^file:(?:\/\/(?=\/))?(.+)/.exec(url)?.[1];
}

export function engineFor(url: string): Engine {
  const path = sqlitePath(url);
  return path ? sqliteEngine(path) : postgresEngine(url);
}

export class Database {
  /** For the server's `read`, and for tests. Nothing else may query outside a transaction. */
  readonly db: Kysely<Tables>;
  readonly engine: Engine;

  private constructor(engine: Engine) {
    this.engine = engine;
    this.db = new Kysely<Tables>({ dialect: engine.dialect });
  }

  static async open(
    engine: Engine,
    kind?: DatabaseKind,
    migrations: Migration[] = MIGRATIONS,
  ): Promise<Database> {
    const database = new Database(engine);
    try {
      await engine.aroundMigration(database.db as Kysely<unknown>, () =>
        database.transaction(
          (trx) => migrate(trx, engine, kind, migrations),
          START_UP_LOCK_WAIT_MS,
        ),
      );
    } catch (error) {
      await database.close();
      // A refused connection to a name with several addresses has a code and no message.
      const cause = (error as Error).message || codeOf(error);
      throw new Error(`Cannot open the database. ${cause}`);
    }
    return database;
  }

  /**
   * Runs `work` in a transaction under the centre-wide lock. `work` must query
   * through `trx` alone, since on SQLite that is the only connection.
   */
  transaction<T>(work: (trx: Transaction) => Promise<T>, waitMs?: number): Promise<T> {
    return this.pipelinedTransaction((trx, locked) => locked.then(() => work(trx)), waitMs);
  }

  /**
   * The same, but `work` may start before the lock is held. Its first statements then share the
   * lock's round trip. They run under the lock all the same, and fail if it cannot be had.
   */
  async pipelinedTransaction<T>(
    work: (trx: Transaction, locked: Promise<void>) => Promise<T>,
    waitMs: number = LOCK_WAIT_MS,
  ): Promise<T> {
    const deadline = performance.now() + waitMs;
    for (;;) {
      let holdsLock = false;
      try {
        return await this.db.getExecutor().provideConnection(async (connection) => {
          const run = (statement: string): Promise<unknown> =>
            connection.executeQuery(CompiledQuery.raw(statement));
          const { trx, end } = transactionOn(connection, this.engine);
          try {
            const locked = run(this.engine.begin).then(() => {
              holdsLock = true;
            });
            if (!this.engine.pipelines) await locked;
            const [, result] = await Promise.all([locked, work(trx, locked)]);
            await end();
            await run('commit');
            return result;
          } catch (error) {
            // These fail where the transaction is already gone; the first error is the one to report.
            await end().catch(() => {});
            await run('rollback').catch(() => {});
            throw error;
          }
        });
      } catch (error) {
        if (holdsLock || !this.engine.isBusy(error) || performance.now() > deadline) throw error;
        await sleep(1 + Math.random() * 4);
      }
    }
  }

  close(): Promise<void> {
    return this.db.destroy();
  }
}
