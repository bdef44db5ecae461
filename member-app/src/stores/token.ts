import { create } from 'zustand';
import { tokenStore } from '@/device/token-store';
import { queryClient } from '@/lib/query-client';
import { MEMBER_DATA } from '@/lib/query-keys';

export const useToken = create<{ token: string | null }>(() => ({ token: null }));

export function useSignedIn(): boolean {
  return useToken((state) => state.token !== null);
}

/** One member's data never outlives their token. */
function switchTo(token: string | null): void {
  queryClient.removeQueries({ queryKey: MEMBER_DATA });
  useToken.setState({ token });
}

export async function restoreToken(): Promise<void> {
  useToken.setState({ token: await tokenStore.read() });
}

export async function saveToken(token: string): Promise<void> {
  await tokenStore.write(token);
  switchTo(token);
}

/** For sign-out, a 401 and a deleted account alike. */
export async function clearToken(): Promise<void> {
  switchTo(null);
  await tokenStore.erase();
}
