import { topic } from '@fitness/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';

const KEY = 'push-choices';

const pushChoices = z.object({
  /** As the server last confirmed them. Null while it does not know this device. */
  topics: z.array(topic).nullable(),
  /** Joining a waitlist asks for permission once. */
  askedForWaitlist: z.boolean(),
});
type PushChoices = z.infer<typeof pushChoices>;

export const usePushChoices = create<PushChoices>(() => ({
  topics: null,
  askedForWaitlist: false,
}));

export function keepPushChoices(choices: Partial<PushChoices>): void {
  usePushChoices.setState(choices);
  AsyncStorage.setItem(KEY, JSON.stringify(usePushChoices.getState())).catch(() => {});
}

export async function restorePushChoices(): Promise<void> {
  const saved = await AsyncStorage.getItem(KEY);
  usePushChoices.setState(
    saved ? pushChoices.parse(JSON.parse(saved)) : usePushChoices.getInitialState(),
  );
}
