import { QueryBoundary } from '@fitness/client/react';
import type { NewsItem, Offer } from '@fitness/contract';
import { EmptyView, Skeleton } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { hasEnded } from '@/hooks/offers';
import { NewsList } from './NewsList';
import { OfferList } from './OfferList';

interface NewsAndOffersProps {
  news: UseQueryResult<{ news: NewsItem[] }>;
  offers: UseQueryResult<{ offers: Offer[] }>;
  now: number;
}

/** Either list shows without the other. When neither loads, that is said once. */
export function NewsAndOffers({ news, offers, now }: NewsAndOffersProps): ReactNode {
  const current = offers.data?.offers.filter((offer) => !hasEnded(offer, now));
  return (
    <>
      <QueryBoundary query={news} skeleton={<Skeleton rows={2} height={220} />}>
        {(data) =>
          data.news.length === 0 && current?.length === 0 ? (
            <EmptyView
              icon={Newspaper}
              title="No news yet"
              detail="News, events and offers from the centre will appear here."
            />
          ) : (
            <NewsList news={data.news} now={now} />
          )
        }
      </QueryBoundary>
      {(news.data || current) && (
        <QueryBoundary query={offers} skeleton={<Skeleton rows={1} />}>
          {() => <OfferList offers={current ?? []} now={now} />}
        </QueryBoundary>
      )}
    </>
  );
}
