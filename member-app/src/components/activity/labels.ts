import type { WeekTotals } from '@fitness/contract';
import { pluralise } from '@fitness/text';

/** "3 workouts · 20 minutes to go" */
export function progressLabel({ activeMinutes, goalMinutes, workouts }: WeekTotals): string {
  const left = goalMinutes - activeMinutes;
  const goal = left > 0 ? `${pluralise(left, 'minute')} to go` : 'goal reached';
  return `${pluralise(workouts, 'workout')} · ${goal}`;
}
