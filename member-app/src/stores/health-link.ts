import { z } from 'zod';
import { queryClient } from '@/lib/query-client';
import { HEALTH_READING } from '@/lib/query-keys';
import { createPersistedStore } from './persisted';
import { useToken } from './token';

/** `linked` reads workouts on the phone. `sharing` adds the consent to upload weekly totals. */
const healthLink = z.enum(['off', 'linked', 'sharing']);
export type HealthLink = z.infer<typeof healthLink>;

const healthState = z.object({
  link: healthLink,
  /** The member turned sharing on here, and no upload has told the server yet. */
  consentUnsent: z.boolean().optional(),
  /** The Mondays of the weeks with workouts in this phone's last upload. */
  uploaded: z.array(z.string()).optional(),
});

export const useHealthLink = createPersistedStore<z.infer<typeof healthState>>({
  name: 'health-link',
  schema: healthState,
  initial: { link: 'off' },
  migrateText: (link) => ({ link }),
});

export function setHealthLink(link: HealthLink): void {
  useHealthLink.setState(link === 'sharing' ? { link, consentUnsent: true } : { link }, true);
  if (link === 'off') queryClient.removeQueries({ queryKey: HEALTH_READING });
}

// The next person to sign in on this phone has agreed to nothing.
useToken.subscribe(({ token }, before) => {
  if (before.token !== null && token !== before.token) setHealthLink('off');
});

/** Call it once the token is restored: a link saved without one is forgotten. */
export async function restoreHealthLink(): Promise<void> {
  if (useToken.getState().token) await useHealthLink.persist.rehydrate();
  else setHealthLink('off');
}
