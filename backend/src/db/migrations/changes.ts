import { randomBytes } from 'node:crypto';
import { type Kysely, sql } from 'kysely';
import { key, required } from './columns';

export async function createChanges(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('changes')
    .addColumn('seq', 'integer', key)
    .addColumn('tag', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('body', 'text', required)
    .execute();
  // The log is never empty, so there is always a position for a cursor to name.
  const tag = randomBytes(4).toString('hex');
  await sql`insert into changes values (0, ${tag}, '', '{}')`.execute(db);
}
