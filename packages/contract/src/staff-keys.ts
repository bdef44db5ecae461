import { z } from 'zod';
import { endpoint } from './endpoint';

export const getStaffKey = endpoint({
  method: 'GET',
  path: '/admin/key',
  summary: 'The name of the staff key in the request',
  access: 'staff',
  response: z.object({ name: z.string() }),
});
