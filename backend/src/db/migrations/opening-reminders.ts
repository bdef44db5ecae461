import type { Kysely } from 'kysely';
import { memberOwned } from './columns';

export async function createOpeningReminders({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('openingReminders')
    .addColumn('userId', 'text', memberOwned)
    .addColumn('sessionId', 'text', (column) =>
      column.notNull().references('classSessions.id').onDelete('cascade'),
    )
    .addPrimaryKeyConstraint('oneOpeningReminder', ['userId', 'sessionId'])
    .execute();
  await schema
    .createIndex('openingRemindersByClass')
    .on('openingReminders')
    .column('sessionId')
    .execute();
}
