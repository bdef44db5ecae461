import { GETTING_HERE_LABELS } from '@fitness/contract';
import { WEEKDAYS } from '@fitness/time';
import { type Draft, type Field, toOptions } from '@/forms/fields';

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const DAYS = MONDAY_FIRST.map((day) => ({ value: String(day), label: WEEKDAYS[day] ?? '' }));

const TIMES: Field[] = [
  { name: 'open', kind: 'text', label: 'Opens', width: 'narrow' },
  { name: 'close', kind: 'text', label: 'Closes', width: 'narrow' },
];

export const CENTRE_FIELDS: Field[] = [
  { name: 'name', kind: 'text', label: 'Name' },
  { name: 'phone', kind: 'text', label: 'Main phone', hint: 'With its area code', width: 'half' },
  { name: 'email', kind: 'text', label: 'Main e-mail', width: 'half' },
  { name: 'address', kind: 'multiline', label: 'Address' },
  { name: 'eircode', kind: 'text', label: 'Eircode', hint: 'Optional', width: 'half' },
  {
    name: 'entrance',
    kind: 'coordinates',
    label: 'Entrance coordinates',
    hint: 'Drop a pin on the main door in a maps app and paste its coordinates here, or tap the map once there is one',
    width: 'half',
    errorPaths: ['lat', 'lng'],
  },
  {
    name: 'privacyUrl',
    kind: 'text',
    label: 'Privacy policy',
    hint: 'Its https:// address. The app links to it, and both app stores require one',
  },
  { name: 'facilities', kind: 'lines', label: 'Facilities', hint: 'One on each line' },
  {
    name: 'openingHours',
    kind: 'rows',
    label: 'Opening hours',
    noun: 'period',
    hint: 'A day with no period is closed, and a day can have several. Closing before the opening time means the next morning.',
    fields: [
      { name: 'day', kind: 'numberSelect', label: 'Day', width: 'narrow', options: DAYS },
      ...TIMES,
    ],
    next: (last) => ({ ...last, day: (Number(last?.day ?? 0) + 1) % 7 }),
  },
  {
    name: 'exceptions',
    kind: 'rows',
    label: 'Holidays and exceptions',
    noun: 'exception',
    hint: 'Close a date, give it its own hours, or only add a note to the usual ones.',
    fields: [
      { name: 'date', kind: 'date', label: 'Date', width: 'narrow' },
      { name: 'closed', kind: 'switch', label: 'Closed' },
      ...TIMES.map((field) => ({ ...field, when: ({ closed }: Draft) => !closed })),
      { name: 'note', kind: 'text', label: 'Note' },
    ],
  },
  {
    name: 'contacts',
    kind: 'rows',
    label: 'Other contacts',
    noun: 'contact',
    hint: 'Such as the pool or hall hire. Each needs a phone number or an e-mail address.',
    fields: [
      { name: 'label', kind: 'text', label: 'Who', width: 'narrow' },
      { name: 'phone', kind: 'text', label: 'Phone', width: 'narrow' },
      { name: 'email', kind: 'text', label: 'E-mail', width: 'half' },
    ],
  },
  {
    name: 'gettingHere',
    kind: 'rows',
    label: 'Getting here',
    noun: 'note',
    hint: 'What a map does not say: the right door, the bus stop, the bike racks.',
    fields: [
      { name: 'mode', kind: 'select', label: 'About', options: toOptions(GETTING_HERE_LABELS) },
      { name: 'text', kind: 'multiline', label: 'Directions' },
    ],
    next: () => ({ mode: 'entrance' }),
  },
  {
    name: 'rooms',
    kind: 'rows',
    label: 'Rooms',
    noun: 'room',
    hint: 'A class in one of these rooms shows its note. Give a pitch or another building its own pin, and the class’s Directions go there.',
    fields: [
      { name: 'name', kind: 'text', label: 'Room', hint: 'As on the timetable', width: 'half' },
      {
        name: 'pin',
        kind: 'coordinates',
        label: 'Its own pin',
        hint: 'Optional. Paste coordinates, or tap the map above',
        width: 'half',
      },
      {
        name: 'note',
        kind: 'text',
        label: 'How to find it',
        hint: 'Such as “First floor, left of reception”',
      },
    ],
  },
];
