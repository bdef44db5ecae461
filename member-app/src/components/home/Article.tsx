import { QueryBoundary } from '@fitness/client/react';
import type { NewsItem, Offer } from '@fitness/contract';
import { type Fact, Facts } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ShareButton } from '@/components/share/ShareButton';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { Hero } from '@/components/shell/Hero';
import { artworkOf } from './artwork';
import { LinkedText } from './LinkedText';
import { Poster } from './Poster';

interface ArticleProps<Item> {
  query: UseQueryResult<Item>;
  /** "News", "Event" or "Offer". */
  kind: string;
  /** The date that a shared message opens with. */
  when: string | undefined;
  path: string;
  missing: string;
  facts: (item: Item) => Fact[];
}

/** The screen of a news item or an offer. */
export function Article<Item extends NewsItem | Offer>(props: ArticleProps<Item>): ReactNode {
  const { query, kind, when, path, missing, facts } = props;
  const item = query.data;
  const summary = [when, item?.body].filter(Boolean).join(' · ');
  return (
    <DetailScreen
      parent="/"
      label={item && kind}
      title={item?.title ?? kind}
      hero={item && !item.imageUrl && <Hero {...artworkOf(item)} />}
      share={item && <ShareButton title={item.title} summary={summary} path={path} />}
      queries={[query]}
    >
      <QueryBoundary query={query} missing={missing}>
        {(data) => (
          <>
            {!!data.imageUrl && <Poster key={data.imageUrl} uri={data.imageUrl} />}
            <Facts facts={facts(data)} />
            <LinkedText text={data.body} />
          </>
        )}
      </QueryBoundary>
    </DetailScreen>
  );
}
