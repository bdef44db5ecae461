import { getMap, mapImagePath, type ResponseOf } from '@fitness/contract';
import { cacheMapForOffline } from '@/device/offline-cache';
import { call } from './api';
import { queryClient } from './query-client';
import { queryKeyOf } from './query-keys';
import { createSerialQueue } from './serial-queue';
import { apiUrl } from './settings';

type MapResponse = ResponseOf<typeof getMap>;

const enqueue = createSerialQueue();

export function mapImageUrl(id: string): string {
  return apiUrl + mapImagePath(id);
}

/** Fetches the map, and saves its pictures for offline use. */
export async function fetchMap(): Promise<MapResponse> {
  const cached = queryClient.getQueryData<MapResponse>(queryKeyOf(getMap))?.map;
  const response = await call(getMap);
  const { map } = response;
  if (!map) return response;
  const urls = map.levels.flatMap(({ light, dark }) => [light, dark].map(mapImageUrl));
  const saved = enqueue(() => cacheMapForOffline(urls));
  if (!cached || cached.imageUrl === map.imageUrl) {
    saved.catch(() => {});
    return response;
  }
  // A new map replaces the old only with its pictures. If they cannot be saved, this asks again: that
  // fails where the connection has gone, which keeps the old map, and succeeds where storage is full.
  return saved.then(
    () => response,
    () => call(getMap),
  );
}
