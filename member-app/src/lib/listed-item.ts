import { HttpError } from '@fitness/contract';
import type { UseQueryResult } from '@tanstack/react-query';

/** A read, and the copy of the item that its answer holds. */
type Copy<Item> = [read: UseQueryResult, item: Item | undefined];

/**
 * One item's read, in which the copy from a saved list stands in while it is the newer, so that the
 * item opens at once and offline. An item that has gone is left with no data, whatever is saved.
 */
export function listedItem<Item>(
  own: Copy<Item>,
  listed: Copy<Item>,
  hasGone: (item: Item) => boolean = () => false,
): UseQueryResult<Item> {
  const [read] = own;
  const listIsNewer = listed[1] && listed[0].dataUpdatedAt > read.dataUpdatedAt;
  const [{ dataUpdatedAt }, item] = listIsNewer ? listed : own;
  const error = item && hasGone(item) ? new HttpError('not_found') : read.error;
  const data = error instanceof HttpError && error.code === 'not_found' ? undefined : item;
  return { ...read, data, dataUpdatedAt, error } as UseQueryResult<Item>;
}
