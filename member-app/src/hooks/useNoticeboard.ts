import {
  getNews,
  getNewsItem,
  getOffer,
  getOffers,
  type NewsItem,
  type Offer,
} from '@fitness/contract';
import { inDublin } from '@fitness/rules';
import type { UseQueryResult } from '@tanstack/react-query';
import { listedItem } from '@/lib/listed-item';
import { useRead } from './useRead';

/** A saved offer can run out while the phone is offline. */
export function hasEnded(offer: Offer, now: number): boolean {
  return offer.validTo < inDublin(now).date;
}

export function useNewsItem(id: string): UseQueryResult<NewsItem> {
  const own = useRead(getNewsItem, { params: { id } });
  const list = useRead(getNews, undefined, { enabled: false });
  const listed = list.data?.news.find((item) => item.id === id);
  return listedItem([own, own.data?.newsItem], [list, listed]);
}

export function useOffer(id: string, now: number): UseQueryResult<Offer> {
  const own = useRead(getOffer, { params: { id } });
  const list = useRead(getOffers, undefined, { enabled: false });
  const listed = list.data?.offers.find((offer) => offer.id === id);
  return listedItem([own, own.data?.offer], [list, listed], (offer) => hasEnded(offer, now));
}
