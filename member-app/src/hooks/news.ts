import { getNews, getNewsItem, MAX_NEWS_ITEMS, type NewsItem } from '@fitness/contract';
import type { UseQueryResult } from '@tanstack/react-query';
import { type EndpointQuery, useEndpointQuery, withListCopy } from './endpoint';

export function useNewsQuery(): EndpointQuery<typeof getNews> {
  return useEndpointQuery(getNews);
}

export function useNewsItemQuery(id: string): UseQueryResult<NewsItem> {
  const single = useEndpointQuery(getNewsItem, { params: { id } });
  const list = useEndpointQuery(getNews, undefined, { enabled: false });
  const listed = list.data?.news.find((item) => item.id === id);
  const cutOff = list.data?.news[MAX_NEWS_ITEMS.public - 1]?.publishedAt ?? '';
  return withListCopy([single, single.data?.newsItem], [list, listed], {
    wouldList: ({ publishedAt }) => publishedAt > cutOff,
  });
}
