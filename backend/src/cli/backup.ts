import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { copyDatabase } from '../db/backup';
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

    copyDatabase(source, file);
    console.log(`Copied ${source} to ${file}`);
  });
