import { type Kysely, sql } from 'kysely';
import { startingAt } from './columns';

/** What tells a real device from a made-up one, and the server's own keys for Web Push. */
export async function extendDevices(db: Kysely<unknown>): Promise<void> {
  const devices = db.schema.alterTable('devices');
  await devices.addColumn('verified', 'integer', startingAt(0)).execute();
  await devices.addColumn('rejections', 'integer', startingAt(0)).execute();
  await db.schema.createIndex('devicesByAge').on('devices').column('updatedAt').execute();
  await db.schema
    .createIndex('unverifiedDevices')
    .on('devices')
    .columns(['verified', 'userId', 'updatedAt'])
    .execute();

  const { generateVAPIDKeys } = await import('web-push');
  const keys = JSON.stringify(generateVAPIDKeys());
  await sql`insert into meta (key, value) values ('vapidKeys', ${keys})`.execute(db);
}
