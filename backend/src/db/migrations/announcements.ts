import { fromDublin, inDublin, startOfDay, toInstant } from '@fitness/time';
import type { Kysely } from 'kysely';
import { key, required, startingAt } from './columns';

interface Stored {
  news: { id: string; publishedAt: string; pushAt: string | null };
  offers: { id: string; validFrom: string; pushAt: string | null };
  outbox: { subject: string | null; sendAt: string };
}

/** Adds what pushes each news item, offer and new class exactly once. */
export async function addAnnouncements(untyped: Kysely<unknown>): Promise<void> {
  const db = untyped as Kysely<Stored>;
  await db.schema.alterTable('outbox').addColumn('urgent', 'integer', startingAt(0)).execute();

  await db.schema
    .createTable('newClasses')
    .addColumn('sessionId', 'text', (column) =>
      key(column).references('classSessions.id').onDelete('cascade'),
    )
    .addColumn('addedAt', 'text', required)
    .execute();

  // What is live already counts as pushed.
  await db.schema.alterTable('news').addColumn('pushAt', 'text').execute();
  await db
    .updateTable('news')
    .set((eb) => ({ pushAt: eb.ref('publishedAt') }))
    .execute();

  await db.schema.alterTable('offers').addColumn('pushAt', 'text').execute();
  for (const { id, validFrom } of await db.selectFrom('offers').selectAll().execute()) {
    const coming = validFrom > inDublin(Date.now()).date;
    const pushAt = coming
      ? toInstant(fromDublin({ date: validFrom, time: '09:00' }))
      : startOfDay(validFrom);
    await db.updateTable('offers').set({ pushAt }).where('id', '=', id).execute();
    await db.updateTable('outbox').set({ sendAt: pushAt }).where('subject', '=', id).execute();
  }
}
