import { create } from 'zustand';
import { tokenStore } from '@/device/token-store';
import { queryClient } from '@/lib/query-client';
import { MEMBER_DATA } from '@/lib/query-keys';

export const useSession = create<{ token: string | null }>(() => ({ token: null }));

export function useSignedIn(): boolean {
  return useSession((state) => state.token !== null);
}

/** One member's data never outlives their token. */
function switchTo(token: string | null): void {
  queryClient.removeQueries({ queryKey: MEMBER_DATA });
  useSession.setState({ token });
}

export async function restoreSession(): Promise<void> {
  useSession.setState({ token: await tokenStore.read() });
}

export async function beginSession(token: string): Promise<void> {
  await tokenStore.write(token);
  switchTo(token);
}

/** For sign-out, a 401 and a deleted account alike. */
export async function endSession(): Promise<void> {
  switchTo(null);
  await tokenStore.erase();
}
