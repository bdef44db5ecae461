import { z } from 'zod';
import { endpoint } from './endpoint';
import { date, errorText, integer } from './fields';

export const GOAL_MINUTES = 150;
export const MINUTES_IN_A_WEEK = 7 * 24 * 60;
/** How far back a week can be uploaded or is listed, and the most weeks in one upload. */
export const ACTIVITY_WEEKS = 53;

export const badge = z.enum(['Goal met', 'Streak 4', '10 workouts']);
export type Badge = z.infer<typeof badge>;

export const activityWeek = z.object({
  /** A Monday. */
  weekStart: z.string(),
  activeMinutes: z.int(),
  workouts: z.int(),
  goalMinutes: z.int(),
  badges: z.array(badge),
});
export type ActivityWeek = z.infer<typeof activityWeek>;

const weekTotals = z.object({
  weekStart: date.refine((value) => new Date(value).getUTCDay() === 1, 'Must be a Monday'),
  activeMinutes: integer(0, MINUTES_IN_A_WEEK),
  workouts: integer(0, 10_000),
  goalMinutes: integer(1, MINUTES_IN_A_WEEK).default(GOAL_MINUTES),
  /** The phone could read only part of this week, so it may raise the stored totals but not lower them. */
  partial: z.boolean(errorText('Must be true or false')).optional(),
});
/** All that ever leaves the phone. */
export type WeekTotals = z.infer<typeof weekTotals>;

const storedWeeks = z.object({ weeks: z.array(activityWeek) });

export const getActivityWeeks = endpoint({
  method: 'GET',
  path: '/me/activity-weeks',
  summary: `The member's latest ${ACTIVITY_WEEKS} uploaded weeks, and any older one that last earned a badge, oldest first`,
  access: 'member',
  response: storedWeeks,
});

export const uploadActivityWeeks = endpoint({
  method: 'PUT',
  path: '/me/activity-weeks',
  summary:
    'Store weekly totals, after consent. Each replaces its stored week; badges are worked out',
  access: 'member',
  body: z.object({
    weeks: z
      .array(weekTotals, errorText('Must be a list'))
      .max(ACTIVITY_WEEKS, `At most ${ACTIVITY_WEEKS} weeks`),
    /** The member has just agreed. After a deletion, nothing is stored until an upload says so. */
    consent: z.boolean(errorText('Must be true or false')).optional(),
  }),
  response: storedWeeks,
});

export const deleteActivityWeeks = endpoint({
  method: 'DELETE',
  path: '/me/activity-weeks',
  summary: "Delete all of the member's uploaded weeks, and withdraw consent for every phone",
  access: 'member',
});
