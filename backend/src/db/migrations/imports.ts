import type { Kysely } from 'kysely';
import { key, memberOwned, pointingAt, required } from './columns';

export async function createImports({ schema }: Kysely<unknown>): Promise<void> {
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
