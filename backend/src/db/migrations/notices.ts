import type { Kysely } from 'kysely';
import { key, memberOwned, required, startingAt } from './columns';

export async function createNotices({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('notices')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', memberOwned)
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('path', 'text', required)
    .addColumn('sessionId', 'text')
    .addColumn('read', 'integer', startingAt(0))
    .addColumn('outdated', 'integer', startingAt(0))
    .addColumn('createdAt', 'text', required)
    .execute();
  await schema
    .createIndex('noticesByUser')
    .on('notices')
    .columns(['userId', 'createdAt'])
    .execute();
  await schema.createIndex('noticesByClass').on('notices').column('sessionId').execute();
  await schema.createIndex('noticesByTime').on('notices').column('createdAt').execute();

  await schema.alterTable('outbox').addColumn('collapseKey', 'text').execute();
}
