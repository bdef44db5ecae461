import { z } from 'zod';
import { endpoint } from './endpoint';
import { id, instant } from './fields';

export const STAFF_LOG_PAGE_SIZE = 50;

export const listStaffWrites = endpoint({
  method: 'GET',
  path: '/admin/writes',
  summary: `Who made each staff write and when, newest first, ${STAFF_LOG_PAGE_SIZE} at a time`,
  access: 'staff',
  query: z.object({ before: id.optional() }),
  response: z.object({
    /** `request` is the method and address, such as `POST /api/admin/news`. */
    writes: z.array(
      z.object({ id: z.string(), keyName: z.string(), request: z.string(), at: instant }),
    ),
    /** The `before` of the next page, or null on the last. */
    next: z.string().nullable(),
  }),
});
