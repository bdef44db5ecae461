import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { SqliteDialect } from 'kysely';
import { codeOf, type Engine } from './engine';

export function sqliteEngine(path: string): Engine {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const database = new Sqlite(path);
  // This runs inside the first wait for the lock, which tries again if another process is starting too.
  const onCreateConnection = async (): Promise<void> => {
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
    // SQLite's own wait would stop the event loop, and every read with it.
    database.pragma('busy_timeout = 0');
  };
  return {
    dialect: new SqliteDialect({ database, onCreateConnection }),
    begin: 'begin immediate',
    isBusy: (error) => codeOf(error).startsWith('SQLITE_BUSY'),
    isOutage: (error) => /^SQLITE_(BUSY|LOCKED|FULL|IOERR|READONLY|CANTOPEN)/.test(codeOf(error)),
  };
}
