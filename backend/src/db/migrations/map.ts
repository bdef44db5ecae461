import type { Kysely } from 'kysely';
import { key, required, startingAt } from './columns';

export async function createMap({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('map')
    .addColumn('id', 'integer', key)
    .addColumn('exportId', 'text', required)
    .addColumn('uploadedAt', 'text', required)
    .addColumn('drawnFor', 'text')
    .addColumn('problem', 'text')
    .addColumn('hiddenWalks', 'text', startingAt('[]'))
    .addColumn('drawing', 'text')
    .execute();
  await schema
    .createTable('mapFiles')
    .addColumn('id', 'text', key)
    .addColumn('content', 'bytea', required)
    .execute();
}
