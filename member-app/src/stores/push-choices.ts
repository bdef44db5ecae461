import { topic } from '@fitness/contract';
import { z } from 'zod';
import { createPersistedStore } from './persisted';

const schema = z.object({
  /** As the server last confirmed them. Null while it does not know this device. */
  topics: z.array(topic).nullable(),
  /** Joining a waitlist asks for permission once. */
  askedForWaitlist: z.boolean(),
});

export const usePushChoices = createPersistedStore<z.infer<typeof schema>>({
  name: 'push-choices',
  schema,
  initial: { topics: null, askedForWaitlist: false },
});

/** For an account that may have been deleted: the device must not register again unasked. */
export function resetPushChoices(): void {
  usePushChoices.setState(usePushChoices.getInitialState());
}
