import { z } from 'zod';
import { checkCoordinates, degrees, eircode, email, listOf } from './centre-fields';
import { endpoint } from './endpoint';
import { blankable, errorText, httpsUrl, line, multiline, oneOf, version } from './fields';
import { exceptionsInput, hoursException, openingHoursInput, openingPeriod } from './opening-hours';
import { room, roomsInput } from './rooms';

export const gettingHereMode = oneOf(['entrance', 'walk', 'cycle', 'transit', 'drive', 'access']);
export type GettingHereMode = z.infer<typeof gettingHereMode>;

export const GETTING_HERE_LABELS: Record<GettingHereMode, string> = {
  entrance: 'Entrance',
  walk: 'Walk',
  cycle: 'Cycle',
  transit: 'Public transport',
  drive: 'Drive',
  access: 'Step-free access',
};

const contact = z.object({
  label: z.string(),
  phone: z.string().nullable(),
  phoneDisplay: z.string().nullable(),
  email: z.string().nullable(),
});
export type Contact = z.infer<typeof contact>;

export const centre = z.object({
  name: z.string(),
  address: z.string(),
  eircode: z.string().nullable(),
  /** The main entrance. */
  lat: z.number(),
  lng: z.number(),
  /** `+35315550100`, with `;ext=12` where there is an extension. */
  phone: z.string(),
  /** "01 555 0100 ext. 12". Ignored in a save, but valid as a `phone`. */
  phoneDisplay: z.string(),
  email: z.string(),
  contacts: z.array(contact),
  gettingHere: z.array(z.object({ mode: gettingHereMode, text: z.string() })),
  openingHours: z.array(openingPeriod),
  exceptions: z.array(hoursException),
  facilities: z.array(z.string()),
  rooms: z.array(room).default([]),
  /** The address of the centre's privacy policy. */
  privacyUrl: z.string().nullable().default(null),
  version,
});
export type Centre = z.infer<typeof centre>;

// Only the server validates the number, since libphonenumber's data is too large for the apps.
const typedPhone = line(40);

const contactInput = z
  .object(
    { label: line(80), phone: blankable(typedPhone), email: blankable(email) },
    errorText('Must be a contact'),
  )
  .refine((each) => each.phone || each.email, {
    path: ['phone'],
    error: 'Give a phone number or an e-mail address',
  });

const gettingHereInput = z.object(
  { mode: gettingHereMode, text: multiline(2000).min(1, 'Required') },
  errorText('Must be a note'),
);

export const centreInput = z
  .object({
    name: line(120),
    address: multiline(500).min(1, 'Required'),
    eircode: blankable(eircode),
    lat: degrees(90),
    lng: degrees(180),
    phone: typedPhone,
    email,
    contacts: listOf(contactInput, 30),
    gettingHere: listOf(gettingHereInput, 30),
    openingHours: openingHoursInput,
    exceptions: exceptionsInput,
    facilities: listOf(line(200), 100),
    /** Left out, the rooms stay as they are. */
    rooms: roomsInput.optional(),
    privacyUrl: blankable(httpsUrl),
  })
  .superRefine(checkCoordinates);

export const getCentre = endpoint({
  method: 'GET',
  path: '/centre',
  summary: 'Contacts, directions, hours and facilities, or null before staff have entered them',
  access: 'public',
  response: z.object({ centre: centre.nullable() }),
});

export const saveCentre = endpoint({
  method: 'PUT',
  path: '/admin/centre',
  summary: "Replace the centre's details. What was read can be saved again as it is",
  access: 'staff',
  /** Required when the save newly closes time in which sessions are scheduled. */
  query: z.object({ sessions: oneOf(['cancel', 'keep']).optional() }),
  body: centreInput,
  response: z.object({ centre }),
});
