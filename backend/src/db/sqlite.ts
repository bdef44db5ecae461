import { chmodSync, existsSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { type SqliteDatabase, SqliteDialect, sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { codeOf, type Engine } from './engine';
import { SqliteCompiler } from './json-lists';

function openOwnerOnly(path: string): Sqlite.Database {
  mkdirSync(dirname(path), { recursive: true, mode: 0o700 });
  const database = new Sqlite(path);
  // SQLite gives a new `-wal` or `-shm` file the mode of the database.
  for (const file of [path, `${path}-wal`, `${path}-shm`].filter(existsSync)) {
    chmodSync(file, 0o600);
  }
  return database;
}

/** A long statement lists its rows, and will hardly come again. */
const LONGEST_KEPT = 4000;

function keepingStatements(database: Sqlite.Database): SqliteDatabase {
  const prepared = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    memoMethod: (text) => database.prepare(text),
  });
  return {
    // A pragma can act when it is prepared.
    prepare: (text) =>
      text.length > LONGEST_KEPT || text.startsWith('pragma')
        ? database.prepare(text)
        : prepared.memo(text),
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
}

export function sqliteEngine(path: string): Engine {
  const database = openOwnerOnly(path);
  // This runs inside the first wait for the lock, which tries again if another process is starting too.
  const onCreateConnection = async (): Promise<void> => {
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('secure_delete = ON');
    // SQLite's own wait would stop the event loop, and every read with it.
    database.pragma('busy_timeout = 0');
  };
  return {
    name: 'sqlite',
    dialect: Object.assign(
      new SqliteDialect({ database: keepingStatements(database), onCreateConnection }),
      { createQueryCompiler: () => new SqliteCompiler() },
    ),
    pipelines: false,
    begin: 'begin immediate',
    isBusy: (error) => codeOf(error).startsWith('SQLITE_BUSY'),
    isOutage: (error) => /^SQLITE_(BUSY|LOCKED|FULL|IOERR|READONLY|CANTOPEN)/.test(codeOf(error)),

    // With foreign keys on, dropping a table in order to rebuild it deletes its children's rows.
    // The pragma is ignored inside a transaction.
    async aroundMigration(_db, migrate) {
      database.pragma('foreign_keys = OFF');
      return migrate().finally(() => database.pragma('foreign_keys = ON'));
    },
    async finishMigration(trx, migrated) {
      if (!migrated) return;
      const check = sql<{ table: string; parent: string }>`pragma foreign_key_check`;
      const [orphan] = (await check.execute(trx)).rows;
      if (!orphan) return;
      throw new Error(
        `The upgrade would leave rows of ${orphan.table} without their ${orphan.parent}, so nothing was changed`,
      );
    },
    vacuum: () => database.exec('vacuum; pragma wal_checkpoint(truncate)'),
  };
}
