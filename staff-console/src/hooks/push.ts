import { type BroadcastTopic, getPushReach, sendPush } from '@fitness/contract';
import type { SubmitFn } from '@/forms/submission';
import { api } from '@/lib/api';
import { type EndpointQuery, useEndpointQuery } from './endpoint';

export function usePushReachQuery(topic: BroadcastTopic): EndpointQuery<typeof getPushReach> {
  return useEndpointQuery(getPushReach, { query: { topic } });
}

export const submitPush: SubmitFn<typeof sendPush> = ({ body }, idempotencyKey) =>
  api(sendPush, { body, idempotencyKey });
