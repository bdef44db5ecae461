import type { Kysely } from 'kysely';
import { key, required } from './columns';

export async function createPush({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('devices')
    .addColumn('token', 'text', key)
    .addColumn('platform', 'text', required)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('tokenHash', 'text')
    .addColumn('news', 'integer', required)
    .addColumn('events', 'integer', required)
    .addColumn('offers', 'integer', required)
    .addColumn('reminders', 'integer', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await schema.createIndex('devicesByUser').on('devices').column('userId').execute();

  await schema
    .createTable('outbox')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', (column) => column.references('users.id').onDelete('cascade'))
    .addColumn('topic', 'text')
    .addColumn('subject', 'text')
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('path', 'text', required)
    .addColumn('sendAt', 'text', required)
    .addColumn('expiresAt', 'text', required)
    .execute();
  await schema.createIndex('outboxByTime').on('outbox').column('sendAt').execute();
  await schema.createIndex('outboxBySubject').on('outbox').column('subject').execute();
}
