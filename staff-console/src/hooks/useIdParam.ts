import { useLocalSearchParams } from 'expo-router';

/** The `[id]` in the page's address. */
export function useIdParam(): string {
  return useLocalSearchParams<{ id: string }>().id;
}
