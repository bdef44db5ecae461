import type { Kysely } from 'kysely';
import { memberOwned, required } from './columns';

export async function createCalendarFeeds({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('calendarFeeds')
    .addColumn('userId', 'text', (column) => memberOwned(column).primaryKey())
    .addColumn('tokenHash', 'text', (column) => required(column).unique())
    .addColumn('createdAt', 'text', required)
    .execute();
}
