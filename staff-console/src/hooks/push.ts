import { type BroadcastTopic, getPushReach, sendPush } from '@fitness/contract';
import type { SubmitFn } from '@/forms/submission';
import { api } from '@/lib/api';
import { type ApiQuery, useApiQuery } from '@/lib/query';

export function usePushReachQuery(topic: BroadcastTopic): ApiQuery<typeof getPushReach> {
  return useApiQuery(getPushReach, { query: { topic } });
}

export const submitPush: SubmitFn<typeof sendPush> = ({ body }, idempotencyKey) =>
  api(sendPush, { body, idempotencyKey });
