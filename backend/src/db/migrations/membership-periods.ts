import { type Kysely, sql } from 'kysely';
import { startingAt } from './columns';

/** Who granted each membership, when staff ended it, and whether its member knows of its end. */
export async function extendMemberships({ schema }: Kysely<unknown>): Promise<void> {
  const memberships = schema.alterTable('memberships');
  await memberships.addColumn('source', 'text', startingAt('member')).execute();
  await memberships.addColumn('endedOn', 'text').execute();
  await memberships.addColumn('notifiedFor', 'text', startingAt('')).execute();
  await schema
    .createIndex('membershipsToNotify')
    .on('memberships')
    .column('endDate')
    .where(sql<boolean>`status = 'active' and "notifiedFor" <> "endDate"`)
    .execute();
}
