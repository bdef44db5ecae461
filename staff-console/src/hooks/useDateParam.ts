import { fields } from '@fitness/contract';
import { useLocalSearchParams } from 'expo-router';

/** The `?date=` in the page's address, if it is a date. */
export function useDateParam(): string | undefined {
  return fields.date.safeParse(useLocalSearchParams().date).data;
}
