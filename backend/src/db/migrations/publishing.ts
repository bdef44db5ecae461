import type { Kysely } from 'kysely';
import { key, required, startingAt } from './columns';

export async function createPublishing({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('swimSessions')
    .addColumn('id', 'text', key)
    .addColumn('seriesId', 'text')
    .addColumn('startsAt', 'text', required)
    .addColumn('durationMin', 'integer', required)
    .addColumn('poolArea', 'text', required)
    .addColumn('note', 'text')
    .addColumn('status', 'text', startingAt('scheduled'))
    .addColumn('version', 'integer', startingAt(1))
    .execute();
  await schema.createIndex('swimsByStart').on('swimSessions').column('startsAt').execute();

  await schema
    .createTable('news')
    .addColumn('id', 'text', key)
    .addColumn('kind', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('imageUrl', 'text')
    .addColumn('publishedAt', 'text', required)
    .addColumn('eventDate', 'text')
    .addColumn('active', 'integer', startingAt(1))
    .addColumn('version', 'integer', startingAt(1))
    .execute();
  await schema.createIndex('newsByDate').on('news').column('publishedAt').execute();

  await schema
    .createTable('offers')
    .addColumn('id', 'text', key)
    .addColumn('title', 'text', required)
    .addColumn('body', 'text', required)
    .addColumn('imageUrl', 'text')
    .addColumn('validFrom', 'text', required)
    .addColumn('validTo', 'text', required)
    .addColumn('active', 'integer', startingAt(1))
    .addColumn('version', 'integer', startingAt(1))
    .execute();

  await schema
    .createTable('centre')
    .addColumn('id', 'integer', key)
    .addColumn('document', 'text', required)
    .addColumn('version', 'integer', startingAt(1))
    .execute();
}
