import type { Kysely } from 'kysely';
import { key, required, startingAt } from './columns';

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
    .addColumn('addressedTo', 'text', startingAt(''))
    .addColumn('addressed', 'integer', startingAt(0))
    .execute();
  await schema.createIndex('outboxByTime').on('outbox').columns(['addressed', 'sendAt']).execute();
  await schema.createIndex('outboxByUser').on('outbox').column('userId').execute();
  await schema.createIndex('outboxBySubject').on('outbox').column('subject').execute();

  await schema
    .createTable('deliveries')
    .addColumn('id', 'text', key)
    .addColumn('pushId', 'text', (column) =>
      column.notNull().references('outbox.id').onDelete('cascade'),
    )
    .addColumn('token', 'text', (column) =>
      column.notNull().references('devices.token').onDelete('cascade'),
    )
    .addColumn('platform', 'text', required)
    .addColumn('lane', 'text', required)
    .addColumn('dueAt', 'text', required)
    .addColumn('attempts', 'integer', startingAt(0))
    .execute();
  await schema
    .createIndex('deliveriesByTime')
    .on('deliveries')
    .columns(['platform', 'lane', 'dueAt'])
    .execute();
  await schema.createIndex('deliveriesByPush').on('deliveries').column('pushId').execute();
  await schema.createIndex('deliveriesByDevice').on('deliveries').column('token').execute();
}
