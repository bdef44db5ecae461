import { MAPS_APPS, TRAVEL_MODES } from '@fitness/map';
import { z } from 'zod';
import { createPersistedStore } from './persisted';

const schema = z.object({
  mode: z.enum(TRAVEL_MODES),
  /** Null until one is chosen. */
  app: z.enum(Object.values(MAPS_APPS).flat()).nullable(),
  /** The walk that was last chosen. */
  walkId: z.string().nullable().default(null),
  avoidSteps: z.boolean().default(false),
});

/** How this person travels to the centre. Every Directions button follows it. */
export const useJourney = createPersistedStore<z.infer<typeof schema>>({
  name: 'journey',
  schema,
  initial: { mode: 'walk', app: null, walkId: null, avoidSteps: false },
});
