import type { NewsItem, Offer } from '@fitness/contract';
import { Empty, Skeleton } from '@fitness/look';
import { Loaded } from '@fitness/queries';
import type { UseQueryResult } from '@tanstack/react-query';
import Newspaper from 'lucide-react-native/icons/newspaper';
import type { ReactNode } from 'react';
import { hasEnded } from '@/hooks/useNoticeboard';
import { NewsList } from './NewsList';
import { OfferList } from './OfferList';

interface NoticeboardProps {
  news: UseQueryResult<{ news: NewsItem[] }>;
  offers: UseQueryResult<{ offers: Offer[] }>;
  now: number;
}

/** Either list shows without the other. When neither can be read, that is said once. */
export function Noticeboard({ news, offers, now }: NoticeboardProps): ReactNode {
  const current = offers.data?.offers.filter((offer) => !hasEnded(offer, now));
  return (
    <>
      <Loaded read={news} skeleton={<Skeleton rows={2} height={220} />}>
        {(data) =>
          data.news.length === 0 && current?.length === 0 ? (
            <Empty
              icon={Newspaper}
              title="No news yet"
              detail="News, events and offers from the centre will appear here."
            />
          ) : (
            <NewsList news={data.news} now={now} />
          )
        }
      </Loaded>
      {(news.data || current) && (
        <Loaded read={offers} skeleton={<Skeleton rows={1} />}>
          {() => <OfferList offers={current ?? []} now={now} />}
        </Loaded>
      )}
    </>
  );
}
