import { HttpError } from '@fitness/contract';
import type { Query, QueryCache } from '@tanstack/react-query';

type AnyQuery = Query<unknown, unknown>;

function withoutItem(data: object, id: string): object {
  const lists = Object.entries(data).flatMap(([name, value]) =>
    Array.isArray(value) && value.some((item) => item?.id === id)
      ? [[name, value.filter((item) => item?.id !== id)]]
      : [],
  );
  return lists.length > 0 ? { ...data, ...Object.fromEntries(lists) } : data;
}

/**
 * When the server no longer has a class, swim, news item or offer, its query's data becomes null
 * and it leaves the cached lists. An error alone would be forgotten, and it would be back offline.
 */
export function rememberIfGone(cache: QueryCache, error: unknown, query: AnyQuery): void {
  const [owner, , request] = query.queryKey as [string, string, { params?: { id?: string } }?];
  const id = request?.params?.id;
  const isGone = error instanceof HttpError && error.code === 'not_found';
  if (!isGone || owner !== 'public' || !id) return;

  query.setState({ data: null, dataUpdatedAt: Date.now() });
  for (const list of cache.findAll({ queryKey: [owner] })) {
    const data = list.state.data && withoutItem(list.state.data, id);
    if (data !== list.state.data) list.setState({ data });
  }
}
