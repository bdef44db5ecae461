import {
  addMembershipType,
  editMembershipType,
  getMembershipTypes,
  invalid,
  listMembershipTypes,
  type MembershipType,
  type Period,
} from '@fitness/contract';
import { isOnSale } from '@fitness/rules';
import { inDublin } from '@fitness/time';
import type { Reader } from '../../db/tables';
import type { Routes } from '../../server/routes';
import { addVersioned, editVersioned, versionedLog } from '../../server/versioned';
import { toMembershipType } from './queries';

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

  routes.staffWrite(addMembershipType, async (write) => {
    const { currency, ...body } = write.body;
    const row = await addVersioned(write, 'membershipTypes', {
      ...body,
      endDate: endDateFor(body.period, body.endDate),
      benefits: JSON.stringify(body.benefits),
    });
    const membershipType = toMembershipType(row);
    return {
      response: { membershipType },
      log: versionedLog('a membership type', '/membership-types', membershipType),
    };
  });

  routes.staffWrite(editMembershipType, async (write) => {
    const { currency, ...body } = write.body;
    const [before, after] = await editVersioned(
      write,
      'membershipTypes',
      write.params.id,
      ({ period }) => ({
        ...body,
        endDate: endDateFor(body.period ?? period, body.endDate),
        benefits: JSON.stringify(body.benefits),
      }),
    );
    const membershipType = toMembershipType(after);
    return {
      response: { membershipType },
      log: versionedLog(
        'a membership type',
        '/membership-types',
        membershipType,
        toMembershipType(before),
      ),
    };
  });
}
