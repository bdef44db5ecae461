import { z } from 'zod';
import { user } from './account';
import { email } from './centre-fields';
import { dayFirstDate } from './day-first-date';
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
  summary: `Up to ${MAX_SEARCH_RESULTS} members, by how a name, student number, e-mail or phone begins; with no q, those with a payment pending`,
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

/** How a member's details are checked, whether staff type them or import them. */
export const memberFields = {
  name: line(200),
  /** Stored in capitals, with no spaces. */
  studentNumber: line(40)
    .overwrite((typed) => typed.replaceAll(' ', '').toUpperCase())
    .regex(
      /^(?=.*\d)[A-Z\d][A-Z\d/_-]*$/,
      'Must be digits, or letters and digits, such as 21398877',
    ),
  email,
  dateOfBirth: dayFirstDate,
};

const memberInput = z.object({
  name: memberFields.name,
  studentNumber: blankable(memberFields.studentNumber),
  email: blankable(memberFields.email),
  phone: blankable(line(40)),
  dateOfBirth: blankable(memberFields.dateOfBirth),
});

export const addMember = endpoint({
  method: 'POST',
  path: '/admin/members',
  summary: 'Add one member, with no membership. They sign in with a code',
  access: 'staff',
  body: memberInput,
  response: z.object({ member: memberDetails }),
});

export const editMember = endpoint({
  method: 'PATCH',
  path: '/admin/members/:id',
  summary: 'Correct a member’s details. Null or empty text clears one',
  access: 'staff',
  body: memberInput.partial(),
  response: z.object({ member: memberDetails }),
});
