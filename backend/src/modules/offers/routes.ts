import {
  addOffer,
  editOffer,
  getOffer,
  getOffers,
  invalid,
  listOffers,
  MAX_OFFERS,
  type Offer,
} from '@fitness/contract';
import { summaryOf } from '@fitness/text';
import { addDays, fromDublin, inDublin, startOfDay, toInstant } from '@fitness/time';
import type { Reader } from '../../db/tables';
import { found, withActive } from '../../lib/records';
import type { Module } from '../../server/module';
import { addVersioned, editVersioned, versionedLog } from '../../server/versioned';
import { type Announcement, announce, MORNING_PUSH } from '../push/announce';

/** An offer that was scheduled ahead is pushed in the morning of its first day, not at midnight. */
function announcement(offer: Offer & { pushAt: string | null }, now: number): Announcement {
  const morning = toInstant(fromDublin({ date: offer.validFrom, time: MORNING_PUSH }));
  const scheduledAhead = offer.validFrom > inDublin(now).date || offer.pushAt === morning;
  return {
    topic: 'offers',
    title: offer.title,
    body: summaryOf(offer.body),
    path: `/offer/${offer.id}`,
    sendAt: scheduledAhead ? morning : toInstant(now),
    expiresAt: startOfDay(addDays(offer.validTo, 1)),
  };
}

function checkDates({ validFrom, validTo }: Pick<Offer, 'validFrom' | 'validTo'>): void {
  if (validTo < validFrom) throw invalid({ validTo: 'Must not be before the first day' });
}

export const offers: Module = {
  routes(routes) {
    const newestFirst = (db: Reader) =>
      db.selectFrom('offers').selectAll().orderBy('validFrom', 'desc').orderBy('id', 'desc');
    const current = (db: Reader, now: number): ReturnType<typeof newestFirst> => {
      const today = inDublin(now).date;
      return newestFirst(db)
        .where('active', '=', 1)
        .where('validFrom', '<=', today)
        .where('validTo', '>=', today);
    };

    routes.cached(getOffers, async ({ db, now }) => ({
      offers: (await current(db, now).limit(MAX_OFFERS.public).execute()).map(withActive),
    }));

    routes.add(getOffer, async ({ db, now, params }) => {
      const row = await current(db, now).where('id', '=', params.id).executeTakeFirst();
      return { offer: withActive(found(row, 'This offer is no longer available')) };
    });

    routes.add(listOffers, async ({ db }) => ({
      offers: (await newestFirst(db).limit(MAX_OFFERS.staff).execute()).map(withActive),
    }));

    routes.staffWrite(addOffer, async (write) => {
      const { trx, now, body } = write;
      checkDates(body);
      const offer = withActive(await addVersioned(write, 'offers', body));
      await announce(trx, 'offers', offer, announcement(offer, now), now);
      return { response: { offer }, log: versionedLog('an offer', '/offers', offer) };
    });

    routes.staffWrite(editOffer, async (write) => {
      const { trx, now, params, body } = write;
      const [before, after] = await editVersioned(write, 'offers', params.id, (stored) => {
        checkDates({ ...stored, ...body });
        return body;
      });
      const offer = withActive(after);
      await announce(trx, 'offers', offer, announcement(offer, now), now);
      return {
        response: { offer },
        log: versionedLog('an offer', '/offers', offer, withActive(before)),
      };
    });
  },
};
