import { z } from 'zod';
import { user } from './account';
import { endpoint } from './endpoint';
import { blankable, line } from './fields';
import { currentMemberships } from './memberships';

export const MAX_SEARCH_RESULTS = 20;
export const MAX_SEARCH_LENGTH = 254;

const memberDetails = user
  .omit({ appleSub: true })
  .extend({ phoneDisplay: z.string().nullable(), ...currentMemberships.shape });
export type MemberDetails = z.infer<typeof memberDetails>;

export const findMembers = endpoint({
  method: 'GET',
  path: '/admin/members',
  summary: `Up to ${MAX_SEARCH_RESULTS} members, by how a name, e-mail or phone begins; with no q, those with a payment pending`,
  access: 'staff',
  query: z.object({ q: blankable(line(MAX_SEARCH_LENGTH)) }),
  response: z.object({
    members: z.array(memberDetails),
    /** Others may match too. */
    more: z.boolean(),
  }),
});

export const getMember = endpoint({
  method: 'GET',
  path: '/admin/members/:id',
  summary: 'One member, their membership and any renewal',
  access: 'staff',
  response: z.object({ member: memberDetails }),
});
