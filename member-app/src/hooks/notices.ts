import { getNotices, markNoticesRead } from '@fitness/contract';
import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { call } from '@/lib/api';
import { queryClient } from '@/lib/query-client';
import { type EndpointQuery, endpointOptions, useEndpointQuery } from './endpoint';

export function useNoticesQuery(): EndpointQuery<typeof getNotices> {
  return useEndpointQuery(getNotices);
}

/** Takes the notices' ids. If it fails they stay unread, which loses nothing. */
export function useMarkReadMutation(): UseMutationResult<void, Error, string[]> {
  return useMutation({
    mutationFn: (ids: string[]) => call(markNoticesRead, { body: { ids } }),
    onSuccess: (_, ids) => {
      queryClient.setQueryData(
        endpointOptions(getNotices).queryKey,
        (old) =>
          old && {
            notices: old.notices.map((notice) =>
              ids.includes(notice.id) ? { ...notice, read: true } : notice,
            ),
          },
      );
    },
  });
}
