import { fields } from '@fitness/contract';
import { useLocalSearchParams } from 'expo-router';

/** The `[id]` in the page's address. */
export function useIdParam(): string {
  return useLocalSearchParams<{ id: string }>().id;
}

/** The `?date=` in the page's address, if it is a date. */
export function useDateParam(): string | undefined {
  return fields.date.safeParse(useLocalSearchParams().date).data;
}
