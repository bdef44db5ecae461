import type { IdempotentMutation } from '@fitness/client/react';
import { getMapStatus, setWalkHidden, uploadMap } from '@fitness/contract';
import { toast } from '@fitness/ui';
import { useEffect, useState } from 'react';
import { api } from '@/lib/api';
import { type EndpointQuery, useEndpointMutation, useEndpointQuery } from './endpoint';

const REDRAW_POLL_MS = 1000;

/** It is followed closely while the server redraws the map. */
export function useMapStatusQuery(): EndpointQuery<typeof getMapStatus> {
  const query = useEndpointQuery(getMapStatus);
  const { data, refetch } = query;
  useEffect(() => {
    if (!data?.redrawing) return;
    const timer = setInterval(() => refetch({ cancelRefetch: false }), REDRAW_POLL_MS);
    return () => clearInterval(timer);
  }, [data?.redrawing, refetch]);
  return query;
}

/** `sent` is the fraction of the file that has gone. An upload can be repeated, so it needs no key. */
export function useUploadMapMutation(): IdempotentMutation<File> & { sent: number } {
  const [sent, setSent] = useState(0);
  const mutation = useEndpointMutation({
    mutationFn: (file: File) => {
      setSent(0);
      return api(uploadMap, { file, onProgress: setSent });
    },
    onSuccess: () => toast.success('The map is in the app'),
    // The page shows the cause for as long as it is needed.
    onError: () => toast.error('The map was not uploaded'),
  });
  return { ...mutation, sent };
}

export function useHideWalkMutation(): IdempotentMutation<{ id: string; hidden: boolean }> {
  return useEndpointMutation({
    mutationFn: ({ id, hidden }, idempotencyKey) =>
      api(setWalkHidden, { params: { id }, body: { hidden }, idempotencyKey }),
  });
}
