import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

/** Set for the `postgres` test project alone. */
export const onPostgres = process.env.TEST_ENGINE === 'postgres';

async function run(statement) {
  const client = new pg.Client(process.env.TEST_POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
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
