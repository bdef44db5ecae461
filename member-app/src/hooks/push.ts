import { serverNow } from '@fitness/client/react';
import {
  getClass,
  getNews,
  getNotices,
  getOffers,
  getOwnBookings,
  getTimetable,
  type Topic,
} from '@fitness/contract';
import { hasStarted } from '@fitness/rules';
import { toast } from '@fitness/ui';
import { skipToken, useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { localPush } from '@/device/local-push';
import type { PushEvent, PushService } from '@/device/push-service';
import { systemPush } from '@/device/system-push';
import { invalidate, queryClient } from '@/lib/query-client';
import { PUSH_PERMISSION, PUSH_REGISTRATION } from '@/lib/query-keys';
import { createSerialQueue } from '@/lib/serial-queue';
import { useOffline } from '@/stores/connection';
import { usePushChoices } from '@/stores/push-choices';
import { useToken } from '@/stores/token';
import { useRootBookingsQuery } from './bookings';
import { useRootConfigQuery } from './config';

const RETRY_MS = 5000;
/** A push is data from outside, so it can open these screens and nothing else. */
const PUSHED_SCREEN =
  /^\/((class|news|offer)\/[\w-]{1,64}|classes|bookings|notices|account|memberships)?$/;

/** None in a real centre's web app, or until the server has said whether it is the demo. */
export function usePushService(): PushService | undefined {
  const config = useRootConfigQuery().data;
  return config && (config.demo ? localPush : systemPush);
}

/** Each registration replaces the last, so they go one at a time, each from the newest topics. */
const enqueue = createSerialQueue();

async function register(service: PushService, topics: Topic[]): Promise<void> {
  await service.setTopics(topics);
  usePushChoices.setState({ topics });
}

/** Tells the server the device's token, topics and member as they are now. */
function syncRegistration(service: PushService): Promise<void> {
  return enqueue(async () => {
    const { topics } = usePushChoices.getState();
    // A member with no topics is still sent the changes to their own bookings.
    if (topics || (useToken.getState().token && (await service.hasPermission()))) {
      await register(service, topics ?? []);
    }
  });
}

function setTopic(service: PushService, { topic, on }: Toggle): Promise<void> {
  return enqueue(() => {
    const others = (usePushChoices.getState().topics ?? []).filter((each) => each !== topic);
    return register(service, on ? [...others, topic] : others);
  });
}

function invalidateRegistration(): void {
  void queryClient.invalidateQueries({ queryKey: PUSH_REGISTRATION });
}

async function requestPermission(service: PushService): Promise<boolean> {
  const allowed = await service.requestPermission();
  queryClient.setQueryData(PUSH_PERMISSION, allowed);
  return allowed;
}

function receive({ path, tapped }: PushEvent): void {
  void invalidate(getOwnBookings, getClass, getTimetable, getNews, getOffers, getNotices);
  if (tapped && typeof path === 'string' && PUSHED_SCREEN.test(path)) router.navigate(path);
}

/** Receives pushes, and keeps the server's record of this device up to date. */
export function usePushRegistration(): void {
  const service = usePushService();
  useEffect(() => service?.onMessage(receive), [service]);
  useEffect(() => service?.onNewToken?.(invalidateRegistration), [service]);

  // As a query, it runs at launch, for each sign-in or sign-out, and on coming to the front.
  useQuery({
    queryKey: [...PUSH_REGISTRATION, useToken((state) => state.token)],
    queryFn: service ? () => syncRegistration(service).then(() => null) : skipToken,
    enabled: !useOffline(),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => state.error !== null && RETRY_MS,
  });
}

/** Asks for permission the first time that the member is on a waitlist, on whichever screen. */
export function useWaitlistPushPrompt(): void {
  const service = usePushService();
  const waiting = useRootBookingsQuery().data?.bookings.some(
    ({ status, session }) => status === 'waitlisted' && !hasStarted(session, serverNow()),
  );
  useEffect(() => {
    if (!waiting || !service || usePushChoices.getState().askedForWaitlist) return;
    usePushChoices.setState({ askedForWaitlist: true });
    void requestPermission(service).then((allowed) => {
      if (allowed) invalidateRegistration();
      else toast.info('Notifications are off', 'If you get a space, it shows on Home.');
    });
  }, [waiting, service]);
}

interface PushPermission {
  /** Undefined until the device has said. False too where it has no push service. */
  allowed: boolean | undefined;
  /** Prompts if the system still may, and registers the device once it is allowed. */
  request(): void;
}

export function usePushPermission(): PushPermission {
  const service = usePushService();
  const { data } = useQuery({
    queryKey: PUSH_PERMISSION,
    queryFn: service?.hasPermission ?? skipToken,
  });
  return {
    allowed: service ? data : false,
    request: () => void (service && requestPermission(service).then(invalidateRegistration)),
  };
}

interface Toggle {
  topic: Topic;
  on: boolean;
}

interface PushTopics {
  isOn(topic: Topic): boolean;
  toggle(toggle: Toggle): void;
  /** The phone's settings stop pushes that the person has asked for. */
  blocked: boolean;
  error: Error | undefined;
}

/** A toggle moves at once, and moves back unless both the phone and the server agree. */
export function usePushTopics(service: PushService): PushTopics {
  const topics = usePushChoices((state) => state.topics) ?? [];
  const { allowed } = usePushPermission();
  const [error, setError] = useState<Error>();

  const { mutate, isIdle } = useMutation({
    mutationKey: PUSH_REGISTRATION,
    mutationFn: async (toggle: Toggle) => {
      setError(undefined);
      if (!toggle.on || (await requestPermission(service))) await setTopic(service, toggle);
    },
    onError: (failure) => {
      setError(failure);
      // The server may have saved it before its response was lost.
      invalidateRegistration();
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
