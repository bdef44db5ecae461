import type { Topic } from '@fitness/contract';
import { useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { PushService } from '@/device/push-service';
import { askForPushes, followTopic, registerAgain } from '@/lib/push-registration';
import { PUSH_PERMISSION, PUSH_REGISTRATION } from '@/lib/query-keys';
import { usePushChoices } from '@/stores/push-choices';

interface Toggle {
  topic: Topic;
  on: boolean;
}

interface Topics {
  isOn(topic: Topic): boolean;
  toggle(toggle: Toggle): void;
  /** The phone's settings stop pushes that the person has asked for. */
  blocked: boolean;
  error: Error | undefined;
}

/** A toggle moves at once, and moves back unless both the phone and the server agree. */
export function useTopics(service: PushService): Topics {
  const topics = usePushChoices((state) => state.topics) ?? [];
  const allowed = useQuery({ queryKey: PUSH_PERMISSION, queryFn: service.hasPermission }).data;
  const [error, setError] = useState<Error>();

  const { mutate, isIdle } = useMutation({
    mutationKey: PUSH_REGISTRATION,
    mutationFn: async ({ topic, on }: Toggle) => {
      setError(undefined);
      if (!on || (await askForPushes(service))) await followTopic(service, topic, on);
    },
    onError: (failure) => {
      setError(failure);
      // The server may have saved it before its answer was lost.
      registerAgain();
    },
  });
  const pending = useMutationState({
    filters: { mutationKey: PUSH_REGISTRATION, status: 'pending' },
    select: ({ state }) => state.variables as Toggle,
  });

  return {
    isOn: (topic) =>
      pending.filter((toggle) => toggle.topic === topic).at(-1)?.on ??
      (allowed !== false && topics.includes(topic)),
    toggle: mutate,
    blocked: allowed === false && pending.length === 0 && (!isIdle || topics.length > 0),
    error,
  };
}
