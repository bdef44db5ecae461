import { errorMessage } from '@fitness/client/react';
import {
  createCalendarFeed,
  deleteCalendarFeed,
  getCalendarFeed,
  type ResponseOf,
} from '@fitness/contract';
import { toast } from '@fitness/ui';
import { call } from '@/lib/api';
import { invalidate, queryClient } from '@/lib/query-client';
import {
  type EndpointQuery,
  endpointOptions,
  type OnlineMutation,
  useEndpointQuery,
  useOnlineMutation,
} from './endpoint';

export type NewFeed = ResponseOf<typeof createCalendarFeed>;

export function useCalendarFeedQuery(): EndpointQuery<typeof getCalendarFeed> {
  return useEndpointQuery(getCalendarFeed);
}

/** `onCreated` is the only place that the address goes: it is a secret, so it is never cached. */
export function useCalendarFeedMutation(
  onCreated: (feed: NewFeed) => void,
): OnlineMutation<'create' | 'delete'> {
  return useOnlineMutation({
    mutationFn: async (action: 'create' | 'delete') =>
      action === 'create' ? call(createCalendarFeed) : call(deleteCalendarFeed).then(() => null),
    onSuccess: (feed) => {
      const createdAt = feed?.createdAt ?? null;
      queryClient.setQueryData(endpointOptions(getCalendarFeed).queryKey, { createdAt });
      if (feed) onCreated(feed);
    },
    onError: (error) => {
      toast.error('Couldn’t change the calendar feed', errorMessage(error));
      void invalidate(getCalendarFeed);
    },
  });
}
