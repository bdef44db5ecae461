import { chmodSync, existsSync, mkdirSync, renameSync, rmSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Command } from 'commander';
import { sqlitePath } from '../db/database';
import { databaseUrl, readSettings } from '../settings';

export const backup = new Command('backup')
  .description('make a consistent copy of the SQLite database, while it is in use')
  .argument('<FILE>', 'where to put it; it must not exist yet')
  .action((file: string) => {
    const source = sqlitePath(databaseUrl(readSettings(process.env), 'centre'));
    if (!source) throw new Error('DATABASE_URL names PostgreSQL. Back it up with pg_dump');
    if (!existsSync(source)) throw new Error(`There is no database at ${source}. Set DATABASE_URL`);
    if (existsSync(file)) throw new Error(`${file} already exists. Choose another name`);

    // The copy takes its name only once it is whole.
    const partial = `${file}.${process.pid}.partial`;
    mkdirSync(dirname(file), { recursive: true });
    const database = new Sqlite(source, { fileMustExist: true });
    try {
      database.prepare('vacuum into ?').run(partial);
      chmodSync(partial, 0o600);
      renameSync(partial, file);
    } finally {
      database.close();
      rmSync(partial, { force: true });
    }
    console.log(`Copied ${source} to ${file}`);
  });
