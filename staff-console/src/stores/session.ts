import type { StaffRole } from '@fitness/contract';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Session {
  key: string | null;
  /** The key's name. It stays when the server rejects the key, so that sign-in can say so. */
  name: string | null;
  role: StaffRole;
}

/** A desk is shared, so the key lasts only as long as the browser's tab. */
export const useSessionStore = create<Session>()(
  persist((): Session => ({ key: null, name: null, role: 'desk' }), {
    name: 'staff-key',
    storage: createJSONStorage(() => sessionStorage),
  }),
);

export function useSignedIn(): boolean {
  return useSessionStore(({ key }) => key !== null);
}

/** False for an instructor's key, which only reads the timetable and marks registers. */
export function useIsDesk(): boolean {
  return useSessionStore(({ role }) => role === 'desk');
}

/** Loads the page anew, so that nothing read or typed is left for the next person. */
export function signOut(): void {
  useSessionStore.persist.clearStorage();
  location.reload();
}
