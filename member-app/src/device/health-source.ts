import type { Workout } from '@fitness/rules';

/** `unavailable` is a phone with no health store, or one that needs an update. */
export type HealthRefusal = 'denied' | 'unavailable';

/** The phone's health store. It is only ever read. */
export interface HealthSource {
  name: string;
  /** What the member can do about each refusal. */
  advice: Record<HealthRefusal, string>;
  /** Shows the system's prompt, if it is still willing to. Only a read tells the answer. */
  requestAccess(): Promise<void>;
  /** A store that hides a refusal, as Apple's does, answers with no workouts. */
  readWorkouts(from: string, to: string): Promise<Workout[] | HealthRefusal>;
  openSettings(): Promise<void>;
}
