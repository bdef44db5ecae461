import { create } from 'zustand';

/** Offline means that the last request did not reach the server, whatever the phone's bars say. */
export const useConnection = create<{ offline: boolean }>(() => ({ offline: false }));

export function useOffline(): boolean {
  return useConnection((state) => state.offline);
}
