import {
  getClass,
  getConfig,
  getNews,
  getNotices,
  getOffers,
  getOwnBookings,
  getTimetable,
  type ServerConfig,
  type Topic,
} from '@fitness/contract';
import { toast } from '@fitness/ui';
import { skipToken, useMutation, useMutationState, useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import { needsInstallSteps } from '@/device/install';
import { localPush } from '@/device/local-push';
import type { PushService } from '@/device/push-service';
import { systemPush } from '@/device/system-push';
import { isPushedScreen, type PushEvent } from '@/lib/push-event';
import { invalidate, queryClient } from '@/lib/query-client';
import { PUSH_PERMISSION, PUSH_REGISTRATION } from '@/lib/query-keys';
import { sendRevocations } from '@/lib/revocations';
import { createSerialQueue } from '@/lib/serial-queue';
import { usePushChoices } from '@/stores/push-choices';
import { useToken } from '@/stores/token';
import { useRootConfigQuery } from './config';
import { endpointOptions } from './endpoint';
import { useSyncQuery } from './sync';

function pushServiceFor({ demo, webPushKey }: Partial<ServerConfig>): PushService | undefined {
  if (demo === undefined) return undefined;
  return demo ? localPush : systemPush(webPushKey ?? null);
}

/** None in a browser that cannot have pushes, or until the server has said whether it is the demo. */
export function usePushService(): PushService | undefined {
  const { demo, webPushKey } = useRootConfigQuery().data ?? {};
  return useMemo(() => pushServiceFor({ demo, webPushKey }), [demo, webPushKey]);
}

/** Stops the member's pushes on this device at once, whether or not the server can be told. */
export async function suspendPushes(): Promise<void> {
  const config = queryClient.getQueryData(endpointOptions(getConfig).queryKey);
  await pushServiceFor(config ?? {})?.suspend();
}

const registrations = createSerialQueue();

/**
 * Each registration replaces the last, so they go one at a time, each from the newest topics.
 * It ends a suspension, so it waits until the server knows of every sign-out.
 */
function enqueue(task: () => Promise<void>): Promise<void> {
  return registrations(() => sendRevocations().then(task));
}

async function register(service: PushService, topics: Topic[]): Promise<void> {
  await service.setTopics(topics);
  usePushChoices.setState({ topics });
}

/** Tells the server the device's token, topics and member as they are now. */
function syncRegistration(service: PushService): Promise<void> {
  return enqueue(async () => {
    if (!(await service.hasPermission())) return;
    const { topics } = usePushChoices.getState();
    // A member with no topics is still sent the changes to their own bookings.
    if (topics || useToken.getState().token) await register(service, topics ?? []);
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
  if (tapped && isPushedScreen(path)) router.navigate(path);
}

/** Receives pushes, and keeps the server's record of this device up to date. */
export function usePushRegistration(): void {
  const service = usePushService();
  useEffect(() => service?.onMessage(receive), [service]);
  useEffect(() => service?.onNewToken?.(invalidateRegistration), [service]);
  useSyncQuery(PUSH_REGISTRATION, service && (() => syncRegistration(service)));
}

function askForWaitlistPushes(service: PushService): void {
  void requestPermission(service).then((allowed) => {
    if (allowed) invalidateRegistration();
    else toast.info('Notifications are off', 'If you get a space, it shows on Home.');
  });
}

interface WaitlistPushPrompt {
  /** What a browser needs before it can prompt: a tap, or on an iPhone, to be installed. */
  step: 'tap' | 'install' | undefined;
  allow(): void;
  close(): void;
}

/** Asks for permission the first time that the member is on a waitlist, on whichever screen. */
export function useWaitlistPushPrompt(waiting: boolean): WaitlistPushPrompt {
  const service = usePushService();
  const mustInstall = useMustInstallForPushes();
  const [step, setStep] = useState<WaitlistPushPrompt['step']>();
  useEffect(() => {
    if (!waiting || !(service || mustInstall) || usePushChoices.getState().askedForWaitlist) return;
    usePushChoices.setState({ askedForWaitlist: true });
    if (!service) setStep('install');
    else if (!service.promptNeedsTap) askForWaitlistPushes(service);
    else void service.hasPermission().then((allowed) => allowed || setStep('tap'));
  }, [waiting, service, mustInstall]);

  const close = (): void => setStep(undefined);
  const allow = (): void => {
    close();
    if (service) askForWaitlistPushes(service);
  };
  return { step, allow, close };
}

/** The centre pushes to browsers, and this one can have pushes once it is on the Home Screen. */
export function useMustInstallForPushes(): boolean {
  return !!useRootConfigQuery().data?.webPushKey && needsInstallSteps();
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
