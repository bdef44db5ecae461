import type { Workout } from '@fitness/rules';

/** `unavailable` is a phone with no health store, or one that needs an update. */
export type HealthAccessError = 'denied' | 'unavailable';

/** The phone's health store. It is only ever read. */
export interface HealthSource {
  name: string;
  /** What the member can do about each error. */
  advice: Record<HealthAccessError, string>;
  /** How many days back it is sure to show every workout. Without it, there is no limit. */
  historyDays?: number;
  /** Shows the system's prompt, unless the system no longer offers it. Only a read shows the outcome. */
  requestAccess(): Promise<void>;
  /** A store that hides a denial, as Apple's does, returns no workouts. */
  readWorkouts(from: string, to: string): Promise<Workout[] | HealthAccessError>;
  openSettings(): Promise<void>;
}
