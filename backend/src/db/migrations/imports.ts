import { type Kysely, sql } from 'kysely';
import { key, memberOwned, pointingAt, required } from './columns';

export async function createImports({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createIndex('usersByNumber')
    .on('users')
    .expression(sql`ltrim("studentNumber" || '#', '0')`)
    .execute();
  await schema.createIndex('usersByEmail').on('users').expression(sql`lower(email)`).execute();

  await schema
    .createTable('importFollowUps')
    .addColumn('userId', 'text', memberOwned)
    .addColumn('task', 'text', required)
    .addPrimaryKeyConstraint('importFollowUp', ['userId', 'task'])
    .execute();

  await schema
    .createTable('importedClasses')
    .addColumn('slot', 'text', key)
    .addColumn('sessionId', 'text', (column) =>
      pointingAt('classSessions.id')(column).onDelete('cascade'),
    )
    .execute();
}
