import { type Kysely, sql } from 'kysely';
import { startingAt } from './columns';

/** The requests that 0.1.0 logged, what each did, and the console's section for its record. */
const EARLIER_REQUESTS: [start: string, action: string, section?: string][] = [
  ['POST /api/admin/classes', 'Added classes'],
  ['PATCH /api/admin/classes/', 'Edited, moved or cancelled a class', '/classes/'],
  ['PATCH /api/admin/bookings/', 'Marked attendance'],
  ['POST /api/admin/swim', 'Added swim sessions'],
  ['PATCH /api/admin/swim/', 'Edited, moved or cancelled a swim session', '/swim/'],
  ['POST /api/admin/class-types', 'Added a class type'],
  ['PATCH /api/admin/class-types/', 'Edited or withdrew a class type', '/class-types/'],
  ['POST /api/admin/news', 'Published news or an event'],
  ['PATCH /api/admin/news/', 'Edited or withdrew news or an event', '/news/'],
  ['POST /api/admin/offers', 'Published an offer'],
  ['PATCH /api/admin/offers/', 'Edited or withdrew an offer', '/offers/'],
  ['POST /api/admin/membership-types', 'Added a membership type'],
  [
    'PATCH /api/admin/membership-types/',
    'Edited or withdrew a membership type',
    '/membership-types/',
  ],
  ['POST /api/admin/memberships/', 'Recorded a payment'],
  ['POST /api/admin/pushes', 'Sent a push message'],
  ['PUT /api/admin/centre', 'Saved the centre’s details'],
];

async function describeEarlierWrites(db: Kysely<unknown>): Promise<void> {
  await sql`update "staffWrites" set action = request`.execute(db);
  for (const [start, action, section] of EARLIER_REQUESTS) {
    const address = sql`replace(replace(request, '?scope=one', ''), '?scope=following', '')`;
    const path = section ? sql`replace(${address}, ${start}, ${section})` : null;
    await sql`update "staffWrites" set action = ${action}, path = ${path} where request like ${`${start}%`}`.execute(
      db,
    );
  }
  await sql`update "staffWrites" set action = action || ', and the following ones' where request like '%scope=following%'`.execute(
    db,
  );
}

export async function addStaffRolesAndLog(db: Kysely<unknown>): Promise<void> {
  await db.schema.alterTable('staffKeys').addColumn('role', 'text', startingAt('desk')).execute();

  const log = db.schema.alterTable('staffWrites');
  await log.addColumn('action', 'text', startingAt('')).execute();
  await log.addColumn('target', 'text').execute();
  await log.addColumn('path', 'text').execute();
  await log.addColumn('userId', 'text').execute();
  await log.addColumn('changes', 'text', startingAt('[]')).execute();
  await db.schema.createIndex('staffWritesByUser').on('staffWrites').column('userId').execute();
  await describeEarlierWrites(db);
}
