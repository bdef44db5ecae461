import { getOffer, getOffers, MAX_OFFERS, type Offer } from '@fitness/contract';
import { inDublin } from '@fitness/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { type EndpointQuery, useEndpointQuery, withListCopy } from './endpoint';

/** A cached offer can run out while the phone is offline. */
export function hasEnded(offer: Offer, now: number): boolean {
  return offer.validTo < inDublin(now).date;
}

export function useOffersQuery(): EndpointQuery<typeof getOffers> {
  return useEndpointQuery(getOffers);
}

export function useOfferQuery(id: string, now: number): UseQueryResult<Offer> {
  const single = useEndpointQuery(getOffer, { params: { id } });
  const list = useEndpointQuery(getOffers, undefined, { enabled: false });
  const listed = list.data?.offers.find((offer) => offer.id === id);
  return withListCopy([single, single.data?.offer], [list, listed], {
    wouldList: () => (list.data?.offers.length ?? 0) < MAX_OFFERS.public,
    hasEnded: (offer) => hasEnded(offer, now),
  });
}
