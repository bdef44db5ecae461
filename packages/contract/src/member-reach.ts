import { z } from 'zod';

/** Of the members who get a notice: how many a push reaches, and who the others are. */
export const memberReach = z.object({
  /** False where the server has no push service. */
  pushEnabled: z.boolean(),
  reachable: z.int(),
  /** By name. */
  unreachable: z.array(
    z.object({
      id: z.string(),
      name: z.string().nullable(),
      phone: z.string().nullable(),
      phoneDisplay: z.string().nullable(),
    }),
  ),
});
export type MemberReach = z.infer<typeof memberReach>;
