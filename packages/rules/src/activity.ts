import {
  type ActivityWeek,
  type Badge,
  badge,
  GOAL_MINUTES,
  MINUTES_IN_A_WEEK,
  type WeekTotals,
} from '@fitness/contract';
import { addDays, inDublin, MINUTE, mondayOf, startOfDay } from '@fitness/time';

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

function oldestFirst(one: WeekTotals, other: WeekTotals): number {
  return one.weekStart.localeCompare(other.weekStart);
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

/** The stored weeks once these are uploaded, oldest first. */
export function replaceWeeks(
  stored: readonly WeekTotals[],
  uploaded: readonly WeekTotals[],
): WeekTotals[] {
  const byStart = new Map<string, WeekTotals>();
  for (const week of [...stored, ...uploaded]) {
    const { weekStart, activeMinutes, workouts, goalMinutes, partial } = week;
    const floor = partial ? byStart.get(weekStart) : undefined;
    byStart.set(weekStart, {
      weekStart,
      activeMinutes: Math.max(activeMinutes, floor?.activeMinutes ?? 0),
      workouts: Math.max(workouts, floor?.workouts ?? 0),
      goalMinutes,
    });
  }
  return [...byStart.values()].sort(oldestFirst);
}

/** The Monday of the latest week that earned a badge. */
export function lastEarned(weeks: readonly ActivityWeek[], name: Badge): string | undefined {
  const earning = weeks.filter(({ badges }) => badges.includes(name));
  return earning.sort(oldestFirst).at(-1)?.weekStart;
}

interface History {
  workouts: readonly Workout[];
  /** The Monday from which workouts were asked for. */
  firstWeek: string;
  /** The health store may hide what is older than this moment. */
  readableFrom: number;
  /** The Mondays of the weeks with workouts that this phone last uploaded. */
  uploaded: readonly string[];
}

/**
 * What a phone can say of each week, oldest first. An empty week may be history that never reached
 * this phone, so it is reported only if the phone itself once saw workouts in it.
 */
export function reportedWeeks(history: History): WeekTotals[] {
  const { workouts, firstWeek, uploaded } = history;
  // A workout that only ends inside the range would pass for the whole of the week before.
  const inRange = ({ weekStart }: WeekTotals): boolean => weekStart >= firstWeek;
  const found = weeklyTotals(workouts).filter(inRange);
  if (found.length === 0) return [];

  // A store that shows a workout shows all that came after it.
  const from = workouts.reduce((first, { start }) => Math.min(first, start), history.readableFrom);
  return [...new Set([...found.map(({ weekStart }) => weekStart), ...uploaded])]
    .map((weekStart) => totalsOfWeek(found, weekStart))
    .filter(inRange)
    .map((week) =>
      Date.parse(startOfDay(week.weekStart)) < from ? { ...week, partial: true } : week,
    )
    .sort(oldestFirst);
}
