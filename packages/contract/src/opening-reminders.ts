import { z } from 'zod';
import { endpoint } from './endpoint';

export const getOpeningReminders = endpoint({
  method: 'GET',
  path: '/me/opening-reminders',
  summary: 'The classes whose opening the member is yet to be reminded of',
  access: 'member',
  response: z.object({ sessionIds: z.array(z.string()) }),
});

export const setOpeningReminder = endpoint({
  method: 'PUT',
  path: '/me/opening-reminders/:id',
  summary: 'Ask for one push five minutes before booking opens for this class',
  access: 'member',
});

export const deleteOpeningReminder = endpoint({
  method: 'DELETE',
  path: '/me/opening-reminders/:id',
  summary: 'Stop the push before booking opens for this class',
  access: 'member',
});
