import { type Kysely, sql } from 'kysely';
import { key, memberOwned, pointingAt, required, startingAt } from './columns';

export async function createClasses({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('classTypes')
    .addColumn('id', 'text', key)
    .addColumn('name', 'text', required)
    .addColumn('category', 'text', required)
    .addColumn('description', 'text', required)
    .addColumn('imageUrl', 'text')
    .addColumn('active', 'integer', startingAt(1))
    .addColumn('version', 'integer', startingAt(1))
    .execute();

  await schema
    .createTable('classSessions')
    .addColumn('id', 'text', key)
    .addColumn('classTypeId', 'text', pointingAt('classTypes.id'))
    .addColumn('seriesId', 'text')
    .addColumn('instructorName', 'text', required)
    .addColumn('room', 'text', required)
    .addColumn('startsAt', 'text', required)
    .addColumn('durationMin', 'integer', required)
    .addColumn('capacity', 'integer', required)
    .addColumn('bookedCount', 'integer', startingAt(0))
    .addColumn('waitlistCount', 'integer', startingAt(0))
    .addColumn('status', 'text', startingAt('scheduled'))
    .addColumn('version', 'integer', startingAt(1))
    .addCheckConstraint('withinCapacity', sql`"bookedCount" between 0 and capacity`)
    .addCheckConstraint('withinWaitlist', sql`"waitlistCount" between 0 and 10`)
    .execute();
  await schema.createIndex('classesByStart').on('classSessions').column('startsAt').execute();
  await schema.createIndex('classesBySeries').on('classSessions').column('seriesId').execute();

  await schema
    .createTable('bookings')
    .addColumn('id', 'text', key)
    .addColumn('userId', 'text', memberOwned)
    .addColumn('sessionId', 'text', pointingAt('classSessions.id'))
    .addColumn('startsAt', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('late', 'integer', required)
    .addColumn('lateWaived', 'integer', required)
    .addColumn('waitlistPosition', 'integer')
    .addColumn('remindedFor', 'text')
    .addColumn('createdAt', 'text', required)
    .addColumn('updatedAt', 'text', required)
    .execute();
  await schema
    .createIndex('oneLiveBooking')
    .unique()
    .on('bookings')
    .columns(['sessionId', 'userId'])
    .where(sql.ref('status'), '<>', 'cancelled')
    .execute();
  await schema.createIndex('bookingsByClass').on('bookings').column('sessionId').execute();
  await schema
    .createIndex('bookingsByUser')
    .on('bookings')
    .columns(['userId', 'startsAt'])
    .execute();
}
