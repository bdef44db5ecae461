import { z } from 'zod';
import { endpoint } from './endpoint';
import { memberReach } from './member-reach';
import { sendPush } from './push';

export const getClassMessageReach = endpoint({
  method: 'GET',
  path: '/admin/classes/:id/messages/reach',
  summary: 'Whom a message to this class would reach by push',
  access: 'staff',
  response: z.object({ reach: memberReach }),
});

export const sendClassMessage = endpoint({
  method: 'POST',
  path: '/admin/classes/:id/messages',
  summary: 'Send a notice to those booked and waiting, or to those who were when it was cancelled',
  access: 'staff',
  body: z.object({ body: sendPush.body.shape.body }),
  response: z.object({ reach: memberReach }),
});
