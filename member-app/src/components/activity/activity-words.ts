import type { WeekTotals } from '@fitness/contract';

/** "1 workout" or "3 workouts" */
export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "3 workouts · 20 minutes to go" */
export function progressLabel({ activeMinutes, goalMinutes, workouts }: WeekTotals): string {
  const left = goalMinutes - activeMinutes;
  const goal = left > 0 ? `${counted(left, 'minute')} to go` : 'goal reached';
  return `${counted(workouts, 'workout')} · ${goal}`;
}
