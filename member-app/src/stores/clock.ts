import { useClock } from '@fitness/client/react';
import { z } from 'zod';
import { createPersistedStore } from './persisted';

const savedClock = createPersistedStore({
  name: 'clock-offset',
  schema: z.object({
    offset: z.number().refine((offset) => !Number.isNaN(new Date(Date.now() + offset).getTime())),
  }),
  initial: { offset: 0 },
  migrateText: (text) => ({ offset: Number(text) }),
});

useClock.subscribe((clock) => savedClock.setState(clock));

/** So that a phone with a wrong clock still shows the right day when it starts offline. */
export async function restoreClock(): Promise<void> {
  await savedClock.persist.rehydrate();
  useClock.setState(savedClock.getState());
}
