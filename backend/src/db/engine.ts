import type { Dialect } from 'kysely';

/** All that differs between SQLite and PostgreSQL. */
export interface Engine {
  dialect: Dialect;
  /** Opens a transaction under the centre-wide lock. */
  begin: string;
  /** Another process holds the lock, and `begin` is worth trying again. */
  isBusy(error: unknown): boolean;
  /** The database is down, locked or full, whatever was asked of it. */
  isOutage(error: unknown): boolean;
}

export function codeOf(error: unknown): string {
  return String((error as { code?: unknown } | undefined)?.code);
}
