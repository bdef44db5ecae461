import type { Topic } from '@fitness/contract';
import type { PushService } from '@/device/push-service';
import { keepPushChoices, usePushChoices } from '@/stores/push-choices';
import { useSession } from '@/stores/session';
import { queryClient } from './query-client';
import { PUSH_PERMISSION, PUSH_REGISTRATION } from './query-keys';

let latest: Promise<unknown> = Promise.resolve();

/** Each registration replaces the last, so they go one at a time, each from the newest choices. */
function inTurn(work: (topics: Topic[] | null) => Promise<void>): Promise<void> {
  const done = latest.then(() => work(usePushChoices.getState().topics));
  latest = done.catch(() => {});
  return done;
}

async function register(service: PushService, topics: Topic[]): Promise<void> {
  await service.setTopics(topics);
  keepPushChoices({ topics });
}

/** Tells the server the device's token, topics and member as they are now. */
export function renewRegistration(service: PushService): Promise<void> {
  return inTurn(async (topics) => {
    // A member with no topics is still sent the changes to their own bookings.
    if (topics || (useSession.getState().token && (await service.hasPermission()))) {
      await register(service, topics ?? []);
    }
  });
}

export function followTopic(service: PushService, topic: Topic, on: boolean): Promise<void> {
  return inTurn((topics) => {
    const others = (topics ?? []).filter((each) => each !== topic);
    return register(service, on ? [...others, topic] : others);
  });
}

export function registerAgain(): void {
  void queryClient.invalidateQueries({ queryKey: PUSH_REGISTRATION });
}

export async function askForPushes(service: PushService): Promise<boolean> {
  const allowed = await service.requestPermission();
  queryClient.setQueryData(PUSH_PERMISSION, allowed);
  return allowed;
}
