import type { Dialect, Kysely } from 'kysely';

export type EngineName = 'sqlite' | 'postgres';

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  name: EngineName;
  dialect: Dialect;
  /** A connection takes more statements while it works on the first. */
  pipelines: boolean;
  /** Opens a transaction under the centre-wide lock. */
  begin: string;
  /** Another process holds the lock, and `begin` is worth trying again. */
  isBusy(error: unknown): boolean;
  /** The database is down, locked or full, whatever was asked of it. */
  isOutage(error: unknown): boolean;
  /** Surrounds the start-up transaction, for what cannot be set inside one. */
  aroundMigration<T>(db: Kysely<unknown>, migrate: () => Promise<T>): Promise<T>;
  /** Ends the start-up transaction, whether or not a migration ran in it. */
  finishMigration(trx: Kysely<unknown>, migrated: boolean): Promise<void>;
  /** Removes what is left of deleted rows from the database's files. It blocks for a large one. */
  vacuum?(): void;
}

export function codeOf(error: unknown): string {
  return String((error as { code?: unknown } | undefined)?.code);
}
