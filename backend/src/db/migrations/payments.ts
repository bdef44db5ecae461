import { type Kysely, sql } from 'kysely';
import { key, required, startingAt } from './columns';

/** Moves payments out of `memberships`, so that one membership can have several. */
export async function createPayments(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema
    .createTable('payments')
    .addColumn('id', 'text', key)
    .addColumn('membershipId', 'text', (column) =>
      column.notNull().references('memberships.id').onDelete('cascade'),
    )
    .addColumn('method', 'text', required)
    .addColumn('status', 'text', required)
    .addColumn('amountCents', 'integer', required)
    .addColumn('reference', 'text')
    .addColumn('paidOn', 'text')
    .addColumn('chargedAt', 'text')
    .addColumn('checkAt', 'text')
    .addColumn('url', 'text')
    .addColumn('confirmed', 'integer', startingAt(0))
    .addColumn('refundReason', 'text')
    .addColumn('refundedOn', 'text')
    .execute();

  // Where reception settled while the gateway was still open, the stored reference is reception's.
  const atReception = sql`("chargedAt" is null or ("checkAt" is not null and status = 'active'))`;
  await sql`
    insert into payments
      (id, "membershipId", method, status, "amountCents", reference, "paidOn", "chargedAt", "checkAt", url, confirmed)
    select id, id, 'online',
      case when "checkAt" is not null then 'pending' when status = 'active' then 'paid' else 'declined' end,
      "priceCents", case when not ${atReception} then "paymentRef" end,
      case when "checkAt" is null then "startDate" end, "chargedAt", "checkAt", "paymentUrl", 1
    from memberships where "chargedAt" is not null`.execute(db);
  await sql`
    insert into payments (id, "membershipId", method, status, "amountCents", reference, "paidOn")
    select id || '-reception', id, 'reception', case when status = 'active' then 'paid' else 'declined' end,
      "priceCents", "paymentRef", "startDate"
    from memberships where "paymentRef" is not null and ${atReception}`.execute(db);

  await schema.dropIndex('membershipsToCheck').execute();
  for (const column of ['paymentRef', 'chargedAt', 'checkAt', 'paymentUrl']) {
    await schema.alterTable('memberships').dropColumn(column).execute();
  }
  await schema.createIndex('paymentsByMembership').on('payments').column('membershipId').execute();
  await schema.createIndex('paymentsToCheck').on('payments').column('checkAt').execute();
  await schema
    .createIndex('paymentsByReference')
    .on('payments')
    .expression(sql`lower(reference)`)
    .execute();
  await schema
    .createIndex('refundsDue')
    .on('payments')
    .column('id')
    .where(sql<boolean>`"refundReason" is not null and "refundedOn" is null`)
    .execute();
}
