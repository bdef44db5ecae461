import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { queryClient } from '@/lib/query-client';
import { HEALTH_READING } from '@/lib/query-keys';
import { useSession } from './session';

const KEY = 'health-link';

/** `linked` reads workouts on the phone. `sharing` adds the consent to upload weekly totals. */
export type HealthLink = 'off' | 'linked' | 'sharing';

export const useHealthLink = create<{ link: HealthLink }>(() => ({ link: 'off' }));

export function setHealthLink(link: HealthLink): void {
  useHealthLink.setState({ link });
  if (link === 'off') queryClient.removeQueries({ queryKey: HEALTH_READING });
  AsyncStorage.setItem(KEY, link).catch(() => {});
}

// The next person to sign in on this phone has agreed to nothing.
useSession.subscribe(({ token }, before) => {
  if (before.token !== null && token !== before.token) setHealthLink('off');
});

/** Call it once the token is restored: a link saved without one is forgotten. */
export async function restoreHealthLink(): Promise<void> {
  const saved = useSession.getState().token && (await AsyncStorage.getItem(KEY));
  setHealthLink(saved === 'linked' || saved === 'sharing' ? saved : 'off');
}
