import { hash } from 'node:crypto';
import {
  type Endpoint,
  getCentre,
  getMap,
  getMembershipTypes,
  getNews,
  getOffers,
  getSwimTimes,
  getTimetable,
  PUBLIC_RESOURCES,
  type PublicResource,
} from '@fitness/contract';
import type { Routes } from '../../server/routes';

const ENDPOINTS: Record<PublicResource, Endpoint> = {
  timetable: getTimetable,
  swims: getSwimTimes,
  centre: getCentre,
  map: getMap,
  news: getNews,
  offers: getOffers,
  membershipTypes: getMembershipTypes,
};

/** The counts travel by themselves, so that a booking does not resend the timetable. */
const COUNTS = /"(booked|waitlist)Count":\d+/g;

/**
 * A digest of what each public resource now says, in the order of `PUBLIC_RESOURCES`. Every process
 * works out the same, and it follows what time alone changes, such as an offer's end.
 */
export function publicVersions(routes: Routes): Promise<string[]> {
  return Promise.all(
    PUBLIC_RESOURCES.map(async (resource) => {
      const { plain } = await routes.cachedPage(ENDPOINTS[resource]);
      return hash('sha1', plain.toString().replace(COUNTS, ''), 'base64url').slice(0, 6);
    }),
  );
}
