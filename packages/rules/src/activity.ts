import {
  type ActivityWeek,
  type Badge,
  badge,
  GOAL_MINUTES,
  MINUTES_IN_A_WEEK,
  type WeekTotals,
} from '@fitness/contract';
import { addDays, inDublin, MINUTE, mondayOf } from '@fitness/time';

export const STREAK_WEEKS = 4;
export const BUSY_WEEK_WORKOUTS = 10;

/** Times are in milliseconds. */
export interface Workout {
  start: number;
  end: number;
  /** Its length without pauses, where the health store says. */
  duration?: number;
}

/** The Monday of the Dublin week that is `weeksAgo` before this moment's. */
export function weekStartOf(moment: number, weeksAgo: number = 0): string {
  return addDays(mondayOf(inDublin(moment).date), -7 * weeksAgo);
}

/** A watch and a phone both record one run. Workouts that overlap become one. */
function mergeOverlaps(workouts: readonly Workout[]): Required<Workout>[] {
  const ordered = workouts
    .filter(({ start, end }) => end > start)
    .map(({ start, end, duration = end - start }) => ({ start, end, duration }))
    .sort((a, b) => a.start - b.start || b.end - a.end || b.duration - a.duration);
  const merged: Required<Workout>[] = [];
  for (const next of ordered) {
    const last = merged.at(-1);
    if (!last || next.start >= last.end) {
      merged.push(next);
      continue;
    }
    const end = Math.max(last.end, next.end);
    // The stores do not say when the pauses were, so they are spread evenly.
    const added = Math.round((next.duration * (end - last.end)) / (next.end - next.start));
    last.duration = Math.max(last.duration + added, next.duration);
    last.end = end;
  }
  return merged;
}

/** The weeks that hold a workout, oldest first. A workout belongs to the week in which it starts. */
export function weeklyTotals(workouts: readonly Workout[]): WeekTotals[] {
  const durations = new Map<string, number[]>();
  for (const { start, duration } of mergeOverlaps(workouts)) {
    const weekStart = weekStartOf(start);
    durations.set(weekStart, [...(durations.get(weekStart) ?? []), duration]);
  }
  return [...durations].map(([weekStart, each]) => {
    const minutes = Math.floor(each.reduce((sum, duration) => sum + duration) / MINUTE);
    return {
      weekStart,
      activeMinutes: Math.min(minutes, MINUTES_IN_A_WEEK),
      workouts: each.length,
      goalMinutes: GOAL_MINUTES,
    };
  });
}

export function totalsOfWeek(weeks: readonly WeekTotals[], weekStart: string): WeekTotals {
  const restful = { weekStart, activeMinutes: 0, workouts: 0, goalMinutes: GOAL_MINUTES };
  return weeks.find((week) => week.weekStart === weekStart) ?? restful;
}

export function withBadges(weeks: readonly WeekTotals[]): ActivityWeek[] {
  const goalWeeks = new Set(
    weeks.filter((week) => week.activeMinutes >= week.goalMinutes).map((week) => week.weekStart),
  );
  return weeks.map((week) => {
    const run = Array.from({ length: STREAK_WEEKS }, (_, ago) => addDays(week.weekStart, -7 * ago));
    const earned: Record<Badge, boolean> = {
      'Goal met': goalWeeks.has(week.weekStart),
      'Streak 4': run.every((weekStart) => goalWeeks.has(weekStart)),
      '10 workouts': week.workouts >= BUSY_WEEK_WORKOUTS,
    };
    return { ...week, badges: badge.options.filter((name) => earned[name]) };
  });
}

/**
 * One record for each week, oldest first, with the highest totals seen. A new phone, or one that
 * can no longer read far back, reports too little, and must not lower what is stored.
 */
export function highestTotals(weeks: readonly WeekTotals[]): WeekTotals[] {
  const byStart = new Map<string, WeekTotals>();
  for (const { weekStart, activeMinutes, workouts, goalMinutes } of weeks) {
    const seen = byStart.get(weekStart);
    byStart.set(weekStart, {
      weekStart,
      activeMinutes: Math.max(activeMinutes, seen?.activeMinutes ?? 0),
      workouts: Math.max(workouts, seen?.workouts ?? 0),
      goalMinutes,
    });
  }
  return [...byStart.values()].sort((a, b) => a.weekStart.localeCompare(b.weekStart));
}
