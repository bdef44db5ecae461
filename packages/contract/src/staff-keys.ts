import { z } from 'zod';
import { endpoint } from './endpoint';

export const staffRole = z.enum(['desk', 'instructor']);
export type StaffRole = z.infer<typeof staffRole>;

export const getStaffKey = endpoint({
  method: 'GET',
  path: '/admin/key',
  summary: 'The name and role of the staff key in the request',
  access: 'staff',
  instructors: true,
  response: z.object({ name: z.string(), role: staffRole }),
});
