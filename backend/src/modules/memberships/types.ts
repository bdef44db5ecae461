import {
  addMembershipType,
  editMembershipType,
  getMembershipTypes,
  invalid,
  listMembershipTypes,
  type MembershipType,
  type Period,
} from '@fitness/contract';
import { inDublin, isOnSale } from '@fitness/rules';
import { flag, type Reader } from '../../db/tables';
import { newId } from '../../lib/ids';
import type { Routes } from '../../server/routes';
import { toMembershipType } from './rows';

export async function membershipTypeById(
  db: Reader,
  id: string,
): Promise<MembershipType | undefined> {
  const row = await db
    .selectFrom('membershipTypes')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  return row && toMembershipType(row);
}

async function cheapestFirst(db: Reader): Promise<MembershipType[]> {
  const rows = await db
    .selectFrom('membershipTypes')
    .selectAll()
    .orderBy('priceCents')
    .orderBy('id')
    .execute();
  return rows.map(toMembershipType);
}

/** A type that stops being a term loses its end date. */
function endDateFor(period: Period, given: string | null | undefined): string | null | undefined {
  if (period === 'term') return given;
  if (given) throw invalid({ endDate: 'Only a term can have an end date' });
  return null;
}

export function membershipTypeRoutes(routes: Routes): void {
  routes.cached(getMembershipTypes, async ({ db, now }) => {
    const today = inDublin(now).date;
    return { membershipTypes: (await cheapestFirst(db)).filter((type) => isOnSale(type, today)) };
  });

  routes.add(listMembershipTypes, async ({ db }) => ({ membershipTypes: await cheapestFirst(db) }));

  routes.staffWrite(addMembershipType, async ({ trx, body: { currency, ...body } }) => {
    const row = await trx
      .insertInto('membershipTypes')
      .values({
        id: newId(),
        ...body,
        endDate: endDateFor(body.period, body.endDate),
        benefits: JSON.stringify(body.benefits),
        active: flag(body.active),
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { membershipType: toMembershipType(row) };
  });

  routes.staffWrite(
    editMembershipType,
    async ({ trx, params, body: { currency, ...body }, editable }) => {
      const { id, period, version } = editable(await membershipTypeById(trx, params.id));
      const row = await trx
        .updateTable('membershipTypes')
        .set({
          ...body,
          endDate: endDateFor(body.period ?? period, body.endDate),
          benefits: JSON.stringify(body.benefits),
          active: flag(body.active),
          version: version + 1,
        })
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
      return { membershipType: toMembershipType(row) };
    },
  );
}
