import type { ImportField, ImportKind } from '@fitness/contract';
import { fold } from '../../../lib/fold';

/** The headings that each field goes by, the best first. Case, spaces and punctuation are ignored. */
const HEADINGS: { [Kind in ImportKind]: Record<ImportField<Kind>, string> } = {
  members: {
    studentNumber:
      'student number, student no, student num, student id, student id number, student, student staff number, student staff id, staff number, staff id, member number, member no, member id, membership number, membership no, id number, id no, id, uimhir mic leinn',
    name: 'full name, name, student name, member name, member, ainm',
    firstName: 'first name, forename, forenames, first names, given name, first, ceadainm',
    surname: 'surname, last name, family name, second name, last, sloinne',
    email:
      'email, email address, student email, university email, college email, mail, personal email, riomhphost',
    phone:
      'mobile, mobile number, mobile no, mobile phone, phone, phone number, phone no, telephone, telephone number, tel, tel no, contact number, fon, guthan',
    dateOfBirth: 'date of birth, dob, birth date, birthday, born, data breithe',
    membership: 'membership type, membership, member type, plan, type, ballraiocht',
    endDate:
      'valid until, valid to, end date, membership end, membership end date, membership ends, membership expiry, expiry date, expiry, expires, expires on, expiration date, paid until, ends, end, until',
  },
  classes: {
    day: 'day, days, weekday, weekdays, day of week, day of the week, la',
    date: 'date, class date, data',
    start: 'start, start time, starts, starts at, time, times, class time, from, begins, am',
    end: 'end, end time, ends, ends at, finish, finish time, finishes, to, until',
    duration: 'duration, duration min, duration mins, length, minutes, mins, min, fad',
    className: 'class, class name, class type, activity, session, name, title, rang',
    instructor: 'instructor, instructor name, teacher, coach, trainer, tutor, led by, teagascoir',
    room: 'room, studio, location, venue, where, area, hall, seomra',
    capacity:
      'capacity, max capacity, spaces, places, spots, max, maximum, limit, size, class size',
    category: 'category',
  },
};

/** A note in brackets, as in "Duration (min)", is dropped too. */
const keyOf = (heading: string): string => fold(heading).replace(/\(.*\)|[^a-z\d]/g, '');

/** For each field that these headings name, the columns that name it best. Two are a tie. */
export function columnsNamed(kind: ImportKind, headings: string[]): Map<ImportField, number[]> {
  const keys = headings.map(keyOf);
  const named = new Map<ImportField, number[]>();
  for (const [field, names] of Object.entries(HEADINGS[kind]) as [ImportField, string][]) {
    const best = names
      .split(',')
      .map(keyOf)
      .find((name) => keys.includes(name));
    const columns = keys.flatMap((key, column) => (key === best ? column : []));
    if (best) named.set(field, columns);
  }
  // Beside a surname, "Name" is the first name. Beside both, they are used instead.
  const name = named.get('name');
  if (name && named.has('surname')) {
    if (!named.has('firstName')) named.set('firstName', name);
    named.delete('name');
  }
  return named;
}
