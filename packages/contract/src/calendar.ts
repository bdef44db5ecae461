import { z } from 'zod';
import { endpoint } from './endpoint';
import { instant } from './fields';

/** One class as an iCalendar file, under `/api`. Anyone may read it. */
export function classCalendarPath(sessionId: string): string {
  return `/classes/${sessionId}/calendar.ics`;
}

export const getCalendarFeed = endpoint({
  method: 'GET',
  path: '/me/calendar',
  summary: "When the member's calendar feed was made, or null if they have none",
  access: 'member',
  response: z.object({ createdAt: instant.nullable() }),
});

export const createCalendarFeed = endpoint({
  method: 'POST',
  path: '/me/calendar',
  summary:
    "Make the address of the member's iCalendar feed, which needs no header. Any earlier one stops working",
  access: 'member',
  response: z.object({ url: z.string(), createdAt: instant }),
});

export const deleteCalendarFeed = endpoint({
  method: 'DELETE',
  path: '/me/calendar',
  summary: "Turn the member's calendar feed off",
  access: 'member',
});
