import { randomBytes } from 'node:crypto';
import { copyFileSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import pg from 'pg';

/** Set for the `postgres` test project alone. */
export const onPostgres = process.env.TEST_ENGINE === 'postgres';

async function run(statement, url = process.env.TEST_POSTGRES_URL) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A whole PostgreSQL database, made with these options of `create database`. */
export async function postgresDatabase(options = '', template = 'template0') {
  const name = `test_${randomBytes(8).toString('hex')}`;
  await run(`create database ${name} template ${template} ${options}`);
  const url = Object.assign(new URL(process.env.TEST_POSTGRES_URL), { pathname: name }).href;
  return { name, url, drop: () => run(`drop database ${name} with (force)`) };
}

const STORED = new URL('stored/', import.meta.url);

/** The releases whose databases are in `stored/`. */
export const STORED_RELEASES = readdirSync(STORED)
  .filter((name) => name.endsWith('.sqlite'))
  .map((name) => basename(name, '.sqlite'));

/** A copy of a small centre as that release wrote it, on this project's engine. */
export async function storedDatabase(release, options) {
  const copy = await (onPostgres ? postgresDatabase(options) : scratchDatabase());
  if (onPostgres) await run(readFileSync(new URL(`${release}.sql`, STORED), 'utf8'), copy.url);
  else copyFileSync(new URL(`${release}.sqlite`, STORED), copy.url.replace('file:', ''));
  return copy;
}

/** A copy of the migrated, empty centre that global-setup.ts makes. */
export async function migratedDatabase(templates) {
  if (onPostgres) return postgresDatabase('', templates.postgres);
  const copy = await scratchDatabase();
  copyFileSync(templates.sqlite, copy.url.replace('file:', ''));
  return copy;
}

/** An empty database on this project's engine: a SQLite file, or a PostgreSQL schema. */
export async function scratchDatabase() {
  if (!onPostgres) {
    const folder = mkdtempSync(join(tmpdir(), 'fitness-'));
    return {
      url: `file:${join(folder, 'centre.sqlite')}`,
      drop: async () => rmSync(folder, { recursive: true, force: true }),
    };
  }
  const schema = `test_${randomBytes(8).toString('hex')}`;
  await run(`create schema ${schema}`);
  const url = new URL(process.env.TEST_POSTGRES_URL);
  url.searchParams.set('options', `-c search_path=${schema}`);
  return { url: url.href, drop: () => run(`drop schema ${schema} cascade`) };
}
