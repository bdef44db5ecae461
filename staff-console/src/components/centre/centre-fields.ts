import { WAY_NAMES } from '@fitness/contract';
import { WEEKDAYS } from '@fitness/rules';
import { choicesOf, type Draft, type Field } from '@/forms/fields';

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];
const DAYS = MONDAY_FIRST.map((day) => ({ value: String(day), label: WEEKDAYS[day] ?? '' }));

const TIMES: Field[] = [
  { name: 'open', kind: 'line', label: 'Opens', width: 'narrow' },
  { name: 'close', kind: 'line', label: 'Closes', width: 'narrow' },
];

export const CENTRE_FIELDS: Field[] = [
  { name: 'name', kind: 'line', label: 'Name' },
  { name: 'phone', kind: 'line', label: 'Main phone', hint: 'With its area code', width: 'half' },
  { name: 'email', kind: 'line', label: 'Main e-mail', width: 'half' },
  { name: 'address', kind: 'prose', label: 'Address' },
  { name: 'eircode', kind: 'line', label: 'Eircode', hint: 'Optional', width: 'half' },
  {
    name: 'entrance',
    kind: 'coordinates',
    label: 'Entrance coordinates',
    hint: 'Drop a pin on the main door in a maps app, copy its coordinates and paste them here',
    width: 'half',
    answersFor: ['lat', 'lng'],
  },
  { name: 'facilities', kind: 'lines', label: 'Facilities', hint: 'One on each line' },
  {
    name: 'openingHours',
    kind: 'rows',
    label: 'Opening hours',
    noun: 'period',
    hint: 'A day with no period is closed, and a day can have several. Closing before the opening time means the next morning.',
    fields: [
      { name: 'day', kind: 'numberChoice', label: 'Day', width: 'narrow', options: DAYS },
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
      { name: 'note', kind: 'line', label: 'Note' },
    ],
  },
  {
    name: 'contacts',
    kind: 'rows',
    label: 'Other contacts',
    noun: 'contact',
    hint: 'Such as the pool or hall hire. Each needs a phone number or an e-mail address.',
    fields: [
      { name: 'label', kind: 'line', label: 'Who', width: 'narrow' },
      { name: 'phone', kind: 'line', label: 'Phone', width: 'narrow' },
      { name: 'email', kind: 'line', label: 'E-mail', width: 'half' },
    ],
  },
  {
    name: 'gettingHere',
    kind: 'rows',
    label: 'Getting here',
    noun: 'note',
    hint: 'What a map does not say: the right door, the bus stop, the bike racks.',
    fields: [
      { name: 'mode', kind: 'choice', label: 'About', options: choicesOf(WAY_NAMES) },
      { name: 'text', kind: 'prose', label: 'Directions' },
    ],
    next: () => ({ mode: 'entrance' }),
  },
];
