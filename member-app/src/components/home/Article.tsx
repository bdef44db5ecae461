import { QueryBoundary } from '@fitness/client/react';
import type { NewsItem, Offer } from '@fitness/contract';
import { type Fact, Facts, Text } from '@fitness/ui';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ShareButton } from '@/components/share/ShareButton';
import { DetailScreen } from '@/components/shell/DetailScreen';
import { Hero } from '@/components/shell/Hero';
import { artworkOf } from './artwork';

interface ArticleProps<Item> {
  query: UseQueryResult<Item>;
  /** "News", "Event" or "Offer". */
  kind: string;
  path: string;
  missing: string;
  facts: (item: Item) => Fact[];
}

/** The screen of a news item or an offer. */
export function Article<Item extends NewsItem | Offer>(props: ArticleProps<Item>): ReactNode {
  const { query, kind, path, missing, facts } = props;
  const item = query.data;
  return (
    <DetailScreen
      parent="/"
      label={item && kind}
      title={item?.title ?? kind}
      hero={item && <Hero {...artworkOf(item)} />}
      share={item && <ShareButton title={item.title} summary={item.body} path={path} />}
      queries={[query]}
    >
      <QueryBoundary query={query} missing={missing}>
        {(data) => (
          <>
            <Facts facts={facts(data)} />
            <Text selectable>{data.body}</Text>
          </>
        )}
      </QueryBoundary>
    </DetailScreen>
  );
}
