import {
  getClass,
  getConfig,
  getNews,
  getOffers,
  getOwnBookings,
  getTimetable,
} from '@fitness/contract';
import { MINUTE } from '@fitness/rules';
import { toast } from '@fitness/ui';
import { skipToken, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { localPush } from '@/device/local-push';
import type { PushEvent, PushService } from '@/device/push-service';
import { systemPush } from '@/device/system-push';
import { askForPushes, registerAgain, renewRegistration } from '@/lib/push-registration';
import { PUSH_REGISTRATION } from '@/lib/query-keys';
import { readOf, reread } from '@/lib/reads';
import { useOffline } from '@/stores/connection';
import { keepPushChoices, usePushChoices } from '@/stores/push-choices';
import { useSession } from '@/stores/session';

const RETRY_MS = 5000;
/** A push is data from outside, so it can open these screens and nothing else. */
const PUSHED_SCREEN = /^\/((class|news|offer)\/[\w-]{1,64})?$/;

/** None in a real centre's web app, or until the server has said which kind of centre it is. */
export function usePushService(): PushService | undefined {
  // Not `useConfig`, which works only inside a screen.
  const config = useQuery({ ...readOf(getConfig), staleTime: 5 * MINUTE }).data;
  return config && (config.demo ? localPush : systemPush);
}

function receive({ path, tapped }: PushEvent): void {
  void reread(getOwnBookings, getClass, getTimetable, getNews, getOffers);
  if (tapped && typeof path === 'string' && PUSHED_SCREEN.test(path)) router.navigate(path);
}

/** Receives pushes, and keeps the server's record of this device true. */
export function usePushes(): void {
  const service = usePushService();
  useEffect(() => service?.onMessage(receive), [service]);
  useEffect(() => service?.onNewToken?.(registerAgain), [service]);

  // As a query, it runs at launch, for each sign-in or sign-out, and on coming to the front.
  useQuery({
    queryKey: [...PUSH_REGISTRATION, useSession((state) => state.token)],
    queryFn: service ? () => renewRegistration(service).then(() => null) : skipToken,
    enabled: !useOffline(),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: ({ state }) => state.error !== null && RETRY_MS,
  });
}

/** Asks for permission the first time that the member is seen to be on a waitlist. */
export function useWaitlistPushes(waiting: boolean): void {
  const service = usePushService();
  useEffect(() => {
    if (!waiting || !service || usePushChoices.getState().askedForWaitlist) return;
    keepPushChoices({ askedForWaitlist: true });
    void askForPushes(service).then((allowed) => {
      if (allowed) registerAgain();
      else toast.info('Notifications are off', 'Check My bookings to see if you get a space.');
    });
  }, [waiting, service]);
}
